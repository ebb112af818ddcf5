import { useState, type ReactElement, type ReactNode } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { FailureBanner } from "@/components/ui/Banner";
import { BottomSheet, type SheetControlProps } from "@/components/ui/BottomSheet";
import { SheetActions } from "@/components/ui/SheetActions";
import type { SheetFormFlow } from "@/hooks/formFlow";
import { useOpenSheets } from "@/hooks/openSheets";
import { useExclusiveAction } from "@/hooks/useExclusiveAction";

interface FormSheetProps extends SheetControlProps {
  form: Omit<SheetFormFlow<FieldValues>, "control">;
  title: string;
  description: string;
  submitLabel: string;
  submitVariant?: "primary" | "danger";
  cancelLabel?: string;
  /** The fields. */
  children: ReactNode;
}

/**
 * A sheet with a form's failure and buttons. It asks before discarding typed text. It resets
 * nothing, so each opening mounts a new one, as `useShowSheet` does.
 */
export function FormSheet({
  form,
  isOpen,
  onClose,
  title,
  description,
  submitLabel,
  submitVariant,
  cancelLabel,
  children,
}: FormSheetProps): ReactElement {
  const { t } = useTranslation();
  const { cancelPendingAction } = useOpenSheets();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  // The portal renders in a transition, so the button is disabled later than a second tap arrives.
  // It also stays pressable while the sheet slides out.
  const submitOnce = useExclusiveAction(() => isOpen && form.submitForm());

  function requestClose(): void {
    if (!form.hasUnsavedText) return onClose();
    Keyboard.dismiss();
    setIsConfirmingDiscard(true);
  }

  function resumeEditing(): void {
    cancelPendingAction();
    setIsConfirmingDiscard(false);
  }

  if (isConfirmingDiscard) {
    return (
      <BottomSheet
        isOpen={isOpen}
        onClose={resumeEditing}
        onInterrupt={requestClose}
        isDismissLocked
        title={t("common.discard.title")}
        description={t("common.discard.description")}
      >
        <SheetActions
          confirmButton={{
            label: t("common.discard.confirm"),
            variant: "danger",
            onPress: onClose,
          }}
          cancelLabel={t("common.discard.cancel")}
          onCancel={resumeEditing}
        />
      </BottomSheet>
    );
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={requestClose}
      isDismissLocked={form.hasUnsavedText}
      title={title}
      description={description}
    >
      {children}
      <FailureBanner error={form.error} />
      <SheetActions
        confirmButton={{
          label: submitLabel,
          variant: submitVariant,
          isLoading: form.isSubmitting,
          onPress: submitOnce,
        }}
        cancelLabel={cancelLabel}
        onCancel={requestClose}
      />
    </BottomSheet>
  );
}
