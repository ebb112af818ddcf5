import { useListContactsQuery, type ContactOrder } from "@/api/generated/endpoints";
import { useServerClock } from "@/hooks/useServerClock";
import { useAppSelector } from "@/store/hooks";
import type { RecentCall } from "@/store/recentCallsSlice";
import { isOrderOpen } from "./orderRules";

export interface RecentCallState {
  call: RecentCall;
  /** The order that the call was about. Undefined until the server has answered. */
  order: ContactOrder | null | undefined;
  isTakingOrders: boolean;
}

/** Refreshes the stored calls: `recentCallsSlice` updates or removes each from the response. */
export function useRecentCalls(): RecentCallState[] {
  const calls = useAppSelector((state) => state.recentCalls);
  const serverClock = useServerClock();
  const workerIds = calls
    .map((call) => call.id)
    .sort()
    .join();
  const { data } = useListContactsQuery({ workerIds }, { skip: workerIds === "" });

  return calls.map((call) => {
    const contact = data?.items.find(({ id }) => id === call.id);
    if (!contact) return { call, order: undefined, isTakingOrders: true };
    const order = contact.latest_order;
    const hasEndedBeforeCall =
      order &&
      !isOrderOpen(order) &&
      new Date(order.updated_at) < serverClock.fromPhoneTime(call.calledAt);
    return {
      call,
      order: hasEndedBeforeCall ? null : order,
      isTakingOrders: contact.is_taking_orders,
    };
  });
}
