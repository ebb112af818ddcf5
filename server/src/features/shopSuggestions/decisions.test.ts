import { describe, expect, it } from "vitest";
import {
  createDecision,
  createModerator,
  createReport,
  fetchQueue,
  toTarget,
} from "../../../test/moderationFactories.ts";
import { buildDailyHours } from "../../../test/shopFactories.ts";
import {
  decideSuggestion,
  listSuggestions,
  NEW_SHOP,
  setUpShopSuggestions,
  SHOP_PHONE,
  suggestShop,
} from "../../../test/shopSuggestionFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";

const server = setUpTestServer();
const { fixture, getShop, suggestChanges, applyChanges } = setUpShopSuggestions(server);

describe("apply", () => {
  it("makes the shop match the open_now filter", async () => {
    await applyChanges({ phone: SHOP_PHONE, hours: buildDailyHours("00:00-24:00") });
    const { body } = await fixture.client.api
      .get("/shops")
      .query({ ...NEW_SHOP, type: "paint", open_now: true });
    expect(body.items).toMatchObject([{ phone: SHOP_PHONE, open_status: { state: "open" } }]);
  });

  it("adds a new shop under the suggestion's id", async () => {
    const id = await suggestShop(fixture.client);
    await decideSuggestion(fixture.moderator, id, "apply").expect(200);
    expect(await getShop(id)).toMatchObject(NEW_SHOP);
  });

  it("writes the moderator's changes instead of the suggested ones", async () => {
    const id = await suggestChanges({ phone: SHOP_PHONE, address: "muqimiy" });
    await decideSuggestion(fixture.moderator, id, "apply", { changes: { address: "Muqimiy 44" } });
    expect(await getShop()).toMatchObject({ phone: null, address: "Muqimiy 44" });
  });

  it("removes a shop that closed for good", async () => {
    await applyChanges({ is_closed: true });
    await fixture.client.api.get(`/shops/${fixture.shopId}`).expect(404);
  });

  it("drops the district of a moved shop", async () => {
    await applyChanges({ lat: 41.36, lng: 69.29 });
    expect(await getShop()).toMatchObject({ lat: 41.36, district_id: null });
  });

  it("answers a repeat with the stored result", async () => {
    const id = await applyChanges({ phone: SHOP_PHONE });
    await decideSuggestion(fixture.moderator, id, "apply").expect(200);
  });

  it("lets one of two moderators win a race with reject", async () => {
    const [id, otherModerator] = [await suggestShop(fixture.client), await createModerator(server)];
    const responses = await Promise.all([
      decideSuggestion(fixture.moderator, id, "apply"),
      decideSuggestion(otherModerator, id, "reject"),
    ]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  it("refuses a shop that was hidden meanwhile", async () => {
    const id = await suggestChanges({ is_closed: true });
    await server.pool.query("UPDATE shops SET status = 'hidden'");
    await decideSuggestion(fixture.moderator, id, "apply").expect(409);
  });
});

describe("undo", () => {
  it.each([
    { phone: SHOP_PHONE },
    { lat: 41.36, lng: 69.29 },
    { name: "Dekor" },
    { is_closed: true },
  ])("restores the shop after %j", async (changes) => {
    const original = await getShop();
    await decideSuggestion(fixture.moderator, await applyChanges(changes), "undo").expect(200);
    expect(await getShop()).toEqual(original);
  });

  it("keeps a later edit of another field", async () => {
    const id = await applyChanges({ phone: SHOP_PHONE });
    await applyChanges({ address: "Muqimiy 44" });
    await decideSuggestion(fixture.moderator, id, "undo").expect(200);
    expect(await getShop()).toMatchObject({ phone: null, address: "Muqimiy 44" });
  });

  it("refuses to overwrite a later edit of the same field", async () => {
    const id = await applyChanges({ address: "Muqimiy 44" });
    await applyChanges({ address: "Muqimiy 46" });
    await decideSuggestion(fixture.moderator, id, "undo").expect(409);
  });

  it("removes an added shop", async () => {
    const id = await suggestShop(fixture.client);
    await decideSuggestion(fixture.moderator, id, "apply");
    await decideSuggestion(fixture.moderator, id, "undo").expect(200);
    await fixture.client.api.get(`/shops/${id}`).expect(404);
  });

  it("leaves a report on the removed shop for the moderator to dismiss", async () => {
    const id = await suggestShop(fixture.client);
    await decideSuggestion(fixture.moderator, id, "apply");
    await createReport(server, toTarget("shop", { id }));
    await decideSuggestion(fixture.moderator, id, "undo");
    await createDecision(fixture.moderator, toTarget("shop", { id }), "dismiss");
    expect((await fetchQueue(fixture.moderator)).items).toEqual([]);
  });

  it.each(["apply", "reject"] as const)("reopens the suggestion after %s", async (action) => {
    const id = await suggestChanges({ phone: SHOP_PHONE });
    await decideSuggestion(fixture.moderator, id, action);
    await decideSuggestion(fixture.moderator, id, "undo");
    expect((await listSuggestions(fixture.moderator)).items).toMatchObject([
      { id, can_apply: true },
    ]);
  });
});

describe("POST /moderation/shop-edits", () => {
  const editShop = () =>
    fixture.moderator.api
      .post("/moderation/shop-edits")
      .send({ shop_id: fixture.shopId, phone: SHOP_PHONE })
      .expect(201);

  it("changes the shop at once", async () => {
    await editShop();
    expect(await getShop()).toMatchObject({ phone: SHOP_PHONE });
  });

  it("answers a repeat with the stored edit", async () => {
    expect((await editShop()).body.id).toBe((await editShop()).body.id);
  });

  it("is undone without entering the queue", async () => {
    await decideSuggestion(fixture.moderator, (await editShop()).body.id, "undo").expect(200);
    expect(await listSuggestions(fixture.moderator)).toMatchObject({
      open_count: 0,
      items: [{ state: "undone" }],
    });
  });
});
