import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmSheet } from "@/components/ui/ConfirmSheet";
import type { OrderTransitions } from "@/features/orders/useOrderTransitions";

/** The confirmation that `transitions` asks for. */
export function TransitionSheet({ transitions }: { transitions: OrderTransitions }): ReactElement {
  const { t } = useTranslation();
  const name = transitions.selectedTransition;
  return (
    <ConfirmSheet
      isOpen={transitions.isConfirming}
      onClose={transitions.dismissConfirmation}
      title={t(`orders.transitions.${name}.title`)}
      description={t(`orders.transitions.${name}.description`)}
      confirmLabel={t(`orders.transitions.${name}.label`)}
      cancelLabel={t("common.back")}
      variant={name === "cancel" || name === "decline" ? "danger" : "primary"}
      isLoading={transitions.isRunning}
      onConfirm={transitions.confirmTransition}
    />
  );
}
