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

function getEventTime(order: DemoOrder, event: keyof typeof EVENT_DELAY_HOURS, now: Date): Date {
  return addMilliseconds(now, (EVENT_DELAY_HOURS[event] - order.ageHours) * HOUR_MS);
}

export async function insertOrders(
  transaction: Database,
  orders: DemoOrder[],
  now: Date,
): Promise<void> {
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
        created_at: getEventTime(order, "requested", now),
        updated_at: getEventTime(order, order.state, now),
        accepted_at: isAccepted ? getEventTime(order, "accepted", now) : null,
        completed_at: isCompleted ? getEventTime(order, "completed", now) : null,
        cancelled_by: order.state === "cancelled" ? cancellingRole : null,
        cancellation_reason: order.isWithdrawn ? "withdrawn" : null,
        ...(isOpen ? ADDRESS : NO_ADDRESS),
      };
    }),
  );
  await insertNotices(transaction, orders, now);
  await insertReviews(transaction, orders, now);
}

/** They are announced and have no SMS time, so they show only as badges. */
async function insertNotices(transaction: Database, orders: DemoOrder[], now: Date): Promise<void> {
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
        created_at: getEventTime(order, order.state, now),
        announced_at: now,
      })),
  );
}

async function insertReviews(transaction: Database, orders: DemoOrder[], now: Date): Promise<void> {
  const reviews = orders.flatMap((order) => (order.review ? [{ ...order.review, order }] : []));
  await upsertRows(
    transaction,
    "photos",
    reviews.map(({ photoId, order }) => ({
      id: photoId,
      owner_id: order.client.id,
      purpose: "review",
      state: "attached",
      captured_at: getEventTime(order, "photographed", now),
      created_at: getEventTime(order, "photographed", now),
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
      photo_captured_at: getEventTime(order, "photographed", now),
      created_at: getEventTime(order, "reviewed", now),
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
        created_at: getEventTime(order, "replied", now),
      })),
  );
}
