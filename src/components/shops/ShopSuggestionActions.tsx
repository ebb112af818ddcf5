import { XStack, YStack } from "@tamagui/stacks";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { ShopSuggestionItem } from "@/api/generated/endpoints";
import { Button, type ButtonProps } from "@/components/ui/Button";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import {
  useSuggestionDecision,
  type SuggestionAction,
} from "@/features/shops/useSuggestionDecision";

interface ShopSuggestionActionsProps {
  item: ShopSuggestionItem;
  onEdit(): void;
}

export function ShopSuggestionActions({ item, onEdit }: ShopSuggestionActionsProps): ReactElement {
  const { t } = useTranslation();
  const { decideSuggestion, pendingDecision } = useSuggestionDecision();
  const { id, state } = item;
  const pendingAction = pendingDecision?.id === id ? pendingDecision.action : null;

  function getButtonProps(action: SuggestionAction): ButtonProps {
    return {
      label: t(`shops.suggestions.${action === "apply" && !item.previous ? "add" : action}`),
      variant: action === "apply" ? "primary" : "outline",
      size: "small",
      isLoading: pendingAction === action,
      onPress() {
        if (!pendingAction) void decideSuggestion(id, action);
      },
    };
  }

  if (state !== "open") {
    return (
      <XStack alignItems="center" justifyContent="space-between" gap={8} flexWrap="wrap">
        <Pill
          label={t(`shops.suggestions.states.${state}`)}
          tone={state === "applied" ? "success" : "neutral"}
        />
        {item.can_undo && <Button {...getButtonProps("undo")} icon={Undo2} />}
      </XStack>
    );
  }

  const editButton: ButtonProps = {
    label: t("shops.suggestions.edit"),
    variant: "outline",
    size: "small",
    onPress: onEdit,
  };
  const buttons = [
    getButtonProps("reject"),
    ...(item.can_apply ? [editButton, getButtonProps("apply")] : []),
  ];
  return (
    <>
      {!item.can_apply && <Text variant="caption">{t("shops.suggestions.obsolete")}</Text>}
      <XStack gap={6} flexWrap="wrap">
        {buttons.map((button) => (
          <YStack key={button.label} flexGrow={1}>
            <Button {...button} />
          </YStack>
        ))}
      </XStack>
    </>
  );
}
