import { useMemo, useSyncExternalStore } from "react";
import { useAppSelector } from "@/store/hooks";

const TICK_INTERVAL_MS = 15_000;

interface ServerClock {
  now(): Date;
  /** The server's time at the moment when the phone's clock showed `phoneTime`. */
  fromPhoneTime(phoneTime: number): Date;
}

/** Use it for whatever is compared with a time from the server. */
export function useServerClock(): ServerClock {
  const offsetMs = useAppSelector((state) => state.serverClock.offsetMs);
  return useMemo(
    () => ({
      now: () => new Date(Date.now() + offsetMs),
      fromPhoneTime: (phoneTime) => new Date(phoneTime + offsetMs),
    }),
    [offsetMs],
  );
}

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** A value that depends on the server's time. The component renders again when it changes. */
export function useClockValue<Value extends string | number | boolean>(
  computeValue: (now: Date) => Value,
): Value {
  const serverClock = useServerClock();
  return useSyncExternalStore(subscribeToTicks, () => computeValue(serverClock.now()));
}
