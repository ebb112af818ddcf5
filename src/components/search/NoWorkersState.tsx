import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Trade } from "@/api/generated/endpoints";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { formatWorkerCount } from "@/features/search/useTradeCounts";
import type { WorkerSearch } from "@/features/search/useWorkerSearch";
import { TRADE_STYLES } from "@/features/trades/trades";
import { useAppDispatch } from "@/store/hooks";
import { radiusSelected } from "@/store/searchSlice";

export function NoWorkersState({
  trade,
  search,
}: {
  trade: Trade;
  search: WorkerSearch;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { radius, widerRadius, widerCount, isAvailableOnly, setIsAvailableOnly } = search;

  function getMessage(): string {
    if (widerCount)
      return t("search.empty.widerCount", {
        count: widerCount,
        value: formatWorkerCount(widerCount),
        radius: widerRadius,
      });
    if (isAvailableOnly) return t("search.empty.noneAvailable");
    return t(
      widerRadius && widerCount === undefined
        ? "search.empty.tryWider"
        : "search.empty.tryElsewhere",
    );
  }

  return (
    <EmptyState
      {...TRADE_STYLES[trade]}
      title={t(isAvailableOnly ? "search.empty.availableTitle" : "search.empty.title", { radius })}
      message={getMessage()}
    >
      {widerRadius && (
        <Button
          label={t("search.empty.widen", { radius: widerRadius })}
          onPress={() => dispatch(radiusSelected(widerRadius))}
        />
      )}
      {isAvailableOnly ? (
        <Button
          label={t("search.empty.showAll")}
          variant="plain"
          size="small"
          onPress={() => setIsAvailableOnly(false)}
        />
      ) : (
        <Button
          label={t("location.choose")}
          variant={widerRadius ? "plain" : "primary"}
          size={widerRadius ? "small" : "large"}
          onPress={() => navigation.navigate("LocationPicker")}
        />
      )}
    </EmptyState>
  );
}
