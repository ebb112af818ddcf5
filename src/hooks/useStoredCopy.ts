import { useEffect, useState } from "react";
import { useIsOnline } from "./deviceStatus";

/** After this wait, a copy from another place is better than a skeleton. */
const SLOW_RESPONSE_MS = 3000;

/** The stored response to a similar query. */
export interface StoredCopy<Data> {
  data: Data;
  updatedAt: number;
  /** It is close enough to show, unexplained, while the response is on its way. */
  isClose: boolean;
  /** Tells the user how its query differs. */
  note: string;
}

/** The copy to show while `query` has no data, and whether the user must be told that it is one. */
export function useStoredCopy<Data>(
  query: { currentData?: unknown; error?: unknown },
  candidate: StoredCopy<Data> | undefined,
): { copy: StoredCopy<Data> | undefined; isOverdue: boolean } {
  const isOnline = useIsOnline();
  const [isSlow, setIsSlow] = useState(false);
  const isWaiting = query.currentData === undefined && candidate !== undefined;

  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_RESPONSE_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isWaiting]);

  const isOverdue = isWaiting && (isSlow || !isOnline || query.error !== undefined);
  return { copy: isOverdue || (isWaiting && candidate.isClose) ? candidate : undefined, isOverdue };
}
