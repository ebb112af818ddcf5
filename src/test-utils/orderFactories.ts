import { millisecondsInDay } from "date-fns/constants";
import type {
  Contact,
  Notice,
  NoticeKind,
  OrderDetails,
  OrderSummary,
  ParticipantRole,
  Review,
} from "@/api/generated/endpoints";

/** An order from the signed-in test user to Bahodir. */
export function buildOrder(overrides: Partial<OrderDetails> = {}): OrderDetails {
  const now = new Date().toISOString();
  return {
    id: "order-1",
    state: "requested",
    trade: "plumber",
    note: "The tap leaks",
    client_id: "client-1",
    worker_id: "worker-1",
    created_at: now,
    updated_at: now,
    accepted_at: null,
    completed_at: null,
    completion_requested_at: null,
    cancelled_by: null,
    cancellation_reason: null,
    address: null,
    address_lat: null,
    address_lng: null,
    district: null,
    has_blocked: false,
    review_deadline: null,
    is_overdue: false,
    client: { id: "client-1", display_name: "Madina", phone: "+998901234567", photo_url: null },
    worker: {
      id: "worker-1",
      display_name: "Bahodir Karimov",
      phone: "+998900001234",
      photo_url: null,
    },
    review: null,
    worker_contact: buildContact(),
    ...overrides,
  };
}

export function buildCompletedOrder(): OrderDetails {
  return buildOrder({
    state: "completed",
    review_deadline: new Date(Date.now() + 12 * millisecondsInDay).toISOString(),
  });
}

export function buildReview(overrides: Partial<Review> = {}): Review {
  return {
    id: "review-1",
    worker_id: "worker-1",
    trade: "plumber",
    stars: 5,
    comment: "Came within the hour.",
    photo_url: "/photos/job.jpg",
    thumbnail_url: "/photos/job-thumbnail.webp",
    created_at: new Date().toISOString(),
    author: { id: "client-2", display_name: "Dilnoza" },
    reply: null,
    order_number: 1,
    can_reply: false,
    ...overrides,
  };
}

export function buildContact(overrides: Partial<Contact> = {}): Contact {
  return {
    id: "worker-1",
    display_name: "Bahodir Karimov",
    photo_url: null,
    phone: "+998900001234",
    trades: ["plumber", "welder"],
    rating_avg: 4.8,
    rating_count: 38,
    is_taking_orders: true,
    latest_order: null,
    ...overrides,
  };
}

export function buildOrderSummary(overrides: Partial<OrderSummary> = {}): OrderSummary {
  return {
    client_active_count: 0,
    reviewable_count: 0,
    worker_active_count: 0,
    worker_requested_count: 0,
    worker_overdue_count: 0,
    review_reminders: [],
    ...overrides,
  };
}

/** An unannounced notice about the order of `buildOrder`. */
export function buildNotice(kind: NoticeKind, role: ParticipantRole = "client"): Notice {
  const other_party_name = role === "client" ? "Bahodir Karimov" : "Madina";
  return {
    id: `notice-${kind}`,
    kind,
    created_at: new Date().toISOString(),
    is_announced: false,
    order: { id: "order-1", trade: "plumber", participant_role: role, other_party_name },
  };
}
