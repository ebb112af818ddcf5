import { XStack, YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OrderPreview } from "@/api/generated/endpoints";
import { Divider } from "@/components/ui/ListGroup";
import { Text } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { formatOrderEnding } from "@/features/moderation/formatEvidence";
import { formatTradeNames } from "@/features/trades/trades";
import { formatDateTime } from "@/i18n/formatters";

/** A reported order's parties, note and timeline. */
export function OrderEvidence({ order }: { order: OrderPreview }): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const events: [label: string | null, time: string | null][] = [
    [t("moderation.timeline.requested"), order.created_at],
    [t("moderation.timeline.accepted"), order.accepted_at],
    [t("moderation.timeline.completed"), order.completed_at],
    [formatOrderEnding(t, order), order.updated_at],
  ];

  return (
    <>
      <YStack>
        <Text variant="bodyStrong">{formatTradeNames(t, [order.trade])}</Text>
        <Text variant="caption">
          {t("moderation.preview.parties", {
            client: order.client.display_name,
            worker: order.worker.display_name,
          })}
        </Text>
      </YStack>
      <Text variant="caption" color="$textPrimary">
        {order.note || t("moderation.preview.noNote")}
      </Text>
      <Divider />
      {events.map(
        ([label, time]) =>
          label &&
          time && (
            <XStack
              key={label}
              flexDirection={isNarrow ? "column" : "row"}
              columnGap={8}
              justifyContent="space-between"
            >
              <Text variant="captionStrong" flexShrink={1}>
                {label}
              </Text>
              <Text variant="caption">{formatDateTime(t, time)}</Text>
            </XStack>
          ),
      )}
    </>
  );
}
