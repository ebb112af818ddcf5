import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect, type Page } from "@playwright/test";
import type { Language, Script } from "@/api/generated/endpoints";
import { TOUCH_TARGET } from "@/theme/metrics";
import type { PreviewDevice } from "../../dev/preview/previewDevice";
import { API_URL } from "./addresses";
import { PLACES } from "./api";

// The browser reports failed requests itself, and tests cause some on purpose. The rest are
// notices from libraries about their web versions.
const IGNORED_CONSOLE_MESSAGES =
  /Failed to load resource|WebSocket connection to|props\.pointerEvents is deprecated|nativeID nativeid|`useNativeDriver` is not supported/;

/** Fails a test whose pages logged a warning or an error. */
export const test = base.extend<{ consoleProblems: string[] }>({
  consoleProblems: [
    async ({ context }, runTest) => {
      const problems: string[] = [];
      context.on("weberror", (error) => problems.push(String(error.error().stack)));
      context.on("console", (message) => {
        const isProblem = ["warning", "error"].includes(message.type());
        if (isProblem && !IGNORED_CONSOLE_MESSAGES.test(message.text()))
          problems.push(message.text());
      });
      await runTest(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };

export interface LaunchOptions {
  /** Starts signed in. */
  user?: { token: string };
  /** Null starts at the language picker. */
  language?: Language | null;
  script?: Script;
  device?: Partial<PreviewDevice>;
}

/** Opens the app on a simulated phone in Chilonzor, with location granted. */
export async function launchApp(
  page: Page,
  { user, language = "en", script, device }: LaunchOptions = {},
) {
  const storage = {
    "preview:apiUrl": API_URL,
    "preview:device": JSON.stringify({
      location: "granted",
      position: PLACES.chilonzor,
      ...device,
    }),
    ...(language && {
      "state:preferences": JSON.stringify({ language, script, appearance: "system" }),
    }),
    ...(user && { "preview:token": user.token }),
  };
  await page.addInitScript((entries) => {
    if (localStorage.length === 0)
      Object.entries(entries).forEach(([key, value]) => localStorage.setItem(key, value));
  }, storage);
  await page.goto("/");
}

/** Opens the app as `user`, with notifications granted, and selects a tab. */
export async function openTab(page: Page, user: { token: string }, name: "Orders" | "My work") {
  await launchApp(page, { user, device: { notifications: "granted" } });
  await page.getByRole("tab", { name }).click();
}

export async function openSettingsRow(page: Page, name: string | RegExp) {
  await page.getByRole("tab", { name: "Settings" }).click();
  await getButton(page, name).click();
}

/** Hands `url` to the app, as the phone does when a link is tapped or a QR code is scanned. */
export function openLink(page: Page, url: string) {
  return page.evaluate(
    (detail) => void window.dispatchEvent(new CustomEvent("preview:link", { detail })),
    url,
  );
}

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true });
}

/** Text on the screen in front. Earlier screens stay in the document, hidden. */
export function getText(page: Page, text: string | RegExp) {
  return page
    .getByText(text)
    .and(page.locator(":not([aria-hidden=true] *)"))
    .filter({ visible: true });
}

/** What the app has asked of the simulated phone, such as "Dialer: tel:+998…". */
export function listDeviceEvents(page: Page) {
  return page.evaluate(() => (window as { previewEvents?: string[] }).previewEvents ?? []);
}

/** The map's pins are left out: on a phone the map library draws them. */
function listSmallTargets(page: Page) {
  const controls =
    ":is(button, [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link]):not([aria-hidden=true] *)";
  return page
    .locator(controls)
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minSize) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .map(
            (element) => `target under ${minSize} pt: ${element.ariaLabel ?? element.textContent}`,
          ),
      TOUCH_TARGET,
    );
}

/** No serious axe violation, and no control smaller than a thumb. */
export async function expectAccessible(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const problems = violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`);
  expect([...problems, ...(await listSmallTargets(page))]).toEqual([]);
}
