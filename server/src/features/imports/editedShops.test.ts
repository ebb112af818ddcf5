import { beforeEach, expect, it } from "vitest";
import { createUser, TASHKENT, type TestUser } from "../../../test/factories.ts";
import { createModerator } from "../../../test/moderationFactories.ts";
import { createShop } from "../../../test/shopFactories.ts";
import { decideSuggestion, NEW_SHOP, suggestShop } from "../../../test/shopSuggestionFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { importShops } from "./service.ts";

const PHONE = "+998712001234";
const server = setUpTestServer();
let client: TestUser;
let moderator: TestUser;
let shopId: string;

beforeEach(async () => {
  client = await createUser(server);
  moderator = await createModerator(server);
  shopId = (
    await createShop(server, { name: "Rang Olami", place_ref: "osm:1", district_id: "chilonzor" })
  ).id;
});

const getShop = async (id = shopId) => (await client.api.get(`/shops/${id}`)).body;
const suggestChanges = (changes: object) => suggestShop(client, { shop_id: shopId, ...changes });

function importShop(id = "osm:1", name = "Rang Olami") {
  const row = [id, name, "paint", TASHKENT.lat, TASHKENT.lng, "Imported 1", "+998712000000"];
  return importShops(
    server.pool,
    `id,name,type,lat,lng,address,phone\n${row.join()}`,
    server.clock.now(),
  );
}

async function applyChanges(changes: object) {
  const id = await suggestChanges(changes);
  await decideSuggestion(moderator, id, "apply").expect(200);
  return id;
}

it("keeps an edited field and updates the others", async () => {
  await applyChanges({ phone: PHONE });
  await importShop();
  expect(await getShop()).toMatchObject({ phone: PHONE, address: "Imported 1" });
});

it("keeps an edit through repeated imports", async () => {
  await applyChanges({ phone: PHONE });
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
  expect((await client.api.get("/shops").query(TASHKENT)).body.items).toEqual([]);
});

it("updates a field whose edit was undone", async () => {
  await decideSuggestion(moderator, await applyChanges({ phone: PHONE }), "undo");
  await importShop();
  expect(await getShop()).toMatchObject({ phone: "+998712000000" });
});

it("does not overwrite a shop that a user added", async () => {
  const id = await suggestShop(client, { ...NEW_SHOP, type: "paint", phone: PHONE });
  await decideSuggestion(moderator, id, "apply");
  await importShop("osm:2", NEW_SHOP.name);
  expect(await getShop(id)).toMatchObject({ phone: PHONE });
});
