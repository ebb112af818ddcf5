import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { LocalNotification, NotificationService, ScheduledNotification } from "@/device/types";
import { setBackgroundCheckEnabled } from "./backgroundCheck";
import { createPermissionService } from "./permissions";

const CHANNEL_ID = "orders";

/**
 * Android shows no permission prompt until a channel exists. A failure is ignored: an earlier
 * channel may exist, and without one the library posts to its fallback channel.
 */
async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Yaqin Usta",
    importance: Notifications.AndroidImportance.HIGH,
  }).catch(() => null);
}

async function postNotification(
  { id, title, body, orderId }: LocalNotification,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: orderId ? { orderId } : {} },
    trigger,
  });
}

async function replaceSchedule(notifications: ScheduledNotification[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  for (const notification of notifications.filter(({ time }) => time > Date.now())) {
    await postNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: notification.time,
      channelId: CHANNEL_ID,
    });
  }
}

export function createNotificationService(): NotificationService {
  let scheduleUpdate = Promise.resolve();

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    ...createPermissionService(Notifications.getPermissionsAsync, async () => {
      await createChannel();
      return Notifications.requestPermissionsAsync();
    }),
    showNotification: (notification) =>
      postNotification(notification, Platform.OS === "android" ? { channelId: CHANNEL_ID } : null),
    replaceScheduledNotifications(notifications) {
      // Updates run in order, so the last one wins. iOS refuses to schedule without the permission.
      scheduleUpdate = scheduleUpdate
        .then(() => replaceSchedule(notifications))
        .catch(() => undefined);
      return scheduleUpdate;
    },
    setBackgroundCheckEnabled,
    onNotificationPress(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        if (!response) return;
        const orderId = response.notification.request.content.data?.orderId;
        Notifications.clearLastNotificationResponse();
        listener(typeof orderId === "string" ? orderId : null);
      }

      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
