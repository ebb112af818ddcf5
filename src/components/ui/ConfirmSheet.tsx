import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FailureBanner } from "./Banner";
import { BottomSheet, type SheetControlProps } from "./BottomSheet";
import { Button } from "./Button";

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  description: string;
  confirmLabel: string;
  cancelLabel?: string;
  variant?: "danger" | "primary";
  isLoading?: boolean;
  error?: unknown;
  onConfirm(): void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  confirmLabel,
  cancelLabel,
  variant = "danger",
  isLoading,
  error,
  onConfirm,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet {...sheet}>
      <FailureBanner error={error} />
      <Button label={confirmLabel} variant={variant} isLoading={isLoading} onPress={onConfirm} />
      <Button
        label={cancelLabel ?? t("common.cancel")}
        variant="plain"
        size="small"
        onPress={sheet.onClose}
      />
    </BottomSheet>
  );
}
