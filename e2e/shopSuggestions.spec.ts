import type { Page } from "@playwright/test";
import { createUser, type TestUser } from "./support/api";
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  launchApp,
  openSettingsRow,
  test,
} from "./support/app";
import { getModerator } from "./support/moderation";

/** A bundled shop, which has no phone or hours. */
const REAL_SHOP = { name: "Oʻrikzor qurilish bozori", position: { lat: 41.2879, lng: 69.1512 } };

async function openShops(page: Page, user: TestUser) {
  await launchApp(page, { user, device: { position: REAL_SHOP.position } });
  await page.getByRole("tab", { name: "Shops" }).click();
}

async function openSuggestion(page: Page, shopName: string) {
  await launchApp(page, { user: await getModerator() });
  await openSettingsRow(page, "Reports");
  await page.getByRole("radio", { name: /^Shops/ }).click();
  return page.getByRole("group", { name: shopName, exact: true });
}

test("a user's correction gives a real shop its open badge", async ({ page, browser }) => {
  await openShops(page, await createUser());
  const listedShop = getButton(page, new RegExp(REAL_SHOP.name));
  await expect(listedShop).toContainText("Hours not listed");
  await listedShop.click();
  await getButton(page, "Add the phone and hours").click();
  await page.getByRole("textbox", { name: "Phone" }).fill("90 000 49 03");
  await page.getByRole("radio", { name: "24/7" }).click();
  await expectAccessible(page);
  await getButton(page, "Send for review").click();
  await expect(getText(page, "Thank you. A moderator will check it.")).toBeVisible();

  const moderatorPage = await browser.newPage();
  const card = await openSuggestion(moderatorPage, REAL_SHOP.name);
  await expect(card).toContainText(/Not listed.*\+998 90 000 49 03/);
  await card.getByRole("button", { name: "Apply" }).click();
  await expect(card).toContainText("Applied");
  await moderatorPage.close();

  await page.reload();
  await page.getByRole("tab", { name: "Shops" }).click();
  await expect(listedShop).toContainText(/Open\s*24 hours/);
});

test("a moderator edits a new shop before adding it, then undoes that", async ({
  page,
  browser,
}) => {
  await openShops(page, await createUser());
  await getButton(page, "Add a shop").click();
  await page.getByRole("textbox", { name: "Name" }).fill("orikzor qurilish");
  await getButton(page, /^Shop type/).click();
  await page.getByRole("radio", { name: "Tools" }).last().click();
  await getButton(page, "Choose on the map").click();
  await page.getByLabel("Map", { exact: true }).last().click();
  await getButton(page, "Use this point").click();
  await expectAccessible(page);
  await getButton(page, "Send for review").click();
  await expect(getText(page, "Thank you. A moderator will check it.")).toBeVisible();

  const moderatorPage = await browser.newPage();
  const card = await openSuggestion(moderatorPage, "orikzor qurilish");
  await expect(card).toContainText(/A similar shop is \d+ m away/);
  await card.getByRole("button", { name: "Edit" }).click();
  await moderatorPage.getByRole("textbox", { name: "Name" }).fill("Oʻrikzor asboblari");
  await getButton(moderatorPage, "Apply").last().click();
  const appliedCard = moderatorPage.getByRole("group", { name: "Oʻrikzor asboblari" });
  await appliedCard.getByRole("button", { name: "Undo" }).click();
  await expect(card.getByRole("button", { name: "Add" })).toBeVisible();
  await moderatorPage.close();
});

test("the form scrolls to an error on the smallest phone", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openShops(page, await createUser());
  await getButton(page, "Add a shop").click();
  await page.getByRole("textbox", { name: "Name" }).fill("Dekor");
  await page.getByRole("radio", { name: "By day" }).click();
  await getButton(page, /^Sunday/).scrollIntoViewIfNeeded();

  await getButton(page, "Send for review").click();

  await expect(getText(page, "Choose the shop’s type.")).toBeInViewport({ ratio: 1 });
});
