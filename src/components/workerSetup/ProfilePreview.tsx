import { XStack, YStack } from "@tamagui/stacks";
import Banknote from "lucide-react-native/icons/banknote";
import Clock from "lucide-react-native/icons/clock";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Avatar } from "@/components/ui/Avatar";
import { Card } from "@/components/ui/Card";
import { IconNote } from "@/components/ui/IconNote";
import { NameText } from "@/components/ui/NameText";
import { Heading, Text } from "@/components/ui/Text";
import { useAccount } from "@/features/account/useAccount";
import { formatWeeklyHours } from "@/features/hours/weeklyHours";
import { formatTradeNames } from "@/features/trades/trades";
import type { WorkerFormControl } from "@/features/workerSetup/useWorkerForm";
import { parsePrice } from "@/features/workerSetup/workerForm";
import { formatInteger } from "@/i18n/formatters";
import { GAP } from "@/theme/metrics";
import { formatPhone } from "@/utils/phone";

/** The phone number, price and hours that clients will see once the form is saved. */
export function ProfilePreview({ control }: { control: WorkerFormControl }): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const [photoUrl, trades, hours, priceText, showPhone] = useWatch({
    control,
    name: ["photoUrl", "trades", "hours", "price", "showPhone"],
  });
  if (!account) return null;
  const price = parsePrice(priceText) ?? 0;

  return (
    <YStack gap={10} marginTop={GAP}>
      <Heading>{t("workerSetup.preview")}</Heading>
      <Card>
        <XStack alignItems="center" gap={GAP} marginBottom={4}>
          <Avatar name={account.display_name} photoUrl={photoUrl} />
          <YStack flex={1} gap={2}>
            <NameText>{account.display_name}</NameText>
            <Text variant="caption">{formatTradeNames(t, trades)}</Text>
          </YStack>
        </XStack>
        <IconNote
          icon={Phone}
          text={showPhone ? formatPhone(account.phone) : t("workers.privateNumber")}
        />
        {price > 0 && (
          <IconNote
            icon={Banknote}
            text={t("workers.callOutFrom", { value: formatInteger(t, price) })}
          />
        )}
        {hours && <IconNote icon={Clock} text={formatWeeklyHours(t, hours)} />}
      </Card>
    </YStack>
  );
}
