import { screen } from "@testing-library/react-native";
import { closeApp } from "@/test-utils/appLifecycle";
import { buildPage, buildWorkerCard, CHILONZOR } from "@/test-utils/factories";
import { advanceTime, pressButton, pressControl, renderApp } from "@/test-utils/renderApp";
import { failWithNetworkError, neverReply, replyWithError } from "@/test-utils/stubApi";
import { openResults } from "@/test-utils/userFlows";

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

  it("marks the user's own card", async () => {
    await openResults(buildPage([buildWorkerCard({ id: "client-1" })]));

    expect(await screen.findByText("You")).toBeOnTheScreen();
  });

  it("has no Call button on the user's own card", async () => {
    await openResults(buildPage([buildWorkerCard({ id: "client-1" })]));

    await screen.findByText("Bahodir Karimov");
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
    await closeApp();

    await openResults(failWithNetworkError, { "GET /account": failWithNetworkError }, device);
    expect(await screen.findByText(/You’re offline. Last updated today at/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Call Bahodir Karimov" })).toBeOnTheScreen();
  });
});
