import { screen } from "@testing-library/react-native";
import { buildAccount, buildPage, buildWorkerCard } from "@/test-utils/factories";
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "@/test-utils/renderApp";
import { failWithNetworkError, replyWithError } from "@/test-utils/stubApi";

const UNAUTHENTICATED = replyWithError(401, "unauthenticated");

it("says that a refused session has ended", async () => {
  await renderApp({ routes: { "GET /account": UNAUTHENTICATED } });
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

it("takes a toast away with its session", async () => {
  const { api, device } = await renderApp();
  device.openDialer.mockRejectedValue(new Error("no dialer"));
  await typeText("Describe the problem", "fire");
  await pressButton(/^Call 101/);
  await screen.findByRole("button", { name: /^Copy/ });
  api.routes["GET /account"] = UNAUTHENTICATED;
  await device.leaveAndReturn();
  await advanceTime(100);
  expect(screen.getByText("Your phone number")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Copy/ })).toBeNull();
});

it("revokes an offline sign-out at the next launch", async () => {
  const { device } = await renderApp({ routes: { "POST /auth/sign-out": failWithNetworkError } });
  await pressControl("tab", /Settings/);
  await pressButton("Sign out");
  await pressButton("Sign out");
  await screen.findByText("Your phone number");
  screen.unmount();

  const { api } = await renderApp({
    device,
    account: null,
    routes: { "POST /auth/sign-out": null },
  });
  await screen.findByText("Your phone number");
  await advanceTime(1000);
  const [request] = api.listRequests("POST /auth/sign-out");
  expect(request?.headers.get("Authorization")).toBe("Bearer test-token");
  expect([...device.storedValues.values()].join()).not.toContain("test-token");
});

describe("a deletion whose response is lost", () => {
  async function loseDeletionResponse() {
    const app = await renderApp({
      routes: { "POST /auth/otp/request": null, "DELETE /account": failWithNetworkError },
    });
    await pressControl("tab", /Settings/);
    await pressButton("Delete account");
    await typeText("Type DELETE to confirm", "delete");
    await pressButton("Get the code");
    await typeText("Digit of the code", "481516");
    await pressButton("Delete permanently");
    return app;
  }

  it("asked for an SMS that names the deletion", async () => {
    const { api } = await loseDeletionResponse();
    expect(api.listRequests("POST /auth/otp/request")).toMatchObject([
      { body: { purpose: "account_deletion" } },
    ]);
  });

  it("is confirmed by the 401 of its retry", async () => {
    const { api } = await loseDeletionResponse();
    api.routes["DELETE /account"] = UNAUTHENTICATED;
    await pressButton("Delete permanently");
    expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
  });

  it("is confirmed after a restart", async () => {
    const { device } = await loseDeletionResponse();
    await advanceTime(1000);
    screen.unmount();
    await renderApp({ device, routes: { "GET /account": UNAUTHENTICATED } });
    expect(await screen.findByText("Your account has been deleted")).toBeOnTheScreen();
  });

  it("is not confirmed once the account has answered again", async () => {
    const { api, device } = await loseDeletionResponse();
    await device.leaveAndReturn();
    await advanceTime(1000);
    api.routes["GET /account"] = UNAUTHENTICATED;
    await device.leaveAndReturn();
    expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
  });
});

describe("an outdated app", () => {
  const STORE_URL = "https://store.test/app";

  async function launchOutdated() {
    const { device } = await renderApp({
      routes: { "GET /workers": buildPage([buildWorkerCard()]) },
    });
    await pressButton(/^Plumber/);
    await screen.findByText("Bahodir Karimov");
    await advanceTime(1000);
    screen.unmount();

    const refusal = replyWithError(426, "update_required");
    return renderApp({
      device,
      account: buildAccount(),
      routes: {
        "GET /account": refusal,
        "GET /workers": refusal,
        "GET /support": { contact: null, play_store_url: STORE_URL, app_store_url: STORE_URL },
      },
    });
  }

  it("sends its version", async () => {
    const { api } = await launchOutdated();
    await screen.findByText("Update the app");
    expect(api.listRequests("GET /account")[0]?.headers.get("X-App-Version")).toBe("1.0.0");
  });

  it("links to the store", async () => {
    const { device } = await launchOutdated();
    await pressButton("Get the update");
    expect(device.openUrl).toHaveBeenCalledWith(STORE_URL);
  });

  it("still offers the stored numbers", async () => {
    await launchOutdated();
    await pressButton(/^Plumber/);
    await screen.findByText(/Update the app for new results/);
    expect(screen.getByRole("button", { name: "Call Bahodir Karimov" })).toBeOnTheScreen();
  });
});
