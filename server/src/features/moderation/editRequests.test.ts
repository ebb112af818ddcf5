import { describe, expect, it } from "vitest";
import { createUser, saveProfile, searchPlumbers } from "../../../test/factories.ts";
import {
  createDecision,
  createModerator,
  fetchStanding,
  postUndo,
  toTarget,
} from "../../../test/moderationFactories.ts";
import { createOrder, createParties, fetchOrder } from "../../../test/orderFactories.ts";
import { getFailure, getIds } from "../../../test/responses.ts";
import { setUpTestServer } from "../../../test/testServer.ts";

const server = setUpTestServer();

describe("a request for an edit", () => {
  async function requireEdit() {
    const parties = await createParties(server);
    const orderId = await createOrder(parties, "accepted");
    const moderator = await createModerator(server);
    const createEditRequest = () =>
      createDecision(moderator, toTarget("worker", parties.worker), "require_edit");
    return {
      ...parties,
      orderId,
      moderator,
      createEditRequest,
      decision: await createEditRequest(),
    };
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

  it("ends when the worker changes their name", async () => {
    const { client, worker } = await requireEdit();
    await worker.api.patch("/account").send({ display_name: "Bahodir" }).expect(200);
    expect(getIds(await searchPlumbers(client))).toEqual([worker.id]);
  });

  it("keeps the profile out of search while the name is saved unchanged", async () => {
    const { client, worker } = await requireEdit();
    await worker.api.patch("/account").send({ display_name: "Bahodir Karimov" }).expect(200);
    expect(await searchPlumbers(client)).toEqual([]);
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
    const { worker, moderator, decision, createEditRequest } = await requireEdit();
    await saveProfile(worker, { description: "Another description of my work." });
    await createEditRequest();
    expect(getFailure(await postUndo(moderator, decision))).toEqual([409, "decision_conflict"]);
  });
});
