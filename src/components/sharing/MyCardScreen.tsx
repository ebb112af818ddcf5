import { XStack, YStack } from "@tamagui/stacks";
import Copy from "lucide-react-native/icons/copy";
import EyeOff from "lucide-react-native/icons/eye-off";
import Share2 from "lucide-react-native/icons/share-2";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { type WorkerDetails } from "@/api/generated/endpoints";
import { Button } from "@/components/ui/Button";
import { ButtonRow } from "@/components/ui/ButtonRow";
import { EmptyState } from "@/components/ui/EmptyState";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { LoadPlaceholder } from "@/components/ui/LoadPlaceholder";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useOwnCard } from "@/features/sharing/useOwnCard";
import { useWorkerSharing } from "@/features/sharing/useSharing";
import { useCopyText } from "@/hooks/useCopyText";
import { GAP } from "@/theme/metrics";
import { QR_CARD_RADIUS, QrCard } from "./QrCard";

export function MyCardScreen(): ReactElement {
  const { t } = useTranslation();
  const { worker, isUnlisted, loadState } = useOwnCard();

  return (
    <Screen
      header={
        <ScreenHeader title={t("sharing.card.title")} subtitle={t("sharing.card.subtitle")} />
      }
      footer={worker && <CardActions worker={worker} />}
    >
      {isUnlisted && (
        <EmptyState
          icon={EyeOff}
          title={t("sharing.card.unlistedTitle")}
          message={t("sharing.card.unlistedMessage")}
        />
      )}
      {!worker && !isUnlisted && (
        <LoadPlaceholder state={loadState}>
          <Skeleton>
            <SkeletonBlock height={440} borderRadius={QR_CARD_RADIUS} />
          </Skeleton>
        </LoadPlaceholder>
      )}
      {worker && (
        <>
          <QrCard worker={worker} />
          <XStack alignItems="center" gap={GAP} marginTop={4}>
            <Icon icon={Star} color="textSecondary" />
            <YStack flex={1}>
              <Text variant="bodyStrong">{t("sharing.card.tipTitle")}</Text>
              <Text variant="caption">{t("sharing.card.tipMessage")}</Text>
            </YStack>
          </XStack>
        </>
      )}
    </Screen>
  );
}

function CardActions({ worker }: { worker: WorkerDetails }): ReactElement {
  const { t } = useTranslation();
  const { url, shareWorker } = useWorkerSharing(worker);
  const copyText = useCopyText();
  const isNarrow = useIsNarrowScreen();
  const copyButtonProps = {
    label: t("sharing.copyLink"),
    variant: "soft",
    onPress: () => copyText(url, t("sharing.linkCopied")),
  } as const;

  return (
    <ButtonRow alignItems="center">
      {isNarrow ? (
        <IconButton {...copyButtonProps} icon={Copy} />
      ) : (
        <Button {...copyButtonProps} isFlexible />
      )}
      <Button label={t("sharing.share")} icon={Share2} isFlexible onPress={shareWorker} />
    </ButtonRow>
  );
}
