import { styled } from "@tamagui/core";
import { XStack } from "@tamagui/stacks";

/** Flexible buttons side by side. They stack when their labels do not fit on one row. */
export const ButtonRow = styled(XStack, { gap: 8, flexWrap: "wrap" });
