import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { YStack } from "tamagui";
import { Button, type ButtonProps } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { SubmitArea } from "./errorScroll";

interface SheetActionsProps {
  confirmButton: Omit<ButtonProps, "size" | "isFlexible">;
  cancelLabel?: string;
  onCancel(): void;
}

/** The last row of a sheet. When the labels do not fit, `confirmButton` moves above the other. */
export function SheetActions({
  confirmButton,
  cancelLabel,
  onCancel,
}: SheetActionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ButtonRow flexWrap="wrap-reverse" marginTop={4}>
      <YStack flexGrow={1} flexShrink={1}>
        <Button label={cancelLabel ?? t("common.cancel")} variant="outline" onPress={onCancel} />
      </YStack>
      <YStack flexGrow={4} flexShrink={1}>
        <SubmitArea>
          <Button {...confirmButton} />
        </SubmitArea>
      </YStack>
    </ButtonRow>
  );
}
