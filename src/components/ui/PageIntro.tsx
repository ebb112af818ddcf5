import { YStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";
import { Heading, Text } from "./Text";
import { useIsNarrowScreen } from "./useIsNarrowScreen";

/** The large title and the explanation that open a single-purpose screen. */
export function PageIntro({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <YStack gap={8} marginBottom={6}>
      <Heading level={1} variant={useIsNarrowScreen() ? "title" : "largeTitle"}>
        {title}
      </Heading>
      <Text color="$textSecondary">{children}</Text>
    </YStack>
  );
}
