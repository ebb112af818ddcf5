import { XStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import type { Trade } from "@/api/generated/endpoints";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { formatWorkerCount } from "@/features/search/useTradeCounts";
import { TRADE_STYLES, TRADES } from "@/features/trades/trades";

/** Below this width the longest name needs a smaller font to fit in a third of a row. */
const COMPACT_TEXT_WIDTH = 385;

interface TradeGridProps {
  /** Reserves the line of each count while it loads, so that the tiles do not jump. */
  hasCounts: boolean;
  getCount(trade: Trade): number | undefined;
  onSelect(trade: Trade): void;
}

export function TradeGrid({ hasCounts, getCount, onSelect }: TradeGridProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const Tile = isNarrow ? WideTile : SquareTile;

  function formatCount(trade: Trade): string {
    const count = getCount(trade);
    return count === undefined ? "" : t("search.nearbyCount", { value: formatWorkerCount(count) });
  }

  return (
    <XStack flexWrap="wrap" gap={10}>
      {TRADES.map((trade) => (
        <Touchable
          key={trade}
          onPress={() => onSelect(trade)}
          style={{ flexGrow: 1, flexBasis: isNarrow ? "45%" : "30%" }}
        >
          <Tile trade={trade} countLabel={hasCounts ? formatCount(trade) : undefined} />
        </Touchable>
      ))}
    </XStack>
  );
}

interface TileProps {
  trade: Trade;
  countLabel: string | undefined;
}

/** One of three in a row. */
function SquareTile({ trade, countLabel }: TileProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  return (
    <Card
      flexGrow={1}
      alignItems="center"
      gap={2}
      paddingHorizontal={2}
      paddingTop={12}
      paddingBottom={10}
    >
      <IconTile {...TRADE_STYLES[trade]} size={56} />
      <Text
        variant="label"
        fontSize={width / fontScale < COMPACT_TEXT_WIDTH ? 12 : 13}
        letterSpacing={-0.2}
        textAlign="center"
        marginTop={6}
      >
        {t(`trades.name.${trade}`)}
      </Text>
      {countLabel !== undefined && (
        <Text variant="caption" fontSize={12} textAlign="center" minHeight={18}>
          {countLabel}
        </Text>
      )}
    </Card>
  );
}

/** One of two in a row. It is laid out in reverse, so that a screen reader starts at the name. */
function WideTile({ trade, countLabel }: TileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card
      flexGrow={1}
      flexDirection="column-reverse"
      justifyContent="flex-end"
      gap={6}
      paddingHorizontal={10}
      paddingVertical={10}
    >
      <Text
        variant="label"
        fontSize={13}
        letterSpacing={-0.2}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {t(`trades.name.${trade}`)}
      </Text>
      <XStack alignItems="center" gap={8}>
        <IconTile {...TRADE_STYLES[trade]} size={38} />
        <Text variant="caption" fontSize={12} lineHeight={15} flex={1}>
          {countLabel}
        </Text>
      </XStack>
    </Card>
  );
}
