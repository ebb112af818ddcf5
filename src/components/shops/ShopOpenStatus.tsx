import { XStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { OpenStatus, Shop } from "@/api/generated/endpoints";
import { Pill } from "@/components/ui/Pill";
import { Text } from "@/components/ui/Text";
import { formatShopHours } from "@/features/shops/formatShop";
import type { Tone } from "@/theme/colors";

const STATE_TONES: Record<OpenStatus["state"], Tone> = {
  open: "success",
  closes_soon: "warning",
  closed: "danger",
};

/** The open or closed badge, with the hours beside it. */
export function ShopOpenStatus({ shop }: { shop: Shop }): ReactElement {
  const { t } = useTranslation();
  const state = shop.open_status?.state;

  return (
    <XStack minHeight={24} alignItems="center" columnGap={8} rowGap={4} flexWrap="wrap">
      {state && <Pill label={t(`shops.states.${state}`)} tone={STATE_TONES[state]} />}
      <Text variant="caption" flexShrink={1}>
        {formatShopHours(t, shop)}
      </Text>
    </XStack>
  );
}
