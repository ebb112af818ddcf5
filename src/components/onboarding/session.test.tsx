import { screen } from "@testing-library/react-native";
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "@/test-utils/renderApp";
import { failWithNetworkError, replyWithError } from "@/test-utils/stubApi";

const UNAUTHENTICATED = replyWithError(401, "unauthenticated");

it("leaves nothing of a refused session in storage", async () => {
  const { api, device } = await renderApp();
  await screen.findByText("What needs fixing?");

  api.routes["GET /account"] = UNAUTHENTICATED;
  await device.leaveAndReturn();
  await screen.findByText("Your phone number");
  await advanceTime(1000);

  expect([...device.storedValues.values()].join()).not.toMatch(/test-token|Madina|41\.275/);
});

it("says that a refused session has ended", async () => {
  await renderApp({ routes: { "GET /account": UNAUTHENTICATED } });
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

it("dismisses a toast when its session ends", async () => {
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
