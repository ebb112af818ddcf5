import { beforeEach } from "vitest";
import { createUser, TASHKENT, type TestUser } from "./factories.ts";
import { createModerator } from "./moderationFactories.ts";
import { createShop } from "./shopFactories.ts";
import type { TestServer } from "./testServer.ts";

export const SHOP_PHONE = "+998712001234";
export const NEW_SHOP = { name: "Nur Elektr", type: "electrical", ...TASHKENT };

/** Returns the suggestion's id. */
export async function suggestShop(author: TestUser, input: object = NEW_SHOP): Promise<string> {
  return (await author.api.post("/shop-suggestions").send(input).expect(201)).body.id;
}

export function decideSuggestion(
  moderator: TestUser,
  id: string,
  action: "apply" | "reject" | "undo",
  body = {},
) {
  return moderator.api.post(`/moderation/shop-suggestions/${id}/${action}`).send(body);
}

export async function listSuggestions(moderator: TestUser, page = 1) {
  return (await moderator.api.get("/moderation/shop-suggestions").query({ page }).expect(200)).body;
}

/** Creates a client, a moderator and an imported shop before each test. */
export function setUpShopSuggestions(server: TestServer) {
  const fixture = {} as { client: TestUser; moderator: TestUser; shopId: string };
  beforeEach(async () => {
    fixture.client = await createUser(server);
    fixture.moderator = await createModerator(server);
    fixture.shopId = (
      await createShop(server, { place_ref: "osm:1", district_id: "chilonzor" })
    ).id;
  });

  const getShop = async (id = fixture.shopId) =>
    (await fixture.client.api.get(`/shops/${id}`)).body;
  const suggestChanges = (changes: object) =>
    suggestShop(fixture.client, { shop_id: fixture.shopId, ...changes });
  async function applyChanges(changes: object) {
    const id = await suggestChanges(changes);
    await decideSuggestion(fixture.moderator, id, "apply").expect(200);
    return id;
  }
  return { fixture, getShop, suggestChanges, applyChanges };
}
