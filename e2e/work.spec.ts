import { createOrder, createUser, createWorker } from "./support/api";
import { expect, expectAccessible, getButton, openTab, test } from "./support/app";

test("a worker's save keeps what another phone changed meanwhile", async ({ page }) => {
  const worker = await createWorker();
  await openTab(page, worker, "My work");
  await getButton(page, "Edit profile").click();
  await expectAccessible(page);
  await getButton(page, /^Price/).click();
  await page.getByLabel("Call-out price from").fill("80 000");
  await worker.callApi("PATCH", "/account/worker-profile", { show_phone: false });
  await getButton(page, "Save").click();

  await expect(getButton(page, /^Price/)).toContainText("80,000");
  expect(await worker.callApi("GET", "/account/worker-profile")).toMatchObject({
    show_phone: false,
  });
});

test("the editor of a day's hours is accessible", async ({ page }) => {
  await openTab(page, await createWorker(), "My work");
  await getButton(page, "Hours").click();
  await page.getByRole("radio", { name: "By day" }).click();
  await getButton(page, /^Saturday/).click();
  await getButton(page, "Until 18:00").click();
  await expectAccessible(page);
});

test("My work counts a client's view", async ({ page }) => {
  const [worker, client] = [await createWorker(), await createUser()];
  await client.callApi("POST", `/workers/${worker.id}/interactions`, { kind: "view" });
  await openTab(page, worker, "My work");

  await expect(page.getByLabel("1 profile view")).toBeVisible();
  await expectAccessible(page);
});

test("My work shows the first order above the tab bar of the smallest phone", async ({ page }) => {
  const worker = await createWorker();
  await createOrder(await createUser(), worker);
  await page.setViewportSize({ width: 320, height: 568 });
  await openTab(page, worker, "My work");
  await getButton(page, "First review").waitFor();

  const button = (await getButton(page, "Accept").boundingBox())!;
  const tab = (await page.getByRole("tab", { name: "My work" }).boundingBox())!;
  expect(button.y + button.height).toBeLessThan(tab.y);
});

test("My work keeps its scroll offset when Reviews is selected", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openTab(page, await createWorker(), "My work");
  await getButton(page, "First review").waitFor();
  await page.mouse.move(10, 300);
  await page.mouse.wheel(0, 400);
  await expect(page.getByRole("radio", { name: "Reviews" })).toBeInViewport();
  // The browser reports a scroll to the list shortly after it ends.
  await page.waitForTimeout(300);
  await page.getByRole("radio", { name: "Reviews" }).click();

  await expect(page.getByRole("radio", { name: "Reviews", checked: true })).toBeInViewport();
});
