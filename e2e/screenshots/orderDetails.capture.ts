import type { Language } from "@/api/generated/endpoints";
import {
  createOrder,
  createReview,
  createUser,
  createWorker,
  PLACES,
  type TestUser,
} from "../support/api";
import { getButton, getText } from "../support/app";
import { defineScene, failRequests, stallRequests } from "./defineScene";

const NOTE = "Pipe leaks under the kitchen sink";
const ORDER_URL = /\/orders\/[\w-]{36}$/;

function createOrderWithAddress(client: TestUser, workerId: string, trade = "plumber") {
  return client.callApi("POST", "/orders", {
    worker_id: workerId,
    trade,
    note: NOTE,
    address: "Chilonzor-9, building 14, flat 32",
    address_lat: PLACES.chilonzor.lat,
    address_lng: PLACES.chilonzor.lng,
  });
}

/** Nothing is announced, so no notification covers the screens. */
async function silenceUser<User extends TestUser>(user: User, language: Language) {
  await user.callApi("PATCH", "/account", { notifications_enabled: false, ui_lang: language });
  return user;
}

defineScene("a client's order", async ({ page, language, t, launch, press, capture }) => {
  const user = await silenceUser(await createUser(), language);
  const worker = await createWorker();
  const { lat, lng } = PLACES.chilonzor;
  const { items } = await user.callApi("GET", `/workers?trade=painter&lat=${lat}&lng=${lng}`);
  await user.callApi("PUT", `/saved-workers/${items[0].id}`);
  await user.callApi("POST", "/orders", {
    worker_id: items[0].id,
    trade: "painter",
    note: "Two rooms",
  });
  await createReview(await createUser("Dilnoza"), worker);
  const order = await createOrderWithAddress(user, worker.id);
  await worker.callApi("POST", `/orders/${order.id}/accept`);
  await launch({ user });
  await getText(page, t("orders.knownWorkers.title")).waitFor();
  await capture("home-known-workers", getText(page, t("orders.knownWorkers.title")));
  await press(t("workers.callName", { name: worker.name }));
  await press("Return to the app");
  await capture("order-sheet-open-order");
  await press(t("orders.prompt.another"));
  await page.getByRole("textbox", { name: t("orders.address.label") }).fill("Chilonzor-9, 14");
  await press(t("orders.address.pick"));
  await page.getByLabel(t("location.map.label"), { exact: true }).click();
  await press(t("location.map.confirm"));
  await capture("order-sheet-address");
  await press(t("orders.prompt.notNow"));
  await press(t("common.discard.confirm"));

  await page.getByRole("tab", { name: t("tabs.orders") }).click();
  await getText(page, NOTE).waitFor();
  await capture("orders-changed");
  await getText(page, NOTE).click();
  await capture("order-accepted");
  await capture("order-options", getButton(page, t("orders.termination.open")));
  await press(t("orders.transitions.requestCompletion.title"));
  await capture("order-completion-sheet");
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("common.back") })
    .click();
  await press(t("orders.termination.open"));
  await page
    .getByRole("radio")
    .filter({ hasText: t("orders.reasons.unfinished") })
    .click();
  await capture("order-end-sheet");
  await getButton(page, t("orders.termination.confirm")).last().click();
  await getText(page, t("orders.timeline.endedBySelf")).waitFor();
  await capture("order-ended");
});

defineScene("a reviewed order", async ({ page, language, t, launch, press, capture }) => {
  const user = await silenceUser(await createUser(), language);
  const worker = await createWorker();
  const review = await createReview(user, worker);
  await worker.callApi("POST", `/reviews/${review.id}/reply`, { text: "Thank you!" });
  await launch({ user });
  await page.getByRole("tab", { name: t("tabs.orders") }).click();
  await page.getByRole("radio", { name: t("orders.groups.history") }).click();
  await getText(page, NOTE).waitFor();
  await capture("orders-history");
  await getText(page, NOTE).click();
  await getText(page, "Thank you!").waitFor();
  await capture("order-reviewed");
  await press(t("reviews.photoBy", { name: user.name }));
  await capture("order-photo-viewer");
});

defineScene("closed orders", async ({ page, language, t, launch, press, capture }) => {
  const user = await silenceUser(await createUser(), language);
  const worker = await createWorker();
  const declined = await createOrder(user, worker);
  await worker.callApi("POST", `/orders/${declined.id}/decline`);
  await createOrder(user, worker, ["accept", "complete"]);
  await launch({ user });
  await page.getByRole("tab", { name: t("tabs.orders") }).click();
  await getText(page, NOTE).click();
  await capture("order-completed");
  await press(t("common.back"));
  await page.getByRole("radio", { name: t("orders.groups.history") }).click();
  await getText(page, NOTE).click();
  await capture("order-declined");
});

defineScene("an order from a notification", async ({ page, t, launch, press, capture }) => {
  const [user, worker] = [await createUser(), await createWorker()];
  await createOrder(user, worker, ["accept"]);
  await failRequests(page, ORDER_URL);
  await launch({ user, device: { notifications: "blocked" } });
  await press(t("orders.view"));
  await capture("order-error");
  await stallRequests(page, ORDER_URL);
  await press(t("common.retry"));
  await capture("order-loading");
});

defineScene("a worker's orders", async ({ page, language, t, launch, press, capture }) => {
  const worker = await silenceUser(await createWorker(), language);
  const timur = await createUser("Timur");
  const accepted = await createOrderWithAddress(timur, worker.id);
  await createOrder(await createUser("Dilnoza"), worker, ["accept"]);
  await worker.callApi("POST", `/orders/${accepted.id}/accept`);
  await timur.callApi("POST", `/orders/${accepted.id}/request-completion`);
  await createOrderWithAddress(await createUser("Madina"), worker.id);
  await launch({ user: worker });
  await page.getByRole("tab", { name: t("tabs.work") }).click();
  await getText(page, "Timur").waitFor();
  await capture("work-order-cards", getText(page, "Timur"));
  await getText(page, "Madina").click();
  await capture("order-worker-requested");
  await press(t("common.back"));
  await getText(page, "Timur").click();
  await capture("order-worker-accepted");
  await press(t("orders.termination.open"));
  await capture("order-worker-end-sheet");
});
