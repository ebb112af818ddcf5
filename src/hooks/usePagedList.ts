import { useIsFocused } from "@react-navigation/native";
import { useEffect, useMemo, useState } from "react";
import type { Page } from "@/api/paging";
import { useIsOnline } from "./deviceStatus";
import { useStoredCopy, type StoredCopy } from "./useStoredCopy";

/** The part of an infinite query's result that a list needs. */
interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  hasNextPage: boolean;
  refetch(options?: { refetchCachedPages: boolean }): PromiseLike<unknown>;
  fetchNextPage(): unknown;
}

export interface PagedListState<Item> {
  items: Item[];
  getKey(item: Item): string;
  status: "loading" | "failed" | "loaded";
  error: unknown;
  /** The items are cached ones that could not be refreshed. */
  isStale: boolean;
  updatedAt: number | undefined;
  /** Set while the items answer a similar query, to say how it differs. */
  copyNote?: string;
  reloadData(): void;
  /** Reloads with the pull-to-refresh spinner, which background refetches do not show. */
  refreshList(): void;
  isRefreshing: boolean;
  loadNextPage(): void;
  isLoadingNextPage: boolean;
  nextPageError: unknown;
  retryNextPage(): void;
}

export function getItemId(item: { id: string }): string {
  return item.id;
}

/** `nearestCopy`, from `useNearestCopy`, is shown while the query has no response of its own. */
export function usePagedList<Item>(
  query: PagedQuery<Item>,
  getKey: (item: Item) => string,
  nearestCopy?: StoredCopy<{ pages: Page<Item>[] }>,
): PagedListState<Item> {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { isFetching, isFetchNextPageError } = query;
  const { copy, isOverdue } = useStoredCopy(query, nearestCopy);
  const currentData = query.currentData ?? copy?.data;
  const error = isFetchNextPageError ? undefined : query.error;

  // An insertion between two page requests moves a row onto both pages. The earlier page is the newer.
  const items = useMemo(() => {
    const allItems = currentData?.pages.flatMap((page) => page.items) ?? [];
    const itemsByKey = new Map<string, Item>();
    for (const item of allItems)
      if (!itemsByKey.has(getKey(item))) itemsByKey.set(getKey(item), item);
    return [...itemsByKey.values()];
  }, [currentData, getKey]);

  // The end of the list can be reached during a refetch, which cannot also fetch the next page.
  const [itemCountAtEnd, setItemCountAtEnd] = useState<number | null>(null);
  // A list behind another screen can lose its height, and then always reports its end.
  const isAtEnd = useIsFocused() && itemCountAtEnd === items.length;
  const shouldLoadNextPage =
    isAtEnd && query.hasNextPage && isOnline && !isFetching && !query.error;
  const { fetchNextPage } = query;
  useEffect(() => {
    if (shouldLoadNextPage) fetchNextPage();
  }, [shouldLoadNextPage, fetchNextPage]);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch({ refetchCachedPages: false });
    setIsRefreshing(false);
  }

  const statusWithoutData = error && !isFetching ? "failed" : "loading";
  return {
    items,
    getKey,
    status: currentData ? "loaded" : statusWithoutData,
    error,
    isStale: currentData !== undefined && (error !== undefined || !isOnline || isOverdue),
    updatedAt: copy?.updatedAt ?? query.fulfilledTimeStamp,
    copyNote: copy?.note,
    reloadData: () => void query.refetch(),
    refreshList,
    isRefreshing,
    loadNextPage: () => setItemCountAtEnd(items.length),
    isLoadingNextPage: query.isFetchingNextPage,
    nextPageError: isFetchNextPageError ? query.error : undefined,
    retryNextPage: () => void query.fetchNextPage(),
  };
}
