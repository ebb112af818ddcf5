import { useTranslation } from "react-i18next";
import { formatRelativeTime } from "@/i18n/formatters";
import { useClockValue } from "./useServerClock";

/**
 * Formats a time from the server as "5 min ago", whatever the phone's clock says. Its spaces are
 * no-break, so that a caption wraps before the time and not inside it.
 */
export function useRelativeTime(time: string): string {
  const { t } = useTranslation();
  return useClockValue((now) => formatRelativeTime(t, time, now)).replaceAll(" ", "\u00a0");
}
