import type { Context } from "../../context.ts";
import { computeDistanceKm, type Coordinates } from "../../domain/distance.ts";
import { ApiError } from "../../domain/errors.ts";
import type { Language } from "../../domain/language.ts";
import { addMilliseconds, DAY_MS } from "../../domain/time.ts";
import { localizeDescription } from "../translations/service.ts";
import { selectActiveWorker, selectJobCounts } from "./repository.ts";
import type { WorkerDetails } from "./schemas.ts";
import { toWorkerCard } from "./workerCard.ts";

const JOB_GRACE_PERIOD_MS = 7 * DAY_MS;

export async function getWorkerDetails(
  context: Context,
  request: { workerId: string; viewerId: string; centre: Coordinates | null; language: Language },
): Promise<WorkerDetails> {
  const { workerId, viewerId, centre, language } = request;
  const [worker, jobCounts] = await Promise.all([
    selectActiveWorker(context.pool, { workerId, viewerId }),
    selectJobCounts(
      context.pool,
      workerId,
      addMilliseconds(context.clock.now(), -JOB_GRACE_PERIOD_MS),
    ),
  ]);
  if (!worker) throw new ApiError("not_found", "worker not found");

  const distanceKm =
    centre && computeDistanceKm(centre, { lat: worker.area_lat, lng: worker.area_lng });
  return {
    ...toWorkerCard(worker, distanceKm),
    ...(await localizeDescription(context, worker, language)),
    ...jobCounts,
    phone: worker.phone ?? worker.shared_phone,
  };
}
