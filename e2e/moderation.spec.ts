import type { Page } from "@playwright/test";
import { createReview, createUser, createWorker, PLACES } from "./support/api";
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  launchApp,
  openSettingsRow,
  test,
} from "./support/app";
import { findCard, getModerator, openConsole } from "./support/moderation";

// No other test creates carpenters, so the first page of results holds this file's workers.
const createCarpenter = () => createWorker({ trades: ["carpenter", "plumber"] });

const getWorkerCard = (page: Page, name: string) => getButton(page, new RegExp(`${name}.*km`));

async function openProfile(page: Page, workerName: string) {
  await launchApp(page, { user: await createUser(), device: { position: PLACES.gazalkent } });
  await getButton(page, /^Carpenter/).click();
  await getWorkerCard(page, workerName).click();
}

async function createReviewedWorker() {
  const worker = await createCarpenter();
  const comment = `Call me instead of ${worker.name}`;
  const review = await createReview(await createUser("Rustam"), worker, comment);
  return { worker, comment, review };
}

test("check 8: hide and unhide", async ({ page }) => {
  const worker = await createCarpenter();
  await openProfile(page, worker.name);
  await getButton(page, "More actions").click();
  await expect(getButton(page, /^Hide/)).toBeInViewport();
  await expectAccessible(page);
  await getButton(page, /^Hide/).click();
  await expect(getText(page, "Carpenters")).toBeVisible();
  await expect(getWorkerCard(page, worker.name)).toHaveCount(0);

  await openSettingsRow(page, /^Hidden/);
  await expect(getText(page, new RegExp(`^${worker.name}$`))).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Unhide").click();
  await expect(getText(page, "Nothing is hidden")).toBeVisible();

  await getButton(page, "Back").click();
  await page.getByRole("tab", { name: "Search" }).click();
  await expect(getWorkerCard(page, worker.name)).toBeVisible();
});

test("Undo restores the reviews of a hidden author", async ({ page }) => {
  const { worker, comment } = await createReviewedWorker();
  await openProfile(page, worker.name);
  await getButton(page, "Review actions").click();
  await getButton(page, /^Hide the author/).click();
  await expect(getText(page, comment)).toHaveCount(0);
  await getButton(page, "Undo").click();

  await expect(getText(page, comment)).toBeVisible();
});

test("check 9: report", async ({ page, browser }) => {
  const { worker, comment } = await createReviewedWorker();
  await openProfile(page, worker.name);
  await getButton(page, "Review actions").click();
  await getButton(page, /^Report/).click();
  await page.getByLabel(/^Reason/).click();
  await getText(page, "Spam").click();
  await page.getByLabel("What happened?").fill("An advert, not a review");
  await expectAccessible(page);
  await getButton(page, "Send report").click();
  await expect(getText(page, "Report sent. Thank you.")).toBeVisible();

  const moderatorPage = await browser.newPage();
  await openConsole(moderatorPage);
  await expect(moderatorPage.getByRole("radio", { name: "Open" })).toBeChecked();
  await expect(await findCard(moderatorPage, comment)).toContainText(
    "Spam“An advert, not a review”",
  );
  await moderatorPage.close();
});

async function createReportedReview() {
  const { worker, comment, review } = await createReviewedWorker();
  const target = { target_type: "review", target_id: review.id };
  await worker.callApi("POST", "/reports", { ...target, reason: "fake" });
  const listReviews = async () =>
    (await worker.callApi("GET", `/workers/${worker.id}/reviews`)).items;
  return { comment, target, listReviews };
}

test("a moderator removes a review", async ({ page }) => {
  const { comment, listReviews } = await createReportedReview();
  await openConsole(page);
  const card = await findCard(page, comment);
  await expectAccessible(page);
  await card.getByRole("button", { name: "Remove review" }).click();
  await getButton(page, "Remove and notify").click();

  await expect.poll(listReviews).toEqual([]);
});

test("a moderator undoes a removal from Resolved", async ({ page }) => {
  const { comment, target, listReviews } = await createReportedReview();
  const moderator = await getModerator();
  await moderator.callApi("POST", "/moderation/decisions", { ...target, action: "remove_review" });
  await openConsole(page);
  await page.getByRole("radio", { name: "Resolved" }).click();
  const card = page.getByRole("group").filter({ hasText: comment });
  await card.getByRole("button", { name: "Undo decision" }).click();

  await expect.poll(listReviews).toHaveLength(1);
  await expectAccessible(page);
});

test("a hidden shop leaves the list", async ({ page }) => {
  const user = await createUser();
  const { lat, lng } = PLACES.chilonzor;
  const { items: shops } = await user.callApi("GET", `/shops?lat=${lat}&lng=${lng}`);
  const getShopCard = (index: number) =>
    page.getByRole("button").filter({ has: page.getByText(shops[index].name, { exact: true }) });
  await launchApp(page, { user });
  await page.getByRole("tab", { name: "Shops" }).click();
  await getShopCard(0).click();
  await getButton(page, "More actions").click();
  await getButton(page, /^Hide/).click();

  await expect(getShopCard(1)).toBeVisible();
  await expect(getShopCard(0)).toHaveCount(0);
});
