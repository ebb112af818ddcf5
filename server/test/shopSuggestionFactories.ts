import { TASHKENT, type TestUser } from "./factories.ts";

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
