import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { SubmitArea } from "./errorScroll";
import { useIsNarrowScreen } from "./useIsNarrowScreen";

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
  const size = useIsNarrowScreen() ? "small" : "large";
  return (
    <ButtonRow flexWrap="wrap-reverse" marginTop={4}>
      <YStack flexGrow={1} flexShrink={1}>
        <Button
          label={cancelLabel ?? t("common.cancel")}
          variant="outline"
          size={size}
          onPress={onCancel}
        />
      </YStack>
      <YStack flexGrow={4} flexShrink={1}>
        <SubmitArea>
          <Button {...confirmButton} size={size} />
        </SubmitArea>
      </YStack>
    </ButtonRow>
  );
}
