import { expect, it } from "vitest";
import {
  buildReview,
  createOrder,
  createParties,
  fetchOrder,
} from "../../../test/orderFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { setReviewVisibility } from "../reviews/removalService.ts";

const server = setUpTestServer();

async function createCompletedOrder() {
  const parties = await createParties(server);
  const id = await createOrder(parties, "completed");
  const review = await buildReview(server, parties.client, id);
  return { ...parties, id, postReview: () => parties.client.api.post("/reviews").send(review) };
}

it("offers the worker a reply to the order's review", async () => {
  const { worker, id, postReview } = await createCompletedOrder();
  await postReview();
  expect((await fetchOrder(worker, id)).review).toMatchObject({ stars: 5, can_reply: true });
});

it("omits a removed review", async () => {
  const { client, id, postReview } = await createCompletedOrder();
  await setReviewVisibility(server.pool, (await postReview()).body.id, false);
  expect((await fetchOrder(client, id)).review).toBeNull();
});

it("gives the client what another order needs", async () => {
  const { client, id } = await createCompletedOrder();
  expect((await fetchOrder(client, id)).worker_contact).toMatchObject({
    trades: ["plumber"],
    is_taking_orders: true,
  });
});
