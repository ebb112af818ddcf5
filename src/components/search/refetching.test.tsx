import { act, fireEvent, screen } from "@testing-library/react-native";
import { closeApp } from "@/test-utils/appLifecycle";
import { buildAccount, buildPage, buildWorkerCard } from "@/test-utils/factories";
import { getSocket } from "@/test-utils/fakeSocket";
import { buildOrder } from "@/test-utils/orderFactories";
import { advanceTime, pressButton, pressControl, renderApp } from "@/test-utils/renderApp";
import { neverReply, type StubRoutes } from "@/test-utils/stubApi";
import { openResults } from "@/test-utils/userFlows";

async function openLoadedResults(reply: StubRoutes[string]) {
  const app = await openResults(reply);
  await advanceTime(1000);
  return app;
}

describe("a launch", () => {
  it("sends no request twice", async () => {
    const { api, device } = await renderApp();
    await screen.findByText("What needs fixing?");
    await advanceTime(1000);
    await device.setOnline(true);
    await getSocket().receive("connect");
    await advanceTime(1000);
    const repeatedRoutes = Object.keys(api.routes).filter(
      (key) => api.listRequests(key).length > 1,
    );
    expect(repeatedRoutes).toEqual([]);
  });

  it("refetches nothing after it copies the language to the account", async () => {
    const { api } = await renderApp({
      account: buildAccount({ ui_lang: "ru" }),
      routes: { "PATCH /account": buildAccount({ ui_lang: "en" }) },
    });
    await screen.findByText("What needs fixing?");
    await advanceTime(1000);
    const routeKeys = ["PATCH /account", "GET /account", "GET /workers/counts"];
    expect(routeKeys.map((key) => api.listRequests(key).length)).toEqual([1, 1, 1]);
  });

  it.each([
    { noticeAgeMs: 1500, expectedRequestCount: 2 },
    { noticeAgeMs: 60_000, expectedRequestCount: 1 },
  ])(
    "fetches the notices $expectedRequestCount times when the socket opens in 2 s and the latest is $noticeAgeMs ms old",
    async ({ noticeAgeMs, expectedRequestCount }) => {
      const { api } = await renderApp();
      await screen.findByText("What needs fixing?");
      await advanceTime(2000);
      await getSocket().receive("connect");
      await getSocket().receive("notice:latest", { age_ms: noticeAgeMs });
      await advanceTime(1000);
      expect(api.listRequests("GET /notices")).toHaveLength(expectedRequestCount);
    },
  );

  it("shows Home with its counts before any response, after the first", async () => {
    const counts = { items: [{ trade: "plumber", count: 7 }] };
    const { device } = await renderApp({ routes: { "GET /workers/counts": counts } });
    await screen.findByText("7 nearby");
    await closeApp();

    await renderApp({
      device,
      routes: { "GET /account": neverReply, "GET /workers/counts": neverReply },
    });
    expect(await screen.findByText("7 nearby")).toBeOnTheScreen();
  });
});

describe("a return to the app", () => {
  async function returnToTwoPages() {
    const { api, device } = await openLoadedResults(({ query: { page } }) => ({
      items: [buildWorkerCard({ id: `worker-${page}`, display_name: `Worker of page ${page}` })],
      next_page: page === "1" ? 2 : null,
    }));
    await act(async () => fireEvent(screen.getByText("Worker of page 1"), "endReached"));
    await screen.findByText("Worker of page 2");
    await device.leaveAndReturn();
    await advanceTime(1000);
    return api.listRequests("GET /workers").map(({ query }) => query.page);
  }

  it("refetches only the first page", async () => {
    expect(await returnToTwoPages()).toEqual(["1", "2", "1"]);
  });

  it("keeps the later pages on the screen", async () => {
    await returnToTwoPages();
    expect(screen.getByText("Worker of page 2")).toBeOnTheScreen();
  });
});

it("refetches open results when the language changes", async () => {
  const { api } = await openLoadedResults(buildPage([buildWorkerCard()]));
  api.routes["PATCH /account"] = buildAccount({ ui_lang: "ru" });
  await pressControl("tab", /Settings/);
  await pressButton(/^Language/);
  await pressControl("radio", /Русский/);
  await advanceTime(1000);
  expect(api.listRequests("GET /workers")).toHaveLength(2);
});

it("loads no further page of a list behind another tab", async () => {
  const firstPage = { items: [buildWorkerCard()], next_page: 2 };
  const { api } = await openLoadedResults(
    () => new Promise((resolve) => setTimeout(resolve, 5000, firstPage)),
  );
  await pressControl("tab", /Settings/);
  await advanceTime(5000);
  const row = screen.getByText(buildWorkerCard().display_name, { includeHiddenElements: true });
  await act(async () => fireEvent(row, "endReached"));
  await advanceTime(1000);
  expect(api.listRequests("GET /workers")).toHaveLength(1);
});

it("updates an open screen when the socket reconnects", async () => {
  const { api } = await openLoadedResults(buildPage([buildWorkerCard()]));
  await getSocket().receive("connect");
  api.routes["GET /workers"] = buildPage([buildWorkerCard({ display_name: "Anvar Sobirov" })]);
  await getSocket().receive("connect");
  expect(await screen.findByText("Anvar Sobirov")).toBeOnTheScreen();
});

it("advances a relative time while its screen is open", async () => {
  const now = new Date().toISOString();
  const order = buildOrder({ state: "requested", created_at: now, updated_at: now });
  await renderApp({ routes: { "GET /orders": buildPage([order]) } });
  await pressControl("tab", /Orders/);
  await screen.findByText(/just now/);
  await advanceTime(5.5 * 60_000);
  expect(screen.getByText(/5 min ago/)).toBeOnTheScreen();
});

it("refetches a changed list while an unrelated request is stalled", async () => {
  const { api } = await renderApp({
    routes: { "GET /workers/counts": neverReply, "GET /orders": buildPage([]) },
  });
  await pressControl("tab", /^Orders/);
  await screen.findByText("No active orders");
  api.routes["GET /orders"] = buildPage([buildOrder({ note: "Kitchen tap" })]);
  await getSocket().receive("order:requested");
  await advanceTime(100);
  expect(await screen.findByText(/Kitchen tap/)).toBeOnTheScreen();
});
