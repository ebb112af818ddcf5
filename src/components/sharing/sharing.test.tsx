import { screen } from "@testing-library/react-native";
import { closeApp } from "@/test-utils/appLifecycle";
import { createFakeDevice } from "@/test-utils/createFakeDevice";
import { buildAccount, buildPage, buildWorkerDetails } from "@/test-utils/factories";
import { pressButton, renderApp } from "@/test-utils/renderApp";
import { API_URL, type StubRoutes } from "@/test-utils/stubApi";
import { signIn } from "@/test-utils/userFlows";

const WORKER_URL = "https://usta.test/w/worker-1";
const PROFILE_ROUTES = {
  "GET /workers/worker-1": buildWorkerDetails(),
  "GET /workers/worker-1/reviews": buildPage([]),
};

async function openLink(routes: StubRoutes = {}) {
  const app = await renderApp({ routes: { ...PROFILE_ROUTES, ...routes } });
  await app.device.openLink(WORKER_URL);
  return app;
}

describe("a worker's link", () => {
  it("opens the profile", async () => {
    await openLink();
    expect(await screen.findByRole("heading", { name: "Bahodir Karimov" })).toBeOnTheScreen();
  });

  it("opens the profile after a restart and a sign-in", async () => {
    const device = createFakeDevice();
    await renderApp({ account: null, device });
    await device.openLink("yaqinusta://w/worker-1");
    await closeApp();

    const { api } = await renderApp({ account: null, device, routes: PROFILE_ROUTES });
    await signIn(api.routes, buildAccount());

    expect(await screen.findByRole("heading", { name: "Bahodir Karimov" })).toBeOnTheScreen();
  });

  it("goes to the share sheet", async () => {
    const { device } = await openLink();
    await pressButton("Share");
    expect(device.shareText).toHaveBeenCalledWith(
      `Bahodir Karimov · Plumber · Welder\n${WORKER_URL}`,
    );
  });

  it("is resolved against the API's address when it is relative", async () => {
    const { device } = await openLink({
      "GET /workers/worker-1": buildWorkerDetails({ share_url: "/w/worker-1" }),
    });
    await pressButton("Share");
    expect(device.shareText.mock.lastCall[0]).toContain(`${API_URL}/w/worker-1`);
  });

  it("is copied when the share sheet fails", async () => {
    const { device } = await openLink();
    device.shareText.mockRejectedValue(new Error("No activity found"));
    await pressButton("Share");
    expect(device.copyText).toHaveBeenCalledWith(expect.stringContaining(WORKER_URL));
  });
});
