import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Trade } from "@/api/generated/endpoints";
import { IconTile } from "@/components/ui/IconTile";
import { ListGroup, ListRow } from "@/components/ui/ListGroup";
import { useAnnouncement } from "@/components/ui/useAnnouncement";
import { formatWorkerCount } from "@/features/search/useTradeCounts";
import { TRADE_STYLES } from "@/features/trades/trades";

interface TradeSuggestionsProps {
  trades: Trade[];
  getCount(trade: Trade): number | undefined;
  onSelect(trade: Trade): void;
}

export function TradeSuggestions({
  trades,
  getCount,
  onSelect,
}: TradeSuggestionsProps): ReactElement {
  const { t } = useTranslation();
  const names = trades.map((trade) => t(`trades.name.${trade}`));
  useAnnouncement(t("problems.suggested", { trades: names.join(", ") }));

  return (
    <ListGroup>
      {trades.map((trade) => {
        const count = getCount(trade);
        return (
          <ListRow
            key={trade}
            leading={<IconTile {...TRADE_STYLES[trade]} size={40} />}
            label={t(`trades.name.${trade}`)}
            description={
              count === undefined
                ? undefined
                : t("search.nearbyCount", { value: formatWorkerCount(count) })
            }
            onPress={() => onSelect(trade)}
          />
        );
      })}
    </ListGroup>
  );
}
