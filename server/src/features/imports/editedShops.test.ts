import { beforeEach, describe, expect, it } from "vitest";
import { TASHKENT } from "../../../test/factories.ts";
import {
  decideSuggestion,
  NEW_SHOP,
  setUpShopSuggestions,
  SHOP_PHONE,
  suggestShop,
} from "../../../test/shopSuggestionFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { lockAllShops } from "../shops/recordRepository.ts";
import { importShops } from "./service.ts";

const server = setUpTestServer();
const { fixture, getShop, applyChanges } = setUpShopSuggestions(server);

const NEW_POSITION = { lat: 41.33, lng: 69.29 };

function importShop({
  id = "osm:1",
  name = "Rang Olami",
  lat = TASHKENT.lat,
  lng = TASHKENT.lng,
} = {}) {
  const row = [id, name, "paint", lat, lng, "Imported 1", "+998712000000"];
  return importShops(
    server.pool,
    `id,name,type,lat,lng,address,phone\n${row.join()}`,
    server.clock.now(),
  );
}

it("keeps an edited field and updates the others", async () => {
  await applyChanges({ phone: SHOP_PHONE });
  await importShop();
  expect(await getShop()).toMatchObject({ phone: SHOP_PHONE, address: "Imported 1" });
});

it("keeps an edit through repeated imports", async () => {
  await applyChanges({ phone: SHOP_PHONE });
  await importShop();
  expect((await importShop()).unchangedCount).toBe(1);
});

it("keeps the name and position of a renamed and moved shop", async () => {
  await applyChanges({ name: "Dekor", ...NEW_POSITION });
  await importShop();
  expect(await getShop()).toMatchObject({ name: "Dekor", lat: 41.33, address: "Imported 1" });
});

it("does not reopen a closed shop", async () => {
  await applyChanges({ is_closed: true });
  await importShop();
  expect((await fixture.client.api.get("/shops").query(TASHKENT)).body.items).toEqual([]);
});

it("updates a field whose edit was undone", async () => {
  await decideSuggestion(fixture.moderator, await applyChanges({ phone: SHOP_PHONE }), "undo");
  await importShop();
  expect(await getShop()).toMatchObject({ phone: "+998712000000" });
});

it("does not overwrite a shop that a user added", async () => {
  const id = await suggestShop(fixture.client, { ...NEW_SHOP, type: "paint", phone: SHOP_PHONE });
  await decideSuggestion(fixture.moderator, id, "apply");
  await importShop({ id: "osm:2", name: NEW_SHOP.name });
  expect(await getShop(id)).toMatchObject({ phone: SHOP_PHONE });
});

describe("a row that describes a shop as it was before its corrections", () => {
  beforeEach(() => importShop());

  describe.each([
    ["no id", ""],
    ["an id of another source", "yellow-pages:7"],
    ["a new id of its source", "osm:2"],
  ])("and has %s", (_, id) => {
    it.each([
      ["moved", [NEW_POSITION]],
      ["moved by 50 m", [{ lat: TASHKENT.lat + 0.00045, lng: TASHKENT.lng }]],
      ["moved twice", [NEW_POSITION, { lat: 41.36, lng: 69.3 }]],
      ["renamed and moved", [{ name: "Dekor" }, NEW_POSITION]],
      ["retyped", [{ type: "tools" }]],
      ["given another phone and address", [{ phone: SHOP_PHONE, address: "Muqimiy 44" }]],
    ])("matches the shop that was %s", async (_, corrections) => {
      for (const changes of corrections) await applyChanges(changes);
      expect(await importShop({ id })).toMatchObject({ added: [], skipped: [] });
      expect(await lockAllShops(server.pool)).toMatchObject([Object.assign({}, ...corrections)]);
    });
  });

  it("matches by id although its source has renamed the moved shop", async () => {
    await applyChanges(NEW_POSITION);
    await importShop({ name: "Dekor" });
    expect(await getShop()).toMatchObject({ name: "Dekor", ...NEW_POSITION });
  });
});

it("matches a row at the corrected position", async () => {
  await applyChanges(NEW_POSITION);
  expect(await importShop({ id: "", ...NEW_POSITION })).toMatchObject({ updated: ["row 2"] });
});

it("adds a shop at a position whose correction was undone", async () => {
  await decideSuggestion(fixture.moderator, await applyChanges(NEW_POSITION), "undo");
  expect(await importShop({ id: "", ...NEW_POSITION })).toMatchObject({ added: ["row 2"] });
});
