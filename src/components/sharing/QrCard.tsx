import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SvgXml } from "react-native-svg";
import { renderSVG } from "uqr";
import type { WorkerDetails } from "@/api/generated/endpoints";
import { Avatar } from "@/components/ui/Avatar";
import { BrandSurface } from "@/components/ui/BrandSurface";
import { NameText } from "@/components/ui/NameText";
import { Text } from "@/components/ui/Text";
import { useIsShortScreen } from "@/components/ui/useIsShortScreen";
import { useWorkerSharing } from "@/features/sharing/useSharing";
import { formatTradeNames } from "@/features/trades/trades";
import { formatDecimal } from "@/i18n/formatters";
import { PALETTES, WHITE } from "@/theme/colors";
import { CARD_RADIUS, GAP, GUTTER } from "@/theme/metrics";

export const QR_CARD_RADIUS = 28;

export function QrCard({ worker }: { worker: WorkerDetails }): ReactElement {
  const { t } = useTranslation();
  const { url } = useWorkerSharing(worker);
  const hasPhoto = !useIsShortScreen();
  const rating =
    worker.rating_avg === null ? "" : ` \u00a0★\u00a0${formatDecimal(t, worker.rating_avg)}`;

  return (
    <BrandSurface
      alignItems="center"
      gap={GAP}
      paddingHorizontal={GUTTER}
      paddingVertical={hasPhoto ? 24 : 16}
      borderRadius={QR_CARD_RADIUS}
    >
      {hasPhoto && (
        <YStack position="relative" padding={3} borderRadius={42} backgroundColor="$onBrand">
          <Avatar name={worker.display_name} photoUrl={worker.photo_url} size={78} />
        </YStack>
      )}
      <YStack alignSelf="stretch" gap={2}>
        <NameText role="heading" aria-level={2} variant="title" color="$onBrand" textAlign="center">
          {worker.display_name}
        </NameText>
        <Text color="$onBrand" textAlign="center">
          {formatTradeNames(t, worker.trades) + rating}
        </Text>
      </YStack>
      {/* Scanners need dark modules inside a white margin, so the code ignores the theme. */}
      <YStack
        accessible
        role="img"
        aria-label={t("sharing.card.qrLabel")}
        position="relative"
        padding={GUTTER}
        borderRadius={CARD_RADIUS}
        backgroundColor={WHITE}
      >
        <SvgXml
          xml={renderSVG(url, { ecc: "M", border: 0, blackColor: PALETTES.light.textPrimary })}
          width={hasPhoto ? 176 : 156}
          height={hasPhoto ? 176 : 156}
        />
      </YStack>
      <Text variant="bodyStrong" color="$onBrand">
        Yaqin Usta
      </Text>
    </BrandSurface>
  );
}
