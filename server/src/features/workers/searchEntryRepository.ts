import { executeStatement, type Database } from "../../database/queries.ts";
import { computeCellKey } from "../../domain/cellKeys.ts";
import { toWeekIntervals } from "../hours/weekIntervals.ts";
import type { OwnWorkerProfile } from "./schemas.ts";

const INSERT_ENTRY_SQL = `
  INSERT INTO worker_search_entries (trade, cell_key, worker_id, lat, lng, area_radius_km,
    rating_avg, rating_count, display_name, phone, photo_id, trades, job_photo_ids, price_from,
    working_hours)
  SELECT :trade, :cellKey, user_id, area_lat, area_lng, area_radius_km,
    rating_avg, rating_count, display_name, IF(show_phone, phone, NULL), photo_id, trades,
    job_photo_ids, price_from, working_hours
  FROM worker_profiles JOIN users ON users.id = user_id WHERE user_id = :workerId`;

/** Replaces a worker's search rows with those derived from `profile`, which is null when deleted. */
export async function replaceSearchEntries(
  transaction: Database,
  workerId: string,
  profile: Omit<OwnWorkerProfile, "photo_url" | "is_in_service_area"> | null,
): Promise<void> {
  await executeStatement(
    transaction,
    "DELETE FROM worker_search_entries WHERE worker_id = :workerId",
    { workerId },
  );
  await executeStatement(
    transaction,
    "DELETE FROM worker_search_intervals WHERE worker_id = :workerId",
    { workerId },
  );
  if (profile?.status !== "active" || !profile.is_taking_orders) return;

  const cellKey = computeCellKey({ lat: profile.area_lat, lng: profile.area_lng });
  for (const trade of profile.trades) {
    await executeStatement(transaction, INSERT_ENTRY_SQL, { trade, cellKey, workerId });
  }

  const intervals = profile.working_hours ? toWeekIntervals(profile.working_hours) : [];
  if (intervals.length === 0) return;
  await executeStatement(
    transaction,
    "INSERT INTO worker_search_intervals (worker_id, start_minute, end_minute) VALUES :rows",
    { rows: intervals.map((interval) => [workerId, ...interval]) },
  );
}
