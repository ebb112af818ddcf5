import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGetOrderQuery } from "@/api/generated/endpoints";
import { LoadPlaceholder } from "@/components/ui/LoadPlaceholder";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { StaleDataBanner } from "@/components/ui/StaleDataBanner";
import { useIsCurrentUser } from "@/features/account/useAccount";
import { useSeenRequests } from "@/features/work/useSeenRequests";
import { getLoadState } from "@/hooks/getLoadState";
import type { RootScreenProps } from "@/routes";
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
