import { useIsFocused, useNavigation } from "@react-navigation/native";
import { XStack } from "@tamagui/stacks";
import { StatusBar } from "expo-status-bar";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { WorkerCard, WorkerDetails } from "@/api/generated/endpoints";
import { ContentMenuButton } from "@/components/moderation/ContentMenuButton";
import { Avatar } from "@/components/ui/Avatar";
import { BackButton } from "@/components/ui/BackButton";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useIsCurrentUser } from "@/features/account/useAccount";
import { useWorkerSharing } from "@/features/sharing/useSharing";
import { GUTTER } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";
import { SaveWorkerButton } from "./SaveWorkerButton";

export const PROFILE_BAR_HEIGHT = 60;
const FADE_DURATION_MS = 150;

type BarVariant = "overlay" | "outline";

interface WorkerProfileBarProps {
  worker: WorkerCard;
  details: WorkerDetails | undefined;
  /** The cover has scrolled away, so the bar is opaque and names the worker. */
  isCollapsed: boolean;
}

export function WorkerProfileBar({
  worker,
  details,
  isCollapsed,
}: WorkerProfileBarProps): ReactElement {
  const navigation = useNavigation();
  const colors = useColors();
  const topInset = useSafeAreaInsets().top;
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrowScreen();
  const isSelf = useIsCurrentUser(worker.id);
  const { id, display_name: name } = worker;
  const variant = isCollapsed ? "outline" : "overlay";
  const fadeStyle = useAnimatedStyle(
    () => ({ opacity: withTiming(isCollapsed ? 1 : 0, { duration: FADE_DURATION_MS }) }),
    [isCollapsed],
  );

  return (
    <View style={[styles.bar, { paddingTop: topInset }]}>
      {isFocused && !isCollapsed && <StatusBar style="light" />}
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: colors.background, borderBottomWidth: 1, borderColor: colors.border },
          fadeStyle,
        ]}
      />
      <XStack position="relative" height={PROFILE_BAR_HEIGHT} alignItems="center" gap={8}>
        <BackButton variant={variant} />
        <XStack flex={1} alignItems="center" gap={8}>
          {isCollapsed && !isNarrow && <Avatar name={name} photoUrl={worker.photo_url} size={36} />}
          {isCollapsed && (
            <Text variant="subtitle" flex={1} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {name}
            </Text>
          )}
        </XStack>
        {details && (isSelf || !isCollapsed) && <ShareButton worker={details} variant={variant} />}
        {details && !isSelf && !isCollapsed && <SaveWorkerButton worker={details} />}
        <ContentMenuButton
          target={{ type: "worker", id, name, isHidden: details?.is_hidden }}
          variant={isCollapsed ? undefined : "overlay"}
          onHidden={() => navigation.goBack()}
        />
      </XStack>
    </View>
  );
}

function ShareButton({
  worker,
  variant,
}: {
  worker: WorkerDetails;
  variant: BarVariant;
}): ReactElement {
  const { t } = useTranslation();
  const { shareWorker } = useWorkerSharing(worker);
  return (
    <IconButton icon={Share2} variant={variant} label={t("sharing.share")} onPress={shareWorker} />
  );
}

const styles = StyleSheet.create({
  bar: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1, paddingHorizontal: GUTTER },
});
