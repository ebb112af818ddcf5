import { useState } from "react";
import { hasFailureCode } from "@/api/failures";
import { useGetShopQuery, type Shop } from "@/api/generated/endpoints";
import { useSearchCentre } from "@/features/location/useSearchCentre";
import { getLoadState, type LoadState } from "@/hooks/getLoadState";
import { useCurrentShops } from "./useCurrentShops";

interface ShopDetails {
  shop: Shop | undefined;
  /** A moderator has hidden the shop. */
  isNotFound: boolean;
  loadState: LoadState;
}

/** `listedShop` is the row that the screen was opened from. It is used until a newer response arrives. */
export function useShopDetails(shopId: string, listedShop: Shop | undefined): ShopDetails {
  const centre = useSearchCentre();
  const [openedAt] = useState(Date.now);
  const query = useGetShopQuery({ id: shopId, ...centre });
  const { data, error, fulfilledTimeStamp, isFetching, refetch } = query;

  const isListedShopNewer = listedShop !== undefined && (fulfilledTimeStamp ?? 0) < openedAt;
  const latestShop = isListedShopNewer ? listedShop : data;
  const [shop] = useCurrentShops(latestShop ? [latestShop] : [], {
    updatedAt: isListedShopNewer ? openedAt : fulfilledTimeStamp,
    error,
    isFetching,
    refetch,
  });

  return {
    shop,
    isNotFound: hasFailureCode(error, "not_found"),
    loadState: getLoadState(query),
  };
}
