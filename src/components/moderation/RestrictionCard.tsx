import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import Hourglass from "lucide-react-native/icons/hourglass";
import PencilLine from "lucide-react-native/icons/pencil-line";
import ShieldAlert from "lucide-react-native/icons/shield-alert";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Restriction } from "@/api/generated/endpoints";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Heading, Text } from "@/components/ui/Text";
import { GAP } from "@/theme/metrics";

const STYLES = {
  account_suspended: { icon: ShieldAlert, tone: "danger" },
  suspended: { icon: ShieldAlert, tone: "danger" },
  edit_required: { icon: PencilLine, tone: "warning" },
  pending_approval: { icon: Hourglass, tone: "warning" },
} as const;

export function DecisionReason({
  reason,
  comment,
}: Pick<Restriction, "reason" | "comment">): ReactElement {
  const { t } = useTranslation();
  return (
    <YStack gap={2} paddingLeft={10} borderLeftWidth={3} borderColor="$border">
      <Text variant="captionStrong">
        {t("standing.reason", { reason: t(`standing.reasons.${reason}`) })}
      </Text>
      {comment && (
        <Text variant="caption" color="$textPrimary">
          {t("standing.comment", { text: comment })}
        </Text>
      )}
    </YStack>
  );
}

interface RestrictionCardProps {
  restriction: Restriction;
  onAppeal(): void;
}

export function RestrictionCard({ restriction, onAppeal }: RestrictionCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind } = restriction;

  return (
    <Card>
      <XStack alignItems="center" gap={GAP}>
        <IconTile {...STYLES[kind]} size={40} />
        <Heading flex={1}>{t(`standing.restrictions.${kind}.title`)}</Heading>
      </XStack>
      <Text color="$textSecondary">{t(`standing.restrictions.${kind}.message`)}</Text>
      <DecisionReason {...restriction} />
      {kind === "edit_required" && (
        <Button
          label={t("standing.editProfile")}
          size="small"
          onPress={() => navigation.navigate("WorkerSetup")}
        />
      )}
      <Button label={t("standing.appeal")} variant="outline" size="small" onPress={onAppeal} />
    </Card>
  );
}
