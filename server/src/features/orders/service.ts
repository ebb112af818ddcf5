import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { ApiError } from "../../domain/errors.ts";
import { lockAccountWithUsers } from "../account/lockRepository.ts";
import { selectWorkerProfile } from "../workers/repository.ts";
import {
  insertOrder,
  selectOpenOrders,
  selectParticipantOrder,
  selectRequestedOrder,
  updateOrderStates,
  updateRepeatedOrder,
} from "./repository.ts";
import type { Order, OrderInput, OrderReference, OrderState, ParticipantRole } from "./schemas.ts";

/** Every transition that a user can request directly. A review makes the last one, to "reviewed". */
export const TRANSITIONS = {
  accept: { role: "worker", from: "requested", to: "accepted" },
  decline: { role: "worker", from: "requested", to: "declined" },
  complete: { role: "worker", from: "accepted", to: "completed" },
  cancel: { role: "client", from: "requested", to: "cancelled" },
} as const satisfies Record<string, { role: ParticipantRole; from: OrderState; to: OrderState }>;
export type TransitionName = keyof typeof TRANSITIONS;

interface OrderRequest {
  orderId: string;
  userId: string;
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

export async function createOrder(
  { pool, clock, realtime }: Context,
  clientId: string,
  input: OrderInput,
): Promise<Order> {
  if (input.worker_id === clientId) {
    throw new ApiError("own_profile", "worker_id is the caller's own profile");
  }
  const now = clock.now();
  const { order, isChanged } = await runInTransaction(pool, async (transaction) => {
    const client = await lockAccountWithUsers(transaction, clientId, [input.worker_id]);
    if (client.display_name === null) {
      throw new ApiError("display_name_required", "set display_name before creating an order");
    }
    await requireOfferedTrade(transaction, input);

    const existing = await selectRequestedOrder(transaction, clientId, input);
    const note = input.note || (existing?.note ?? "");
    if (existing) await updateRepeatedOrder(transaction, { id: existing.id, note, now });
    const orderId = existing?.id ?? (await insertOrder(transaction, clientId, input, now));
    return {
      order: await getOrder(transaction, { orderId, userId: clientId, now }),
      isChanged: note !== existing?.note,
    };
  });
  if (isChanged) realtime.publishOrderEvent("order:requested", order);
  return order;
}

async function requireOfferedTrade(transaction: Database, input: OrderInput): Promise<void> {
  const profile = await selectWorkerProfile(transaction, input.worker_id);
  if (profile?.status !== "active") throw new ApiError("not_found", "worker not found");
  if (!profile.trades.includes(input.trade)) {
    throw new ApiError("trade_not_offered", `worker does not offer trade "${input.trade}"`);
  }
}

/** An order that is already in the target state is returned unchanged, so a retry succeeds. */
export async function transitionOrder(
  { pool, clock, realtime }: Context,
  name: TransitionName,
  ids: { orderId: string; userId: string },
): Promise<Order> {
  const { role, from, to } = TRANSITIONS[name];
  const request = { ...ids, now: clock.now() };
  const { order, isChanged } = await runInTransaction(pool, async (transaction) => {
    const current = await lockOrder(transaction, request, role);
    if (current.state === to) return { order: current, isChanged: false };
    if (current.state !== from) {
      throw new ApiError(
        "order_state_conflict",
        `cannot ${name} order in state "${current.state}"`,
      );
    }
    await updateOrderStates(transaction, [current.id], to, request.now);
    return { order: await getOrder(transaction, request), isChanged: true };
  });
  if (isChanged) realtime.publishOrderEvent(`order:${to}`, order);
  return order;
}

/** The caller holds the lock on `userId`, and publishes the returned orders after the commit. */
export async function cancelOpenOrders(
  transaction: Database,
  role: ParticipantRole,
  userId: string,
  now: Date,
): Promise<OrderReference[]> {
  const orders = await selectOpenOrders(transaction, role, userId);
  const orderIds = orders.map((order) => order.id);
  if (orderIds.length > 0) await updateOrderStates(transaction, orderIds, "cancelled", now);
  return orders;
}
