import { screen } from "@testing-library/react-native";
import { TRADES } from "@/features/trades/trades";
import { buildPage, buildWorkerCard } from "@/test-utils/factories";
import { pressButton, pressControl, renderApp } from "@/test-utils/renderApp";
import { API_URL } from "@/test-utils/stubApi";
import { openResults } from "@/test-utils/userFlows";

const EMPTY_ROUTES = {
  "GET /workers": buildPage([]),
  "GET /workers/wider-radius": { radius: null, count: 0 },
};

it("offers an invitation on Home", async () => {
  const { device } = await renderApp({
    routes: { "GET /workers/counts": { items: TRADES.map((trade) => ({ trade, count: 0 })) } },
  });
  await pressButton("Invite a worker");
  expect(device.shareText.mock.lastCall[0]).toContain(`${API_URL}/join`);
});

it("offers to become a worker in the results", async () => {
  await renderApp({ routes: EMPTY_ROUTES });
  await pressButton(/^Welder/);
  expect(await screen.findByRole("button", { name: "I offer services" })).toBeOnTheScreen();
});

it("offers to show all workers when none is rated 4.5 or more", async () => {
  await renderApp({
    routes: {
      ...EMPTY_ROUTES,
      "GET /workers": ({ query }) =>
        buildPage(query.min_rating === "4.5" ? [] : [buildWorkerCard()]),
    },
  });
  await pressButton(/^Welder/);
  await pressControl("checkbox", "Rated 4.5+");
  await pressButton("Show all workers");
  expect(await screen.findByText("Bahodir Karimov")).toBeOnTheScreen();
});

it("widens an empty search to the radius that has workers", async () => {
  await openResults(({ query }) => buildPage(query.radius === "50" ? [buildWorkerCard()] : []), {
    "GET /workers/wider-radius": { radius: 50, count: 1 },
  });
  await screen.findByText("No workers within 10 km");
  await pressButton("Search within 50 km");
  expect(await screen.findByText("Bahodir Karimov")).toBeOnTheScreen();
});

it("has no widen button at 50 km", async () => {
  await openResults(buildPage([]), { "GET /workers/wider-radius": { radius: null, count: 0 } });
  await pressControl("radio", "50 km");
  await screen.findByText("No workers within 50 km");
  expect(screen.queryByRole("button", { name: /Search within/ })).toBeNull();
});
