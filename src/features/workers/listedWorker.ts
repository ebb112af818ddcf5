import type { WorkerCard } from "@/api/generated/endpoints";

/** A search result lacks `is_taking_orders`, because search lists no paused worker. */
export type ListedWorker = WorkerCard & { is_taking_orders?: boolean };

export function isPaused(worker: ListedWorker): boolean {
  return worker.is_taking_orders === false;
}
