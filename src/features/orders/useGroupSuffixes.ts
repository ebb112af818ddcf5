import type { OrderGroup, ParticipantRole } from "@/api/generated/endpoints";
import { useOrderSummary } from "./useOrderSummary";
import { useUnseenHistoryCount } from "./useUnseenChanges";

/** The counts that follow the labels of the order lists: "Active · 2" and "History +1". */
export function useGroupSuffixes(role: ParticipantRole): Record<OrderGroup, string> {
  const activeCount = useOrderSummary()?.[`${role}_active_count`] ?? 0;
  const unseenCount = useUnseenHistoryCount(role);
  return {
    active: activeCount > 0 ? ` · ${activeCount}` : "",
    history: unseenCount > 0 ? ` +${unseenCount}` : "",
  };
}
