import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { BottomSheet, type SheetControlProps } from "./BottomSheet";
import { Button } from "./Button";

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: "danger" | "primary";
  isLoading?: boolean;

  /** Further taps are ignored until a returned promise settles. */
  onConfirm(): unknown;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  variant = "danger",
  isLoading,
  onConfirm,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  const confirmOnce = useExclusiveAction(onConfirm);
  return (
    <BottomSheet {...sheet}>
      <Button label={confirmLabel} variant={variant} isLoading={isLoading} onPress={confirmOnce} />
      <Button
        label={cancelLabel ?? t("common.cancel")}
        variant="plain"
        size="small"
        onPress={sheet.onClose}
      />
    </BottomSheet>
  );
}
