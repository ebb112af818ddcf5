import type { Locator, Page } from "@playwright/test";
import type { TFunction } from "i18next";
import type { Language, Script } from "@/api/generated/endpoints";
import { createI18n } from "@/i18n/createI18n";
import { toLanguageChoice, type Locale } from "@/i18n/languages";
import { createUser, type TestUser } from "../support/api";
import { expect, getButton, launchApp, test, type LaunchOptions } from "../support/app";

const LOCALES = (process.env.SCREENSHOT_LANGUAGES ?? "uz,uz-Cyrl,ru,en").split(",") as Locale[];
const REGULAR_VIEWPORT = { width: 390, height: 844 };
const VIEWPORTS = [{ width: 320, height: 568 }, REGULAR_VIEWPORT];
/** A browser's `fontScale` is always 1, so the width selects the layout that large text gets. */
const LARGE_TEXT_VIEWPORT = { width: 354, height: 780 };
const ANIMATION_MS = 450;
const RAW_KEY =
  /\b(common|errors|auth|workers|orders|reviews|shops|settings|moderation)\.[a-zA-Z]+|{{/;

interface Scene {
  page: Page;
  language: Language;
  script: Script;
  t: TFunction;
  /** Opens the app, as a new client unless `options` has a `user`. Resolves to that client. */
  launch(options?: LaunchOptions): Promise<TestUser>;
  /** Presses the first button whose name starts with `name`. */
  press(name: string): Promise<void>;
  /**
   * Saves the screen in both themes, at both sizes and with large text, under screenshots/.
   * `anchor` is scrolled to the middle of each size.
   */
  capture(name: string, anchor?: Locator): Promise<void>;
}

/** A sequence of steps that captures screens, run once in each language. */
export function defineScene(title: string, runScene: (scene: Scene) => Promise<void>) {
  for (const locale of LOCALES) {
    const { language, script } = toLanguageChoice(locale);
    test(`${title} (${locale})`, async ({ page }) => {
      test.slow();
      await runScene({
        page,
        language,
        script,
        t: createI18n(locale).t,
        async launch(options) {
          const user = await createUser("Madina", language);
          await launchApp(page, { user, language, script, ...options });
          return user;
        },
        press: (name) =>
          getButton(page, new RegExp(`^${name.replace(/[.*+?()[\]\\/]/g, "\\$&")}`))
            .first()
            .click(),
        capture: (name, anchor) => captureVariants(page, `${locale}/${name}`, anchor),
      });
    });
  }
}

async function captureVariants(page: Page, name: string, anchor?: Locator) {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await waitForLayout(page, anchor);
    for (const colorScheme of ["dark", "light"] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_MS / 2);
      await page.screenshot({ path: `screenshots/${viewport.width}-${colorScheme}/${name}.png` });
    }
  }
  await page.setViewportSize(LARGE_TEXT_VIEWPORT);
  await page.waitForTimeout(ANIMATION_MS / 2);
  const largeTextStyle = await page.addStyleTag({ content: await buildLargeTextCss(page) });
  await waitForLayout(page, anchor);
  await page.screenshot({ path: `screenshots/large-text/${name}.png` });
  await largeTextStyle.evaluate((style: Element) => style.remove());
  await page.setViewportSize(REGULAR_VIEWPORT);

  expect(await page.locator("body").innerText()).not.toMatch(RAW_KEY);
}

/** A change of size moves the scroll position, and restarts the spring of an open sheet. */
async function waitForLayout(page: Page, anchor?: Locator) {
  const readSheetTop = () =>
    page.evaluate(() => document.querySelector("[role=dialog]")?.getBoundingClientRect().top);

  await page.waitForTimeout(ANIMATION_MS / 2);
  await anchor?.evaluate((element) => element.scrollIntoView({ block: "center" }));
  await expect(async () => {
    const sheetTop = await readSheetTop();
    await page.waitForTimeout(ANIMATION_MS / 2);
    expect(await readSheetTop()).toBe(sheetTop);
  }).toPass({ intervals: [0] });
}

/**
 * Approximates the phone's 130% text size, which a browser lacks. The smallest labels keep their
 * size, as they do on the phone. `NameText` reads `fontScale`, so a long name can break only here.
 */
function buildLargeTextCss(page: Page) {
  return page.evaluate(() => {
    const texts = [
      ...document.querySelectorAll<HTMLElement>(
        ".is_Text, [role=button][dir=auto], input, textarea, main :is(h1, h2, p, label, a, button)",
      ),
    ];
    const rules = texts.map((text, index) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      text.dataset.textIndex = String(index);
      const scale = parseFloat(fontSize) > 11 ? 1.3 : 1;
      return `[data-text-index="${index}"] { font-size: calc(${fontSize} * ${scale}) !important; line-height: calc(${lineHeight} * ${scale}) !important; }`;
    });
    // addStyleTag rejects empty content, and a loading screen has no text.
    return ["/* 130% text */", ...rules].join("\n");
  });
}

/** Leaves matching requests unanswered, which shows loading states. */
export function stallRequests(page: Page, url: RegExp) {
  return page.route(url, () => undefined);
}

export function stubResponse(page: Page, url: RegExp, json: object, status = 200) {
  return page.route(url, (route) =>
    route.fulfill({ status, headers: { "Access-Control-Allow-Origin": "*" }, json }),
  );
}

export function failRequests(page: Page, url: RegExp, code = "database_unavailable", status = 503) {
  return stubResponse(page, url, { error: { code, message: code } }, status);
}

export const EMPTY_PAGE = { items: [], next_page: null };

export async function scrollBy(page: Page, distance: number) {
  await page.mouse.move(10, 330);
  await page.mouse.wheel(0, distance);
}
