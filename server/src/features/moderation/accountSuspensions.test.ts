import { describe, expect, it } from "vitest";
import { deleteAccount, signUpAgain } from "../../../test/accountFactories.ts";
import { searchPlumbers } from "../../../test/factories.ts";
import {
  createDecision,
  createModerator,
  fetchStanding,
  postReport,
  postUndo,
  toTarget,
} from "../../../test/moderationFactories.ts";
import {
  buildReview,
  createOrder,
  createParties,
  fetchOrder,
  postOrder,
} from "../../../test/orderFactories.ts";
import { getFailure } from "../../../test/responses.ts";
import { NEW_SHOP } from "../../../test/shopSuggestionFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";

const server = setUpTestServer();

const REFUSAL = [403, "account_suspended"];

describe("a suspended client", () => {
  async function suspendClient(state: Parameters<typeof createOrder>[1] = "accepted") {
    const parties = await createParties(server);
    const orderId = await createOrder(parties, state);
    const moderator = await createModerator(server);
    const fields = {
      ...toTarget("user", parties.client),
      reason: "abusive",
      comment: "Threats",
    } as const;
    const decision = await createDecision(moderator, fields, "suspend_account");
    return { ...parties, orderId, moderator, decision };
  }

  it("cannot order", async () => {
    expect(getFailure(await postOrder(await suspendClient()))).toEqual(REFUSAL);
  });

  it("cannot review", async () => {
    const { client, orderId } = await suspendClient("completed");
    const review = await buildReview(server, client, orderId);
    expect(getFailure(await client.api.post("/reviews").send(review))).toEqual(REFUSAL);
  });

  it("cannot report", async () => {
    const { client, worker } = await suspendClient();
    expect(getFailure(await postReport(client, toTarget("worker", worker)))).toEqual(REFUSAL);
  });

  it("cannot suggest a shop", async () => {
    const { client } = await suspendClient();
    expect(getFailure(await client.api.post("/shop-suggestions").send(NEW_SHOP))).toEqual(REFUSAL);
  });

  it("is not reminded to review", async () => {
    const { client } = await suspendClient("completed");
    expect((await client.api.get("/orders/summary")).body.review_reminders).toEqual([]);
  });

  it("can search", async () => {
    expect(await searchPlumbers((await suspendClient()).client)).toHaveLength(1);
  });

  it("loses the open orders", async () => {
    const { worker, orderId } = await suspendClient();
    expect((await fetchOrder(worker, orderId)).state).toBe("cancelled");
  });

  it("sees the reason and the comment", async () => {
    expect((await fetchStanding((await suspendClient()).client)).restrictions).toEqual([
      { kind: "account_suspended", reason: "abusive", comment: "Threats" },
    ]);
  });

  it("can order again after an undo", async () => {
    const { client, worker, moderator, decision } = await suspendClient();
    await postUndo(moderator, decision).expect(200);
    expect((await postOrder({ client, worker })).status).toBe(201);
  });

  it("loses the open orders again when a restoration is undone", async () => {
    const { client, worker, moderator } = await suspendClient();
    const decision = await createDecision(moderator, toTarget("user", client), "restore_account");
    const orderId = await createOrder({ client, worker }, "accepted");
    await postUndo(moderator, decision).expect(200);
    expect((await fetchOrder(worker, orderId)).cancellation_reason).toBe("suspension");
  });

  it("stays suspended in a new account", async () => {
    const { client: deleted, worker } = await suspendClient();
    await deleteAccount(server, deleted);
    const client = await signUpAgain(server, deleted);
    expect(getFailure(await postOrder({ client, worker }))).toEqual(REFUSAL);
  });

  it("can order from a new account once a moderator restores it", async () => {
    const { client: deleted, worker, moderator } = await suspendClient();
    await deleteAccount(server, deleted);
    const client = await signUpAgain(server, deleted);
    await createDecision(moderator, toTarget("user", client), "restore_account");
    expect((await postOrder({ client, worker })).status).toBe(201);
  });
});
