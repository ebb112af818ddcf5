import { styled } from "@tamagui/core";
import { YStack } from "@tamagui/stacks";
import { GAP } from "@/theme/metrics";

/** A part of a details screen, set off by a hairline instead of a card. */
export const Section = styled(YStack, {
  gap: GAP,
  paddingTop: 16,
  paddingBottom: 4,
  borderTopWidth: 1,
  borderColor: "$border",
});
