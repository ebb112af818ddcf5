import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { ApiError } from "../../domain/errors.ts";
import { addMilliseconds, DAY_MS } from "../../domain/time.ts";
import { lockAccount } from "../account/repository.ts";
import { selectEnabledCities } from "../places/repository.ts";
import { findTimeZone } from "../workers/availability.ts";
import { selectWorkerProfile, type WorkerProfileRow } from "../workers/repository.ts";
import { getEndOfDay, getLocalDate, listDates } from "../hours/localDates.ts";
import { countDailyOrders, insertInteraction, selectDailyTotals } from "./repository.ts";
import type { InteractionKind, WorkerStatistics } from "./schemas.ts";

const DAY_COUNT = 7;

/** The local date in the worker's city, and the time at which it ends. */
async function getWorkerDay(
  database: Database,
  profile: WorkerProfileRow,
  now: Date,
): Promise<{ date: string; endsAt: Date }> {
  const area = { lat: profile.area_lat, lng: profile.area_lng };
  const timeZone = findTimeZone(await selectEnabledCities(database), area);
  return { date: getLocalDate(now, timeZone), endsAt: getEndOfDay(now, timeZone) };
}

export async function recordInteraction(
  { pool, clock }: Context,
  interaction: { workerId: string; userId: string; kind: InteractionKind },
): Promise<void> {
  if (interaction.workerId === interaction.userId) return;
  const profile = await selectWorkerProfile(pool, interaction.workerId);
  if (profile?.status !== "active") throw new ApiError("not_found", "worker not found");

  const { date, endsAt } = await getWorkerDay(pool, profile, clock.now());
  await runInTransaction(pool, async (transaction) => {
    await lockAccount(transaction, interaction.userId);
    await insertInteraction(transaction, { ...interaction, date, expiresAt: endsAt });
  });
}

export async function getWorkerStatistics(
  { pool, clock }: Context,
  workerId: string,
): Promise<WorkerStatistics> {
  const profile = await selectWorkerProfile(pool, workerId);
  if (!profile) throw new ApiError("not_found", "worker profile not found");

  const today = await getWorkerDay(pool, profile, clock.now());
  const dates = listDates(today.date, DAY_COUNT);
  const [totals, orderCounts] = await Promise.all([
    selectDailyTotals(pool, workerId, dates),
    countDailyOrders(pool, workerId, addMilliseconds(today.endsAt, -DAY_COUNT * DAY_MS)),
  ]);
  return {
    days: dates.map((date, dayIndex) => ({
      date,
      view_count: 0,
      call_count: 0,
      ...totals.find((row) => row.date === date),
      order_count: orderCounts.find((row) => row.day_index === dayIndex)?.order_count ?? 0,
    })),
  };
}
