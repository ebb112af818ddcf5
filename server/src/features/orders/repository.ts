import { z } from "zod";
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
  IS_ACTIVE_SQL,
  IS_OPEN_SQL,
  orderRowSchema,
  SELECT_ORDER_SQL,
} from "./orderRow.ts";
import {
  orderSchema,
  type CancellationReason,
  type Order,
  type OrderQuery,
  type OrderReference,
  type OrderState,
  type ParticipantRole,
} from "./schemas.ts";

const orderReferenceSchema = orderSchema.pick({
  id: true,
  state: true,
  client_id: true,
  worker_id: true,
});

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

const jobCountsSchema = z.object({ accepted_job_count: z.int(), completed_job_count: z.int() });

/**
 * The completion ratio. A job that is not completed counts once it is overdue, or at once when it
 * was terminated for any reason but `not_needed`. A worker's block counts as a withdrawal.
 */
export function selectJobCounts(
  database: Database,
  workerId: string,
  now: Date,
): Promise<z.infer<typeof jobCountsSchema>> {
  return selectRow(
    database,
    jobCountsSchema,
    `SELECT COUNT(*) AS accepted_job_count, COUNT(completed_at) AS completed_job_count
     FROM orders FORCE INDEX (orders_by_outcome)
     WHERE worker_id = :workerId AND accepted_at IS NOT NULL AND (
       state IN ('completed', 'reviewed')
       OR (state = 'accepted' AND accepted_at <= :overdueCutoff)
       OR cancellation_reason IN ('no_show', 'unfinished', 'withdrawn', 'client_unreachable')
       OR (cancellation_reason = 'block' AND cancelled_by = 'worker'))`,
    { workerId, ...getOrderCutoffs(now) },
  );
}

export interface StateChange {
  state: OrderState;
  /** The party whose action, suspension or deletion causes the change. */
  role: ParticipantRole;
  reason?: CancellationReason;
}

/** Every state but "accepted" closes the order, which erases its address. */
export async function updateOrderStates(
  transaction: Database,
  orderIds: string[],
  { state, role, reason }: StateChange,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    `UPDATE orders SET state = :state, updated_at = :now,
       accepted_at = IF(:state = 'accepted', :now, accepted_at),
       completed_at = IF(:state = 'completed', :now, completed_at),
       cancelled_by = IF(:state = 'cancelled', :role, NULL), cancellation_reason = :reason,
       address = IF(:state = 'accepted', address, NULL),
       address_lat = IF(:state = 'accepted', address_lat, NULL),
       address_lng = IF(:state = 'accepted', address_lng, NULL),
       district_id = IF(:state = 'accepted', district_id, NULL)
     WHERE id IN (:orderIds)`,
    { orderIds, state, role, reason: reason ?? null, now },
  );
}

export async function markCompletionRequested(
  transaction: Database,
  id: string,
  now: Date,
): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE orders SET completion_requested_at = :now WHERE id = :id",
    { id, now },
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
    `SELECT id, state, client_id, worker_id FROM orders
     WHERE ${role}_id = :userId AND ${IS_OPEN_SQL}`,
    { userId },
  );
}

export async function eraseOrderNotes(transaction: Database, clientId: string): Promise<void> {
  await executeStatement(transaction, "UPDATE orders SET note = '' WHERE client_id = :clientId", {
    clientId,
  });
}
