import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InvitationButtons } from "@/components/sharing/InvitationButtons";
import { WorkerFaces } from "@/components/sharing/WorkerFaces";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { Heading, Text } from "@/components/ui/Text";
import { useIsShortScreen } from "@/components/ui/useIsShortScreen";
import { useAppSelector } from "@/store/hooks";
import { GAP } from "@/theme/metrics";

/** Home's notice that no trade has a worker within the radius. */
export function NoWorkersNotice(): ReactElement {
  const { t } = useTranslation();
  const radius = useAppSelector((state) => state.search.radiusKm);
  const isShort = useIsShortScreen();

  return (
    <YStack gap={GAP} paddingVertical={8}>
      <YStack alignItems="center" gap={4}>
        {!isShort && <WorkerFaces size={52} />}
        <Heading textAlign="center">{t("search.empty.title", { radius })}</Heading>
        <Text color="$textSecondary" textAlign="center">
          {t("sharing.invite.message")}
        </Text>
      </YStack>
      <ButtonRow>
        <InvitationButtons size="small" isFlexible />
      </ButtonRow>
    </YStack>
  );
}
