import type { ReactElement, ReactNode } from "react";
import { XStack, YStack } from "tamagui";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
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
    <Card flexDirection="row" flexWrap="wrap" alignItems="center" justifyContent="flex-end">
      <XStack flexGrow={1} flexShrink={1} flexBasis={170} alignItems="center" gap={GAP}>
        {leading}
        <YStack flex={1}>
          <Text variant="bodyStrong">{name}</Text>
          <Text variant="caption">{caption}</Text>
        </YStack>
      </XStack>
      <Button label={actionLabel} variant="soft" size="small" onPress={onRestore} />
    </Card>
  );
}
