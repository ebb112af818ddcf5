import { screen } from "@testing-library/react-native";
import type { ShopSuggestionItem } from "@/api/generated/endpoints";
import { buildAccount, buildPage, CHILONZOR } from "@/test-utils/factories";
import { pressButton, pressControl, renderApp, typeText } from "@/test-utils/renderApp";
import { buildShop, buildShopSuggestion } from "@/test-utils/shopFactories";
import { replyWithError, type StubRoutes } from "@/test-utils/stubApi";

const formatRoute = (action: string) => `POST /moderation/shop-suggestions/suggestion-1/${action}`;

async function openSuggestions(
  overrides: Partial<ShopSuggestionItem> = {},
  routes: StubRoutes = {},
) {
  const app = await renderApp({
    account: buildAccount({ role: "moderator" }),
    routes: {
      "GET /moderation/reports": { ...buildPage([]), open_count: 0 },
      "GET /moderation/shop-suggestions": {
        ...buildPage([buildShopSuggestion(overrides)]),
        open_count: 1,
      },
      [formatRoute("apply")]: buildShopSuggestion({ state: "applied" }),
      [formatRoute("reject")]: buildShopSuggestion({ state: "rejected" }),
      [formatRoute("undo")]: buildShopSuggestion(),
      ...routes,
    },
  });
  await pressControl("tab", "Settings");
  await pressButton(/^Reports/);
  await pressControl("radio", "Shops · 1");
  return app;
}

it("shows the old value beside the new one", async () => {
  await openSuggestions();
  expect(await screen.findByLabelText("Rang Olami")).toHaveTextContent(
    /PhoneNot listed\+998 71 200 01 01/,
  );
});

it.each(["Apply", "Reject"])("offers Undo after %s", async (label) => {
  const { api } = await openSuggestions();
  await pressButton(label);
  await pressButton("Undo");
  expect(api.listRequests(formatRoute("undo"))).toHaveLength(1);
});

it("applies the suggested changes together with the moderator's", async () => {
  const { api } = await openSuggestions();
  await pressButton("Edit");
  await typeText("Address", "Muqimiy 44");
  await pressButton("Apply");
  expect(api.listRequests(formatRoute("apply"))[0].body).toEqual({
    changes: { phone: "+998712000101", address: "Muqimiy 44" },
  });
});

it("opens the likely duplicate of a new shop", async () => {
  await openSuggestions(
    {
      shop_id: null,
      previous: null,
      changes: { name: "Rang", type: "paint", ...CHILONZOR },
      duplicate: { id: "shop-1", name: "Rang Olami", distance_m: 60 },
    },
    { "GET /shops/shop-1": buildShop() },
  );
  await screen.findByText("A similar shop is 60 m away.");
  await pressButton("Rang Olami");
  expect(await screen.findByText("Bunyodkor Avenue 21")).toBeOnTheScreen();
});

it("offers only Reject when the suggestion would change nothing", async () => {
  await openSuggestions({ can_apply: false });
  await screen.findByRole("button", { name: "Reject" });
  expect(screen.queryByRole("button", { name: "Apply" })).toBeNull();
});

it("reports a decision that another moderator made first", async () => {
  await openSuggestions({}, { [formatRoute("apply")]: replyWithError(409, "decision_conflict") });
  await pressButton("Apply");
  expect(await screen.findByText(/^This has been decided/)).toBeOnTheScreen();
});
