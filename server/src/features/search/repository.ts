import { z } from "zod";
import { selectRows, type Database } from "../../database/queries.ts";
import { DISTANCE_TENTHS_SQL } from "../../domain/distance.ts";
import { getPageBounds } from "../../domain/paging.ts";
import {
  toWorkerCard,
  WORKER_CARD_COLUMNS_SQL,
  workerCardRowSchema,
  type WorkerCard,
} from "../workers/workerCard.ts";
import { computeKeyRanges, formatKeyRangesSql } from "./cellKeys.ts";
import type { SearchQuery } from "./schemas.ts";

const searchRowSchema = workerCardRowSchema.extend({ distance_tenths: z.int() });

/** The rows of `query.page` among the workers within `radiusTenths`. Only those rows are joined. */
export async function selectNearestWorkers(
  database: Database,
  query: SearchQuery,
  viewerId: string,
  radiusTenths: number,
): Promise<WorkerCard[]> {
  const rows = await selectRows(
    database,
    searchRowSchema,
    `SELECT ${WORKER_CARD_COLUMNS_SQL}, nearest.distance_tenths
     FROM (
       SELECT worker_id, area_radius_km, rating_avg, rating_count,
         ${DISTANCE_TENTHS_SQL} AS distance_tenths
       FROM worker_search_entries FORCE INDEX (PRIMARY)
       WHERE trade = :trade
         AND (${formatKeyRangesSql(computeKeyRanges(query, radiusTenths / 10))})
         AND worker_id NOT IN (
           SELECT target_id FROM hides WHERE user_id = :viewerId AND target_type = 'worker'
         )
       HAVING distance_tenths <= LEAST(:radiusTenths, area_radius_km * 10)
       ORDER BY distance_tenths, rating_avg DESC, rating_count DESC, worker_id
       LIMIT :limit OFFSET :offset
     ) AS nearest
     STRAIGHT_JOIN worker_profiles ON worker_profiles.user_id = nearest.worker_id
     STRAIGHT_JOIN users ON users.id = nearest.worker_id
     ORDER BY distance_tenths, nearest.rating_avg DESC, nearest.rating_count DESC, worker_id`,
    { ...query, ...getPageBounds(query.page), viewerId, radiusTenths },
  );
  return rows.map((row) => toWorkerCard(row, row.distance_tenths / 10));
}
