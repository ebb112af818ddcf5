import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import type { ReactTestInstance } from "react-test-renderer";
import type { Account, Language } from "@/api/generated/endpoints";
import { App } from "@/App";
import { DOUBLE_TAP_INTERVAL_MS } from "@/components/ui/DoubleTapGuard";
import { createFakeDevice, type FakeDevice } from "./createFakeDevice";
import { buildAccount, buildPage, buildPlace, TASHKENT } from "./factories";
import { buildContact, buildOrderSummary } from "./orderFactories";
import { stubApi, type StubRoutes } from "./stubApi";

export interface RenderOptions {
  routes?: StubRoutes;
  /** Null starts signed out. */
  account?: Account | null;
  /** Null starts at the language picker. */
  language?: Language | null;
  device?: FakeDevice;
}

/** Renders the whole app with its real store and navigators. Only `fetch` and the device are fake. */
export async function renderApp({
  routes,
  language = "en",
  account = buildAccount({ ui_lang: language ?? "en" }),
  device = createFakeDevice(),
}: RenderOptions = {}) {
  if (language)
    device.storedValues.set(
      "state:preferences",
      JSON.stringify({ language, appearance: "system" }),
    );
  if (account) device.storedValues.set("token", "test-token");

  const api = stubApi({
    "GET /account": account,
    "GET /account/standing": { restrictions: [], decisions: [] },
    "GET /account/list-counts": { saved_worker_count: 0, hide_count: 0, block_count: 0 },
    "GET /cities": buildPage([TASHKENT]),
    "GET /places": buildPage([buildPlace()]),
    "GET /workers/counts": { items: [] },
    "GET /orders/summary": buildOrderSummary(),
    "GET /notices": { items: [] },
    "POST /notices/announced": null,
    "POST /notices/seen": null,
    "GET /contacts": { items: [buildContact()] },
    "GET /known-workers": { items: [] },
    "POST /workers/worker-1/interactions": null,
    ...routes,
  });
  render(<App services={device} />);
  await advanceTime(0);
  return { api, device };
}

export async function advanceTime(milliseconds: number) {
  await act(async () => {
    jest.advanceTimersByTime(milliseconds);
    await jest.advanceTimersByTimeAsync(0);
  });
}

function isIgnoringTouches(node: ReactTestInstance | null): boolean {
  if (!node) return false;
  return (
    StyleSheet.flatten(node.props.style)?.pointerEvents === "none" || isIgnoringTouches(node.parent)
  );
}

/** Waits for the control, presses it, and lets the immediate effects finish. */
export async function pressControl(
  role: "button" | "radio" | "checkbox" | "switch" | "tab" | "link",
  name: string | RegExp,
) {
  const control = await screen.findByRole(role, { name });
  if (isIgnoringTouches(control)) await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  await act(async () => void fireEvent.press(control));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

/** Both taps arrive before the app renders again. */
export async function doubleTapButton(name: string | RegExp) {
  const button = await screen.findByRole("button", { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(0);
}

export async function typeText(label: string | RegExp, text: string) {
  const [field] = await screen.findAllByLabelText(label);
  await act(async () => void fireEvent.changeText(field!, text));
}
