import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { XStack } from "tamagui";
import type { Trade } from "@/api/generated/endpoints";
import { Card } from "@/components/ui/Card";
import { IconTile } from "@/components/ui/IconTile";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useSearchCentre } from "@/features/location/useSearchCentre";
import { formatWorkerCount } from "@/features/search/useTradeCounts";
import { TRADE_STYLES, TRADES } from "@/features/trades/trades";

/** Below this width the longest name needs a smaller font to fit in a third of a row. */
const COMPACT_TEXT_WIDTH = 385;

interface TradeGridProps {
  getCount(trade: Trade): number | undefined;
  onSelect(trade: Trade): void;
}

export function TradeGrid({ getCount, onSelect }: TradeGridProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const textWidth = width / fontScale;
  const hasThreeColumns = !useIsNarrowScreen();
  // The line for the count is reserved while it loads, so that the tiles do not jump.
  const hasCentre = useSearchCentre() !== null;
  const flexBasis = hasThreeColumns ? "30%" : "45%";

  return (
    <XStack flexWrap="wrap" gap={10}>
      {TRADES.map((trade) => {
        const count = getCount(trade);
        return (
          <Touchable key={trade} onPress={() => onSelect(trade)} style={{ flexGrow: 1, flexBasis }}>
            <Card
              flexGrow={1}
              alignItems="center"
              gap={2}
              paddingHorizontal={2}
              paddingTop={12}
              paddingBottom={10}
            >
              <IconTile {...TRADE_STYLES[trade]} size={hasThreeColumns ? 56 : 40} />
              <Text
                variant="label"
                fontSize={textWidth < COMPACT_TEXT_WIDTH && hasThreeColumns ? 12 : 13}
                letterSpacing={-0.2}
                textAlign="center"
                marginTop={6}
              >
                {t(`trades.name.${trade}`)}
              </Text>
              {hasCentre && (
                <Text variant="caption" fontSize={12} textAlign="center" minHeight={18}>
                  {count !== undefined &&
                    t("search.nearbyCount", { value: formatWorkerCount(count) })}
                </Text>
              )}
            </Card>
          </Touchable>
        );
      })}
    </XStack>
  );
}
