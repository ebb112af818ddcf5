import { XStack } from "@tamagui/stacks";
import Info from "lucide-react-native/icons/info";
import Phone from "lucide-react-native/icons/phone";
import Repeat from "lucide-react-native/icons/repeat";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type OrderDetails, type ParticipantRole } from "@/api/generated/endpoints";
import { ContentMenuButton } from "@/components/moderation/ContentMenuButton";
import { Banner } from "@/components/ui/Banner";
import { Button } from "@/components/ui/Button";
import { DoubleTapGuard, GuardedRow } from "@/components/ui/DoubleTapGuard";
import { LoadPlaceholder } from "@/components/ui/LoadPlaceholder";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { StaleDataBanner } from "@/components/ui/StaleDataBanner";
import { useIsCurrentUser } from "@/features/account/useAccount";
import { useDialer } from "@/features/calls/useDialer";
import type { MenuTarget } from "@/features/moderation/targets";
import { getOtherParty, hasNextStep, isOrderOpen } from "@/features/orders/orderRules";
import { useOrderAgain } from "@/features/orders/useOrderAgain";
import { useOrderDetails } from "@/features/orders/useOrderDetails";
import { useSeenChanges } from "@/features/orders/useUnseenChanges";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import type { RootScreenProps } from "@/routes";
import { PILL_RADIUS } from "@/theme/metrics";
import { NotificationPrompt } from "./NotificationPrompt";
import { OrderActions } from "./OrderActions";
import { OrderJob } from "./OrderJob";
import { OrderOptions } from "./OrderOptions";
import { OrderParty } from "./OrderParty";
import { OrderReview } from "./OrderReview";
import { OrderTimeline } from "./OrderTimeline";

export function OrderScreen({ route }: RootScreenProps<"Order">): ReactElement {
  const { t } = useTranslation();
  const { order, isPartial, updatedAt, ...loadState } = useOrderDetails(route.params.orderId);

  if (order) {
    return (
      <OrderContent key={order.id} order={order} isPartial={isPartial}>
        <StaleDataBanner
          error={loadState.error}
          updatedAt={updatedAt}
          onRetry={loadState.reloadData}
        />
      </OrderContent>
    );
  }
  return (
    <Screen header={<ScreenHeader title={t("orders.order")} />}>
      <LoadPlaceholder state={loadState}>
        <Skeleton>
          <XStack alignItems="center" gap={14} paddingVertical={8}>
            <SkeletonBlock width={50} height={50} borderRadius={PILL_RADIUS} />
            <SkeletonBlock width="50%" height={18} />
          </XStack>
          {(["85%", "55%", "65%", "60%"] as const).map((width) => (
            <SkeletonBlock key={width} width={width} height={16} marginTop={8} />
          ))}
        </Skeleton>
      </LoadPlaceholder>
    </Screen>
  );
}

function useMainAction(order: OrderDetails, role: ParticipantRole): ReactElement | null {
  const { t } = useTranslation();
  const dialNumber = useDialer();
  const orderAgain = useOrderAgain(order);
  const workerPhone = order.worker?.phone;

  if (hasNextStep(order, role)) {
    return (
      <DoubleTapGuard>
        <GuardedRow>
          <OrderActions order={order} role={role} size="large" />
        </GuardedRow>
      </DoubleTapGuard>
    );
  }
  if (isOrderOpen(order) && workerPhone)
    return (
      <Button label={t("workers.call")} icon={Phone} onPress={() => dialNumber(workerPhone)} />
    );
  return orderAgain && <Button label={t("orders.orderAgain")} icon={Repeat} onPress={orderAgain} />;
}

interface OrderContentProps {
  order: OrderDetails;
  isPartial: boolean;
  children: ReactNode;
}

function OrderContent({ order, isPartial, children }: OrderContentProps): ReactElement {
  const { t } = useTranslation();
  const role = useIsCurrentUser(order.worker_id) ? "worker" : "client";
  const relativeTime = useRelativeTime(order.updated_at);
  const mainAction = useMainAction(order, role);
  const target: MenuTarget = {
    type: "order",
    id: order.id,
    otherParty: getOtherParty(order, role),
    isBlocked: order.has_blocked,
  };
  useSeenChanges([order]);

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(`orders.states.${order.state}`)}
          subtitle={`${t(`trades.name.${order.trade}`)} · ${relativeTime}`}
          actions={<ContentMenuButton target={target} />}
        />
      }
      footer={mainAction}
    >
      {children}
      <OrderParty order={order} role={role} />
      <OrderJob order={order} role={role} />
      {order.review && <OrderReview review={order.review} />}
      {order.state === "reviewed" && !order.review && !isPartial && (
        <Banner tone="neutral" icon={Info} message={t("orders.reviewRemoved")} />
      )}
      <OrderTimeline order={order} role={role} />
      {isOrderOpen(order) && <NotificationPrompt />}
      <OrderOptions order={order} role={role} reportTarget={target} />
    </Screen>
  );
}
