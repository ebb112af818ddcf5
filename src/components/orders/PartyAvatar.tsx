import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import type { Trade } from "@/api/generated/endpoints";
import { Avatar } from "@/components/ui/Avatar";
import { GradientFill } from "@/components/ui/GradientFill";
import { Icon } from "@/components/ui/Icon";
import { TRADE_STYLES } from "@/features/trades/trades";

const BADGE_SIZE = 23;

interface PartyAvatarProps {
  /** Null for a deleted account. */
  party: { display_name: string; photo_url: string | null } | null;
  trade: Trade;
}

/** A face with a trade's badge. */
export function PartyAvatar({ party, trade }: PartyAvatarProps): ReactElement {
  const { icon, gradient } = TRADE_STYLES[trade];
  return (
    <YStack position="relative">
      <Avatar name={party?.display_name ?? null} photoUrl={party?.photo_url} size={50} />
      <YStack
        position="absolute"
        right={-6}
        bottom={-6}
        width={BADGE_SIZE}
        height={BADGE_SIZE}
        alignItems="center"
        justifyContent="center"
        overflow="hidden"
        borderRadius={BADGE_SIZE / 2}
        borderWidth={2}
        borderColor="$card"
      >
        <GradientFill colors={gradient} />
        <Icon icon={icon} size={12} color="onBrand" />
      </YStack>
    </YStack>
  );
}
