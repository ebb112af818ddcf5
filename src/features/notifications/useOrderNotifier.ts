import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { api, type ParticipantRole } from "../../api/generated/endpoints";
import type { OrderEvent } from "../../api/orderSocket";
import { useDevice } from "../../device/DeviceContext";
import { useAppDispatch } from "../../store/hooks";
import { formatUserName } from "../account/formatUserName";
import { useAccount } from "../account/useAccount";
import { useShowToast } from "../toast/ToastProvider";

/** Each event is news to the party that did not cause it. */
const RECIPIENTS: Record<OrderEvent["state"], ParticipantRole> = {
  requested: "worker",
  cancelled: "worker",
  reviewed: "worker",
  accepted: "client",
  declined: "client",
  completed: "client",
};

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
    const recipient = RECIPIENTS[event.state];
    if (!account?.notifications_enabled || event[`${recipient}_id`] !== account.id) return;

    const orderId = event.order_id;
    const title = t(`orders.events.${event.state}`);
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
