import {
  useGetOwnRatingQuery,
  useGetOwnWorkerProfileQuery,
  type OwnWorkerProfile,
  type Rating,
} from "@/api/generated/endpoints";
import { useAccount } from "@/features/account/useAccount";
import { useOrderSummary } from "@/features/orders/useOrderSummary";
import { useWorkerStatistics, type WorkerStatistics } from "./useWorkerStatistics";

interface WorkDashboard {
  workerId: string;
  profile: OwnWorkerProfile | undefined;
  hasProfileFailed: boolean;
  reloadProfile(): void;
  /** The profile's copy, until `fullRating` has loaded. */
  rating: Pick<Rating, "average" | "count"> | undefined;
  fullRating: Rating | undefined;
  statistics: WorkerStatistics;
  activeCount: number;
  overdueCount: number;
}

/** Every part loads at once, so the screen takes one round trip and no failure hides the orders. */
export function useWorkDashboard(): WorkDashboard {
  const workerId = useAccount()?.id ?? "";
  const { data: profile, isError, refetch } = useGetOwnWorkerProfileQuery();
  const { data: fullRating } = useGetOwnRatingQuery();
  const statistics = useWorkerStatistics();
  const summary = useOrderSummary();

  return {
    workerId,
    profile,
    hasProfileFailed: !profile && isError,
    reloadProfile: () => void refetch(),
    rating: fullRating ?? (profile && { average: profile.rating_avg, count: profile.rating_count }),
    fullRating,
    statistics,
    activeCount: summary?.worker_active_count ?? 0,
    overdueCount: summary?.worker_overdue_count ?? 0,
  };
}
