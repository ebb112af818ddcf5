import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { api, type ParticipantRole } from "@/api/generated/endpoints";
import type { OrderEvent } from "@/api/orderSocket";
import { useDevice } from "@/device/DeviceContext";
import { formatUserName } from "@/features/account/formatUserName";
import { useAccount } from "@/features/account/useAccount";
import { useShowToast } from "@/hooks/ToastProvider";
import { useAppDispatch } from "@/store/hooks";

/** The recipient is the party that did not cause the event. */
const ANNOUNCEMENTS = {
  "order:requested": { recipient: "worker", titleKey: "requested" },
  "order:cancelled": { recipient: "worker", titleKey: "cancelled" },
  "order:reviewed": { recipient: "worker", titleKey: "reviewed" },
  "order:accepted": { recipient: "client", titleKey: "accepted" },
  "order:declined": { recipient: "client", titleKey: "declined" },
  "order:completed": { recipient: "client", titleKey: "completed" },
} as const satisfies Record<OrderEvent["name"], { recipient: ParticipantRole; titleKey: string }>;

/** Returns the function that announces an event, and opens the order when a notification is tapped. */
export function useOrderNotifier(): (event: OrderEvent) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { notifications } = useDevice();
  const showToast = useShowToast();
  const account = useAccount();

  useEffect(
    () => notifications.onNotificationPress((orderId) => navigation.navigate("Order", { orderId })),
    [navigation, notifications],
  );

  return async (event) => {
    const { recipient, titleKey } = ANNOUNCEMENTS[event.name];
    if (!account?.notifications_enabled || event[`${recipient}_id`] !== account.id) return;

    const orderId = event.order_id;
    const title = t(`orders.events.${titleKey}`);
    if ((await notifications.getPermission()) !== "granted") {
      showToast({
        message: title,
        action: {
          label: t("orders.view"),
          onPress: () => navigation.navigate("Order", { orderId }),
        },
      });
      return;
    }

    const { data: order } = await dispatch(
      api.endpoints.getOrder.initiate({ id: orderId }, { subscribe: false }),
    );
    const sender = order?.[recipient === "worker" ? "client" : "worker"];
    const body = order ? `${formatUserName(t, sender)} · ${t(`trades.name.${order.trade}`)}` : "";
    await notifications.showNotification({ title, body, orderId });
  };
}
