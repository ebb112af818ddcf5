import type { Context } from "../../context.ts";
import type { Coordinates } from "../../domain/distance.ts";
import { ApiError } from "../../domain/errors.ts";
import { requireValidPhone } from "../auth/codeService.ts";
import { omitHiddenJobPhotos } from "../hides/service.ts";
import { selectEnabledCities } from "../places/repository.ts";
import type { SavedWorker } from "../savedWorkers/schemas.ts";
import { toLocatedWorkerCard } from "../workers/workerCard.ts";
import { selectWorkersByPublicPhone } from "./lookupRepository.ts";

/** A private number and an unknown one run the same queries and get the same answer. */
export async function lookUpWorker(
  { pool, clock }: Context,
  { phone, viewerId, centre }: { phone: string; viewerId: string; centre: Coordinates | null },
): Promise<SavedWorker> {
  const rows = await selectWorkersByPublicPhone(pool, requireValidPhone(phone).number, viewerId);
  const [worker] = await omitHiddenJobPhotos(pool, viewerId, rows);
  if (!worker) throw new ApiError("not_found", "no worker shows this phone number");

  const cities = await selectEnabledCities(pool);
  return {
    ...toLocatedWorkerCard(worker, { centre, cities, now: clock.now() }),
    is_taking_orders: worker.is_taking_orders,
  };
}
