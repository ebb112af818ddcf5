import { useIsFocused } from "@react-navigation/native";
import { api, type DailyStatistics } from "@/api/generated/endpoints";

const { getWorkerStatistics } = api.endpoints;

export interface WorkerStatistics {
  days: DailyStatistics[] | undefined;
  hasFailed: boolean;
  reloadData(): void;
}

/** No event announces a view or a call, so the figures are refetched each time the tab opens. */
export function useWorkerStatistics(): WorkerStatistics {
  const { refetch } = getWorkerStatistics.useQuerySubscription(undefined, {
    skip: !useIsFocused(),
  });
  const { data, isError } = getWorkerStatistics.useQueryState();
  return { days: data?.days, hasFailed: isError, reloadData: () => void refetch() };
}
