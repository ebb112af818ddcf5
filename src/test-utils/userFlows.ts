import type { Account } from "@/api/generated/endpoints";
import { createFakeDevice } from "./createFakeDevice";
import { pressButton, pressControl, renderApp, typeText, type RenderOptions } from "./renderApp";
import type { StubRoutes } from "./stubApi";

/** Opens the plumbers, whom `reply` lists. */
export async function openResults(
  reply: StubRoutes[string],
  routes: StubRoutes = {},
  device = createFakeDevice(),
) {
  const app = await renderApp({ device, routes: { "GET /workers": reply, ...routes } });
  await pressButton(/^Plumber/);
  return app;
}

export async function openSettings(options: RenderOptions = {}) {
  const app = await renderApp(options);
  await pressControl("tab", "Settings");
  return app;
}

/** Signs in as `user` from the phone screen, and adds the routes for that to `routes`. */
export async function signIn(routes: StubRoutes, user: Account) {
  Object.assign(routes, {
    "GET /account": user,
    "POST /auth/otp/request": null,
    "POST /auth/otp/verify": { token: "new-token", user },
  });
  await typeText("Phone number", "+998 90 765 43 21");
  await pressButton("Get the code");
  await typeText("Digit of the code", "481516");
}
