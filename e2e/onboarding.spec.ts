import type { Page } from "@playwright/test";
import { createPhone, createUser, PLACES, readLastCode } from "./support/api";
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  launchApp,
  listDeviceEvents,
  test,
} from "./support/app";
import { completeSetupStep } from "./support/workerSetup";

async function requestCode(page: Page, phone: string) {
  await page.getByLabel("Phone number").fill(phone);
  await getButton(page, "Get the code").click();
  await expect(getText(page, "Enter the code")).toBeVisible();
  return readLastCode(phone);
}

test("a newcomer signs in, finds the nearest plumber and calls", async ({ page }) => {
  await launchApp(page, { language: null, device: { location: "allows" } });
  await expect(page.getByRole("radio", { name: "English" })).toBeChecked();
  await expectAccessible(page);
  await getButton(page, "Continue").click();
  const code = await requestCode(page, createPhone());
  await expectAccessible(page);
  await page.keyboard.type(code, { delay: 30 });
  await page.getByLabel("Your name").fill("Madina");
  await expectAccessible(page);
  await getButton(page, "Continue").click();
  await getButton(page, "Use my location").click();
  await getButton(page, /^Plumber \d+/).click();
  await getButton(page, /^Call /)
    .first()
    .click();

  expect((await listDeviceEvents(page)).at(-1)).toMatch(/^Dialer: tel:\+998\d{9}$/);
});

test("a pasted code signs an existing user in", async ({ page }) => {
  const user = await createUser();
  await launchApp(page);
  await page.keyboard.insertText(await requestCode(page, user.phone));

  await expect(getText(page, "What needs fixing?")).toBeVisible();
});

test("a new worker publishes a profile and finds their own card", async ({ page }) => {
  const name = `Timur ${Date.now()}`;
  await launchApp(page, { device: { position: PLACES.gazalkent } });
  await page.keyboard.insertText(await requestCode(page, createPhone()));
  await page.getByLabel("Your name").fill(name);
  await page.getByRole("switch", { name: /I offer services/ }).click();
  await getButton(page, "Continue").click();

  await page.getByRole("checkbox", { name: "Welder" }).click();
  await expectAccessible(page);
  await completeSetupStep(page, "Next: your area");
  await getButton(page, "Find an address or use the map").click();
  await getButton(page, "Use my location").click();
  await expectAccessible(page);
  await getButton(page, "Use this area").click();
  await completeSetupStep(page, "Next: about you");
  await page.getByLabel("About your work").fill("Gates, railings and canopies, with my own tools.");
  await getButton(page, "Take a photo").click();
  await expect(getButton(page, "Retake")).toBeVisible();
  await page.getByLabel("Call-out price from").fill("80 000");
  await expectAccessible(page);
  await page.getByRole("radio", { name: "24/7" }).click();
  await completeSetupStep(page, "Publish my profile");
  await getButton(page, /^Welder/).click();

  await expect(getButton(page, new RegExp(`^${name}`))).toContainText(
    /You.*< 0\.5 km.*Available now.*from 80,000/,
  );
});

test("a revoked session returns to sign-in", async ({ page }) => {
  const user = await createUser();
  const socket = page.waitForEvent("websocket");
  await launchApp(page, { user });
  await socket;
  await expect(getButton(page, /^Plumber \d+/)).toBeVisible();
  await user.callApi("POST", "/auth/sign-out");

  await expect(getText(page, "Your phone number")).toBeVisible();
});
