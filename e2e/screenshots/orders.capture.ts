import { createOrder, createReview, createUser, createWorker } from "../support/api";
import { getButton, getText } from "../support/app";
import { defineScene, failRequests, stallRequests } from "./defineScene";

const ORDERS_URL = /\/orders\?/;
const NEW_ORDER_URL = /\/orders$/;

defineScene("call", async ({ page, t, launch, press, capture }) => {
  await launch();
  await press(t("trades.name.plumber"));
  await getText(page, "Bahodir Karimov").click();
  await getButton(page, t("workers.call")).click();
  await press("Return to the app");
  await capture("order-sheet");
  await press(t("orders.prompt.notNow"));
  await press(t("common.back"));
  await page.getByRole("tab", { name: t("tabs.orders") }).click();
  await getText(page, t("orders.empty.active.title")).waitFor();
  await capture("orders-empty");
  await press(t("orders.recentCalls.title"));
  await capture("recent-calls");
  const dialog = page.getByRole("dialog");
  await press(t("orders.recentCalls.clear"));
  await capture("recent-calls-clear");
  await dialog.getByRole("button", { name: t("common.cancel") }).click();
  await press(t("orders.record"));
  await failRequests(page, NEW_ORDER_URL);
  await dialog.getByRole("button", { name: t("orders.prompt.submit") }).click();
  await capture("order-sheet-error", dialog.getByRole("alert"));
  await page.unroute(NEW_ORDER_URL);
  await dialog.getByRole("button", { name: t("orders.prompt.submit") }).click();
  await press(t("orders.view"));
  await capture("order-requested");
  await press("Bahodir Karimov");
  await getText(page, t("orders.openOrder")).waitFor();
  await capture("profile-open-order");
  await press(t("common.back"));
  await press(t("orders.transitions.cancel.label"));
  await capture("order-cancel-sheet");
});

defineScene("orders and review", async ({ page, language, t, launch, press, capture }) => {
  const user = await createUser("Madina", language);
  await createOrder(user, await createWorker());
  await createOrder(user, await createWorker(), ["accept"]);
  await createOrder(user, await createWorker(), ["accept", "complete"]);
  await user.callApi("PATCH", "/account", { notifications_enabled: false });
  await launch({ user });
  await page.getByRole("tab", { name: t("tabs.orders") }).click();
  await getButton(page, t("orders.leaveReview", { count: 30 })).waitFor();
  await capture("orders");

  await press(t("orders.leaveReview", { count: 30 }));
  await getText(page, t("reviews.composer.takePhoto")).waitFor();
  await capture("review-composer");
  await page.getByRole("slider").click({ position: { x: 220, y: 22 } });
  await failRequests(page, /\/reviews\/photo/, "photo_stale", 422);
  await press(t("reviews.composer.takePhoto"));
  await page.getByRole("alert").waitFor();
  await capture("review-composer-stale");
  await stallRequests(page, /\/reviews\/photo/);
  await press(t("photos.takeNew"));
  await capture("review-composer-uploading");
});

defineScene("camera denied", async ({ page, language, t, launch, press, capture }) => {
  const user = await createUser("Madina", language);
  await createOrder(user, await createWorker(), ["accept", "complete"]);
  await launch({ user, device: { camera: "blocked" } });
  await page.getByRole("tab", { name: t("tabs.orders") }).click();
  await press(t("orders.leaveReview", { count: 30 }));
  await getText(page, t("reviews.composer.cameraDenied")).waitFor();
  await capture("review-composer-denied");
  await press(t("common.back"));
  await page.context().setOffline(true);
  await capture("orders-offline");
});

defineScene("order states", async ({ page, t, launch, press, capture }) => {
  await stallRequests(page, ORDERS_URL);
  await launch();
  await page.getByRole("tab", { name: t("tabs.orders") }).click();
  await capture("orders-loading");
  await failRequests(page, ORDERS_URL);
  await page.getByRole("radio", { name: t("orders.groups.history") }).click();
  await capture("orders-error");
  await page.unroute(ORDERS_URL);
  await press(t("common.retry"));
  await capture("orders-history-empty");
});

defineScene("dashboard", async ({ page, t, launch, press, capture }) => {
  const worker = await createWorker();
  await launch({ user: worker, device: { notifications: "blocked" } });
  await page.getByRole("tab", { name: t("tabs.work") }).click();
  await getText(page, t("work.empty.active.title")).waitFor();
  await capture("work-empty");

  await worker.callApi("PATCH", "/account", { notifications_enabled: false });
  await createReview(await createUser("Dilnoza"), worker);
  await createOrder(await createUser("Timur"), worker, ["accept"]);
  await createOrder(await createUser("Madina"), worker);
  await page.reload();
  await page.getByRole("tab", { name: t("tabs.work") }).click();
  await getText(page, "Timur").waitFor();
  await capture("work");
  await page.getByRole("radio", { name: t("work.sections.reviews") }).click();
  await capture("work-reviews", getButton(page, t("reviews.reply.open")));
  await press(t("reviews.reply.open"));
  await capture("reply-sheet");

  await page.route(/worker-profile$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), status: "suspended" } });
  });
  await page.route(/account\/standing$/, async (route) => {
    const restrictions = [{ kind: "suspended", reason: "spam", comment: null }];
    await route.fulfill({ response: await route.fetch(), json: { restrictions, decisions: [] } });
  });
  await page.reload();
  await page.getByRole("tab", { name: t("tabs.work") }).click();
  await page.getByRole("radio", { name: t("work.sections.history") }).click();
  await capture("work-suspended");
});
