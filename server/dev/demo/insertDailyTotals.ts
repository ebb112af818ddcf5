import type { Database } from "../../src/database/queries.ts";
import { upsertRows } from "../../src/database/upsertRows.ts";
import { getLocalDate, listDates } from "../../src/features/hours/localDates.ts";

const VIEW_COUNTS = [6, 8, 5, 10, 9, 15, 11];
const CALL_COUNTS = [1, 2, 0, 1, 2, 3, 2];

/** A week of views and calls that ends today. */
export async function insertDailyTotals(
  transaction: Database,
  workerId: string,
  now: Date,
): Promise<void> {
  await upsertRows(
    transaction,
    "worker_daily_totals",
    listDates(getLocalDate(now, "Asia/Tashkent"), VIEW_COUNTS.length).map((date, dayIndex) => ({
      worker_id: workerId,
      date,
      view_count: VIEW_COUNTS[dayIndex] ?? 0,
      call_count: CALL_COUNTS[dayIndex] ?? 0,
    })),
  );
}
