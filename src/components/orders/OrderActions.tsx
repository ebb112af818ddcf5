import { useNavigation } from "@react-navigation/native";
import Camera from "lucide-react-native/icons/camera";
import Check from "lucide-react-native/icons/check";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Order, ParticipantRole } from "@/api/generated/endpoints";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import { Text } from "@/components/ui/Text";
import { countReviewDaysLeft } from "@/features/orders/orderRules";
import { useOrderTransitions, type OrderTransition } from "@/features/orders/useOrderTransitions";
import { useServerClock } from "@/hooks/useServerClock";

const TRANSITION_BUTTONS: Record<OrderTransition, Pick<ButtonProps, "variant" | "icon">> = {
  accept: { variant: "primary" },
  decline: { variant: "outline" },
  complete: { variant: "soft", icon: Check },
  cancel: { variant: "outline" },
};

function listTransitions({ state }: Order, role: ParticipantRole): OrderTransition[] {
  if (state === "requested") return role === "worker" ? ["decline", "accept"] : ["cancel"];
  return state === "accepted" && role === "worker" ? ["complete"] : [];
}

export function OrderActions({
  order,
  role,
}: {
  order: Order;
  role: ParticipantRole;
}): ReactElement | null {
  const transitions = listTransitions(order, role);
  if (role === "client" && order.review_deadline)
    return <ReviewAction orderId={order.id} deadline={order.review_deadline} />;
  // The key resets the confirmation when the list recycles this row or the order changes state.
  return transitions.length > 0 ? (
    <TransitionButtons
      key={`${order.id}:${order.state}`}
      orderId={order.id}
      transitions={transitions}
    />
  ) : null;
}

function ReviewAction({ orderId, deadline }: { orderId: string; deadline: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const serverClock = useServerClock();
  return (
    <>
      <Button
        label={t("orders.leaveReview")}
        icon={Camera}
        size="small"
        onPress={() => navigation.navigate("ReviewComposer", { orderId })}
      />
      <Text variant="caption" textAlign="center">
        {t("orders.reviewDaysLeft", { count: countReviewDaysLeft(deadline, serverClock.now()) })}
      </Text>
    </>
  );
}

function TransitionButtons({
  orderId,
  transitions,
}: {
  orderId: string;
  transitions: OrderTransition[];
}): ReactElement {
  const { t } = useTranslation();
  const {
    requestTransition,
    selectedTransition,
    isConfirming,
    isRunning,
    confirmTransition,
    dismissConfirmation,
  } = useOrderTransitions(orderId);

  return (
    <>
      <ButtonRow>
        {transitions.map((transition) => (
          <Button
            key={transition}
            {...TRANSITION_BUTTONS[transition]}
            label={t(`orders.transitions.${transition}.label`)}
            size="small"
            isFlexible
            isLoading={isRunning && selectedTransition === transition}
            onPress={() => requestTransition(transition)}
          />
        ))}
      </ButtonRow>
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={dismissConfirmation}
        title={t(`orders.transitions.${selectedTransition}.title`)}
        description={t(`orders.transitions.${selectedTransition}.description`)}
        confirmLabel={t(`orders.transitions.${selectedTransition}.label`)}
        cancelLabel={t("common.back")}
        variant={
          selectedTransition === "cancel" || selectedTransition === "decline" ? "danger" : "primary"
        }
        isLoading={isRunning}
        onConfirm={confirmTransition}
      />
    </>
  );
}
