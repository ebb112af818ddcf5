import { styled } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { CARD_RADIUS } from "@/theme/metrics";

export const Card = styled(YStack, {
  backgroundColor: "$card",
  borderColor: "$border",
  borderWidth: 1,
  borderRadius: CARD_RADIUS,
  paddingHorizontal: 16,
  paddingVertical: 14,
  gap: 10,
});
