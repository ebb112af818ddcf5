import { XStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import Check from "lucide-react-native/icons/check";
import Clock from "lucide-react-native/icons/clock";
import Handshake from "lucide-react-native/icons/handshake";
import Star from "lucide-react-native/icons/star";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Order, OrderState } from "@/api/generated/endpoints";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useRelativeTime } from "@/hooks/useRelativeTime";
import type { Tone } from "@/theme/colors";

const STATE_STYLES: Record<OrderState, { tone: Tone; icon: LucideIcon }> = {
  requested: { tone: "warning", icon: Clock },
  accepted: { tone: "accent", icon: Handshake },
  completed: { tone: "success", icon: Check },
  reviewed: { tone: "success", icon: Star },
  declined: { tone: "neutral", icon: X },
  cancelled: { tone: "neutral", icon: X },
};

interface OrderStatusPillProps {
  order: Pick<Order, "state" | "updated_at">;
}

export function OrderStatusPill({ order }: OrderStatusPillProps): ReactElement {
  const { t } = useTranslation();
  const time = useRelativeTime(order.updated_at);
  const isNarrow = useIsNarrowScreen();
  const { tone, icon } = STATE_STYLES[order.state];

  return (
    <XStack alignItems="center" columnGap={6} rowGap={2} flexWrap="wrap">
      <Pill
        label={t(`orders.states.${order.state}`)}
        tone={tone}
        icon={isNarrow ? undefined : icon}
      />
      {!isNarrow && <Text variant="caption">{time}</Text>}
    </XStack>
  );
}
