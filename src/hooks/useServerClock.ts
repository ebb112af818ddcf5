import { useMemo } from "react";
import { useAppSelector } from "@/store/hooks";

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
