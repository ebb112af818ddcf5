import { screen } from "@testing-library/react-native";
import { TRADES } from "@/features/trades/trades";
import { createFakeDevice } from "@/test-utils/createFakeDevice";
import {
  buildAccount,
  buildPage,
  buildWorkerCard,
  buildWorkerDetails,
} from "@/test-utils/factories";
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "@/test-utils/renderApp";
import { API_URL, replyWithError, type StubRoutes } from "@/test-utils/stubApi";

const WORKER_URL = "https://usta.test/w/worker-1";
const LOOKUP_ROUTE = "POST /workers/lookup";
const SEARCH_FIELD = "Describe the problem";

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
    await advanceTime(5000);
    screen.unmount();

    const user = buildAccount();
    await renderApp({
      account: null,
      device,
      routes: {
        ...PROFILE_ROUTES,
        "GET /account": user,
        "POST /auth/otp/request": null,
        "POST /auth/otp/verify": { token: "new-token", user },
      },
    });
    await typeText("Phone number", "+998 90 765 43 21");
    await pressButton("Get the code");
    await typeText("Digit of the code", "481516");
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

describe("a phone number in Home's search", () => {
  async function searchPhone(text: string, reply: StubRoutes[string]) {
    const app = await renderApp({ routes: { [LOOKUP_ROUTE]: reply } });
    await typeText(SEARCH_FIELD, text);
    await advanceTime(500);
    return app;
  }

  it("finds the worker", async () => {
    await searchPhone("(90) 000-12-34", buildWorkerCard());
    expect(await screen.findByText("Bahodir Karimov")).toBeOnTheScreen();
  });

  it("says when no worker shows it", async () => {
    await searchPhone("90 000 12 34", replyWithError(404, "not_found"));
    expect(await screen.findByText(/No worker shows the number \+998 90 000/)).toBeOnTheScreen();
  });

  it("is not sent while it is incomplete", async () => {
    const { api } = await searchPhone("90 000", buildWorkerCard());
    await screen.findByText(/Type the whole phone number/);
    expect(api.listRequests(LOOKUP_ROUTE)).toEqual([]);
  });

  it("does not call a refused lookup an unknown number", async () => {
    await searchPhone("90 000 12 34", replyWithError(429, "rate_limited"));
    await screen.findByRole("button", { name: "Try again" });
    expect(screen.queryByText(/No worker shows/)).toBeNull();
  });
});

describe("without workers", () => {
  const EMPTY_ROUTES = {
    "GET /workers": buildPage([]),
    "GET /workers/wider-radius": { radius: null, count: 0 },
  };

  it("Home offers an invitation", async () => {
    const { device } = await renderApp({
      routes: { "GET /workers/counts": { items: TRADES.map((trade) => ({ trade, count: 0 })) } },
    });
    await pressButton("Invite a worker");
    expect(device.shareText.mock.lastCall[0]).toContain(`${API_URL}/join`);
  });

  it("results offer to become one", async () => {
    await renderApp({ routes: EMPTY_ROUTES });
    await pressButton(/^Welder/);
    expect(await screen.findByRole("button", { name: "I offer services" })).toBeOnTheScreen();
  });

  it("rated 4.5 or more, results offer to show all", async () => {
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
});
