import type { BottomTabNavigationProp } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, useState } from "react";
import type { Shop, ShopType } from "@/api/generated/endpoints";
import { useListShopsPagesInfiniteQuery } from "@/api/generated/pagedEndpoints";
import { useNearestCopy } from "@/features/location/useNearestCopy";
import { useSearchCentre } from "@/features/location/useSearchCentre";
import { getItemId, usePagedList, type PagedListState } from "@/hooks/usePagedList";
import type { TabParams } from "@/routes";
import { useCurrentShops } from "./useCurrentShops";

export interface ShopSearch {
  list: PagedListState<Shop>;
  hasNextPage: boolean;
  /** Differs between searches. */
  searchKey: string;
  /** Undefined is every type. */
  type: ShopType | undefined;
  setType(type: ShopType | undefined): void;
  isOpenOnly: boolean;
  setIsOpenOnly(isOpenOnly: boolean): void;
}

/** `linkedType` is the route's `type` param. It is cleared once applied, so that a link can repeat. */
export function useShopSearch(linkedType: ShopType | undefined): ShopSearch {
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, "Shops">>();
  const centre = useSearchCentre();
  const [type, setType] = useState(linkedType);
  const [isOpenOnly, setIsOpenOnly] = useState(false);

  if (linkedType && linkedType !== type) setType(linkedType);
  useEffect(() => {
    if (linkedType) navigation.setParams({ type: undefined });
  }, [linkedType, navigation]);

  const filters = centre && { ...centre, type, openNow: isOpenOnly || undefined };
  const query = useListShopsPagesInfiniteQuery(filters ?? skipToken);
  const list = usePagedList(query, getItemId, useNearestCopy("listShopsPages", filters));
  const items = useCurrentShops(list.items, {
    updatedAt: list.updatedAt,
    error: list.error,
    isFetching: query.isFetching,
    refetch: query.refetch,
  });

  return {
    list: { ...list, items },
    hasNextPage: query.hasNextPage,
    searchKey: JSON.stringify(filters),
    type,
    setType,
    isOpenOnly,
    setIsOpenOnly,
  };
}
