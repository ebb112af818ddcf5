import type { Database } from "../../src/database/queries.ts";
import { upsertRows } from "../../src/database/upsertRows.ts";
import { addMilliseconds, HOUR_MS } from "../../src/domain/time.ts";
import type { DemoOrder } from "./createOrders.ts";

/** The hours from the creation of an order to each later event. */
const EVENT_DELAY_HOURS = {
  requested: 0,
  accepted: 0.25,
  declined: 0.5,
  cancelled: 1,
  completed: 22,
  photographed: 23.95,
  reviewed: 24,
  replied: 27,
};

const ADDRESS = {
  address: "Chilonzor-9, 14-uy, 32-xonadon",
  address_lat: 41.2756,
  address_lng: 69.2043,
  district_id: "chilonzor",
};
const NO_ADDRESS = { address: null, address_lat: null, address_lng: null, district_id: null };

export async function insertOrders(
  transaction: Database,
  orders: DemoOrder[],
  now: Date,
): Promise<void> {
  const getEventTime = (order: DemoOrder, event: keyof typeof EVENT_DELAY_HOURS): Date =>
    addMilliseconds(now, (EVENT_DELAY_HOURS[event] - order.ageHours) * HOUR_MS);
  const reviews = orders.flatMap((order) => (order.review ? [{ ...order.review, order }] : []));

  await upsertRows(
    transaction,
    "orders",
    orders.map((order) => {
      const isCompleted = order.state === "completed" || order.state === "reviewed";
      const isAccepted = isCompleted || order.state === "accepted" || order.isWithdrawn;
      const isOpen = order.state === "requested" || order.state === "accepted";
      const cancellingRole = order.isWithdrawn ? "worker" : "client";
      return {
        id: order.id,
        client_id: order.client.id,
        worker_id: order.worker.id,
        trade: order.trade,
        note: order.note,
        state: order.state,
        created_at: getEventTime(order, "requested"),
        updated_at: getEventTime(order, order.state),
        accepted_at: isAccepted ? getEventTime(order, "accepted") : null,
        completed_at: isCompleted ? getEventTime(order, "completed") : null,
        cancelled_by: order.state === "cancelled" ? cancellingRole : null,
        cancellation_reason: order.isWithdrawn ? "withdrawn" : null,
        ...(isOpen ? ADDRESS : NO_ADDRESS),
      };
    }),
  );
  // Announced and without an SMS time, so they show only as badges.
  await upsertRows(
    transaction,
    "notices",
    orders
      .filter((order) => order.state === "requested" || order.isWithdrawn)
      .map((order) => ({
        id: order.id,
        order_id: order.id,
        user_id: order.isWithdrawn ? order.client.id : order.worker.id,
        kind: `order_${order.state}`,
        created_at: getEventTime(order, order.state),
        announced_at: now,
      })),
  );
  await upsertRows(
    transaction,
    "photos",
    reviews.map(({ photoId, order }) => ({
      id: photoId,
      owner_id: order.client.id,
      purpose: "review",
      state: "attached",
      captured_at: getEventTime(order, "photographed"),
      created_at: getEventTime(order, "photographed"),
    })),
  );
  await upsertRows(
    transaction,
    "reviews",
    reviews.map(({ id, stars, comment, photoId, order }) => ({
      id,
      order_id: order.id,
      author_id: order.client.id,
      worker_id: order.worker.id,
      stars,
      comment,
      photo_id: photoId,
      photo_captured_at: getEventTime(order, "photographed"),
      created_at: getEventTime(order, "reviewed"),
    })),
  );
  await upsertRows(
    transaction,
    "review_replies",
    reviews
      .filter(({ reply }) => reply)
      .map(({ id, reply, order }) => ({
        review_id: id,
        text: reply,
        created_at: getEventTime(order, "replied"),
      })),
  );
}
