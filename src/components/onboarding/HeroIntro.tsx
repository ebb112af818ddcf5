import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { Heading, Text } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";

interface HeroIntroProps {
  title: string;
  description: string;
}

export function HeroIntro({ title, description }: HeroIntroProps): ReactElement {
  return (
    <YStack gap={4} flexShrink={1}>
      <Heading level={1} variant={useIsNarrowScreen() ? "title" : "largeTitle"} color="$onBrand">
        {title}
      </Heading>
      <Text color="$onBrand">{description}</Text>
    </YStack>
  );
}
