import { useEffect, useMemo, useState } from "react";
import type { Page } from "@/api/paging";
import { useIsOnline } from "./deviceStatus";

/** The part of an infinite query's result that a list needs. */
interface PagedQuery<Item> {
  currentData?: { pages: Page<Item>[] };
  error?: unknown;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  hasNextPage: boolean;
  refetch(): PromiseLike<unknown>;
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

export function usePagedList<Item>(
  query: PagedQuery<Item>,
  getKey: (item: Item) => string,
): PagedListState<Item> {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { currentData, isFetching, isFetchNextPageError } = query;
  const error = isFetchNextPageError ? undefined : query.error;

  // An insertion between two page requests moves a row onto both pages.
  const items = useMemo(() => {
    const allItems = currentData?.pages.flatMap((page) => page.items) ?? [];
    return [...new Map(allItems.map((item) => [getKey(item), item])).values()];
  }, [currentData, getKey]);

  // The end of the list can be reached during a refetch, which cannot also fetch the next page.
  const [itemCountAtEnd, setItemCountAtEnd] = useState<number | null>(null);
  const shouldLoadNextPage =
    itemCountAtEnd === items.length && query.hasNextPage && isOnline && !isFetching && !query.error;
  const { fetchNextPage } = query;
  useEffect(() => {
    if (shouldLoadNextPage) fetchNextPage();
  }, [shouldLoadNextPage, fetchNextPage]);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  const statusWithoutData = error && !isFetching ? "failed" : "loading";
  return {
    items,
    getKey,
    status: currentData ? "loaded" : statusWithoutData,
    error,
    isStale: currentData !== undefined && (error !== undefined || !isOnline),
    updatedAt: query.fulfilledTimeStamp,
    reloadData: () => void query.refetch(),
    refreshList,
    isRefreshing,
    loadNextPage: () => setItemCountAtEnd(items.length),
    isLoadingNextPage: query.isFetchingNextPage,
    nextPageError: isFetchNextPageError ? query.error : undefined,
    retryNextPage: () => void query.fetchNextPage(),
  };
}
