import type { ShopSuggestionItem } from "@/api/generated/endpoints";
import { useListShopSuggestionsPagesInfiniteQuery } from "@/api/generated/pagedEndpoints";
import { getItemId, usePagedList, type PagedListState } from "@/hooks/usePagedList";

interface ShopSuggestions {
  list: PagedListState<ShopSuggestionItem>;
  openCount: number | undefined;
}

export function useShopSuggestions(): ShopSuggestions {
  const query = useListShopSuggestionsPagesInfiniteQuery();
  return {
    list: usePagedList<ShopSuggestionItem>(query, getItemId),
    openCount: query.currentData?.pages[0]?.open_count,
  };
}
