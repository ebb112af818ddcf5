import { executeStatement, selectRows, type Database } from "../../database/queries.ts";
import { getPageBounds } from "../../domain/paging.ts";
import { formatIsHiddenSql } from "../hides/hideFilter.ts";
import {
  locatedCardRowSchema,
  WORKER_CARD_COLUMNS_SQL,
  type LocatedCardRow,
} from "../workers/workerCard.ts";

export async function insertSavedWorker(
  transaction: Database,
  saved: { userId: string; workerId: string; now: Date },
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO saved_workers (user_id, worker_id, created_at) VALUES (:userId, :workerId, :now)
     ON DUPLICATE KEY UPDATE user_id = user_id`,
    saved,
  );
}

export async function deleteSavedWorker(
  database: Database,
  userId: string,
  workerId: string,
): Promise<void> {
  await executeStatement(
    database,
    "DELETE FROM saved_workers WHERE user_id = :userId AND worker_id = :workerId",
    { userId, workerId },
  );
}

export function selectSavedWorkers(
  database: Database,
  userId: string,
  page: number,
): Promise<LocatedCardRow[]> {
  return selectRows(
    database,
    locatedCardRowSchema,
    `SELECT ${WORKER_CARD_COLUMNS_SQL}, area_lat, area_lng
     FROM saved_workers
     STRAIGHT_JOIN worker_profiles ON worker_profiles.user_id = saved_workers.worker_id
     STRAIGHT_JOIN users ON users.id = saved_workers.worker_id
     WHERE saved_workers.user_id = :viewerId AND worker_profiles.status = 'active'
       AND NOT ${formatIsHiddenSql("worker", "saved_workers.worker_id")}
     ORDER BY saved_workers.created_at DESC, saved_workers.worker_id DESC
     LIMIT :limit OFFSET :offset`,
    { viewerId: userId, ...getPageBounds(page) },
  );
}

/** Other users' rows that name the user cascade from `worker_profiles`. */
export async function deleteUserSavedWorkers(transaction: Database, userId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM saved_workers WHERE user_id = :userId", {
    userId,
  });
}
