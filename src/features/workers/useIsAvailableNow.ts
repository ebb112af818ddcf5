import type { WorkerCard } from "@/api/generated/endpoints";
import { useClockValue } from "@/hooks/useServerClock";

/** A cached card stops being available when its working hours end. */
export function useIsAvailableNow({ is_available_now, available_until }: WorkerCard): boolean {
  return useClockValue(
    (now) => is_available_now && (available_until === null || new Date(available_until) > now),
  );
}
