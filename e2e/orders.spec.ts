import type { Page } from "@playwright/test";
import {
  createOrder,
  createReview,
  createUser,
  createWorker,
  PLACES,
  sendRequest,
  type TestUser,
} from "./support/api";
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  launchApp,
  listDeviceEvents,
  test,
} from "./support/app";

async function openComposer(page: Page) {
  const client = await createUser();
  const worker = await createWorker();
  await createOrder(client, worker, ["accept", "complete"]);
  await launchApp(page, { user: client });
  await page.getByRole("tab", { name: "Orders, 1" }).click();
  await getButton(page, /^Leave review/).click();
  return worker;
}

/** Searches from the worker's own position, where theirs is the first card. */
async function openProfile(
  page: Page,
  client: TestUser,
  worker: { name: string },
  position: typeof PLACES.piskent,
) {
  await launchApp(page, { user: client, device: { position, notifications: "granted" } });
  await getButton(page, /^Plumber/).click();
  await getButton(page, new RegExp(`^${worker.name}`)).click();
}

function createRemoteWorker(lngOffset: number, profile = {}) {
  const position = { lat: PLACES.gazalkent.lat - 0.1, lng: PLACES.gazalkent.lng + lngOffset };
  return createWorker({ area_lat: position.lat, area_lng: position.lng, ...profile }).then(
    (worker) => ({ worker, position }),
  );
}

test("check 4: no gallery for review photos", async ({ page }) => {
  await openComposer(page);
  await expect(getButton(page, "Submit review")).toBeDisabled();
  await expect(page.getByRole("button")).toHaveText([
    "",
    /^Take a photo of the finished job/,
    "Submit review",
  ]);
  await expectAccessible(page);
  await getButton(page, /^Take a photo/).click();

  await expect(getButton(page, "Submit review")).toBeEnabled();
});

test("check 5: no review without a completed order", async () => {
  const client = await createUser();
  const order = await createOrder(client, await createWorker(), ["accept"]);
  const review = { order_id: order.id, stars: 5, comment: "", photo_url: "/photos/none.jpg" };

  expect(await sendRequest("POST", "/reviews", review, client.token)).toEqual({
    status: 409,
    body: { error: { code: "order_not_completed", message: "order not completed" } },
  });
});

async function openMyWork(page: Page, worker: TestUser) {
  await launchApp(page, { user: worker });
  await page.getByRole("tab", { name: "My work" }).click();
}

test("a client records an order after a call", async ({ page }) => {
  const { worker, position } = await createRemoteWorker(0.01);
  await openProfile(page, await createUser(), worker, position);
  await getButton(page, "Call").click();
  await getButton(page, "Return to the app").click();
  await page.getByLabel("What needs doing?").fill("The boiler leaks");
  await expectAccessible(page);
  await page.getByRole("dialog").getByRole("button", { name: "Record order" }).click();
  await getButton(page, "View").click();

  await expect(getText(page, "The boiler leaks")).toBeVisible();
  await expectAccessible(page);
});

test("a call without an order stays in the recent calls", async ({ page }) => {
  await launchApp(page, { user: await createUser() });
  await getButton(page, /^Plumber/).click();
  await getButton(page, "Call Bahodir Karimov").click();
  await getButton(page, "Return to the app").click();
  await getButton(page, "Not now").click();
  await page.getByRole("tab", { name: /^Orders/ }).click();
  await getButton(page, /^Recent calls/).click();

  await expect(getText(page, /^Called /)).toBeVisible();
  await expectAccessible(page);
});

test("a new request appears on the worker's open screen", async ({ page }) => {
  const worker = await createWorker();
  await openMyWork(page, worker);
  await getText(page, "No incoming orders").waitFor();
  await createOrder(await createUser(), worker);

  await expect(getButton(page, "Accept")).toBeVisible();
  await expectAccessible(page);
});

test("an acceptance appears on the client's open screen", async ({ page }) => {
  const [client, worker] = [await createUser(), await createWorker()];
  const order = await createOrder(client, worker);
  await launchApp(page, { user: client });
  await page.getByRole("tab", { name: /^Orders/ }).click();
  await getText(page, "Awaiting reply").waitFor();
  await worker.callApi("POST", `/orders/${order.id}/accept`);

  await expect(getText(page, /^Accepted$/)).toBeVisible();
});

test("a worker accepts and completes an order", async ({ page }) => {
  const worker = await createWorker();
  const order = await createOrder(await createUser(), worker);
  await openMyWork(page, worker);
  await getButton(page, "Accept").click();
  await getButton(page, "Mark completed").click();
  await page.getByRole("dialog").getByRole("button", { name: "Mark completed" }).click();

  await expect
    .poll(() => worker.callApi("GET", `/orders/${order.id}`))
    .toMatchObject({ state: "completed" });
});

test("a client's review gives the worker a rating", async ({ page }) => {
  const worker = await openComposer(page);
  await page.getByRole("slider").click({ position: { x: 165, y: 22 } });
  await getButton(page, /^Take a photo/).click();
  await getButton(page, "Submit review").click();

  await expect.poll(() => worker.callApi("GET", "/account/rating")).toMatchObject({ average: 4 });
});

test("a private number appears once the call-back request is accepted", async ({ page }) => {
  const { worker, position } = await createRemoteWorker(0.03, { show_phone: false });
  await openProfile(page, await createUser(), worker, position);
  await getButton(page, "Request a call back").click();
  await page.getByRole("dialog").getByRole("button", { name: "Request a call back" }).click();
  await expect(getText(page, "Request sent")).toBeVisible();

  const { items } = await worker.callApi("GET", "/orders?participant_role=worker");
  await worker.callApi("POST", `/orders/${items[0].id}/accept`);
  await getButton(page, /^Your order was accepted/).click();
  await getText(page, "The worker accepted").waitFor();
  await getButton(page, "Call").click();

  expect(await listDeviceEvents(page)).toEqual([`Dialer: tel:${worker.phone}`]);
});

test("a review draft survives a restart", async ({ page }) => {
  await openComposer(page);
  await page.getByLabel("Comment").fill("Half-written");
  await getButton(page, /^Take a photo/).click();
  await page.waitForFunction(() =>
    localStorage.getItem("state:reviewDrafts")?.includes("/photos/"),
  );
  await page.reload();
  await page.getByRole("tab", { name: /Orders/ }).click();
  await getButton(page, /^Leave review/).click();

  await expect(page.getByLabel("Comment")).toHaveValue("Half-written");
  await expect(getButton(page, "Submit review")).toBeEnabled();
});

test("an order whose response was lost is recorded once after a retry", async ({ page }) => {
  const client = await createUser();
  const { worker, position } = await createRemoteWorker(0.05);
  await openProfile(page, client, worker, position);
  await getButton(page, "Record order").click();
  await page.route(/\/orders$/, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  const submitButton = page.getByRole("dialog").getByRole("button", { name: "Record order" });
  await submitButton.click();
  await expect(getText(page, "Check your internet connection")).toBeVisible();
  await submitButton.click();
  await expect(getText(page, "Order recorded")).toBeVisible();

  expect((await client.callApi("GET", "/orders?participant_role=client")).items).toHaveLength(1);
});

test("a worker replies to a review", async ({ page }) => {
  const worker = await createWorker();
  await createReview(await createUser(), worker);
  await openMyWork(page, worker);
  await page.getByRole("radio", { name: "Reviews" }).click();
  await getButton(page, "Reply").click();
  await page.getByRole("textbox", { name: "Your reply" }).fill("Thank you!");
  await getButton(page, "Publish reply").click();

  await expect(getText(page, "The worker’s reply").locator("..")).toContainText("Thank you!");
  await expectAccessible(page);
});

test("a worker who stops taking orders leaves the search", async ({ page }) => {
  const { worker, position } = await createRemoteWorker(0.07);
  await launchApp(page, { user: worker, device: { position } });
  await getButton(page, /^Plumber/).click();
  await expect(getText(page, worker.name)).toBeVisible();
  await page.getByRole("tab", { name: "My work" }).click();
  await page.getByRole("switch", { name: /Taking orders/ }).click();
  await page.getByRole("tab", { name: "Search" }).click();

  await expect(getText(page, "Nearest first")).toBeVisible();
  await expect(getText(page, worker.name)).toBeHidden();
});

test("an open profile shows a private number once the order is accepted", async ({ page }) => {
  const client = await createUser();
  const { worker, position } = await createRemoteWorker(0.09, { show_phone: false });
  const order = await createOrder(client, worker);
  await openProfile(page, client, worker, position);
  await getButton(page, /^Your order: Pipe leaks/).waitFor();
  await worker.callApi("POST", `/orders/${order.id}/accept`);

  await expect(getButton(page, "Call")).toBeVisible();
});
