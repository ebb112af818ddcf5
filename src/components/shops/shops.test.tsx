import { act, screen } from "@testing-library/react-native";
import type { Shop } from "@/api/generated/endpoints";
import { createFakeDevice } from "@/test-utils/createFakeDevice";
import { buildAccount, buildPage, CHILONZOR } from "@/test-utils/factories";
import { advanceTime, pressButton, pressControl, renderApp } from "@/test-utils/renderApp";
import { buildShop } from "@/test-utils/shopFactories";
import { neverReply, replyWithError, type StubRoutes } from "@/test-utils/stubApi";
import { ShopsScreen } from "./ShopsScreen";

const MINUTE_MS = 60_000;
const UNLISTED_DETAILS = {
  address: null,
  district: "Chilonzor",
  district_id: "chilonzor",
  near_street: "Muqimiy Street",
  phone: null,
  hours: null,
  open_status: null,
};

beforeEach(() => jest.setSystemTime(new Date("2026-03-02T12:01:00Z")));

async function openShops(
  shops: StubRoutes[string],
  routes: StubRoutes = {},
  device = createFakeDevice(),
) {
  const app = await renderApp({ device, routes: { "GET /shops": shops, ...routes } });
  await pressControl("tab", "Shops");
  return app;
}

async function openList(overrides: Partial<Shop> = {}, routes: StubRoutes = {}) {
  const app = await openShops(buildPage([buildShop(overrides)]), routes);
  await screen.findByText("Rang Olami");
  return app;
}

async function openDetails(
  overrides: Partial<Shop> = {},
  reply: StubRoutes[string] = buildShop(overrides),
) {
  const app = await openList(overrides, { "GET /shops/shop-1": reply });
  await pressButton(/Rang Olami/);
  return app;
}

describe("shop list", () => {
  it("shows the distance, the address, the badge and today's hours", async () => {
    await openList();
    expect(screen.getByRole("button", { name: /Rang Olami/ })).toHaveTextContent(
      /0\.8 km.*Bunyodkor Avenue 21.*Open.*09:00–19:00/,
    );
  });

  it("describes a shop without an address or hours", async () => {
    await openList(UNLISTED_DETAILS);
    expect(screen.getByRole("button", { name: /Rang Olami/ })).toHaveTextContent(
      /Chilonzor, near Muqimiy StreetHours not listed$/,
    );
  });

  it("names no district when it is not known", async () => {
    await openList({ ...UNLISTED_DETAILS, district: "Tashkent", district_id: null });
    expect(screen.getByText("near Muqimiy Street")).toBeOnTheScreen();
  });

  it("shows the closing time of yesterday's hours after midnight", async () => {
    await openList({ today: "sunday", overnight_closes_at: "02:00" });
    expect(screen.getByRole("button", { name: /Rang Olami/ })).toHaveTextContent(
      /OpenUntil 02:00$/,
    );
  });

  it("shows a public holiday's hours instead of the weekday's", async () => {
    await openList({
      open_status: { state: "closed", valid_until: null },
      today_holiday_hours: [],
    });
    expect(screen.getByRole("button", { name: /Rang Olami/ })).toHaveTextContent(/ClosedDay off$/);
  });

  it("does not claim that shops without hours are closed", async () => {
    await openShops(({ query }) => buildPage(query.open_now ? [] : [buildShop(UNLISTED_DETAILS)]));
    await pressControl("checkbox", "Open now");
    expect(await screen.findByText("No shop is listed as open now")).toBeOnTheScreen();
  });

  it("sends the selected filters", async () => {
    const { api } = await openList();
    await pressControl("radio", "Paint");
    await pressControl("checkbox", "Open now");
    expect(api.listRequests("GET /shops").at(-1)?.query).toMatchObject({
      type: "paint",
      open_now: "true",
    });
  });

  it("selects a linked type again after the user has changed it", async () => {
    await openList();
    const { navigation } = screen.UNSAFE_getByType(ShopsScreen).props;
    const openLink = () =>
      act(async () =>
        navigation.navigate("Tabs", { screen: "Shops", params: { type: "paint" } }, { pop: true }),
      );
    await openLink();
    await pressControl("radio", "Tools");
    expect(screen.getByRole("radio", { name: "Tools" })).toBeChecked();
    await openLink();
    expect(screen.getByRole("radio", { name: "Paint" })).toBeChecked();
  });

  it("offers to remove the filter of an empty search", async () => {
    await openShops(({ query }) => buildPage(query.open_now ? [] : [buildShop()]));
    await pressControl("checkbox", "Open now");
    await pressButton("Show all shops");
    expect(await screen.findByText("Rang Olami")).toBeOnTheScreen();
  });

  it("retries a failed request", async () => {
    const { api } = await openShops(replyWithError(503, "database_unavailable"));
    await screen.findByText("Couldn’t load this");
    api.routes["GET /shops"] = buildPage([buildShop()]);
    await pressButton("Try again");
    expect(await screen.findByText("Rang Olami")).toBeOnTheScreen();
  });

  it("refetches after a change of language", async () => {
    const { api } = await openList({}, { "PATCH /account": buildAccount({ ui_lang: "ru" }) });
    api.routes["GET /shops"] = buildPage([buildShop({ name: "Мир красок" })]);
    await pressControl("tab", "Settings");
    await pressButton(/^Language/);
    await pressControl("radio", /Русский/);
    await pressControl("tab", "Магазины");
    expect(await screen.findByText("Мир красок")).toBeOnTheScreen();
  });

  it("shows the card of a tapped marker", async () => {
    await openList();
    await pressControl("radio", "Map");
    await pressButton("Rang Olami");
    expect(screen.getByText("Bunyodkor Avenue 21")).toBeOnTheScreen();
  });
});

describe("open badge", () => {
  const closingStatus = { state: "closes_soon", valid_until: "2026-03-02T12:05:00Z" } as const;
  const closedPage = buildPage([
    buildShop({ open_status: { state: "closed", valid_until: null } }),
  ]);

  it("changes at valid_until", async () => {
    const { api } = await openList({ open_status: closingStatus });
    api.routes["GET /shops"] = closedPage;
    await advanceTime(4 * MINUTE_MS);
    expect(await screen.findByText("Closed")).toBeOnTheScreen();
  });

  it("compares valid_until with the server's clock", async () => {
    jest.setSystemTime(new Date("2026-03-02T15:01:00Z"));
    const body = JSON.stringify(buildPage([buildShop({ open_status: closingStatus })]));
    await openShops(
      () => new Response(body, { headers: { Date: "Mon, 02 Mar 2026 12:01:00 GMT" } }),
    );
    expect(await screen.findByText("Closes soon")).toBeOnTheScreen();
  });

  it("shows the next day's hours after the city's midnight", async () => {
    jest.setSystemTime(new Date("2026-03-06T18:58:00Z"));
    const { api } = await openList({ today: "friday" });
    api.routes["GET /shops"] = buildPage([buildShop({ today: "saturday" })]);
    await advanceTime(2 * MINUTE_MS);
    expect(await screen.findByText("10:00–14:00")).toBeOnTheScreen();
  });

  it("is hidden while an expired copy is being refreshed", async () => {
    const { api, device } = await openList({ open_status: closingStatus });
    api.routes["GET /shops"] = neverReply;
    await device.setForeground(false);
    await advanceTime(60 * MINUTE_MS);
    await device.setForeground(true);
    expect(screen.queryByText("Closes soon")).not.toBeOnTheScreen();
  });

  it("is replaced by the week's hours while offline", async () => {
    const { device } = await openList();
    await device.setOnline(false);
    expect(screen.queryByText("Open")).not.toBeOnTheScreen();
    expect(screen.getByText("Mon–Fri 09:00–19:00, Sat 10:00–14:00")).toBeOnTheScreen();
  });
});

describe("shop details", () => {
  it("shows the listed shop before the response arrives", async () => {
    await openDetails({}, neverReply);
    expect(screen.getByText("Monday · Today")).toBeOnTheScreen();
  });

  it("shows a public holiday's hours in today's row", async () => {
    await openDetails({ today_holiday_hours: [{ opens_at: "11:00", closes_at: "13:00" }] });
    expect(screen.getAllByText("09:00–19:00")).toHaveLength(4);
  });

  it("marks no day while offline", async () => {
    const { device } = await openDetails();
    await device.setOnline(false);
    expect(screen.getByText("Monday")).toBeOnTheScreen();
  });

  it("opens the dialer", async () => {
    const { device } = await openDetails();
    await pressButton("Call");
    expect(device.openDialer).toHaveBeenCalledWith("+998712000101");
  });

  it("has no Call button without a phone", async () => {
    await openDetails(UNLISTED_DETAILS);
    expect(screen.getByText("Phone not listed")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Call" })).not.toBeOnTheScreen();
  });

  it.each([
    [{}, "Bunyodkor Avenue 21"],
    [UNLISTED_DETAILS, "Rang Olami, Chilonzor, near Muqimiy Street (41.275, 69.204)"],
  ])("copies the address (%#)", async (overrides, expectedText) => {
    const { device } = await openDetails(overrides);
    await pressButton("Copy address");
    expect(device.copyText).toHaveBeenCalledWith(expectedText);
  });

  it("opens the maps app at the shop", async () => {
    const { device } = await openDetails();
    await pressButton("Open in maps");
    expect(device.openMaps).toHaveBeenCalledWith(CHILONZOR, "Rang Olami");
  });

  it("reports a maps app that does not open", async () => {
    const { device } = await openDetails();
    device.openMaps.mockRejectedValue(new Error("No activity found"));
    await pressButton("Open in maps");
    expect(await screen.findByText(/open a maps app/)).toBeOnTheScreen();
  });

  it("says when the shop is no longer listed", async () => {
    await openDetails({}, replyWithError(404, "not_found"));
    expect(await screen.findByText("This shop is no longer listed")).toBeOnTheScreen();
  });

  it("drops the row of a shop that is no longer listed", async () => {
    await openDetails({}, replyWithError(404, "not_found"));
    await screen.findByText("This shop is no longer listed");
    expect(screen.queryByText("Rang Olami", { includeHiddenElements: true })).toBeNull();
  });
});
