import { useSyncExternalStore } from "react";

function subscribeToSeconds(onTick: () => void): () => void {
  const timer = setInterval(onTick, 1000);
  return () => clearInterval(timer);
}

/** The seconds left until `endTime`, by the phone's clock, so time in the background counts too. */
export function useCountdown(endTime: number): number {
  return useSyncExternalStore(subscribeToSeconds, () =>
    Math.max(0, Math.ceil((endTime - Date.now()) / 1000)),
  );
}
