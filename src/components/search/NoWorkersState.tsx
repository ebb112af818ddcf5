import { YStack } from "@tamagui/stacks";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Trade } from "@/api/generated/endpoints";
import { InvitationButtons } from "@/components/sharing/InvitationButtons";
import { WorkerFaces } from "@/components/sharing/WorkerFaces";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Heading, Text } from "@/components/ui/Text";
import { useIsNarrowScreen } from "@/components/ui/useIsNarrowScreen";
import { useIsShortScreen } from "@/components/ui/useIsShortScreen";
import { formatWorkerCount } from "@/features/search/useTradeCounts";
import type { WorkerSearch } from "@/features/search/useWorkerSearch";
import { TRADE_STYLES } from "@/features/trades/trades";
import { useAppDispatch } from "@/store/hooks";
import { radiusSelected } from "@/store/searchSlice";

interface NoWorkersStateProps {
  trade: Trade;
  search: WorkerSearch;
}

export function NoWorkersState({ trade, search }: NoWorkersStateProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrowScreen();
  const isSmall = useIsShortScreen() || isNarrow;
  const { radius, widerRadius, widerCount, isAvailableOnly, isTopRatedOnly } = search;
  const mayFindWider = widerRadius !== undefined && widerCount !== 0;
  const size = isSmall ? "small" : "large";

  function getMessage(): string {
    if (widerCount)
      return t("search.empty.widerCount", {
        count: widerCount,
        value: formatWorkerCount(widerCount),
        radius: widerRadius,
      });
    if (isTopRatedOnly) return t("profile.topRated.emptyMessage");
    if (isAvailableOnly) return t("search.empty.noneAvailable");
    return t(mayFindWider ? "search.empty.tryWider" : "sharing.invite.message");
  }

  const widenButton = widerRadius && (
    <Button
      label={t("search.empty.widen", { radius: widerRadius })}
      variant={mayFindWider ? "primary" : "plain"}
      size={size}
      onPress={() => dispatch(radiusSelected(widerRadius))}
    />
  );

  if (isAvailableOnly || isTopRatedOnly) {
    const titleKey = isTopRatedOnly ? "profile.topRated.emptyTitle" : "search.empty.availableTitle";
    return (
      <EmptyState {...TRADE_STYLES[trade]} title={t(titleKey, { radius })} message={getMessage()}>
        {mayFindWider && widenButton}
        <Button
          label={t("search.empty.showAll")}
          variant={mayFindWider ? "plain" : "primary"}
          size={size}
          onPress={search.clearFilters}
        />
      </EmptyState>
    );
  }

  return (
    <YStack gap={isSmall ? 8 : 12} paddingTop={isSmall ? 4 : 32}>
      <YStack alignItems="center" gap={isSmall ? 4 : 10} marginBottom={isSmall ? 6 : 12}>
        <WorkerFaces size={isSmall ? 44 : 76} />
        <Heading variant={isSmall ? "subtitle" : "title"} textAlign="center">
          {t("search.empty.title", { radius })}
        </Heading>
        <Text color="$textSecondary" textAlign="center">
          {getMessage()}
        </Text>
      </YStack>
      {mayFindWider && widenButton}
      <InvitationButtons isPrimary={!mayFindWider} size={size} />
      {!mayFindWider && widenButton}
    </YStack>
  );
}
