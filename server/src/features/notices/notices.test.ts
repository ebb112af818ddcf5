import { expect, it } from "vitest";
import { deleteAccount } from "../../../test/accountFactories.ts";
import {
  createOrder,
  createParties,
  createReview,
  fetchNotices,
} from "../../../test/orderFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { connectSocket } from "../../../test/testSocket.ts";
import { DAY_MS } from "../../domain/time.ts";
import { purgeSeenNoticesJob } from "./jobs.ts";
import { recordDecisionNotice } from "./repository.ts";

const server = setUpTestServer();

async function createRequestNotice() {
  const parties = await createParties(server);
  const orderId = await createOrder(parties);
  const [{ id }] = await fetchNotices(parties.worker);
  return { ...parties, orderId, body: { notice_ids: [id] } };
}

async function selectNoticeRows() {
  return (await server.pool.query("SELECT id FROM notices"))[0];
}

it("describes a request to the worker", async () => {
  const { worker, orderId } = await createRequestNotice();
  expect(await fetchNotices(worker)).toMatchObject([
    {
      kind: "order_requested",
      is_announced: false,
      order: {
        id: orderId,
        trade: "plumber",
        participant_role: "worker",
        other_party_name: "Madina",
      },
    },
  ]);
});

it.each(["accepted", "declined", "completed"] as const)(
  "tells only the client that an order is %s",
  async (state) => {
    const parties = await createParties(server);
    await createOrder(parties, state);
    expect(await fetchNotices(parties.client)).toMatchObject([{ kind: `order_${state}` }]);
    expect(await fetchNotices(parties.worker)).toEqual([]);
  },
);

it("replaces the notice of a request that was cancelled", async () => {
  const { client, worker, orderId } = await createRequestNotice();
  await client.api.post(`/orders/${orderId}/cancel`);
  expect(await fetchNotices(worker)).toMatchObject([{ kind: "order_cancelled" }]);
});

it("tells the worker of a review", async () => {
  const parties = await createParties(server);
  await createReview(server, parties);
  expect(await fetchNotices(parties.worker)).toMatchObject([{ kind: "order_reviewed" }]);
});

it("tells the author of a reply, also over the socket", async () => {
  const { client, worker } = await createParties(server);
  const { id } = await createReview(server, { client, worker });
  const { getEventNames } = await connectSocket(server, client.token);
  await worker.api.post(`/reviews/${id}/reply`).send({ text: "Thank you" });
  expect(await fetchNotices(client)).toMatchObject([{ kind: "review_replied" }]);
  await expect.poll(getEventNames).toEqual(["notice:created"]);
});

it("keeps an announced order notice unseen", async () => {
  const { worker, body } = await createRequestNotice();
  await worker.api.post("/notices/announced").send(body).expect(204);
  expect(await fetchNotices(worker)).toMatchObject([{ is_announced: true }]);
});

it("drops a moderation notice once it is announced", async () => {
  const { worker } = await createParties(server);
  const now = server.clock.now();
  await recordDecisionNotice(server.pool, { userId: worker.id, kind: "profile_suspended", now });
  const [notice] = await fetchNotices(worker);
  expect(notice).toMatchObject({ kind: "profile_suspended", order: null });
  await worker.api.post("/notices/announced").send({ notice_ids: [notice.id] });
  expect(await fetchNotices(worker)).toEqual([]);
});

it("drops a seen notice", async () => {
  const { worker, body } = await createRequestNotice();
  await worker.api.post("/notices/seen").send(body).expect(204);
  expect(await fetchNotices(worker)).toEqual([]);
});

it.each(["seen", "announced"])("ignores another user who marks a notice %s", async (action) => {
  const { client, worker, body } = await createRequestNotice();
  await client.api.post(`/notices/${action}`).send(body);
  expect(await fetchNotices(worker)).toMatchObject([{ is_announced: false }]);
});

it("purges only notices that were seen over a day ago", async () => {
  const { worker, body } = await createRequestNotice();
  const unseen = await createRequestNotice();
  await worker.api.post("/notices/seen").send(body);
  server.clock.advanceBy(DAY_MS + 1);
  await purgeSeenNoticesJob.run(server.context, new AbortController().signal);
  expect(await selectNoticeRows()).toEqual([{ id: unseen.body.notice_ids[0] }]);
});

it("erases the notices of a deleted account", async () => {
  const parties = await createParties(server);
  await createOrder(parties, "declined");
  await deleteAccount(server, parties.client);
  await deleteAccount(server, parties.worker);
  expect(await selectNoticeRows()).toEqual([]);
});
