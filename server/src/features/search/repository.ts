import { z } from "zod";
import {
  booleanColumn,
  selectPreparedRows,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { KEYS_PER_DENSITY_CELL } from "../../domain/cellKeys.ts";
import { DISTANCE_TENTHS_SQL, type Coordinates } from "../../domain/distance.ts";
import { getPageBounds } from "../../domain/paging.ts";
import { buildPreparedProbe } from "../../domain/probeSearch.ts";
import type { Trade } from "../../domain/trade.ts";
import { formatIsHiddenSql } from "../hides/hideFilter.ts";
import { workerCardRowSchema } from "../workers/workerCard.ts";
import { MAX_WORKER_COUNT } from "./schemas.ts";

export type SearchFilter = Pick<Coordinates, "lat" | "lng"> & {
  trade: Trade;
  viewerId: string;
  /** Keeps only the workers whose hours include this minute of the week. Null keeps all. */
  minuteOfWeek: number | null;
  /** Null also keeps the workers who have no rating yet. */
  minRating: number | null;
};

const searchRowSchema = z.compile(
  workerCardRowSchema.extend({ distance_tenths: z.int(), has_hidden_authors: booleanColumn }),
);
export type SearchRow = z.infer<typeof searchRowSchema>;

const countRowSchema = z.object({ count: z.int() });
const cellRowSchema = countRowSchema.extend({ cell: z.int() });

// Only a worker who is taking orders has entries.
const SEARCH_ROW_COLUMNS_SQL = `
  entries.worker_id AS id, display_name, phone, photo_id, trades, rating_avg, rating_count,
  job_photo_ids, price_from, working_hours, TRUE AS is_taking_orders,
  EXISTS (
    SELECT 1 FROM hides WHERE user_id = :viewerId AND target_type = 'review_author'
  ) AS has_hidden_authors`;

// A worker's intervals do not overlap, so the join repeats no row. Unlike a subquery, it runs after
// the sort and stops at the LIMIT.
const WORKING_HOURS_JOIN_SQL = `STRAIGHT_JOIN worker_search_intervals AS intervals
  ON intervals.worker_id = entries.worker_id
    AND start_minute <= :minuteOfWeek AND end_minute > :minuteOfWeek`;

/** The visibility rules: every worker whom the viewer can find within `radiusTenths`. */
function formatVisibleWorkersSql(
  filter: SearchFilter,
  probeSql: string,
  columnsSql: string,
): string {
  return `SELECT ${columnsSql}, area_radius_km, ${DISTANCE_TENTHS_SQL} AS distance_tenths
    FROM worker_search_entries AS entries FORCE INDEX (PRIMARY)
    ${filter.minuteOfWeek === null ? "" : WORKING_HOURS_JOIN_SQL}
    WHERE trade = :trade
      AND ${probeSql}
      ${filter.minRating === null ? "" : "AND rating_avg >= :minRating"}
      AND NOT ${formatIsHiddenSql("worker", "entries.worker_id")}
    HAVING distance_tenths <= LEAST(:radiusTenths, area_radius_km * 10)`;
}

/** The rows of `page` among the workers within `radiusTenths`. */
export function selectNearestWorkers(
  database: Database,
  filter: SearchFilter,
  radiusTenths: number,
  page: number,
): Promise<SearchRow[]> {
  const probe = buildPreparedProbe(filter, radiusTenths / 10);
  return selectPreparedRows(
    database,
    searchRowSchema,
    `${formatVisibleWorkersSql(filter, probe.sql, SEARCH_ROW_COLUMNS_SQL)}
     ORDER BY distance_tenths, rating_avg DESC, rating_count DESC, entries.worker_id
     LIMIT :limit OFFSET :offset`,
    { radiusTenths, ...filter, ...probe.parameters, ...getPageBounds(page) },
  );
}

/** Stops reading at MAX_WORKER_COUNT. */
export async function selectWorkerCount(
  database: Database,
  filter: SearchFilter,
  radiusTenths: number,
): Promise<number> {
  const probe = buildPreparedProbe(filter, radiusTenths / 10);
  const [row] = await selectPreparedRows(
    database,
    countRowSchema,
    `SELECT COUNT(*) AS count
     FROM (${formatVisibleWorkersSql(filter, probe.sql, "entries.worker_id")} LIMIT ${MAX_WORKER_COUNT}) AS visible`,
    { radiusTenths, ...filter, ...probe.parameters },
  );
  return row?.count ?? 0;
}

/** The number of workers in each density cell that has any. Reads every entry of `trade`. */
export async function selectCellCounts(
  database: Database,
  trade: Trade,
): Promise<Map<number, number>> {
  const rows = await selectRows(
    database,
    cellRowSchema,
    `SELECT cell_key DIV ${KEYS_PER_DENSITY_CELL} AS cell, COUNT(*) AS count
     FROM worker_search_entries WHERE trade = :trade GROUP BY cell`,
    { trade },
  );
  return new Map(rows.map(({ cell, count }) => [cell, count]));
}
