import type { OrderDetails } from "@/api/generated/endpoints";
import { useAppDispatch } from "@/store/hooks";
import { orderPromptOpened } from "@/store/orderPromptSlice";
import { isOrderOpen } from "./orderRules";

/** Opens a new order with the same worker. Null while `order` is open or they cannot take one. */
export function useOrderAgain(order: OrderDetails): (() => void) | null {
  const dispatch = useAppDispatch();
  const contact = order.worker_contact;
  if (isOrderOpen(order) || !contact?.is_taking_orders) return null;

  const worker = { ...contact, trade: order.trade };
  return () =>
    dispatch(orderPromptOpened({ worker, reason: worker.phone ? "record" : "callBack" }));
}
