import { api, type ContactOrder } from "@/api/generated/endpoints";
import { isOrderOpen } from "./orderRules";

/** The user's newest open order with a worker. While `isActive` is false, it only reads the cache. */
export function useOpenOrder(workerId: string, isActive = true): ContactOrder | null {
  const query = { workerIds: workerId };
  api.endpoints.listContacts.useQuerySubscription(query, { skip: !isActive });
  const order = api.endpoints.listContacts.useQueryState(query).currentData?.items[0]?.latest_order;
  return order && isOrderOpen(order) ? order : null;
}
