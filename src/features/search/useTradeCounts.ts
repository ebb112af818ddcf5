import { skipToken } from "@reduxjs/toolkit/query";
import { hasFailureCode } from "@/api/failures";
import { useCountWorkersQuery, type Trade } from "@/api/generated/endpoints";
import { useNearestCopy } from "@/features/location/useNearestCopy";
import { useSearchCentre } from "@/features/location/useSearchCentre";
import { TRADES } from "@/features/trades/trades";
import { useAppSelector } from "@/store/hooks";

const MAX_SHOWN_COUNT = 99;

export function formatWorkerCount(count: number): string {
  return count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count);
}

interface TradeCounts {
  /** Undefined while the count is unknown. */
  getCount(trade: Trade): number | undefined;
  /** Every trade is known to have no worker within the radius. */
  hasNoWorkers: boolean;
  isOutsideServiceArea: boolean;
}

export function useTradeCounts(): TradeCounts {
  const centre = useSearchCentre();
  const radius = useAppSelector((state) => state.search.radiusKm);
  const area = centre && { ...centre, radius };
  const { currentData, error } = useCountWorkersQuery(area ?? skipToken);
  const copy = useNearestCopy("countWorkers", area);
  // The tiles have no room for a note, so only counts that need none stand in.
  const counts = currentData ?? (copy?.isClose ? copy.data : undefined);

  return {
    getCount: (trade) => counts?.items.find((item) => item.trade === trade)?.count,
    hasNoWorkers:
      counts?.items.length === TRADES.length && counts.items.every(({ count }) => count === 0),
    isOutsideServiceArea: hasFailureCode(error, "outside_service_area"),
  };
}
