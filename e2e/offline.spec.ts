import type { Page } from "@playwright/test";
import { API_URL } from "./support/addresses";
import { createUser } from "./support/api";
import { expect, expectAccessible, getButton, getText, launchApp, test } from "./support/app";

const getCallButton = (page: Page) => getButton(page, "Call Bahodir Karimov");

async function storePlumbers(page: Page) {
  await launchApp(page, { user: await createUser() });
  await getButton(page, /^Plumber/).click();
  await expect(getCallButton(page)).toBeVisible();
  await page.waitForFunction(() => localStorage.getItem("state:api")?.includes("Bahodir"));
}

/** The phone has a network, as on Wi-Fi, but reaches no server. */
function cutOffServer(page: Page) {
  return page.route(`${API_URL}/**`, (route) => route.abort());
}

test("a launch sends no request twice", async ({ page }) => {
  await storePlumbers(page);
  const urls: string[] = [];
  page.on("request", (request) => {
    if (request.resourceType() === "fetch" && request.url().startsWith(API_URL))
      urls.push(request.url());
  });
  const socketOpened = page.waitForEvent("websocket", (socket) =>
    socket.url().includes("socket.io"),
  );
  await page.reload();
  await socketOpened;
  await page.waitForLoadState("networkidle");

  expect(urls).toEqual([...new Set(urls)]);
});

test("a radius not used before shows the stored results", async ({ page }) => {
  await storePlumbers(page);
  await cutOffServer(page);
  await page.reload();
  await page.getByRole("radio", { name: "25 km" }).click();
  await getButton(page, /^Plumber/).click();

  await expect(getText(page, /The radius was 10 km/)).toBeVisible();
  await expect(getCallButton(page)).toBeVisible();
  await expectAccessible(page);
});

test("saved workers stay after one more is saved", async ({ page }) => {
  await storePlumbers(page);
  await getText(page, "Bahodir Karimov").click();
  await getButton(page, "Save this worker").click();
  await getText(page, "Added to saved workers").first().waitFor();
  await page.reload();
  await getButton(page, /^Saved workers/).click();
  await expect(getCallButton(page)).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Back").click();

  await getButton(page, /^Electrician/).click();
  await getButton(page, /km/).filter({ hasNotText: "Bahodir" }).first().click();
  const saved = page.waitForResponse((response) => response.request().method() === "PUT");
  await getButton(page, "Save this worker").click();
  await saved;
  await cutOffServer(page);
  await page.reload();
  await getButton(page, /^Saved workers/).click();

  await expect(getCallButton(page)).toBeVisible();
});
