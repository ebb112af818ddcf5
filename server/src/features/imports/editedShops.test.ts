import { expect, it } from "vitest";
import { TASHKENT } from "../../../test/factories.ts";
import {
  decideSuggestion,
  NEW_SHOP,
  setUpShopSuggestions,
  SHOP_PHONE,
  suggestShop,
} from "../../../test/shopSuggestionFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { importShops } from "./service.ts";

const server = setUpTestServer();
const { fixture, getShop, applyChanges } = setUpShopSuggestions(server);

function importShop(id = "osm:1", name = "Rang Olami") {
  const row = [id, name, "paint", TASHKENT.lat, TASHKENT.lng, "Imported 1", "+998712000000"];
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
  await applyChanges({ name: "Dekor", lat: 41.33, lng: 69.29 });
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
  await importShop("osm:2", NEW_SHOP.name);
  expect(await getShop(id)).toMatchObject({ phone: SHOP_PHONE });
});
