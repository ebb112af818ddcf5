import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useRef } from "react";
import type { Shop } from "@/api/generated/endpoints";
import { useIsForeground, useIsOnline } from "@/hooks/deviceStatus";
import { useServerClock } from "@/hooks/useServerClock";
import { useLanguage } from "@/i18n/languages";

/** `today` changes at the city's midnight, which is on a UTC quarter hour in every time zone. */
const QUARTER_HOUR_MS = 15 * 60_000;
/** Prevents a request loop when a response has already expired on arrival. */
const MIN_REFETCH_INTERVAL_MS = 5_000;
/** Keeps the badges rendered while the refetch at expiry is in flight. */
const GRACE_PERIOD_MS = 15_000;

interface ShopQueryState {
  /** When the shops were received, by the phone's clock. */
  updatedAt: number | undefined;
  error: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

/** The first time, by the server's clock, at which an `open_status` or `today` may change. */
function computeExpiryTime(shops: Shop[], receivedAt: number): number {
  const nextQuarterHour = (Math.floor(receivedAt / QUARTER_HOUR_MS) + 1) * QUARTER_HOUR_MS;
  const changeTimes = shops.map(({ open_status }) =>
    open_status?.valid_until ? Date.parse(open_status.valid_until) : Infinity,
  );
  return Math.min(nextQuarterHour, ...changeTimes);
}

/**
 * Refetches `shops` when they expire or the language changes. Returns them without `open_status`
 * while they are expired or cannot be refreshed. `today` is valid only beside an `open_status`.
 */
export function useCurrentShops(
  shops: Shop[],
  { updatedAt = 0, error, isFetching, refetch }: ShopQueryState,
): Shop[] {
  const serverClock = useServerClock();
  const language = useLanguage();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  const serverTime = serverClock.now().getTime();
  const receivedAt = serverClock.fromPhoneTime(updatedAt).getTime();
  const ageMs = serverTime - receivedAt;
  const remainingMs = computeExpiryTime(shops, receivedAt) - serverTime;
  const refetchDelayMs = Math.max(remainingMs, MIN_REFETCH_INTERVAL_MS - ageMs, 0);
  const canRefetch = updatedAt > 0 && isOnline && isForeground && isFocused && !isFetching;

  useEffect(() => {
    if (!canRefetch || error) return;
    const timer = setTimeout(refetch, refetchDelayMs);
    return () => clearTimeout(timer);
  }, [canRefetch, error, refetch, refetchDelayMs]);

  const fetchedLanguage = useRef(language);
  useEffect(() => {
    if (!canRefetch || fetchedLanguage.current === language) return;
    fetchedLanguage.current = language;
    refetch();
  }, [canRefetch, language, refetch]);

  const isCurrent = isOnline && !error && remainingMs > -GRACE_PERIOD_MS;
  return useMemo(
    () => (isCurrent ? shops : shops.map((shop) => ({ ...shop, open_status: null }))),
    [isCurrent, shops],
  );
}
