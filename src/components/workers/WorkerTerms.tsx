import { XStack, YStack } from "@tamagui/stacks";
import type { LucideIcon } from "lucide-react-native";
import Banknote from "lucide-react-native/icons/banknote";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import type { WorkerDetails } from "@/api/generated/endpoints";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { formatWeeklyHours } from "@/features/hours/weeklyHours";
import { formatInteger, formatMonth } from "@/i18n/formatters";

/** The call-out price and the hours, where the worker lists them, and when the worker joined. */
export function WorkerTerms({ worker }: { worker: WorkerDetails }): ReactElement {
  const { t } = useTranslation();
  const { working_hours: hours, price_from: price } = worker;
  const joinedAt = new Date(worker.created_at);

  return (
    <YStack gap={8}>
      {price !== null && (
        <Term icon={Banknote}>
          <Text variant="bodyStrong">
            {t("workers.callOutFrom", { value: formatInteger(t, price) })}
          </Text>
          <Text variant="caption">{t("workers.priceNote")}</Text>
        </Term>
      )}
      {hours && (
        <Term icon={Clock}>
          <Text>{formatWeeklyHours(t, hours, ",\n")}</Text>
        </Term>
      )}
      <Term icon={CalendarDays}>
        <Text>
          {t("profile.memberSince", {
            month: formatMonth(t, joinedAt),
            year: joinedAt.getFullYear(),
          })}
        </Text>
      </Term>
    </YStack>
  );
}

function Term({ icon, children }: { icon: LucideIcon; children: ReactNode }): ReactElement {
  return (
    <XStack gap={10}>
      <Icon icon={icon} color="textSecondary" />
      <YStack flex={1}>{children}</YStack>
    </XStack>
  );
}
