import type { LucideIcon } from "lucide-react-native";
import Banknote from "lucide-react-native/icons/banknote";
import Clock from "lucide-react-native/icons/clock";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { XStack, YStack } from "tamagui";
import type { WorkerDetails } from "@/api/generated/endpoints";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { formatWeeklyHours } from "@/features/hours/weeklyHours";
import { useIsAvailableNow } from "@/features/workers/useIsAvailableNow";
import { formatInteger } from "@/i18n/formatters";
import type { Tone } from "@/theme/colors";
import { GAP } from "@/theme/metrics";

/** Working hours and the call-out price, where the worker lists them. */
export function WorkerTerms({ worker }: { worker: WorkerDetails }): ReactElement | null {
  const { t } = useTranslation();
  const { working_hours: hours, price_from: price } = worker;
  const isAvailable = useIsAvailableNow(worker);
  if (!hours && price === null) return null;

  return (
    <Card gap={GAP}>
      {hours && (
        <Term
          icon={Clock}
          tone={isAvailable ? "success" : "neutral"}
          title={t(isAvailable ? "workers.availableNow" : "workers.workingHours")}
          note={formatWeeklyHours(t, hours)}
        />
      )}
      {price !== null && (
        <Term
          icon={Banknote}
          tone="accent"
          title={t("workers.callOutFrom", { value: formatInteger(t, price) })}
          note={t("workers.priceNote")}
        />
      )}
    </Card>
  );
}

function Term({
  icon,
  tone,
  title,
  note,
}: {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  note: string;
}): ReactElement {
  return (
    <XStack gap={GAP}>
      <IconTile icon={icon} tone={tone} size={38} />
      <YStack flex={1}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption">{note}</Text>
      </YStack>
    </XStack>
  );
}
