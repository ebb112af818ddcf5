import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { api } from "@/api/generated/endpoints";
import { useDevice } from "@/device/DeviceContext";
import { useAccount } from "@/features/account/useAccount";
import { useIsForeground } from "@/hooks/deviceStatus";
import { useAppSelector } from "@/store/hooks";
import { buildReviewReminder } from "./announcements";

const selectSummaryQuery = api.endpoints.getOrderSummary.select();

/**
 * Keeps the background check and the review reminders in step with the notification setting. Both
 * must outlive the app, so `clearUserFiles` ends them rather than an effect's cleanup.
 */
export function useBackgroundNotifications(): void {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const isEnabled = useAccount()?.notifications_enabled;
  const isForeground = useIsForeground();
  const reminders = useAppSelector((state) => selectSummaryQuery(state).data?.review_reminders);
  const clockOffsetMs = useAppSelector((state) => state.serverClock.offsetMs);

  useEffect(() => {
    if (isEnabled !== undefined) void notifications.setBackgroundCheckEnabled(isEnabled);
  }, [isEnabled, notifications]);

  // Leaving the app schedules again, because the permission may have been granted meanwhile.
  useEffect(() => {
    if (isEnabled === undefined || !reminders) return;
    void notifications.replaceScheduledNotifications(
      isEnabled ? reminders.map((reminder) => buildReviewReminder(t, reminder, clockOffsetMs)) : [],
    );
  }, [clockOffsetMs, isEnabled, isForeground, notifications, reminders, t]);
}
