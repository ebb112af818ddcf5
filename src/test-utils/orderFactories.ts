import { millisecondsInDay } from "date-fns/constants";
import type { Order, Review } from "@/api/generated/endpoints";

/** An order from the signed-in test user to Bahodir. */
export function buildOrder(overrides: Partial<Order> = {}): Order {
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
    ...overrides,
  };
}

export function buildCompletedOrder(): Order {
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
