import type { Page } from "@playwright/test";
import { PISKENT_PLUMBERS } from "../server/dev/demo/logins";
import { createUser, PLACES } from "./support/api";
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  launchApp,
  listDeviceEvents,
  test,
} from "./support/app";

const { near: NEAR_PLUMBER, far: FAR_PLUMBER } = PISKENT_PLUMBERS;

const getCards = (page: Page) => getButton(page, /\d\.\d km/);

async function searchPlumbers(page: Page, position = PLACES.piskent) {
  await launchApp(page, { user: await createUser(), device: { position } });
  await getButton(page, /^Plumber/).click();
  await expect(getCards(page).first()).toBeVisible();
}

test("check 1: nearest-first results", async ({ page }) => {
  await searchPlumbers(page);

  await expect(getCards(page)).toHaveText([new RegExp(`${NEAR_PLUMBER.display_name}.*3\\.0 km`)]);
  await expectAccessible(page);
});

test("check 2: wider radius, sorted", async ({ page }) => {
  await searchPlumbers(page);
  await page.getByRole("radio", { name: "25 km" }).click();

  await expect(getCards(page)).toContainText([NEAR_PLUMBER.display_name, FAR_PLUMBER.display_name]);
  await expect(getCards(page)).toHaveCount(2);
});

test("check 3: other location", async ({ page }) => {
  await launchApp(page, { user: await createUser(), device: { location: "denies" } });
  await getButton(page, "Use my location").click();
  await expect(getText(page, "Location access is off")).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Choose location").click();
  await page.getByRole("searchbox").fill("пскент");
  await expectAccessible(page);
  await getButton(page, "Piskent").click();
  await getButton(page, /^Plumber/).click();

  await expect(getCards(page)).toHaveText([new RegExp(`${NEAR_PLUMBER.display_name}.*3\\.0 km`)]);
  expect(await listDeviceEvents(page)).toEqual(["Permission prompt: location"]);
});

test("check 6: call", async ({ page }) => {
  await searchPlumbers(page);
  await getCards(page).click();
  await expect(page.getByRole("link", { name: /^\+998 / })).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Call").click();

  expect(await listDeviceEvents(page)).toEqual([`Dialer: tel:${NEAR_PLUMBER.phone}`]);
});

test("check 7: coordinates stay private", async ({ page }) => {
  const response = page.waitForResponse(
    (candidate) => candidate.url().includes("/workers?") && candidate.request().method() === "GET",
  );
  await searchPlumbers(page, PLACES.chilonzor);
  const { items } = await (await response).json();

  expect(items).toHaveLength(20);
  expect(JSON.stringify(items)).not.toMatch(
    /"(\w+_)?(lat|lng|lon|latitude|longitude)"|41\.\d{3}|69\.\d{3}/,
  );
});

test("check 10: translation toggle", async ({ page }) => {
  await searchPlumbers(page, PLACES.chilonzor);
  await getButton(page, /^Bahodir Karimov.* km/).click();
  const description = getText(page, "Translated from Russian").locator("../..");
  await expect(description).not.toContainText(/[а-я]/);
  await getButton(page, "Show original").click();

  await expect(getText(page, "Original text").locator("../..")).toContainText(/[а-я]{4}/);
});

test("scrolling loads the next page", async ({ page }) => {
  await searchPlumbers(page, PLACES.chilonzor);
  const nextPage = page.waitForRequest(/\/workers\?.*page=2/);
  await getCards(page).first().hover();
  await page.mouse.wheel(0, 6000);

  expect((await nextPage).url()).toContain("trade=plumber");
});

test("after a restart without the network, the last results can still be called", async ({
  page,
}) => {
  await searchPlumbers(page);
  await page.waitForFunction(() => localStorage.getItem("state:api")?.includes("Anvar"));
  await page.route(/\/(workers|account|orders)/, (route) => route.abort());
  await page.reload();
  await getButton(page, /^Plumber/).click();
  await expect(getText(page, /You’re offline\. Last updated today at \d\d:\d\d/)).toBeVisible();
  await getButton(page, `Call ${NEAR_PLUMBER.display_name}`).click();

  expect(await listDeviceEvents(page)).toEqual([`Dialer: tel:${NEAR_PLUMBER.phone}`]);
});

test("a position outside the service area offers the supported places", async ({ page }) => {
  await launchApp(page, { user: await createUser(), device: { position: PLACES.samarkand } });
  await expect(getText(page, "Not available here yet")).toBeVisible();
  await getButton(page, "Choose location").click();

  await expect(getButton(page, "Chilonzor")).toBeVisible();
});
