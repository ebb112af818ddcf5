import { z } from "zod";
import { executeStatement, selectRows, type Database } from "../../database/queries.ts";
import { dailyStatisticsSchema, type InteractionKind } from "./schemas.ts";

const dailyTotalsSchema = dailyStatisticsSchema.omit({ order_count: true });

/** Adds the interaction to the day's totals, unless this user's was already counted on `date`. */
export async function insertInteraction(
  transaction: Database,
  interaction: {
    workerId: string;
    userId: string;
    kind: InteractionKind;
    date: string;
    expiresAt: Date;
  },
): Promise<void> {
  const rowCount = await executeStatement(
    transaction,
    `INSERT IGNORE INTO worker_interactions (worker_id, date, kind, user_id, expires_at)
     VALUES (:workerId, :date, :kind, :userId, :expiresAt)`,
    interaction,
  );
  if (rowCount === 0) return;
  await executeStatement(
    transaction,
    `INSERT INTO worker_daily_totals (worker_id, date, view_count, call_count)
     VALUES (:workerId, :date, :kind = 'view', :kind = 'call')
     ON DUPLICATE KEY UPDATE
       view_count = view_count + (:kind = 'view'), call_count = call_count + (:kind = 'call')`,
    interaction,
  );
}

export function selectDailyTotals(
  database: Database,
  workerId: string,
  dates: string[],
): Promise<z.infer<typeof dailyTotalsSchema>[]> {
  return selectRows(
    database,
    dailyTotalsSchema,
    `SELECT CAST(date AS CHAR) AS date, view_count, call_count FROM worker_daily_totals
     WHERE worker_id = :workerId AND date IN (:dates)`,
    { workerId, dates },
  );
}

/** Counts the worker's orders by day, where day 0 is the 24 hours from `since`. */
export function countDailyOrders(
  database: Database,
  workerId: string,
  since: Date,
): Promise<{ day_index: number; order_count: number }[]> {
  // The condition on updated_at is implied, and is checked in the index without reading the row.
  return selectRows(
    database,
    z.object({ day_index: z.int(), order_count: z.int() }),
    `SELECT TIMESTAMPDIFF(DAY, :since, created_at) AS day_index, COUNT(*) AS order_count
     FROM orders FORCE INDEX (orders_by_worker)
     WHERE worker_id = :workerId AND updated_at >= :since AND created_at >= :since
     GROUP BY day_index`,
    { workerId, since },
  );
}

export async function deleteExpiredInteractions(database: Database, now: Date): Promise<void> {
  await executeStatement(database, "DELETE FROM worker_interactions WHERE expires_at <= :now", {
    now,
  });
}

/** A worker's own rows cascade from `worker_profiles`. */
export async function deleteUserInteractions(transaction: Database, userId: string): Promise<void> {
  await executeStatement(transaction, "DELETE FROM worker_interactions WHERE user_id = :userId", {
    userId,
  });
}
