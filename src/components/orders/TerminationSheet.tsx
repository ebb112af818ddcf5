import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ParticipantRole } from "@/api/generated/endpoints";
import { FailureBanner } from "@/components/ui/Banner";
import { BottomSheet, type SheetControlProps } from "@/components/ui/BottomSheet";
import { OptionList } from "@/components/ui/OptionList";
import { SheetActions } from "@/components/ui/SheetActions";
import { Text } from "@/components/ui/Text";
import { TERMINATION_REASONS, useOrderTermination } from "@/features/orders/useOrderTermination";

interface TerminationSheetProps extends SheetControlProps {
  orderId: string;
  role: ParticipantRole;
}

/** Ends an accepted order with one of the reasons of `role`. */
export function TerminationSheet({
  orderId,
  role,
  isOpen,
  onClose,
}: TerminationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { reason, setReason, terminateOrder, isRunning, error } = useOrderTermination(
    orderId,
    onClose,
  );

  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={t("orders.termination.title")}>
      <OptionList
        label={t("orders.termination.title")}
        options={TERMINATION_REASONS[role].map((value) => ({
          value,
          label: t(`orders.termination.options.${value}.label`),
          description: t(`orders.termination.options.${value}.description`),
        }))}
        value={reason}
        onChange={setReason}
      />
      <Text variant="caption">{t(`orders.termination.consequence.${role}`)}</Text>
      <FailureBanner error={error} />
      <SheetActions
        confirmButton={{
          label: t("orders.termination.confirm"),
          variant: "danger",
          isDisabled: !reason,
          isLoading: isRunning,
          onPress: terminateOrder,
        }}
        cancelLabel={t("orders.termination.keep")}
        onCancel={onClose}
      />
    </BottomSheet>
  );
}
