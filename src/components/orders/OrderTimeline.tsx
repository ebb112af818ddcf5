import { XStack, YStack } from "@tamagui/stacks";
import { isSameDay } from "date-fns/isSameDay";
import { lightFormat } from "date-fns/lightFormat";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleX from "lucide-react-native/icons/circle-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Order, ParticipantRole } from "@/api/generated/endpoints";
import { Icon } from "@/components/ui/Icon";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { buildTimeline } from "@/features/orders/orderTimeline";
import { useServerClock } from "@/hooks/useServerClock";
import { formatRelativeTime } from "@/i18n/formatters";
import { GAP } from "@/theme/metrics";

const STEP_ICONS = {
  done: { icon: CircleCheck, color: "accent" },
  pending: { icon: CircleDashed, color: "textSecondary" },
  ended: { icon: CircleX, color: "danger" },
} as const;

export function OrderTimeline({
  order,
  role,
}: {
  order: Order;
  role: ParticipantRole;
}): ReactElement {
  const { t } = useTranslation();
  const now = useServerClock().now();
  const formatTime = (time: string): string =>
    isSameDay(time, now) ? lightFormat(time, "HH:mm") : formatRelativeTime(t, time, now);
  const steps = buildTimeline(t, order, role);

  return (
    <Section gap={0}>
      {steps.map(({ status, label, detail, time }, index) => (
        <XStack key={label} gap={GAP}>
          <YStack alignItems="center">
            <Icon {...STEP_ICONS[status]} size={22} />
            {steps[index + 1] && <StepConnector isDone={steps[index + 1]?.status === "done"} />}
          </YStack>
          <YStack flex={1} paddingBottom={steps[index + 1] ? GAP : 0}>
            {status === "pending" ? (
              <Text color="$textSecondary">{label}</Text>
            ) : (
              <Text variant="bodyStrong">{label}</Text>
            )}
            {detail && <Text color="$textSecondary">{detail}</Text>}
          </YStack>
          {time && (
            <Text variant="caption" marginTop={2}>
              {formatTime(time)}
            </Text>
          )}
        </XStack>
      ))}
    </Section>
  );
}

function StepConnector({ isDone }: { isDone: boolean }): ReactElement {
  return (
    <YStack
      flexGrow={1}
      width={2}
      minHeight={14}
      marginVertical={2}
      backgroundColor={isDone ? "$accent" : "$controlBorder"}
      opacity={isDone ? 1 : 0.4}
    />
  );
}
