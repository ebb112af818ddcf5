import type { Context } from "../../context.ts";
import type { Coordinates } from "../../domain/distance.ts";
import { ApiError } from "../../domain/errors.ts";
import type { Language } from "../../domain/language.ts";
import { selectJobCounts } from "../orders/repository.ts";
import { selectEnabledCities } from "../places/repository.ts";
import { localizeDescription } from "../translations/service.ts";
import { workingHoursColumn } from "../workers/repository.ts";
import { toLocatedWorkerCard } from "../workers/workerCard.ts";
import { selectActiveWorker } from "./repository.ts";
import type { WorkerDetails } from "./schemas.ts";

export async function getWorkerDetails(
  context: Context,
  request: { workerId: string; viewerId: string; centre: Coordinates | null; language: Language },
): Promise<WorkerDetails> {
  const { workerId, viewerId, centre, language } = request;
  const now = context.clock.now();
  const [worker, jobCounts, cities] = await Promise.all([
    selectActiveWorker(context.pool, { workerId, viewerId }),
    selectJobCounts(context.pool, workerId, now),
    selectEnabledCities(context.pool),
  ]);
  if (!worker) throw new ApiError("not_found", "worker not found");

  return {
    ...toLocatedWorkerCard(worker, { centre, cities, now }),
    ...(await localizeDescription(context, worker, language)),
    ...jobCounts,
    phone: worker.phone ?? worker.shared_phone,
    working_hours: workingHoursColumn.parse(worker.working_hours),
    is_taking_orders: worker.is_taking_orders,
    is_saved: worker.is_saved,
  };
}
