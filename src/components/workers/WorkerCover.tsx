import { XStack, YStack } from "@tamagui/stacks";
import { millisecondsInDay } from "date-fns/constants";
import { lightFormat } from "date-fns/lightFormat";
import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Avatar } from "@/components/ui/Avatar";
import { BrandSurface } from "@/components/ui/BrandSurface";
import { Photo } from "@/components/ui/Photo";
import { Pill } from "@/components/ui/Pill";
import type { ListedWorker } from "@/features/workers/listedWorker";
import { useIsAvailableNow } from "@/features/workers/useIsAvailableNow";
import { useClockValue } from "@/hooks/useServerClock";
import { GAP, GUTTER } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";
import { PROFILE_BAR_HEIGHT } from "./WorkerProfileBar";

const COVER_SHARE_OF_SCREEN = 0.21;
const AVATAR_SIZE = 80;
const AVATAR_RING = 4;

/** Below the status bar. */
function useCoverHeight(): number {
  return Math.round(useWindowDimensions().height * COVER_SHARE_OF_SCREEN);
}

/** The scroll offset at which the cover has passed under the bar. */
export function useCollapseOffset(): number {
  return useCoverHeight() - PROFILE_BAR_HEIGHT;
}

interface WorkerCoverProps {
  worker: ListedWorker;
  /** The brand gradient shows without one, and while it loads. */
  photoUrl: string | undefined;
}

/** The cover, which reaches the screen's edges, and the worker's portrait over its lower edge. */
export function WorkerCover({ worker, photoUrl }: WorkerCoverProps): ReactElement {
  const { scrim } = useColors();
  const topInset = useSafeAreaInsets().top;
  const height = useCoverHeight() + topInset;

  return (
    <YStack>
      <BrandSurface height={height} marginHorizontal={-GUTTER}>
        {photoUrl && (
          <>
            <Photo url={photoUrl} size="cover" style={styles.photo} />
            <LinearGradient
              colors={[scrim, "transparent"]}
              style={[styles.statusBarShade, { height: topInset + PROFILE_BAR_HEIGHT }]}
            />
          </>
        )}
      </BrandSurface>
      <XStack alignItems="flex-end" justifyContent="space-between" gap={GAP}>
        <YStack
          position="relative"
          marginTop={-AVATAR_SIZE / 2 - AVATAR_RING}
          marginLeft={-AVATAR_RING}
          padding={AVATAR_RING}
          borderRadius={AVATAR_SIZE}
          backgroundColor="$background"
        >
          <Avatar name={worker.display_name} photoUrl={worker.photo_url} size={AVATAR_SIZE} />
        </YStack>
        <YStack flexShrink={1} marginBottom={AVATAR_RING}>
          <AvailabilityPill worker={worker} />
        </YStack>
      </XStack>
    </YStack>
  );
}

function AvailabilityPill({ worker }: { worker: ListedWorker }): ReactElement | null {
  const { t } = useTranslation();
  const isAvailable = useIsAvailableNow(worker);
  const until = worker.available_until && new Date(worker.available_until);
  const endsWithinDay = useClockValue(
    (now) => !!until && until.getTime() - now.getTime() < millisecondsInDay,
  );
  if (!isAvailable) return null;

  const label =
    until && endsWithinDay
      ? t("profile.availableUntil", { time: lightFormat(until, "HH:mm") })
      : t("workers.availableNow");
  return <Pill label={label} tone="success" />;
}

const styles = StyleSheet.create({
  photo: { flex: 1, backgroundColor: "transparent" },
  statusBarShade: { position: "absolute", top: 0, left: 0, right: 0 },
});
