import { useNavigation } from "@react-navigation/native";
import { XStack, YStack } from "@tamagui/stacks";
import Pencil from "lucide-react-native/icons/pencil";
import QrCode from "lucide-react-native/icons/qr-code";
import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OwnWorkerProfile, Rating } from "@/api/generated/endpoints";
import { Avatar } from "@/components/ui/Avatar";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { NameText } from "@/components/ui/NameText";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { Text } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useAccount } from "@/features/account/useAccount";
import { useTakingOrders } from "@/features/work/useTakingOrders";
import { formatDecimal } from "@/i18n/formatters";
import { BRAND_OVERLAY } from "@/theme/colors";
import { FIELD_RADIUS } from "@/theme/metrics";

interface WorkHeroProps {
  profile: OwnWorkerProfile | undefined;
  rating: Pick<Rating, "average" | "count"> | undefined;
}

export function WorkHero({ profile, rating }: WorkHeroProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = useAccount()?.display_name ?? null;
  const isNarrow = useIsNarrowScreen();
  const isActive = profile?.status === "active";

  return (
    <>
      <XStack alignItems="center" gap={isNarrow ? 6 : 8}>
        <YStack borderRadius={30} borderWidth={2} borderColor="$onBrand">
          <Avatar name={name} photoUrl={profile?.photo_url} size={isNarrow ? 44 : 52} />
        </YStack>
        <YStack flex={1} marginLeft={4}>
          <NameText
            role="heading"
            aria-level={1}
            variant={isNarrow ? "subtitle" : "title"}
            color="$onBrand"
            numberOfLines={2}
            maxFontSizeMultiplier={1.2}
          >
            {name}
          </NameText>
          {rating && <RatingLine {...rating} />}
        </YStack>
        {isActive && (
          <IconButton
            icon={QrCode}
            variant="onBrand"
            label={t("sharing.card.title")}
            onPress={() => navigation.navigate("MyCard")}
          />
        )}
        <IconButton
          icon={Pencil}
          variant="onBrand"
          label={t("work.editProfile")}
          onPress={() => navigation.navigate("WorkerSetup")}
        />
      </XStack>
      {isActive && <TakingOrdersSwitch profile={profile} />}
    </>
  );
}

function RatingLine({ average, count }: Pick<Rating, "average" | "count">): ReactElement {
  const { t } = useTranslation();
  return (
    <XStack alignItems="center" gap={4}>
      {average !== null && <Icon icon={Star} size={13} color="onBrand" isFilled />}
      <Text variant={useIsNarrowScreen() ? "caption" : "body"} color="$onBrand" flexShrink={1}>
        {average === null
          ? t("work.noReviews")
          : `${formatDecimal(t, average)} · ${t("workers.reviewCount", { count })}`}
      </Text>
    </XStack>
  );
}

function TakingOrdersSwitch({ profile }: { profile: OwnWorkerProfile }): ReactElement {
  const { t } = useTranslation();
  const [isTakingOrders, setTakingOrders] = useTakingOrders(profile);
  const reach = profile.is_in_service_area
    ? t("work.visible", { radius: profile.area_radius_km })
    : t("work.waiting");

  return (
    <YStack
      paddingHorizontal={14}
      paddingVertical={6}
      borderRadius={FIELD_RADIUS + 2}
      backgroundColor={BRAND_OVERLAY}
    >
      <SwitchRow
        label={t("work.takingOrders")}
        description={isTakingOrders ? reach : t("work.paused")}
        isOn={isTakingOrders}
        isOnBrand
        onChange={setTakingOrders}
      />
    </YStack>
  );
}
