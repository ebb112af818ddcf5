import type { Database } from "../database/queries.ts";
import { computeDistanceKm, type Coordinates } from "../domain/distance.ts";
import { tradeSchema, type Trade } from "../domain/trade.ts";
import { selectEnabledCities } from "../features/places/repository.ts";
import { selectActiveWorkAreas } from "../features/workers/repository.ts";
import { isInServiceArea } from "../features/workers/serviceArea.ts";

const GROUP_RADIUS_KM = 25;

type WaitingWorker = Coordinates & { trades: Trade[] };

/** Each worker joins the first group whose first member is within GROUP_RADIUS_KM. */
function groupWorkers(workers: WaitingWorker[]): WaitingWorker[][] {
  const groups = new Map<Coordinates, WaitingWorker[]>();
  for (const worker of workers) {
    const origin =
      [...groups.keys()].find((point) => computeDistanceKm(point, worker) <= GROUP_RADIUS_KM) ??
      worker;
    groups.set(origin, [...(groups.get(origin) ?? []), worker]);
  }
  return [...groups.values()].sort((first, second) => second.length - first.length);
}

function formatGroup(group: WaitingWorker[]): string {
  const centre = (["lat", "lng"] as const).map((axis) =>
    (group.reduce((sum, worker) => sum + worker[axis], 0) / group.length).toFixed(1),
  );
  const tradeCounts = tradeSchema.options.flatMap((trade) => {
    const workerCount = group.filter((worker) => worker.trades.includes(trade)).length;
    return workerCount > 0 ? [`${trade} ${workerCount}`] : [];
  });
  return [group.length, centre.join(", "), tradeCounts.join(", ")].join("\t");
}

/** A tab-separated table of the areas where workers wait for a city to open, largest first. */
export async function describeWaitingWorkers(database: Database): Promise<string> {
  const cities = await selectEnabledCities(database);
  const workers = (await selectActiveWorkAreas(database))
    .filter((area) => !isInServiceArea(cities, area))
    .map((area) => ({ lat: area.area_lat, lng: area.area_lng, trades: area.trades }));
  if (workers.length === 0) return "No worker is outside the service areas.";
  return ["workers\tlat, lng\ttrades", ...groupWorkers(workers).map(formatGroup)].join("\n");
}
