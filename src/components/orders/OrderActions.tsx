import { useNavigation } from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Order, ParticipantRole } from "@/api/generated/endpoints";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { countReviewDaysLeft, hasNextStep } from "@/features/orders/orderRules";
import { useOrderTransitions, type OrderTransition } from "@/features/orders/useOrderTransitions";
import { useServerClock } from "@/hooks/useServerClock";
import { TransitionSheet } from "./TransitionSheet";

interface ActionProps {
  order: Order;
  size: ButtonProps["size"];
}

/** The step that the order awaits from `role`, if any. */
export function OrderActions({
  role,
  ...props
}: ActionProps & { role: ParticipantRole }): ReactElement | null {
  const { order } = props;
  if (!hasNextStep(order, role)) return null;
  if (role === "client") return <ReviewButton {...props} />;
  // The key resets the confirmation when the list recycles this row or the order changes state.
  return <WorkerButtons key={`${order.id}:${order.state}`} {...props} />;
}

function ReviewButton({ order, size }: ActionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrow = useIsNarrowScreen();
  const serverClock = useServerClock();
  if (!order.review_deadline) return null;

  const count = countReviewDaysLeft(order.review_deadline, serverClock.now());
  return (
    <Button
      label={t("orders.leaveReview", { count })}
      icon={isNarrow ? undefined : Camera}
      size={size}
      onPress={() => navigation.navigate("ReviewComposer", { orderId: order.id })}
    />
  );
}

function WorkerButtons({ order, size }: ActionProps): ReactElement {
  const { t } = useTranslation();
  const transitions = useOrderTransitions(order.id);

  const getButtonProps = (name: OrderTransition): ButtonProps => ({
    label: t(`orders.transitions.${name}.label`),
    size,
    isFlexible: true,
    isLoading: transitions.isRunning && transitions.selectedTransition === name,
    onPress: () => transitions.requestTransition(name),
  });

  return (
    <>
      {order.state === "requested" ? (
        <ButtonRow>
          <Button {...getButtonProps("decline")} variant="outline" />
          <Button {...getButtonProps("accept")} />
        </ButtonRow>
      ) : (
        <ButtonRow>
          <Button
            {...getButtonProps("complete")}
            icon={Check}
            variant={size === "small" ? "soft" : "primary"}
          />
        </ButtonRow>
      )}
      <TransitionSheet transitions={transitions} />
    </>
  );
}
