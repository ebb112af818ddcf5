import type { Locator, Page } from "@playwright/test";
import { createOrder, createUser, createWorker } from "./support/api";
import { expect, getButton, getText, openTab, test } from "./support/app";

const TAP_INTERVAL_MS = 150;
const SETTLE_MS = 1000;

async function tapTwice(page: Page, button: Locator) {
  await button.hover();
  const { x, y, width, height } = (await button.boundingBox())!;
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.waitForTimeout(TAP_INTERVAL_MS);
  await page.mouse.click(x + width / 2, y + height / 2);
  await page.waitForTimeout(SETTLE_MS);
}

async function openCompletedOrder(page: Page) {
  const client = await createUser();
  await createOrder(client, await createWorker(), ["accept", "complete"]);
  await openTab(page, client, "Orders");
  await getButton(page, /Pipe leaks/).click();
}

test("a double tap on Accept accepts one of two requests", async ({ page }) => {
  const worker = await createWorker();
  await createOrder(await createUser(), worker);
  await createOrder(await createUser(), worker);
  await page.setViewportSize({ width: 390, height: 1400 });
  await openTab(page, worker, "My work");
  await expect(getButton(page, "Accept")).toHaveCount(2);

  await tapTwice(page, getButton(page, "Accept").first());

  const { items } = await worker.callApi("GET", "/orders?participant_role=worker");
  expect(items.map((order) => order.state).sort()).toEqual(["accepted", "requested"]);
});

test("a double tap on a menu's button leaves the menu open", async ({ page }) => {
  await openCompletedOrder(page);

  await tapTwice(page, getButton(page, "More actions"));

  await expect(page.getByRole("dialog")).toBeVisible();
});

test("a double tap that closes a sheet does not press the button under it", async ({ page }) => {
  await openCompletedOrder(page);
  await getButton(page, "More actions").click();

  await tapTwice(page, page.getByRole("dialog").getByRole("button", { name: "Cancel" }));

  await expect(getText(page, "You recorded the order")).toBeVisible();
});
