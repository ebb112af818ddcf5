import type { Page } from "@playwright/test";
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

/** The top of the keyboard on a 320 × 568 phone. */
const SMALL_PHONE_KEYBOARD_TOP = 568 - 253;

async function describeProblem(page: Page, query: string) {
  await launchApp(page, { user: await createUser(), device: { position: PLACES.piskent } });
  await page.getByRole("searchbox").fill(query);
}

test("a described problem leads to the workers of its trade", async ({ page }) => {
  await describeProblem(page, "кран оқяпти");
  await expect(getButton(page, /^Welder/)).toBeVisible();
  await expectAccessible(page);
  await getButton(page, /^Plumber/)
    .first()
    .click();

  await expect(getText(page, "Anvar Sobirov")).toBeVisible();
});

test("a phone number finds its worker", async ({ page }) => {
  await describeProblem(page, "90 000 00 02");

  await expect(getButton(page, "Call Bahodir Karimov")).toBeVisible();
  await expectAccessible(page);
});

test("suggestions work offline", async ({ page }) => {
  await describeProblem(page, "");
  await page.context().setOffline(true);
  await page.getByRole("searchbox").fill("washing machine leaks");

  await expect(getButton(page, /^(Appliances|Plumber|Welder)/).first()).toContainText("Appliances");
});

test("a gas smell offers a call to 104", async ({ page }) => {
  await describeProblem(page, "пахнет газом");
  await expectAccessible(page);
  await getButton(page, /^Call 104/).click();

  expect(await listDeviceEvents(page)).toEqual(["Dialer: tel:104"]);
});

test("two suggestions fit above the keyboard of a small phone", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await describeProblem(page, "paint the gate");
  const box = (await getButton(page, /^Welder/)
    .first()
    .boundingBox())!;

  expect(box.y + box.height).toBeLessThanOrEqual(SMALL_PHONE_KEYBOARD_TOP);
});
