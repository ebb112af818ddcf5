import { XStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useGetAccountQuery } from "@/api/generated/endpoints";
import { HeroScreen } from "@/components/ui/HeroScreen";
import { LoadPlaceholder } from "@/components/ui/LoadPlaceholder";
import { Skeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { TRADES } from "@/features/trades/trades";
import { getLoadState } from "@/hooks/getLoadState";
import { CARD_RADIUS, TOUCH_TARGET } from "@/theme/metrics";
import { BrandBar } from "./BrandBar";
import { UpdateNotice } from "./UpdateNotice";

/** Shown when there is a session but no cached account. The skeleton has the shape of Home. */
export function AccountLoadingScreen(): ReactElement {
  const query = useGetAccountQuery();
  const isNarrow = useIsNarrowScreen();
  return (
    <HeroScreen hero={<BrandBar />}>
      <UpdateNotice />
      <LoadPlaceholder state={getLoadState(query)}>
        <Skeleton>
          <SkeletonBlock height={TOUCH_TARGET} borderRadius={TOUCH_TARGET / 2} />
          <XStack flexWrap="wrap" gap={10}>
            {TRADES.map((trade) => (
              <SkeletonBlock
                key={trade}
                flexGrow={1}
                flexBasis={isNarrow ? "45%" : "30%"}
                height={isNarrow ? 84 : 112}
                borderRadius={CARD_RADIUS}
              />
            ))}
          </XStack>
        </Skeleton>
      </LoadPlaceholder>
    </HeroScreen>
  );
}
