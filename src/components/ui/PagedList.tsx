import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { YStack } from "@tamagui/stacks";
import { memo, useCallback, useContext, useRef, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, RefreshControl, View } from "react-native";
import type { PagedListState } from "@/hooks/usePagedList";
import { GAP, GUTTER } from "@/theme/metrics";
import { useColors } from "@/theme/useColors";
import { isSameValue } from "@/utils/isSameValue";
import { FailureBanner } from "./Banner";
import { DoubleTapGuard, GuardedRow } from "./DoubleTapGuard";
import { ErrorState } from "./ErrorState";
import { ListHeroContext } from "./HeroListScreen";
import { StaleDataBanner } from "./StaleDataBanner";
import { useBottomInset } from "./useBottomInset";

const PHOTO_ROW_DRAW_DISTANCE = 100;

interface PagedListProps<Item> {
  list: PagedListState<Item>;
  /** Must keep its identity between renders, or every row renders again. */
  renderItem(item: Item): ReactElement;
  skeleton: ReactElement;
  emptyState: ReactElement;
  header?: ReactNode;
  footer?: ReactNode;
  /** The list is a section under a tall header, so its error state is compact. */
  isSection?: boolean;
  offlineHint?: string;
  /** Rows download photos, so fewer are rendered ahead of the scroll. */
  hasPhotos?: boolean;
}

interface RowProps {
  item: unknown;
  renderItem(item: unknown): ReactElement;
}

// A refetch that reorders the list gives unchanged items new identities, so rows compare content.
const Row = memo(
  function Row({ item, renderItem }: RowProps): ReactElement {
    return <GuardedRow style={{ paddingBottom: GAP }}>{renderItem(item)}</GuardedRow>;
  },
  (previous, next) =>
    previous.renderItem === next.renderItem && isSameValue(previous.item, next.item),
);

/** A list with its loading, empty, error and offline states, pull to refresh and paging. */
export function PagedList<Item>({
  list,
  renderItem,
  skeleton,
  emptyState,
  header,
  footer,
  isSection,
  offlineHint,
  hasPhotos,
}: PagedListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const bottomInset = useBottomInset();
  const listHero = useContext(ListHeroContext);
  const listRef = useRef<FlashListRef<Item>>(null);
  const renderRow = useCallback(
    ({ item }: { item: Item }) => <Row item={item} renderItem={renderItem} />,
    [renderItem],
  );

  function refreshAll(): void {
    listHero?.onRefresh?.();
    list.refreshList();
  }

  function restoreOffset(): void {
    const offset = listHero?.getOffset?.();
    if (offset) listRef.current?.scrollToOffset({ offset, animated: false });
  }

  const placeholders = {
    loading: skeleton,
    failed: <ErrorState error={list.error} onRetry={list.reloadData} isCompact={isSection} />,
    loaded: emptyState,
  };

  return (
    <DoubleTapGuard>
      <FlashList
        ref={listRef}
        data={list.items}
        renderItem={renderRow}
        keyExtractor={list.getKey}
        drawDistance={hasPhotos ? PHOTO_ROW_DRAW_DISTANCE : undefined}
        // A new first row, such as a new order, must be seen rather than scrolled past.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: bottomInset }}
        onScroll={listHero?.onScroll}
        onEndReached={list.loadNextPage}
        onEndReachedThreshold={1.5}
        refreshControl={
          <RefreshControl
            refreshing={list.isRefreshing}
            onRefresh={refreshAll}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.card}
          />
        }
        ListHeaderComponent={
          <YStack gap={GAP}>
            {listHero && <View onLayout={restoreOffset}>{listHero.hero}</View>}
            {list.isStale && (
              <StaleDataBanner
                error={list.error}
                updatedAt={list.updatedAt}
                offlineHint={offlineHint}
                copyNote={list.copyNote}
                onRetry={list.reloadData}
              />
            )}
            {header}
            {/* Ends the header with a gap, but only when something precedes it. */}
            <YStack />
          </YStack>
        }
        ListEmptyComponent={placeholders[list.status]}
        ListFooterComponent={
          <>
            {list.isLoadingNextPage && (
              <ActivityIndicator aria-label={t("common.loading")} color={colors.accent} />
            )}
            <FailureBanner error={list.nextPageError} onRetry={list.retryNextPage} />
            {footer}
          </>
        }
      />
    </DoubleTapGuard>
  );
}
