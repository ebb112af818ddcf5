import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetOrderQuery } from "../../api/generated/endpoints";
import { useIsCurrentUser } from "../../features/account/useAccount";
import { getLoadState } from "../../features/queries/getLoadState";
import { useSeenRequests } from "../../features/work/useSeenRequests";
import type { RootScreenProps } from "../../routes";
import { LoadPlaceholder } from "../ui/LoadPlaceholder";
import { Screen } from "../ui/Screen";
import { ScreenHeader } from "../ui/ScreenHeader";
import { StaleDataBanner } from "../ui/StaleDataBanner";
import { NotificationPrompt } from "./NotificationPrompt";
import { OrderCard } from "./OrderCard";
import { OrderListSkeleton } from "./OrderList";

/** One order, opened from a notification or a toast. */
export function OrderScreen({ route }: RootScreenProps<"Order">): ReactElement {
  const { t } = useTranslation();
  const query = useGetOrderQuery({ id: route.params.orderId });
  const { currentData: order, error, fulfilledTimeStamp, refetch } = query;
  const role = useIsCurrentUser(order?.worker_id) ? "worker" : "client";
  useSeenRequests(order && role === "worker" ? [order] : []);

  return (
    <Screen header={<ScreenHeader title={t("orders.order")} />}>
      {order && (
        <>
          <StaleDataBanner error={error} updatedAt={fulfilledTimeStamp} onRetry={refetch} />
          <OrderCard order={order} role={role} />
          <NotificationPrompt />
        </>
      )}
      {!order && (
        <LoadPlaceholder state={getLoadState(query)}>
          <OrderListSkeleton count={1} />
        </LoadPlaceholder>
      )}
    </Screen>
  );
}
