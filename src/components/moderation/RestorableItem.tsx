import { XStack, YStack } from "@tamagui/stacks";
import type { ReactElement, ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { NameText } from "@/components/ui/NameText";
import { Text } from "@/components/ui/Text";
import { GAP } from "@/theme/metrics";

interface RestorableItemProps {
  leading: ReactNode;
  name: string;
  caption: string;
  actionLabel: string;
  onRestore(): void;
}

/** A row of the Hidden and Blocked lists. */
export function RestorableItem({
  leading,
  name,
  caption,
  actionLabel,
  onRestore,
}: RestorableItemProps): ReactElement {
  return (
    <XStack gap={GAP} paddingTop={GAP} borderTopWidth={1} borderColor="$border">
      {leading}
      {/* An action that does not fit beside the name wraps under it. */}
      <XStack flex={1} alignItems="center" columnGap={GAP} flexWrap="wrap">
        <YStack flexGrow={1} flexShrink={1} flexBasis={120}>
          <NameText variant="bodyStrong">{name}</NameText>
          <Text variant="caption">{caption}</Text>
        </YStack>
        <Button label={actionLabel} variant="link" size="small" onPress={onRestore} />
      </XStack>
    </XStack>
  );
}
