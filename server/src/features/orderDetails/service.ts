import type { Context } from "../../context.ts";
import { selectContacts } from "../contacts/repository.ts";
import type { Contact } from "../contacts/schemas.ts";
import type { Order } from "../orders/schemas.ts";
import { getOrder } from "../orders/service.ts";
import { selectOrderReview } from "../reviews/repository.ts";
import { toReview } from "../reviews/reviewRow.ts";
import type { Review } from "../reviews/schemas.ts";

export async function getOrderDetails(
  { pool, clock }: Context,
  orderId: string,
  userId: string,
): Promise<Order & { review: Review | null; worker_contact: Contact | null }> {
  const order = await getOrder(pool, { orderId, userId, now: clock.now() });
  const [review, contacts] = await Promise.all([
    order.state === "reviewed" ? selectOrderReview(pool, orderId) : null,
    order.client_id === userId ? selectContacts(pool, userId, [order.worker_id]) : [],
  ]);
  return {
    ...order,
    review: review?.status === "visible" ? toReview(review, userId) : null,
    worker_contact: contacts[0] ?? null,
  };
}
