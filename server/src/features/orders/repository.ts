import { randomUUID } from "node:crypto";
import {
  executeStatement,
  selectOptionalRow,
  selectRow,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { getPageBounds } from "../../domain/paging.ts";
import {
  getOrderCutoffs,
  IS_OPEN_SQL,
  IS_OVERDUE_SQL,
  IS_REVIEWABLE_SQL,
  orderRowSchema,
  SELECT_ORDER_SQL,
} from "./orderRow.ts";
import {
  orderSchema,
  orderSummarySchema,
  type Order,
  type OrderInput,
  type OrderQuery,
  type OrderReference,
  type OrderState,
  type OrderSummary,
  type ParticipantRole,
} from "./schemas.ts";

const orderReferenceSchema = orderSchema.pick({ id: true, client_id: true, worker_id: true });

const IS_ACTIVE_SQL: Record<ParticipantRole, string> = {
  client: `(${IS_OPEN_SQL} OR ${IS_REVIEWABLE_SQL})`,
  worker: `(${IS_OPEN_SQL})`,
};

export function selectParticipantOrder(
  database: Database,
  request: { orderId: string; userId: string; now: Date },
): Promise<Order | null> {
  return selectOptionalRow(
    database,
    orderRowSchema,
    `${SELECT_ORDER_SQL}
     WHERE orders.id = :orderId AND :userId IN (orders.client_id, orders.worker_id)`,
    { ...request, ...getOrderCutoffs(request.now) },
  );
}

/** Sorts and pages on the orders table alone, and joins only the rows of `query.page`. */
export function selectOrders(
  database: Database,
  userId: string,
  { participant_role: role, state, group, page }: OrderQuery,
  now: Date,
): Promise<Order[]> {
  const conditions = [`orders.${role}_id = :userId`];
  if (state) conditions.push("orders.state = :state");
  if (group) conditions.push(`${group === "history" ? "NOT " : ""}${IS_ACTIVE_SQL[role]}`);

  const sortKeys = ["orders.updated_at DESC", "orders.id"];
  if (role === "worker" && group === "active") sortKeys.unshift("orders.state <> 'requested'");

  return selectRows(
    database,
    orderRowSchema,
    `${SELECT_ORDER_SQL}
     JOIN (
       SELECT orders.id FROM orders FORCE INDEX (orders_by_${role})
       WHERE ${conditions.join(" AND ")}
       ORDER BY ${sortKeys.join(", ")} LIMIT :limit OFFSET :offset
     ) AS page ON page.id = orders.id
     ORDER BY ${sortKeys.join(", ")}`,
    { userId, state: state ?? null, ...getPageBounds(page), ...getOrderCutoffs(now) },
  );
}

export function selectOrderSummary(
  database: Database,
  userId: string,
  now: Date,
): Promise<OrderSummary> {
  const formatCountSql = (role: ParticipantRole, condition: string): string =>
    `(SELECT COUNT(*) FROM orders WHERE ${role}_id = :userId AND ${condition})`;
  return selectRow(
    database,
    orderSummarySchema,
    `SELECT ${formatCountSql("client", IS_ACTIVE_SQL.client)} AS client_active_count,
       ${formatCountSql("client", IS_REVIEWABLE_SQL)} AS reviewable_count,
       ${formatCountSql("worker", "state = 'requested'")} AS worker_requested_count,
       ${formatCountSql("worker", IS_OVERDUE_SQL)} AS worker_overdue_count`,
    { userId, ...getOrderCutoffs(now) },
  );
}

export function selectRequestedOrder(
  database: Database,
  clientId: string,
  input: OrderInput,
): Promise<Pick<Order, "id" | "note"> | null> {
  return selectOptionalRow(
    database,
    orderSchema.pick({ id: true, note: true }),
    `SELECT id, note FROM orders
     WHERE client_id = :clientId AND worker_id = :worker_id AND trade = :trade
       AND requested_flag = TRUE`,
    { clientId, ...input },
  );
}

/** Returns the id of the new order. */
export async function insertOrder(
  transaction: Database,
  clientId: string,
  input: OrderInput,
  now: Date,
): Promise<string> {
  const id = randomUUID();
  await executeStatement(
    transaction,
    `INSERT INTO orders (id, client_id, worker_id, trade, note, state, created_at, updated_at)
     VALUES (:id, :clientId, :worker_id, :trade, :note, 'requested', :now, :now)`,
    { id, clientId, ...input, now },
  );
  return id;
}

export async function updateRepeatedOrder(
  transaction: Database,
  order: { id: string; note: string; now: Date },
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE orders SET note = :note, updated_at = :now, repeated_at = :now WHERE id = :id",
    order,
  );
}

export async function updateOrderStates(
  transaction: Database,
  orderIds: string[],
  state: OrderState,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE orders SET state = :state, updated_at = :now,
       accepted_at = IF(:state = 'accepted', :now, accepted_at),
       completed_at = IF(:state = 'completed', :now, completed_at)
     WHERE id IN (:orderIds)`,
    { orderIds, state, now },
  );
}

export function selectOpenOrders(
  database: Database,
  role: ParticipantRole,
  userId: string,
): Promise<OrderReference[]> {
  return selectRows(
    database,
    orderReferenceSchema,
    `SELECT id, client_id, worker_id FROM orders WHERE ${role}_id = :userId AND ${IS_OPEN_SQL}`,
    { userId },
  );
}

export async function markRequestsSeen(
  transaction: Database,
  workerId: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE orders SET seen_at = :now
     WHERE worker_id = :workerId AND state = 'requested' AND seen_at IS NULL`,
    { workerId, now },
  );
}

export async function eraseOrderNotes(transaction: Database, clientId: string): Promise<void> {
  await executeStatement(transaction, "UPDATE orders SET note = '' WHERE client_id = :clientId", {
    clientId,
  });
}
