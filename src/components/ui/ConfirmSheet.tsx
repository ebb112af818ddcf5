import type { ReactElement, ReactNode } from "react";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";
import { BottomSheet, type SheetControlProps } from "./BottomSheet";
import { SheetActions } from "./SheetActions";

interface ConfirmSheetProps extends SheetControlProps {
  title: string;
  description?: string;
  /** Details between the description and the buttons. */
  children?: ReactNode;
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
  children,
  ...sheet
}: ConfirmSheetProps): ReactElement {
  const confirmOnce = useExclusiveAction(onConfirm);
  return (
    <BottomSheet {...sheet}>
      {children}
      <SheetActions
        confirmButton={{ label: confirmLabel, variant, isLoading, onPress: confirmOnce }}
        cancelLabel={cancelLabel}
        onCancel={sheet.onClose}
      />
    </BottomSheet>
  );
}
