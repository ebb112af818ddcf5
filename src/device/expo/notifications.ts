import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { NotificationService } from "@/device/types";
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

export function createNotificationService(): NotificationService {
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
    async showNotification({ title, body, orderId }) {
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: orderId,
        content: { title, body, sound: true, data: { orderId } },
        trigger: Platform.OS === "android" ? { channelId: CHANNEL_ID } : null,
      });
    },
    onNotificationPress(listener) {
      function handleResponse(response: Notifications.NotificationResponse | null): void {
        const orderId = response?.notification.request.content.data?.orderId;
        if (typeof orderId !== "string") return;
        Notifications.clearLastNotificationResponse();
        listener(orderId);
      }

      handleResponse(Notifications.getLastNotificationResponse());
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
