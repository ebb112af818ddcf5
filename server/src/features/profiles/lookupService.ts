import type { Context } from "../../context.ts";
import type { Coordinates } from "../../domain/distance.ts";
import { ApiError } from "../../domain/errors.ts";
import { requireValidPhone } from "../../domain/phone.ts";
import type { SavedWorker } from "../savedWorkers/schemas.ts";
import { buildSavedWorkers } from "../savedWorkers/service.ts";
import { selectWorkersByPublicPhone } from "./lookupRepository.ts";

/** A private number and an unknown one run the same queries and get the same answer. */
export async function lookUpWorker(
  context: Context,
  { phone, viewerId, centre }: { phone: string; viewerId: string; centre: Coordinates | null },
): Promise<SavedWorker> {
  const rows = await selectWorkersByPublicPhone(
    context.pool,
    requireValidPhone(phone).number,
    viewerId,
  );
  const [worker] = await buildSavedWorkers(context, rows, { viewerId, centre });
  if (!worker) throw new ApiError("not_found", "no worker shows this phone number");

  return worker;
}
