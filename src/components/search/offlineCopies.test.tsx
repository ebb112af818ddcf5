import { fireEvent, screen } from "@testing-library/react-native";
import { closeApp } from "@/test-utils/appLifecycle";
import { createFakeDevice, type FakeDevice } from "@/test-utils/createFakeDevice";
import { buildPage, buildWorkerCard, buildWorkerDetails, CHILONZOR } from "@/test-utils/factories";
import { getSocket } from "@/test-utils/fakeSocket";
import { buildCompletedOrder, buildOrder } from "@/test-utils/orderFactories";
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "@/test-utils/renderApp";
import {
  failWithNetworkError,
  neverReply,
  replyWithError,
  type StubRoutes,
} from "@/test-utils/stubApi";
import { KM_PER_DEGREE } from "@/utils/geography";

const WORKERS = buildPage([buildWorkerCard()]);
const queryCallButton = () => screen.queryByRole("button", { name: "Call Bahodir Karimov" });

async function openPlumbers() {
  await pressButton(/^Plumber/);
  await advanceTime(100);
}

/** Returns to Home with the plumbers stored, and with later searches failing. */
async function storePlumbers(routes: StubRoutes = {}) {
  const app = await renderApp({ routes: { "GET /workers": WORKERS, ...routes } });
  await openPlumbers();
  await screen.findByText("Bahodir Karimov");
  await pressButton("Back");
  await advanceTime(1000);
  app.api.routes["GET /workers"] = failWithNetworkError;
  return app;
}

async function moveNorth(device: FakeDevice, distanceKm: number) {
  const position = { ...CHILONZOR, lat: CHILONZOR.lat + distanceKm / KM_PER_DEGREE };
  device.location.getLastKnownPosition.mockResolvedValue(position);
  device.location.getCurrentPosition.mockResolvedValue(position);
  await device.leaveAndReturn();
  await advanceTime(1000);
}

describe("stored results", () => {
  it("survive a return to the app", async () => {
    const { device } = await storePlumbers();
    await device.leaveAndReturn();
    await openPlumbers();
    expect(queryCallButton()).toBeOnTheScreen();
  });

  it("survive an invalidation", async () => {
    await storePlumbers();
    await getSocket().receive("order:completed");
    await advanceTime(1000);
    await openPlumbers();
    expect(queryCallButton()).toBeOnTheScreen();
  });

  it("survive two days without use", async () => {
    await storePlumbers();
    await advanceTime(48 * 3_600_000);
    await openPlumbers();
    expect(queryCallButton()).toBeOnTheScreen();
  });

  it("show with their place and age after a move", async () => {
    const { device } = await storePlumbers();
    await moveNorth(device, 0.3);
    await openPlumbers();
    expect(screen.getByText(/Last updated today at .* 0\.3 km away/)).toBeOnTheScreen();
    expect(queryCallButton()).toBeOnTheScreen();
  });

  it("show with their radius for a radius not used before", async () => {
    await storePlumbers();
    await pressControl("radio", "25 km");
    await openPlumbers();
    expect(screen.getByText(/The radius was 10 km/)).toBeOnTheScreen();
  });

  it.each([/Available now/, /4\.5/])("show with a note for the filter %s", async (name) => {
    await storePlumbers();
    await openPlumbers();
    await pressControl("checkbox", name);
    expect(await screen.findByText(/The filter was different/)).toBeOnTheScreen();
  });

  it("show without a wait after a short move", async () => {
    const { api, device } = await storePlumbers();
    api.routes["GET /workers"] = neverReply;
    await moveNorth(device, 0.3);
    await openPlumbers();
    expect(queryCallButton()).toBeOnTheScreen();
  });

  it("show for a distant centre only once the server is slow", async () => {
    const { api, device } = await storePlumbers();
    api.routes["GET /workers"] = neverReply;
    await moveNorth(device, 8);
    await openPlumbers();
    expect(queryCallButton()).toBeNull();
    await advanceTime(3000);
    expect(screen.getByText(/Still loading.* 8\.0 km away/)).toBeOnTheScreen();
  });

  it("never show for another trade", async () => {
    await storePlumbers();
    await pressButton(/^Welder/);
    expect(await screen.findByText("No connection")).toBeOnTheScreen();
  });

  it("omit a worker whose profile is gone", async () => {
    await storePlumbers({
      "GET /workers/worker-1": replyWithError(404, "not_found"),
      "GET /workers/worker-1/reviews": replyWithError(404, "not_found"),
      "GET /workers/wider-radius": failWithNetworkError,
      "POST /workers/worker-1/interactions": null,
    });
    await openPlumbers();
    await pressButton(/^Bahodir Karimov/);
    await advanceTime(1000);
    expect(
      screen.getByText(/^No workers within/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

it("keeps stored orders through an online launch that does not open them", async () => {
  const device = createFakeDevice();
  const orders = buildPage([buildOrder({ note: "Kitchen tap" })]);
  await renderApp({ device, routes: { "GET /orders": orders } });
  await pressControl("tab", /Orders/);
  await screen.findByText(/Kitchen tap/);
  await closeApp();

  await renderApp({ device, routes: { "GET /orders": failWithNetworkError } });
  await getSocket().receive("connect");
  await getSocket().receive("connect");
  await advanceTime(1000);
  await pressControl("tab", /Orders/);
  expect(await screen.findByText(/Kitchen tap/)).toBeOnTheScreen();
});

it("stores no copy of a profile that has answered 404 at any centre", async () => {
  const { api, device } = await storePlumbers({
    "GET /workers/worker-1": buildWorkerDetails(),
    "GET /workers/worker-1/reviews": buildPage([]),
    "GET /workers/wider-radius": failWithNetworkError,
    "POST /workers/worker-1/interactions": null,
  });
  await openPlumbers();
  await pressButton(/^Bahodir Karimov/);
  await advanceTime(1000);
  api.routes["GET /workers/worker-1"] = replyWithError(404, "not_found");
  await moveNorth(device, 0.3);
  await advanceTime(1000);
  expect(device.storedValues.get("state:api")).not.toContain("Bahodir Karimov");
});

it("does not store an earlier launch's copy again after the 404 has left the cache", async () => {
  const routes = {
    "GET /workers/worker-1": buildWorkerDetails(),
    "GET /workers/worker-1/reviews": buildPage([]),
  };
  const { device } = await renderApp({ routes });
  await device.openLink("yaqinusta://w/worker-1");
  await screen.findByRole("heading", { name: "Bahodir Karimov" });
  await closeApp();

  await renderApp({
    device,
    routes: { ...routes, "GET /workers/worker-1": replyWithError(404, "not_found") },
  });
  await moveNorth(device, 0.3);
  await device.openLink("yaqinusta://w/worker-1");
  await screen.findByText("This profile is unavailable");
  fireEvent.press(screen.getAllByRole("button", { name: "Back" })[0]!);
  await advanceTime(1000);
  await device.leaveAndReturn();
  await advanceTime(1000);
  expect(device.storedValues.get("state:api")).not.toContain("Bahodir Karimov");
});

it("opens a stored review draft after an offline restart", async () => {
  const order = buildCompletedOrder();
  const { device } = await renderApp({
    routes: { "GET /orders": buildPage([order]), "GET /orders/order-1": order },
  });
  await pressControl("tab", /Orders/);
  await pressButton(/^Leave review/);
  await typeText("Comment", "Quick and tidy");
  await closeApp();

  await renderApp({
    device,
    routes: { "GET /orders": failWithNetworkError, "GET /orders/order-1": failWithNetworkError },
  });
  await pressControl("tab", /Orders/);
  await pressButton(/review/);
  expect(await screen.findByLabelText("Comment")).toHaveDisplayValue("Quick and tidy");
});
