import { describe, expect, it } from "vitest";
import { deleteAccount } from "../../../test/accountFactories.ts";
import { createUser, TASHKENT } from "../../../test/factories.ts";
import { createShop } from "../../../test/shopFactories.ts";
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
const { fixture, getShop, suggestChanges } = setUpShopSuggestions(server);

describe("POST /shop-suggestions", () => {
  it("leaves the shop unchanged", async () => {
    await suggestChanges({ phone: SHOP_PHONE });
    expect(await getShop()).toMatchObject({ phone: null });
  });

  it("stores only the differing fields, with the phone in E.164", async () => {
    await suggestChanges({ name: "Rang Olami", phone: "71 200-12-34", address: null });
    expect((await listSuggestions(fixture.moderator)).items[0].changes).toEqual({
      phone: SHOP_PHONE,
    });
  });

  it("stores concurrent identical requests once", async () => {
    const ids = await Promise.all([
      suggestShop(fixture.client),
      suggestShop(fixture.client),
      suggestShop(fixture.client),
    ]);
    expect(new Set(ids).size).toBe(1);
  });

  it("returns the stored suggestion to a retry that follows its approval", async () => {
    const id = await suggestShop(fixture.client);
    await decideSuggestion(fixture.moderator, id, "apply");
    expect(await suggestShop(fixture.client)).toBe(id);
  });

  it("keeps two different suggestions of one author", async () => {
    await suggestChanges({ phone: SHOP_PHONE });
    await suggestChanges({ address: "Muqimiy 44" });
    expect((await listSuggestions(fixture.moderator)).open_count).toBe(2);
  });

  it.each([
    [{ name: "Rang Olami" }, "shop_unchanged"],
    [{ phone: "12" }, "invalid_phone"],
    [{ lat: 41.3 }, "invalid_value"],
    [{ lat: 39.65, lng: 66.96 }, "outside_service_area"],
    [{ shop_id: undefined, name: "No position", type: "paint" }, "invalid_value"],
    [{ shop_id: undefined, ...NEW_SHOP, is_closed: true }, "invalid_value"],
  ])("refuses %j with %s", async (input, code) => {
    const response = await fixture.client.api
      .post("/shop-suggestions")
      .send({ shop_id: fixture.shopId, ...input });
    expect(response.body.error.code).toBe(code);
  });

  it("answers 404 for a hidden shop", async () => {
    await server.pool.query("UPDATE shops SET status = 'hidden'");
    await fixture.client.api
      .post("/shop-suggestions")
      .send({ shop_id: fixture.shopId, phone: SHOP_PHONE })
      .expect(404);
  });
});

describe("GET /moderation/shop-suggestions", () => {
  it("gives the old values beside the new ones", async () => {
    await suggestChanges({ phone: SHOP_PHONE });
    expect((await listSuggestions(fixture.moderator)).items).toMatchObject([
      {
        previous: { name: "Rang Olami", phone: null },
        changes: { phone: SHOP_PHONE },
        can_apply: true,
      },
    ]);
  });

  it("pages through open suggestions, then decided ones", async () => {
    const ids = [];
    for (let index = 0; index < 23; index += 1) {
      server.clock.advanceBy(1000);
      ids.push(await suggestChanges({ address: `Muqimiy ${index}` }));
    }
    for (const id of ids.slice(0, 5)) await decideSuggestion(fixture.moderator, id, "reject");

    const pages = [
      await listSuggestions(fixture.moderator),
      await listSuggestions(fixture.moderator, 2),
    ];

    expect(pages.flatMap((page) => page.items).map((item) => item.id)).toEqual([
      ...ids.slice(5),
      ...ids.slice(0, 5).reverse(),
    ]);
  });

  it.each(["rang olami", "Ранг Олами", "Rang Olamy", "Rang Olami doʻkoni"])(
    "warns that %s duplicates a shop 60 m away",
    async (name) => {
      await suggestShop(fixture.client, { ...NEW_SHOP, name, lat: TASHKENT.lat + 0.00054 });
      const [item] = (await listSuggestions(fixture.moderator)).items;
      expect(item.duplicate).toEqual({ id: fixture.shopId, name: "Rang Olami", distance_m: 60 });
    },
  );

  it("warns of a nearby shop with the same phone", async () => {
    const other = await createShop(server, { name: "Baraka", phone: SHOP_PHONE });
    await suggestShop(fixture.client, { ...NEW_SHOP, phone: SHOP_PHONE });
    expect((await listSuggestions(fixture.moderator)).items[0].duplicate.id).toBe(other.id);
  });

  it.each([
    ["another name", () => NEW_SHOP],
    [
      "a namesake 1 km away",
      () => ({ ...NEW_SHOP, name: "Rang Olami", lat: TASHKENT.lat + 0.009 }),
    ],
    ["the shop itself", () => ({ shop_id: fixture.shopId, name: "Rang Olami 2" })],
  ])("does not warn of %s", async (_name, buildInput) => {
    await suggestShop(fixture.client, buildInput());
    expect((await listSuggestions(fixture.moderator)).items[0].duplicate).toBeNull();
  });

  it("offers no Apply once the shop has the suggested values", async () => {
    await suggestShop(await createUser(server), { shop_id: fixture.shopId, phone: SHOP_PHONE });
    await decideSuggestion(fixture.moderator, await suggestChanges({ phone: SHOP_PHONE }), "apply");
    expect((await listSuggestions(fixture.moderator)).items[0]).toMatchObject({
      state: "open",
      can_apply: false,
    });
  });
});

it("erases a deleted account's suggestions, and the author of an applied one", async () => {
  await suggestShop(fixture.client);
  await decideSuggestion(fixture.moderator, await suggestChanges({ phone: SHOP_PHONE }), "apply");

  await deleteAccount(server, fixture.client);

  const [rows] = await server.pool.query("SELECT state, author_id FROM shop_suggestions");
  expect(rows).toEqual([{ state: "applied", author_id: null }]);
});
