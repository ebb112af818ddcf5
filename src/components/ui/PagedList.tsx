import { FlashList } from "@shopify/flash-list";
import { useCallback, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, RefreshControl } from "react-native";
import { YStack } from "tamagui";
import { describeFailure } from "../../features/errors/describeFailure";
import type { PagedListState } from "../../features/lists/usePagedList";
import { GAP, GUTTER } from "../../theme/metrics";
import { useColors } from "../../theme/useColors";
import { Banner } from "./Banner";
import { ErrorState } from "./EmptyState";
import { StaleDataBanner } from "./StaleDataBanner";
import { useBottomInset } from "./useBottomInset";

interface PagedListProps<Item> {
  list: PagedListState<Item>;
  /** A stable function that renders a memoized row, so that untouched rows do not render again. */
  renderItem(item: Item): ReactElement;
  skeleton: ReactElement;
  emptyState: ReactElement;
  header?: ReactNode;
  offlineHint?: string;
}

/** A list with its loading, empty, error and offline states, pull to refresh and paging. */
export function PagedList<Item>({
  list,
  renderItem,
  skeleton,
  emptyState,
  header,
  offlineHint,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const bottomInset = useBottomInset();
  const renderRow = useCallback(
    ({ item }: { item: Item }) => <YStack paddingBottom={GAP}>{renderItem(item)}</YStack>,
    [renderItem],
  );

  const placeholders = {
    loading: skeleton,
    failed: <ErrorState error={list.error} onRetry={list.reload} />,
    loaded: emptyState,
  };

  return (
    <FlashList
      data={list.items}
      renderItem={renderRow}
      keyExtractor={list.getKey}
      // A new first row, such as a new order, must be seen rather than scrolled past.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomInset }}
      onEndReached={list.loadNextPage}
      onEndReachedThreshold={1.5}
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          onRefresh={list.refresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.card}
        />
      }
      ListHeaderComponent={
        <YStack gap={GAP} paddingBottom={header || list.isStale ? GAP : 0}>
          {list.isStale && (
            <StaleDataBanner
              error={list.error}
              updatedAt={list.updatedAt}
              offlineHint={offlineHint}
              onRetry={list.reload}
            />
          )}
          {header}
        </YStack>
      }
      ListEmptyComponent={placeholders[list.status]}
      ListFooterComponent={
        <>
          {list.isLoadingNextPage && (
            <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} />
          )}
          {list.nextPageError !== undefined && (
            <Banner
              message={describeFailure(t, list.nextPageError)}
              action={{ label: t("common.retry"), onPress: list.retryNextPage }}
            />
          )}
        </>
      }
    />
  );
}
