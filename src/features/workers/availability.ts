import type { WorkerCard } from "../../api/generated/endpoints";

/** A cached card stops being available when its working hours end. */
export function isAvailableNow(worker: WorkerCard): boolean {
  return (
    worker.is_available_now &&
    (worker.available_until === null || Date.parse(worker.available_until) > Date.now())
  );
}
