import { executeStatement, type Database } from "../../database/queries.ts";
import { computeCellKey } from "../../domain/cellKeys.ts";
import { toWeekIntervals } from "../hours/weekIntervals.ts";
import type { OwnWorkerProfile } from "./schemas.ts";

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

  const { area_lat: lat, area_lng: lng, area_radius_km, rating_avg, rating_count } = profile;
  const cellKey = computeCellKey({ lat, lng });
  await executeStatement(
    transaction,
    `INSERT INTO worker_search_entries
       (trade, cell_key, worker_id, lat, lng, area_radius_km, rating_avg, rating_count)
     VALUES :rows`,
    {
      rows: profile.trades.map((trade) => [
        trade,
        cellKey,
        workerId,
        lat,
        lng,
        area_radius_km,
        rating_avg,
        rating_count,
      ]),
    },
  );

  const intervals = profile.working_hours ? toWeekIntervals(profile.working_hours) : [];
  if (intervals.length === 0) return;
  await executeStatement(
    transaction,
    "INSERT INTO worker_search_intervals (worker_id, start_minute, end_minute) VALUES :rows",
    { rows: intervals.map((interval) => [workerId, ...interval]) },
  );
}
