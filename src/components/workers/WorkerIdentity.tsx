import { XStack, YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { WorkerCard } from "@/api/generated/endpoints";
import { NameText } from "@/components/ui/NameText";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { formatTradeNames } from "@/features/trades/trades";
import { GAP, TOUCH_TARGET } from "@/theme/metrics";
import { formatPhone } from "@/utils/phone";

interface WorkerIdentityProps {
  worker: WorkerCard;
  isSelf: boolean;
  onCall(): void;
}

export function WorkerIdentity({ worker, isSelf, onCall }: WorkerIdentityProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const phoneText = worker.phone && (
    <Text variant="bodyStrong" color="$accent">
      {formatPhone(worker.phone)}
    </Text>
  );

  return (
    <YStack gap={4} marginTop={2}>
      <NameText
        role="heading"
        aria-level={1}
        variant={isNarrow ? "title" : "largeTitle"}
        maxFontSizeMultiplier={1.2}
      >
        {worker.display_name}
      </NameText>
      <XStack alignItems="center" columnGap={GAP} rowGap={4} flexWrap="wrap">
        {isSelf && <Pill label={t("workers.you")} tone="neutral" />}
        <Text color="$textSecondary" maxWidth="100%">
          {formatTradeNames(t, worker.trades)}
        </Text>
        {isSelf && phoneText}
        {phoneText && !isSelf && (
          <Touchable
            role="link"
            onPress={onCall}
            style={{ minHeight: TOUCH_TARGET, justifyContent: "center", marginVertical: -GAP }}
          >
            {phoneText}
          </Touchable>
        )}
      </XStack>
      {!phoneText && <Text variant="caption">{t("workers.privateNumber")}</Text>}
    </YStack>
  );
}
