import type { Locator, Page } from "@playwright/test";
import { createOrder, createReview, createUser, createWorker, PLACES } from "./support/api";
import {
  expect,
  getButton,
  getText,
  launchApp,
  openLink,
  openSettingsRow,
  openTab,
  test,
} from "./support/app";
import { findCard, getModerator, openConsole } from "./support/moderation";
import { completeSetupStep } from "./support/workerSetup";

/** The server handles the next write to `url`, and the app gets a network error. */
async function loseNextResponse(page: Page, url: RegExp) {
  let isLost = false;
  await page.route(url, async (route) => {
    if (isLost || route.request().method() === "GET") return route.fallback();
    isLost = true;
    await route.fetch();
    await route.abort();
  });
}

async function submitAndRetry(page: Page, url: RegExp, button: Locator) {
  await loseNextResponse(page, url);
  await button.click();
  await expect(getText(page, "Check your internet connection")).toBeVisible();
  await button.click();
}

async function openNewWorker(page: Page) {
  const worker = await createWorker();
  await launchApp(page, { user: await createUser() });
  await page.getByRole("searchbox").waitFor();
  await openLink(page, `yaqinusta://w/${worker.id}`);
  return worker;
}

async function fillNewShop(page: Page, user: { token: string }, name: string) {
  await launchApp(page, { user, device: { position: PLACES.gazalkent } });
  await page.getByRole("tab", { name: "Shops" }).click();
  await getButton(page, "Add a shop").first().click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await getButton(page, /^Shop type/).click();
  await page.getByRole("radio", { name: "Tools" }).last().click();
  await getButton(page, "Choose on the map").click();
  await getButton(page, "Use my location").click();
  await getButton(page, "Use this point").click();
}

async function openReportedWorker(page: Page) {
  const worker = await createWorker();
  const report = { target_type: "worker", target_id: worker.id, reason: "spam" };
  await (await createUser()).callApi("POST", "/reports", report);
  await openConsole(page);
  return findCard(page, worker.name);
}

test("a saved worker's heart fills although the response was lost", async ({ page }) => {
  await openNewWorker(page);
  await loseNextResponse(page, /\/saved-workers\//);
  await getButton(page, "Save this worker").click();
  await expect(getText(page, "Check your internet connection")).toBeVisible();

  await expect(getButton(page, "Remove from saved")).toBeVisible();
});

test("a retried report has its text once", async ({ page }) => {
  const worker = await openNewWorker(page);
  await getButton(page, "More actions").click();
  await getButton(page, /^Report/).click();
  await page.getByLabel(/^Reason/).click();
  await getText(page, "Abusive").click();
  await page.getByLabel("What happened?").fill("He shouted");
  await submitAndRetry(page, /\/reports$/, getButton(page, "Send report"));
  await getText(page, "Report sent. Thank you.").waitFor();

  const moderator = await getModerator();
  const { reports } = await moderator.callApi("GET", `/moderation/users/${worker.id}`);
  expect(reports).toMatchObject([{ text: "He shouted" }]);
});

test("a retried reply is confirmed as published", async ({ page }) => {
  const worker = await createWorker();
  await createReview(await createUser(), worker);
  await openTab(page, worker, "My work");
  await page.getByRole("radio", { name: "Reviews" }).click();
  await getButton(page, "Reply").click();
  await page.getByRole("textbox", { name: "Your reply" }).fill("Thank you!");
  await submitAndRetry(page, /\/reply$/, getButton(page, "Publish reply"));

  await expect(getText(page, "Reply published")).toBeVisible();
});

test("a retried review is confirmed as published", async ({ page }) => {
  const client = await createUser();
  await createOrder(client, await createWorker(), ["accept", "complete"]);
  await openTab(page, client, "Orders");
  await getButton(page, /^Leave review/).click();
  await page.getByRole("slider").click({ position: { x: 220, y: 22 } });
  await getButton(page, /^Take a photo/).click();
  await submitAndRetry(page, /\/reviews$/, getButton(page, "Submit review"));

  await expect(getText(page, /Your review is published/)).toBeVisible();
});

test("a work photo is stored once after a lost response and a restart", async ({ page }) => {
  const worker = await createWorker();
  await launchApp(page, { user: worker });
  await page.getByRole("searchbox").waitFor();
  await openLink(page, `yaqinusta://w/${worker.id}`);
  await getButton(page, "Add").click();
  await loseNextResponse(page, /\/account\/work-photos$/);
  await getButton(page, "Take a photo").click();
  await getButton(page, "Upload again").waitFor();
  await page.reload();

  await expect(getText(page, "Photo added")).toBeVisible();
  await expect(getText(page, "1 of 6")).toBeVisible();
});

test("a retried shop suggestion reaches the moderators once", async ({ page }) => {
  await fillNewShop(page, await createUser(), "Bolg‘a");
  await submitAndRetry(page, /\/shop-suggestions$/, getButton(page, "Send for review"));
  await getText(page, "Thank you. A moderator will check it.").waitFor();

  const { items } = await (await getModerator()).callApi("GET", "/moderation/shop-suggestions");
  expect(items.filter(({ changes }) => changes.name === "Bolg‘a")).toHaveLength(1);
});

test("a moderator's retried new shop is added once", async ({ page }) => {
  const moderator = await getModerator();
  await fillNewShop(page, moderator, "Arra");
  await submitAndRetry(page, /\/shop-edits$/, getButton(page, /^(Add|Apply|Save)$/));
  await getText(page, "Shop updated").waitFor();

  const { lat, lng } = PLACES.gazalkent;
  const { items } = await moderator.callApi("GET", `/shops?lat=${lat}&lng=${lng}`);
  expect(items.filter(({ name }) => name === "Arra")).toHaveLength(1);
});

test("a retried suspension is confirmed, with Undo", async ({ page }) => {
  const card = await openReportedWorker(page);
  await card.getByRole("button", { name: "Suspend profile" }).click();
  await submitAndRetry(page, /\/decisions$/, getButton(page, "Suspend and cancel orders"));

  await expect(getText(page, "Profile suspended")).toBeVisible();
  await expect(getButton(page, "Undo")).toBeVisible();
});

test("the draft of a published profile is gone after a lost response and a restart", async ({
  page,
}) => {
  const readDraft = () => page.evaluate(() => localStorage.getItem("state:workerDraft"));
  await launchApp(page, { user: await createUser(), device: { position: PLACES.gazalkent } });
  await openSettingsRow(page, /I offer services/);
  await page.getByRole("checkbox", { name: "Welder" }).click();
  await completeSetupStep(page, "Next: your area");
  await getButton(page, "Find an address or use the map").click();
  await getButton(page, "Use my location").click();
  await getButton(page, "Use this area").click();
  await completeSetupStep(page, "Next: about you");
  await page.getByLabel("About your work").fill("Gates and railings, with my own tools. ");
  await page.getByLabel("Call-out price from").fill("80 000");
  await page.getByRole("radio", { name: "24/7" }).click();
  await getButton(page, "Take a photo").click();
  await expect.poll(readDraft).toContain("/photos/");
  await loseNextResponse(page, /\/account\/worker-profile$/);
  await completeSetupStep(page, "Publish my profile");
  await getText(page, "Check your internet connection").waitFor();
  await page.reload();

  await expect.poll(readDraft).toContain('"values":{}');
});
