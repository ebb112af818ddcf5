import { screen, within } from "@testing-library/react-native";
import { FieldFrame } from "@/components/form/FieldFrame";
import { DEFAULT_HOURS } from "@/features/hours/hoursEditing";
import { buildAccount, buildPage } from "@/test-utils/factories";
import { buildOrder } from "@/test-utils/orderFactories";
import {
  advanceTime,
  doubleTapButton,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "@/test-utils/renderApp";
import { buildShop, buildShopSuggestion } from "@/test-utils/shopFactories";
import {
  deferReply,
  failWithNetworkError,
  replyWithError,
  type StubRoutes,
} from "@/test-utils/stubApi";

const SUGGEST_ROUTE = "POST /shop-suggestions";
const SEND_LABEL = "Send for review";
const SHOP = buildShop({ phone: null, hours: null, open_status: null });

async function openShops(routes: StubRoutes = {}, account = buildAccount()) {
  const app = await renderApp({
    account,
    routes: {
      "GET /shops": buildPage([SHOP]),
      "GET /shops/shop-1": SHOP,
      [SUGGEST_ROUTE]: buildShopSuggestion(),
      ...routes,
    },
  });
  await pressControl("tab", "Shops");
  return app;
}

async function openCorrection(...options: Parameters<typeof openShops>) {
  const app = await openShops(...options);
  await pressButton(/Rang Olami/);
  await pressButton("Add the phone and hours");
  return app;
}

describe("a correction", () => {
  it("sends only the changed fields", async () => {
    const { api } = await openCorrection();
    await typeText("Phone", "+998 71 200-01-01");
    await pressControl("radio", /^By day/);
    await pressButton(SEND_LABEL);
    expect(api.listRequests(SUGGEST_ROUTE).map((request) => request.body)).toEqual([
      { shop_id: "shop-1", phone: "+998712000101", hours: DEFAULT_HOURS },
    ]);
  });

  it("returns to the shop with a confirmation", async () => {
    await openCorrection();
    await typeText("Address", "Muqimiy 44");
    await pressButton(SEND_LABEL);
    expect(await screen.findByText("Thank you. A moderator will check it.")).toBeOnTheScreen();
    expect(await screen.findByRole("button", { name: "Copy address" })).toBeOnTheScreen();
  });

  it("leaves open the order that a notification opened while it was sent", async () => {
    const { reply, resolveReply } = deferReply();
    const { device } = await openCorrection({
      [SUGGEST_ROUTE]: reply,
      "GET /orders/order-1": buildOrder(),
    });
    await typeText("Address", "Muqimiy 44");
    await pressButton(SEND_LABEL);
    await device.pressNotification("order-1");
    await screen.findByText("You recorded the order");
    resolveReply(buildShopSuggestion());
    await screen.findByText("Thank you. A moderator will check it.");
    await advanceTime(100);
    expect(screen.getByText("You recorded the order")).toBeOnTheScreen();
  });

  it("is sent once on a double tap", async () => {
    const { api } = await openCorrection();
    await typeText("Address", "Muqimiy 44");

    await doubleTapButton(SEND_LABEL);
    expect(api.listRequests(SUGGEST_ROUTE)).toHaveLength(1);
  });

  it("is not sent without a change", async () => {
    const { api } = await openCorrection();
    await pressButton(SEND_LABEL);
    expect(await screen.findByText("The shop already has these details.")).toBeOnTheScreen();
    expect(api.listRequests(SUGGEST_ROUTE)).toEqual([]);
  });

  it("sends a closure alone, whatever else was typed", async () => {
    const { api } = await openCorrection();
    await typeText("Phone", "12");
    await pressControl("switch", /Closed for good/);
    await pressButton(SEND_LABEL);
    expect(api.listRequests(SUGGEST_ROUTE)[0].body).toEqual({ shop_id: "shop-1", is_closed: true });
  });

  it("keeps the typed text after a failure", async () => {
    await openCorrection({ [SUGGEST_ROUTE]: failWithNetworkError });
    await typeText("Address", "Muqimiy 44");
    await pressButton(SEND_LABEL);
    expect(screen.getByLabelText("Address")).toHaveDisplayValue("Muqimiy 44");
  });

  it.each([
    ["name", "Name"],
    ["address", "Address"],
    ["changes.address", "Address"],
  ])("shows the text filter's refusal of %s at its field", async (field, label) => {
    await openCorrection({ [SUGGEST_ROUTE]: replyWithError(422, "objectionable_text", { field }) });
    await typeText("Address", "A rude address");

    await pressButton(SEND_LABEL);

    const frame = screen.UNSAFE_getAllByType(FieldFrame).find(({ props }) => props.label === label);
    expect(within(frame).getByText(/^Remove the rude words/)).toBeOnTheScreen();
  });

  it("asks before discarding typed text", async () => {
    await openCorrection();
    await typeText("Address", "Muqimiy 44");
    await pressButton("Back");
    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });

  it("is applied at once for a moderator", async () => {
    const route = "POST /moderation/shop-edits";
    const { api } = await openCorrection(
      { [route]: buildShopSuggestion({ state: "applied" }) },
      buildAccount({ role: "moderator" }),
    );
    await typeText("Address", "");
    await pressButton("Save");
    expect(api.listRequests(route)[0].body).toEqual({ shop_id: "shop-1", address: null });
  });
});

it("asks for the name, type and point of a new shop", async () => {
  await openShops();
  await pressButton("Add a shop");
  await pressButton(SEND_LABEL);
  for (const message of [
    /at least 2 characters/,
    /Choose the shop’s type/,
    /Show where the shop is/,
  ])
    expect(screen.getByText(message)).toBeOnTheScreen();
});
