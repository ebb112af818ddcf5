import { XStack, YStack } from "@tamagui/stacks";
import Copy from "lucide-react-native/icons/copy";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageSquareText from "lucide-react-native/icons/message-square-text";
import Navigation from "lucide-react-native/icons/navigation";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Order, ParticipantRole } from "@/api/generated/endpoints";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useOrderAddress } from "@/features/orders/useOrderAddress";
import { GAP } from "@/theme/metrics";

/** The note and the address. It renders nothing without either. */
export function OrderJob({
  order,
  role,
}: {
  order: Order;
  role: ParticipantRole;
}): ReactElement | null {
  const { t } = useTranslation();
  const address = useOrderAddress(order);
  if (order.note === "" && !address.label) return null;

  const hintState = order.state === "accepted" ? "accepted" : "requested";
  return (
    <Section>
      {order.note !== "" && (
        <XStack gap={GAP}>
          <Icon icon={MessageSquareText} size={22} color="textSecondary" />
          <Text variant="bodyStrong" flex={1}>
            {order.note}
          </Text>
        </XStack>
      )}
      {address.label && (
        <XStack gap={GAP}>
          <Icon icon={MapPin} size={22} color="textSecondary" />
          <YStack flex={1}>
            <Text variant="bodyStrong">{address.label}</Text>
            <Text variant="caption">{t(`orders.address.hints.${role}.${hintState}`)}</Text>
          </YStack>
        </XStack>
      )}
      {role === "worker" && address.isExact && (
        <XStack alignItems="center" gap={8}>
          <Button
            label={t("orders.address.openInMaps")}
            icon={Navigation}
            variant="soft"
            size="small"
            isFlexible
            onPress={address.openInMaps}
          />
          <IconButton icon={Copy} label={t("common.copy")} onPress={address.copyAddress} />
        </XStack>
      )}
    </Section>
  );
}
