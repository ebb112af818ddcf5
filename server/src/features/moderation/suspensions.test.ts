import supertest from "supertest";
import { describe, expect, it } from "vitest";
import { deleteAccount, receiveCode } from "../../../test/accountFactories.ts";
import {
  buildWorkerProfile,
  createUser,
  createWorker,
  searchPlumbers,
  type TestUser,
} from "../../../test/factories.ts";
import {
  createDecision,
  createModerator,
  fetchQueue,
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
import { getFailure, getIds } from "../../../test/responses.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { DAY_MS } from "../../domain/time.ts";
import { purgeExpiredSuspensionsJob } from "../suspensions/jobs.ts";

const server = setUpTestServer();

const REFUSAL = [403, "account_suspended"];

async function signUpAgain({ phone }: TestUser): Promise<TestUser> {
  const code = await receiveCode(server, phone);
  const { token, user } = (await server.api.post("/auth/otp/verify").send({ phone, code })).body;
  const api = supertest.agent(server.url).auth(token, { type: "bearer" });
  await api.patch("/account").send({ display_name: "New name" }).expect(200);
  return { id: user.id, phone, token, api };
}

async function saveProfile(user: TestUser, overrides = {}) {
  const profile = buildWorkerProfile(overrides);
  return (await user.api.put("/account/worker-profile").send(profile).expect(200)).body;
}

async function selectSuspensionRows() {
  return (await server.pool.query("SELECT * FROM suspensions"))[0];
}

async function deleteSuspendedWorker() {
  const [worker, moderator] = [await createWorker(server), await createModerator(server)];
  await createDecision(
    moderator,
    { ...toTarget("worker", worker), reason: "fake" },
    "suspend_profile",
  );
  await deleteAccount(server, worker);
  return { worker, moderator };
}

async function returnAsWorker() {
  const { worker: deleted, moderator } = await deleteSuspendedWorker();
  const worker = await signUpAgain(deleted);
  await saveProfile(worker);
  return { worker, moderator };
}

describe("a suspended worker who deletes the account", () => {
  it("leaves only a keyed hash and the reason", async () => {
    const { worker } = await deleteSuspendedWorker();
    const rows = await selectSuspensionRows();
    expect(rows).toMatchObject([{ user_id: null, reason: "fake" }]);
    expect(JSON.stringify(rows)).not.toContain(worker.phone.slice(4));
  });

  it("is not back in search with a new profile, even after an edit", async () => {
    const { worker, moderator } = await returnAsWorker();
    await saveProfile(worker, { description: "Another description of my work." });
    expect(await searchPlumbers(moderator)).toEqual([]);
  });

  it("is told that the profile waits, and why", async () => {
    const { worker } = await returnAsWorker();
    expect(await fetchStanding(worker)).toEqual({
      restrictions: [{ kind: "pending_approval", reason: "fake", comment: null }],
      decisions: [],
    });
  });

  it("can order as a client", async () => {
    const { worker: client } = await returnAsWorker();
    expect((await postOrder({ client, worker: await createWorker(server) })).status).toBe(201);
  });

  it("enters the queue, where the profile cannot be dismissed", async () => {
    const { moderator } = await returnAsWorker();
    expect((await fetchQueue(moderator)).items).toMatchObject([
      {
        reports: [{ automatic_rule: "returning_account" }],
        actions: ["approve_profile", "suspend_profile"],
      },
    ]);
  });

  it("is in search after approval", async () => {
    const { worker, moderator } = await returnAsWorker();
    await createDecision(moderator, toTarget("worker", worker), "approve_profile");
    expect(getIds(await searchPlumbers(moderator))).toEqual([worker.id]);
  });

  it("waits in the queue again when the approval is undone", async () => {
    const { worker, moderator } = await returnAsWorker();
    const decision = await createDecision(moderator, toTarget("worker", worker), "approve_profile");
    await postUndo(moderator, decision).expect(200);
    expect((await fetchQueue(moderator)).items).toMatchObject([
      { report_count: 1, preview: { profile_status: "pending_approval" } },
    ]);
  });

  it("leaves nothing when the approved account is deleted", async () => {
    const { worker, moderator } = await returnAsWorker();
    await createDecision(moderator, toTarget("worker", worker), "approve_profile");
    await deleteAccount(server, worker);
    expect(await selectSuspensionRows()).toEqual([]);
  });

  it("still waits after a second deletion", async () => {
    const { worker } = await returnAsWorker();
    await deleteAccount(server, worker);
    expect((await saveProfile(await signUpAgain(worker))).status).toBe("pending_approval");
  });

  it.each([
    [364, "pending_approval"],
    [365, "active"],
  ])("gets, after %i days, a profile that is %s", async (dayCount, expectedStatus) => {
    const { worker } = await deleteSuspendedWorker();
    server.clock.advanceBy(dayCount * DAY_MS);
    expect((await saveProfile(await signUpAgain(worker))).status).toBe(expectedStatus);
  });

  it("is purged after 12 months", async () => {
    await deleteSuspendedWorker();
    server.clock.advanceBy(365 * DAY_MS);
    await purgeExpiredSuspensionsJob.run(server.context, new AbortController().signal);
    expect(await selectSuspensionRows()).toEqual([]);
  });
});

it("keeps nothing of a deleted worker in good standing", async () => {
  await deleteAccount(server, await createWorker(server));
  expect(await selectSuspensionRows()).toEqual([]);
});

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

  it("stays suspended in a new account, until a moderator lifts it", async () => {
    const { client: deleted, worker, moderator } = await suspendClient();
    await deleteAccount(server, deleted);
    const client = await signUpAgain(deleted);
    expect(getFailure(await postOrder({ client, worker }))).toEqual(REFUSAL);
    await createDecision(moderator, toTarget("user", client), "restore_account");
    expect((await postOrder({ client, worker })).status).toBe(201);
  });
});

describe("a request for an edit", () => {
  async function requireEdit() {
    const parties = await createParties(server);
    const orderId = await createOrder(parties, "accepted");
    const moderator = await createModerator(server);
    const decide = () =>
      createDecision(moderator, toTarget("worker", parties.worker), "require_edit");
    return { ...parties, orderId, moderator, decide, decision: await decide() };
  }

  it("keeps the profile out of search while it is saved unchanged", async () => {
    const { worker } = await requireEdit();
    await saveProfile(worker);
    expect(await searchPlumbers(await createUser(server))).toEqual([]);
  });

  it("ends when the worker changes the profile", async () => {
    const { client, worker } = await requireEdit();
    await saveProfile(worker, { description: "Another description of my work." });
    expect(getIds(await searchPlumbers(client))).toEqual([worker.id]);
  });

  it("leaves open orders open", async () => {
    const { client, orderId } = await requireEdit();
    expect((await fetchOrder(client, orderId)).state).toBe("accepted");
  });

  it("notifies the worker", async () => {
    const { worker } = await requireEdit();
    expect((await worker.api.get("/notices")).body.items).toMatchObject([
      { kind: "edit_required" },
    ]);
  });

  it("applies again when a later suspension is undone", async () => {
    const { worker, moderator } = await requireEdit();
    const suspension = await createDecision(
      moderator,
      toTarget("worker", worker),
      "suspend_profile",
    );
    await postUndo(moderator, suspension).expect(200);
    expect((await fetchStanding(worker)).restrictions).toMatchObject([{ kind: "edit_required" }]);
  });

  it("cannot be undone once a second request has followed it", async () => {
    const { worker, moderator, decision, decide } = await requireEdit();
    await saveProfile(worker, { description: "Another description of my work." });
    await decide();
    expect(getFailure(await postUndo(moderator, decision))).toEqual([409, "decision_conflict"]);
  });
});
