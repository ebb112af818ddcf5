import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OrderDetails, ParticipantRole } from "@/api/generated/endpoints";
import { Icon } from "@/components/ui/Icon";
import { NameText } from "@/components/ui/NameText";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { CallButton } from "@/components/workers/CallButton";
import { formatUserName } from "@/features/account/formatUserName";
import { useDialer } from "@/features/calls/useDialer";
import { getOtherParty } from "@/features/orders/orderRules";
import { formatDecimal } from "@/i18n/formatters";
import { formatPhone } from "@/utils/phone";
import { PartyAvatar } from "./PartyAvatar";

/** The other party. A client can open the worker's profile, and a worker can call the client. */
export function OrderParty({
  order,
  role,
}: {
  order: OrderDetails;
  role: ParticipantRole;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dialNumber = useDialer();
  const party = getOtherParty(order, role);
  const name = formatUserName(t, party);
  const worker = order.worker_contact;
  const clientPhone = role === "worker" ? party?.phone : null;

  const summary = (
    <XStack alignItems="center" gap={14} paddingTop={8} paddingBottom={6}>
      <PartyAvatar party={party} trade={order.trade} />
      <YStack flex={1} gap={2}>
        <NameText>{name}</NameText>
        {clientPhone && <Text variant="caption">{formatPhone(clientPhone)}</Text>}
        {worker && worker.rating_avg !== null && (
          <XStack alignItems="center" gap={4}>
            <Icon icon={Star} size={14} color="star" isFilled />
            <Text variant="caption">{`${formatDecimal(t, worker.rating_avg)} (${worker.rating_count})`}</Text>
          </XStack>
        )}
      </YStack>
      {clientPhone && <CallButton name={name} onPress={() => dialNumber(clientPhone)} />}
      {worker && <Icon icon={ChevronRight} size={18} color="textSecondary" />}
    </XStack>
  );
  if (!worker) return summary;

  return (
    <Touchable
      onPress={() =>
        navigation.navigate("WorkerProfile", { workerId: worker.id, trade: order.trade })
      }
    >
      {summary}
    </Touchable>
  );
}
