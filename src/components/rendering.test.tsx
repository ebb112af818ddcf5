import { screen } from "@testing-library/react-native";
import * as formatters from "@/i18n/formatters";
import { buildPage, buildWorkerCard } from "@/test-utils/factories";
import { getSocket } from "@/test-utils/fakeSocket";
import { buildOrder } from "@/test-utils/orderFactories";
import { pressButton, pressControl, renderApp, typeText } from "@/test-utils/renderApp";
import { neverReply } from "@/test-utils/stubApi";
import { openResults } from "@/test-utils/userFlows";

// A worker's card formats its distance, and an order's card its time, on every render.
const formatDistance = jest.spyOn(formatters, "formatDistance");
const formatRelativeTime = jest.spyOn(formatters, "formatRelativeTime");

async function openLoadedResults() {
  const app = await openResults(buildPage([buildWorkerCard()]));
  await screen.findByText("Bahodir Karimov");
  return app;
}

it("shows cached results without waiting for the network", async () => {
  const { api } = await openLoadedResults();
  await pressButton("Back");
  api.routes["GET /workers"] = neverReply;
  await pressButton(/^Plumber/);
  expect(screen.getByText("Bahodir Karimov")).toBeOnTheScreen();
});

it("renders no card while a note is typed over the results", async () => {
  await openLoadedResults();
  await pressButton("Call Bahodir Karimov");
  expect(formatDistance).toHaveBeenCalled();
  formatDistance.mockClear();
  await typeText("What needs doing?", "The tap leaks");
  expect(formatDistance).not.toHaveBeenCalled();
});

it("renders only the changed card after a socket event that reorders the list", async () => {
  const untouched = buildOrder({ id: "untouched", updated_at: "2020-01-01T00:00:00.000Z" });
  const changed = buildOrder({ id: "changed", state: "accepted" });
  const { api } = await renderApp({
    routes: { "GET /orders": buildPage([untouched, buildOrder({ id: "changed" })]) },
  });
  await pressControl("tab", "Orders");
  await screen.findAllByText("Bahodir Karimov");
  formatRelativeTime.mockClear();

  api.routes["GET /orders"] = buildPage([changed, untouched]);
  await getSocket().receive("order:accepted", { order_id: "changed" });
  await screen.findByText("Accepted");
  expect(new Set(formatRelativeTime.mock.calls.map(([, time]) => time))).toEqual(
    new Set([changed.updated_at]),
  );
});
