import { screen } from "@testing-library/react-native";
import { createFakeDevice } from "@/test-utils/createFakeDevice";
import { buildPage, buildWorkerCard, CHILONZOR } from "@/test-utils/factories";
import { advanceTime, pressButton, pressControl, renderApp } from "@/test-utils/renderApp";
import {
  failWithNetworkError,
  neverReply,
  replyWithError,
  type StubRoutes,
} from "@/test-utils/stubApi";

async function openResults(
  workers: StubRoutes[string],
  routes: StubRoutes = {},
  device = createFakeDevice(),
) {
  const app = await renderApp({ device, routes: { "GET /workers": workers, ...routes } });
  await pressButton(/^Plumber/);
  return app;
}

describe("home", () => {
  it("shows each trade's count, capped at 99+", async () => {
    const items = [
      { trade: "plumber", count: 100 },
      { trade: "welder", count: 12 },
    ];
    await renderApp({ routes: { "GET /workers/counts": { items } } });
    expect(await screen.findByRole("button", { name: /^Plumber/ })).toBeOnTheScreen();
    expect(await screen.findByText("99+ nearby")).toBeOnTheScreen();
    expect(screen.getByText("12 nearby")).toBeOnTheScreen();
  });

  it("does not prompt for the location before a tap", async () => {
    const device = createFakeDevice();
    device.location.getPermission.mockResolvedValue("askable");
    await renderApp({ device });
    await screen.findByRole("button", { name: "Use my location" });
    expect(device.location.requestPermission).not.toHaveBeenCalled();
  });

  it("uses the location after it is granted in system settings", async () => {
    const device = createFakeDevice();
    device.location.getPermission.mockResolvedValue("blocked");
    await renderApp({ device });
    await pressButton("Open settings");
    device.location.getPermission.mockResolvedValue("granted");
    await device.leaveAndReturn();
    expect(await screen.findByText("My location")).toBeOnTheScreen();
  });

  it("stops waiting for a position after 8 seconds", async () => {
    const device = createFakeDevice();
    device.location.getLastKnownPosition.mockResolvedValue(null);
    device.location.getCurrentPosition.mockImplementation(neverReply);
    await renderApp({ device });
    await screen.findByText("What needs fixing?");
    await advanceTime(8000);
    expect(screen.getByText(/couldn’t find your position/)).toBeOnTheScreen();
  });
});

describe("results", () => {
  it("shows a skeleton while loading", async () => {
    await openResults(neverReply);
    expect(await screen.findByRole("progressbar")).toBeOnTheScreen();
  });

  it.each([
    [{ distance_km: 0.4 }, "< 0.5 km"],
    [{ distance_km: 3 }, "3.0 km"],
    [{ rating_avg: null, rating_count: 0 }, "New"],
    [{ price_from: 80_000 }, "from 80,000 soʻm"],
  ])("shows %j as %s", async (overrides, text) => {
    await openResults(buildPage([buildWorkerCard(overrides)]));
    expect(await screen.findByText(text)).toBeOnTheScreen();
  });

  it("marks the user's own card and gives it no Call", async () => {
    await openResults(buildPage([buildWorkerCard({ id: "client-1" })]));
    await screen.findByText("You");
    expect(screen.queryByRole("button", { name: /^Call/ })).toBeNull();
  });

  it("offers to copy the number when the dialer does not open", async () => {
    const { device } = await openResults(buildPage([buildWorkerCard()]));
    device.openDialer.mockRejectedValue(new Error("No dialer"));
    await pressButton("Call Bahodir Karimov");
    await pressButton("Copy");
    expect(device.copyText).toHaveBeenCalledWith("+998900001234");
  });

  it("asks the server for available workers only", async () => {
    const { api } = await openResults(buildPage([buildWorkerCard()]));
    await pressControl("checkbox", "Available now");
    expect(api.listRequests("GET /workers").at(-1)?.query.available_now).toBe("true");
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

  it("recovers from an error on retry", async () => {
    const { api } = await openResults(replyWithError(503, "database_unavailable"));
    await screen.findByText(/briefly unavailable/);
    api.routes["GET /workers"] = buildPage([buildWorkerCard()]);
    await pressButton("Try again");
    expect(await screen.findByText("Bahodir Karimov")).toBeOnTheScreen();
  });

  it("says when the centre is outside the service area", async () => {
    await openResults(replyWithError(422, "outside_service_area"));
    expect(await screen.findByText("Not available here yet")).toBeOnTheScreen();
  });

  describe("when the phone moves while offline", () => {
    const NEW_POSITION = { lat: CHILONZOR.lat + 0.005, lng: CHILONZOR.lng };

    async function moveOffline() {
      const { api, device } = await openResults(buildPage([buildWorkerCard()]));
      await screen.findByText("Bahodir Karimov");
      api.routes["GET /workers"] = failWithNetworkError;
      await device.setOnline(false);
      device.location.getLastKnownPosition.mockResolvedValue(NEW_POSITION);
      device.location.getCurrentPosition.mockResolvedValue(NEW_POSITION);
      await device.leaveAndReturn();
      await advanceTime(1000);
      return { api, device };
    }

    it("keeps the cached results", async () => {
      await moveOffline();
      expect(screen.getByRole("button", { name: "Call Bahodir Karimov" })).toBeOnTheScreen();
    });

    it("searches around the new position after reconnecting", async () => {
      const { api, device } = await moveOffline();
      await device.setOnline(true);
      await advanceTime(1000);
      expect(api.listRequests("GET /workers").at(-1)?.query.lat).toBe(String(NEW_POSITION.lat));
    });
  });

  it("shows stored results with their time after an offline restart", async () => {
    const { device } = await openResults(buildPage([buildWorkerCard()]));
    await screen.findByText("Bahodir Karimov");
    await advanceTime(1000);
    screen.unmount();

    await openResults(failWithNetworkError, { "GET /account": failWithNetworkError }, device);
    expect(await screen.findByText(/You’re offline. Last updated today at/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Call Bahodir Karimov" })).toBeOnTheScreen();
  });
});
