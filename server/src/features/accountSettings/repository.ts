import { selectRow, type Database } from "../../database/queries.ts";
import { formatIsHiddenSql } from "../hides/hideFilter.ts";
import { SELECT_USER_HIDES_SQL } from "../hides/repository.ts";
import { listCountsSchema, type ListCounts } from "./schemas.ts";

export function selectListCounts(database: Database, userId: string): Promise<ListCounts> {
  return selectRow(
    database,
    listCountsSchema,
    `SELECT
       (SELECT COUNT(*) FROM saved_workers JOIN worker_profiles ON worker_profiles.user_id = worker_id
        WHERE saved_workers.user_id = :viewerId AND status = 'active'
          AND NOT ${formatIsHiddenSql("worker", "worker_id")}) AS saved_worker_count,
       (SELECT COUNT(*) FROM (${SELECT_USER_HIDES_SQL}) AS listed) AS hide_count,
       (SELECT COUNT(*) FROM blocks WHERE blocker_id = :userId) AS block_count`,
    { userId, viewerId: userId },
  );
}
