import type { OrderInput } from "../src/features/orders/schemas.ts";
import type { ReviewInput } from "../src/features/reviews/schemas.ts";
import type { WorkerProfileInput } from "../src/features/workers/schemas.ts";
import { createImage, createUser, createWorker, type TestUser } from "./factories.ts";
import type { TestServer } from "./testServer.ts";

export interface Parties {
  client: TestUser;
  worker: TestUser;
}

export async function createParties(server: TestServer, profile: Partial<WorkerProfileInput> = {}) {
  return { client: await createUser(server), worker: await createWorker(server, profile) };
}

export function postOrder({ client, worker }: Parties, input: Partial<OrderInput> = {}) {
  return client.api
    .post("/orders")
    .send({ worker_id: worker.id, trade: "plumber", note: "Tap leaks", ...input });
}

const WORKER_ACTIONS = {
  requested: [],
  accepted: ["accept"],
  declined: ["decline"],
  completed: ["accept", "complete"],
};

/** Returns the id of a new order in `state`. */
export async function createOrder(
  parties: Parties,
  state: keyof typeof WORKER_ACTIONS = "requested",
  input: Partial<OrderInput> = {},
): Promise<string> {
  const { body } = await postOrder(parties, input).expect(201);
  for (const action of WORKER_ACTIONS[state]) {
    await parties.worker.api.post(`/orders/${body.id}/${action}`).expect(200);
  }
  return body.id;
}

export async function fetchOrder(user: TestUser, orderId: string) {
  return (await user.api.get(`/orders/${orderId}`).expect(200)).body;
}

export async function fetchNotices(user: TestUser) {
  return (await user.api.get("/notices").expect(200)).body.items;
}

export async function uploadReviewPhoto(user: TestUser, capturedAt: Date, content?: Buffer) {
  return user.api
    .post("/reviews/photo")
    .field("captured_at", capturedAt.toISOString())
    .attach("photo", content ?? (await createImage(64, 48).toBuffer()), "photo.jpg");
}

/** A review body with a newly uploaded photo. */
export async function buildReview(server: TestServer, client: TestUser, orderId: string) {
  const { body } = await uploadReviewPhoto(client, server.clock.now());
  return { order_id: orderId, stars: 5, comment: "Clean work", photo_url: body.photo_url };
}

export async function createReview(
  server: TestServer,
  parties: Parties,
  input: Partial<ReviewInput> = {},
) {
  const review = await buildReview(server, parties.client, await createOrder(parties, "completed"));
  const response = await parties.client.api.post("/reviews").send({ ...review, ...input });
  if (response.status !== 201) throw new Error(`POST /reviews failed: ${response.text}`);
  return response.body;
}

export async function fetchReviews(viewer: TestUser, worker: TestUser) {
  return (await viewer.api.get(`/workers/${worker.id}/reviews`).expect(200)).body.items;
}
