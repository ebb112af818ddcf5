import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { ApiError } from "../../domain/errors.ts";
import { lockAccountWithUsers } from "../account/lockRepository.ts";
import { recordOrderNotices, type OrderNotice } from "../notices/repository.ts";
import { getSmsDueTime } from "../reminders/service.ts";
import {
  markCompletionRequested,
  selectOpenOrders,
  selectParticipantOrder,
  updateOrderStates,
  type StateChange,
} from "./repository.ts";
import type {
  Order,
  OrderReference,
  OrderState,
  ParticipantRole,
  TerminationReason,
} from "./schemas.ts";

interface Transition extends StateChange {
  from: OrderState;
}

/** The transitions that take no reason. A review makes the last one, to "reviewed". */
export const TRANSITIONS = {
  accept: { role: "worker", from: "requested", state: "accepted" },
  decline: { role: "worker", from: "requested", state: "declined" },
  complete: { role: "worker", from: "accepted", state: "completed" },
  cancel: { role: "client", from: "requested", state: "cancelled" },
} satisfies Record<string, Transition>;

const TERMINATING_ROLES: Record<TerminationReason, ParticipantRole> = {
  not_needed: "client",
  no_show: "client",
  unfinished: "client",
  withdrawn: "worker",
  client_unreachable: "worker",
};

interface OrderIds {
  orderId: string;
  userId: string;
}

interface OrderRequest extends OrderIds {
  now: Date;
}

export async function getOrder(database: Database, request: OrderRequest): Promise<Order> {
  const order = await selectParticipantOrder(database, request);
  if (!order) throw new ApiError("not_found", "order not found");
  return order;
}

/** Locks both parties, which serializes every change to the order, and reads it under that lock. */
export async function lockOrder(
  transaction: Database,
  request: OrderRequest,
  role: ParticipantRole,
): Promise<Order> {
  const order = await getOrder(transaction, request);
  if (order[`${role}_id`] !== request.userId) {
    throw new ApiError("forbidden", `only the order's ${role} can do this`);
  }
  await lockAccountWithUsers(transaction, request.userId, [order.client_id, order.worker_id]);
  return getOrder(transaction, request);
}

function requireState(order: Order, expectedState: OrderState): void {
  if (order.state === expectedState) return;
  throw new ApiError("order_state_conflict", `order is "${order.state}", not "${expectedState}"`);
}

/** A client who still expects the worker to come also gets an SMS. */
function buildNotice(order: OrderReference, { role, state }: StateChange, now: Date): OrderNotice {
  const isVisitCancelled = role === "worker" && order.state === "accepted" && state === "cancelled";
  return {
    userId: role === "client" ? order.worker_id : order.client_id,
    orderId: order.id,
    kind: `order_${state}`,
    smsDueAt: isVisitCancelled ? getSmsDueTime(now) : null,
  };
}

/** Records a notice for the other party too. The caller publishes the orders after the commit. */
export async function changeOrderStates(
  transaction: Database,
  orders: OrderReference[],
  change: StateChange,
  now: Date,
): Promise<void> {
  if (orders.length === 0) return;
  const orderIds = orders.map((order) => order.id);
  await updateOrderStates(transaction, orderIds, change, now);
  const notices = orders.map((order) => buildNotice(order, change, now));
  await recordOrderNotices(transaction, notices, now);
}

/** An order that has already made `transition` is returned unchanged, so a retry succeeds. */
export async function transitionOrder(
  { pool, clock, realtime }: Context,
  transition: Transition,
  ids: OrderIds,
): Promise<Order> {
  const { role, from, state, reason = null } = transition;
  const request = { ...ids, now: clock.now() };
  const { order, isChanged } = await runInTransaction(pool, async (transaction) => {
    const current = await lockOrder(transaction, request, role);
    if (current.state === state && current.cancellation_reason === reason) {
      return { order: current, isChanged: false };
    }
    requireState(current, from);
    await changeOrderStates(transaction, [current], transition, request.now);
    return { order: await getOrder(transaction, request), isChanged: true };
  });
  if (isChanged) realtime.publishOrderEvent(`order:${state}`, order);
  return order;
}

export function terminateOrder(
  context: Context,
  reason: TerminationReason,
  ids: OrderIds,
): Promise<Order> {
  const role = TERMINATING_ROLES[reason];
  return transitionOrder(context, { role, from: "accepted", state: "cancelled", reason }, ids);
}

/** Only the first request reaches the worker. A repeat returns the order unchanged. */
export async function requestCompletion(
  { pool, clock, realtime }: Context,
  ids: OrderIds,
): Promise<Order> {
  const now = clock.now();
  const { order, isChanged } = await runInTransaction(pool, async (transaction) => {
    const current = await lockOrder(transaction, { ...ids, now }, "client");
    requireState(current, "accepted");
    if (current.completion_requested_at) return { order: current, isChanged: false };
    await markCompletionRequested(transaction, current.id, now);
    await recordOrderNotices(
      transaction,
      [{ userId: current.worker_id, orderId: current.id, kind: "completion_requested" }],
      now,
    );
    return { order: { ...current, completion_requested_at: now }, isChanged: true };
  });
  if (isChanged) realtime.publishNotice(order.worker_id);
  return order;
}

/** The caller holds the lock on `userId`, and publishes the returned orders after the commit. */
export async function cancelOpenOrders(
  transaction: Database,
  request: { role: ParticipantRole; userId: string; reason: "suspension" | "deletion"; now: Date },
): Promise<OrderReference[]> {
  const { role, userId, reason, now } = request;
  const orders = await selectOpenOrders(transaction, role, userId);
  await changeOrderStates(transaction, orders, { state: "cancelled", role, reason }, now);
  return orders;
}

/**
 * Cancels the open orders, in both directions, of `userId` and the user whom they block. The caller
 * holds the locks on both, and publishes the returned orders after the commit.
 */
export async function cancelOrdersBetween(
  transaction: Database,
  { userId, otherUserId, now }: { userId: string; otherUserId: string; now: Date },
): Promise<OrderReference[]> {
  const cancelledOrders: OrderReference[] = [];
  for (const role of ["client", "worker"] as const) {
    const orders = (await selectOpenOrders(transaction, role, userId)).filter((order) =>
      [order.client_id, order.worker_id].includes(otherUserId),
    );
    await changeOrderStates(
      transaction,
      orders,
      { state: "cancelled", role, reason: "block" },
      now,
    );
    cancelledOrders.push(...orders);
  }
  return cancelledOrders;
}
