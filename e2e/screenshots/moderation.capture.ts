import { createReview, createUser, createWorker, PLACES } from "../support/api";
import { getButton, getText } from "../support/app";
import { findCard, getModerator } from "../support/moderation";
import { defineScene, EMPTY_PAGE, failRequests, stallRequests, stubResponse } from "./defineScene";

const HIDES_URL = /\/hides\?/;
const DECISIONS_URL = /\/moderation\/decisions/;
const QUEUE_URL = /\/moderation\/reports/;

defineScene("report and hide", async ({ page, t, launch, press, capture }) => {
  const user = await launch();
  await press(t("trades.name.plumber"));
  await getText(page, "Bahodir Karimov").click();
  await press(t("moderation.menu.actions"));
  await capture("content-menu");
  await press(t("moderation.report"));
  await press(t("moderation.form.submit"));
  await capture("report-no-reason");
  await page.getByLabel(new RegExp(`^${t("moderation.form.reason")}:`)).click();
  await capture("report-reasons");
  await getText(page, t("moderation.reasons.wrong_info")).click();
  await page.getByRole("textbox").fill("Bu raqamga boshqa odam javob beryapti.");
  await capture("report");
  await press(t("common.cancel"));
  await capture("report-discard");
  await press(t("common.discard.confirm"));
  await press(t("moderation.menu.reviewActions"));
  await capture("content-menu-review");
  await press(t("moderation.menu.hideAuthor"));
  await press(t("moderation.menu.actions"));
  await press(t("moderation.menu.hide"));
  await capture("hide-undo");

  const { lat, lng } = PLACES.chilonzor;
  const { items: shops } = await user.callApi("GET", `/shops?lat=${lat}&lng=${lng}`);
  await user.callApi("POST", "/hides", { target_type: "shop", target_id: shops[0].id });
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await press(t("moderation.hidden.title"));
  await getText(page, shops[0].name).waitFor();
  await capture("hidden");
  await page.context().setOffline(true);
  await capture("hidden-offline");
});

defineScene("hidden states", async ({ page, t, launch, press, capture }) => {
  await launch();
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await failRequests(page, HIDES_URL);
  await press(t("moderation.hidden.title"));
  await capture("hidden-error");
  await page.unroute(HIDES_URL);
  await press(t("common.retry"));
  await capture("hidden-empty");
});

defineScene("lists while they load", async ({ page, t, launch, press, capture }) => {
  await stallRequests(page, /\/(hides|blocks)\?/);
  await launch();
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await press(t("moderation.hidden.title"));
  await capture("hidden-loading");
  await press(t("common.back"));
  await press(t("moderation.blocked.title"));
  await capture("blocked-loading");
});

defineScene("moderator console", async ({ page, t, launch, press, capture }) => {
  const [author, worker] = [await createUser("Rustam"), await createWorker()];
  const review = await createReview(author, worker, "Unga qoʻngʻiroq qilmang, men arzon qilaman.");
  await worker.callApi("POST", `/reviews/${review.id}/reply`, { text: "Bu sharh emas, reklama." });
  const report = { target_type: "review", target_id: review.id, reason: "spam", text: "Reklama" };
  for (const reporter of [worker, await createUser(), await createUser()])
    await reporter.callApi("POST", "/reports", report);

  await launch({ user: await getModerator() });
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await capture("settings-moderator");
  await press(t("moderation.console.title"));
  const card = await findCard(page, worker.name);
  await capture("console-open", card);
  await card.getByRole("button", { name: t("moderation.actions.remove_review") }).click();
  await press(t("moderation.sanctions.remove_review.confirm"));
  await capture("console-decided");
  await getButton(page, t("moderation.undo")).waitFor({ state: "hidden" });
  const workerCard = await findCard(page, t("moderation.actions.require_edit"));
  await workerCard.getByRole("button", { name: t("moderation.actions.suspend_profile") }).click();
  await capture("console-suspend");
  await getButton(page, t("common.cancel")).click();
  await page.getByRole("radio", { name: t("moderation.console.resolved.tab") }).click();
  await capture("console-resolved");
});

defineScene("console while it loads", async ({ page, t, launch, press, capture }) => {
  await stallRequests(page, QUEUE_URL);
  await launch({ user: await getModerator() });
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await press(t("moderation.console.title"));
  await capture("console-loading");
});

defineScene("moderator console states", async ({ page, t, launch, press, capture }) => {
  await launch({ user: await getModerator() });
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await stubResponse(page, /shop-suggestions/, { ...EMPTY_PAGE, open_count: 0 });
  await failRequests(page, QUEUE_URL);
  await press(t("moderation.console.title"));
  await capture("console-error");
  await stubResponse(page, QUEUE_URL, { ...EMPTY_PAGE, open_count: 0 });
  await press(t("common.retry"));
  await capture("console-empty");
  await page.getByRole("radio", { name: t("shops.suggestions.tab") }).click();
  await capture("console-shops-empty");
  await stubResponse(page, DECISIONS_URL, EMPTY_PAGE);
  await page.getByRole("radio", { name: t("moderation.console.resolved.tab") }).click();
  await capture("console-resolved-empty");
  await press(t("common.back"));
  await failRequests(page, QUEUE_URL, "forbidden", 403);
  await press(t("moderation.console.title"));
  await capture("console-no-access");
});
