import type { Browser, Page } from "@playwright/test";
import { createOrder, createUser, createWorker, type TestUser } from "./support/api";
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  launchApp,
  listDeviceEvents,
  openTab,
  test,
} from "./support/app";

const ADDRESS = "Qatortol 14, flat 32";

async function openOrder(page: Page, user: TestUser, tab: "Orders" | "My work") {
  await openTab(page, user, tab);
  await getButton(page, /Pipe leaks/).click();
}

/** A second phone, with storage of its own. */
async function openSecondPage(browser: Browser) {
  return (await browser.newContext()).newPage();
}

async function endOrder(page: Page, reason: RegExp) {
  await getButton(page, "End this order").click();
  await page.getByRole("radio", { name: reason }).click();
  await expectAccessible(page);
  await getButton(page, "End order").click();
}

for (const { role, reason, description } of [
  { role: "client", reason: /^Nobody came/, description: "Nobody came" },
  { role: "worker", reason: /^I can’t reach/, description: "The client could not be reached" },
] as const) {
  test(`the ${role} closes a no-show, and both screens say why`, async ({ page, browser }) => {
    const [client, worker] = [await createUser(), await createWorker()];
    await createOrder(client, worker, ["accept"]);
    const pages = { client: page, worker: await openSecondPage(browser) };
    await openOrder(pages.client, client, "Orders");
    await openOrder(pages.worker, worker, "My work");
    const otherPage = pages[role === "client" ? "worker" : "client"];
    await endOrder(pages[role], reason);

    await expect(getText(pages[role], "You ended the order")).toBeVisible();
    await expect(getText(otherPage, `The ${role} ended the order`)).toBeVisible();
    await expect(getText(otherPage, description)).toBeVisible();
    await pages.worker.context().close();
  });
}

test("the worker sees the address only between acceptance and the end", async ({
  page,
  browser,
}) => {
  const [client, worker] = [await createUser(), await createWorker()];
  await client.callApi("PUT", `/saved-workers/${worker.id}`);
  const clientPage = await openSecondPage(browser);
  await launchApp(clientPage, { user: client });
  await getButton(clientPage, `Call ${worker.name}`).click();
  await getButton(clientPage, "Return to the app").click();
  await clientPage.getByLabel("What needs doing?").fill("Pipe leaks");
  await clientPage.getByRole("textbox", { name: "Address" }).fill(ADDRESS);
  await getButton(clientPage, "Mark on the map").click();
  await clientPage.getByLabel("Map", { exact: true }).click();
  await getButton(clientPage, "Use this point").click();
  await getButton(clientPage, "Record order").click();
  await getText(clientPage, "Order recorded").waitFor();
  await clientPage.context().close();

  await openOrder(page, worker, "My work");
  await expect(getText(page, "Near Chilonzor")).toBeVisible();
  await expect(getText(page, ADDRESS)).toBeHidden();

  await getButton(page, "Accept").click();
  await expect(getText(page, ADDRESS)).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Open in maps").click();
  await getButton(page, "Return to the app").click();
  expect(await listDeviceEvents(page)).toEqual([expect.stringContaining(`Maps: ${ADDRESS} (41.2`)]);

  await getButton(page, "Mark completed").click();
  await page.getByRole("dialog").getByRole("button", { name: "Mark completed" }).click();
  await expect(getText(page, "You marked it completed")).toBeVisible();
  await expect(getText(page, /Qatortol|Chilonzor/)).toBeHidden();
});

test("a client who was offline during a decline is told once on return", async ({ page }) => {
  const [client, worker] = [await createUser(), await createWorker()];
  const order = await createOrder(client, worker);
  await openTab(page, client, "Orders");
  await getText(page, "Awaiting reply").waitFor();
  await page.context().setOffline(true);
  await worker.callApi("POST", `/orders/${order.id}/decline`);
  const notification = getButton(page, /^Your order was declined/);
  await getText(page, "You’re offline").waitFor();
  await expect(notification).toBeHidden();

  const announcement = page.waitForResponse(/\/notices\/announced/);
  await page.context().setOffline(false);
  await expect(notification).toHaveCount(1);
  await announcement;

  await page.reload();
  await page.getByRole("tab", { name: "Orders, 1" }).click();
  await page.getByRole("radio", { name: "History +1" }).click();
  await expect(getText(page, /^Declined$/)).toBeVisible();
  await expect(page.getByRole("tab", { name: "Orders", exact: true })).toBeVisible();
  await expect(notification).toHaveCount(0);
  await expectAccessible(page);
});
