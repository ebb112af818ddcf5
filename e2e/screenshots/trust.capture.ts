import { createOrder, createReview, createUser, createWorker, type TestUser } from "../support/api";
import { getButton, getText } from "../support/app";
import { findCard, getModerator } from "../support/moderation";
import { defineScene, failRequests, scrollBy, stallRequests, stubResponse } from "./defineScene";

const ACCOUNT_URL = /\/moderation\/users\//;
const STANDING_URL = /\/standing$/;

async function createDecision(action: string, type: string, { id }: { id: string }, fields = {}) {
  const decision = { target_type: type, target_id: id, action, ...fields };
  await (await getModerator()).callApi("POST", "/moderation/decisions", decision);
}

function createReport(reporter: TestUser, type: string, { id }: { id: string }, text: string) {
  const report = { target_type: type, target_id: id, reason: "abusive", text };
  return reporter.callApi("POST", "/reports", report);
}

defineScene("console evidence", async ({ page, t, launch, press, capture }) => {
  await launch({ user: await getModerator() });
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await press(t("moderation.console.title"));
  await capture("console-order", await findCard(page, "Mijoz kechasi"));
  await capture(
    "console-automatic",
    await findCard(page, t("moderation.automatic.repeat_client", { count: 4 })),
  );
  await capture("console-snapshot", await findCard(page, "Кредиты без залога"));
  await capture("console-shop", await findCard(page, "Doʻkon boshqa manzilga"));
});

defineScene("console account", async ({ page, t, launch, press, capture }) => {
  const [client, worker] = [await createUser("Sardor"), await createWorker()];
  for (const comment of ["", "Zoʻr usta!", ""]) await createReview(client, worker, comment);
  await launch({ user: await getModerator() });
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await press(t("moderation.console.title"));
  await press(t("moderation.lookup.title"));
  await page.getByRole("textbox").fill("+998 94 000 00 00");
  await getButton(page, t("moderation.lookup.submit")).click();
  await capture("account-lookup");
  await page.getByRole("textbox").fill(worker.phone);
  await getButton(page, t("moderation.lookup.submit")).click();
  await page.getByRole("checkbox").first().click();
  await page.getByRole("checkbox").nth(1).click();
  await capture("account", getText(page, worker.name));
  await getButton(page, t("moderation.user.more")).click();
  await capture("account-actions");
  await press(t("common.cancel"));
  await press(t("moderation.user.removeReviews", { count: 2 }));
  await capture("account-remove-reviews");
  await press(t("moderation.sanctions.remove_reviews.confirm"));
  await getText(page, t("moderation.user.decisions")).waitFor();
  await capture("account-history", getText(page, t("moderation.user.decisions")));
  await press(t("common.back"));
  await stallRequests(page, ACCOUNT_URL);
  await getButton(page, t("moderation.links.author")).first().click();
  await capture("account-loading");
  await press(t("common.back"));
  await failRequests(page, ACCOUNT_URL);
  await getButton(page, t("moderation.links.worker")).first().click();
  await capture("account-error");
  await failRequests(page, ACCOUNT_URL, "not_found", 404);
  await press(t("common.retry"));
  await capture("account-deleted");
});

defineScene("block", async ({ page, t, launch, press, capture }) => {
  const [client, worker] = [await createUser("Timur"), await createWorker()];
  const order = await createOrder(client, worker, ["accept"]);
  await launch({ user: worker });
  await page.getByRole("tab", { name: t("tabs.work") }).click();
  await getText(page, order.note).click();
  await press(t("moderation.menu.actions"));
  await capture("order-menu");
  await page.getByRole("dialog").getByText(t("moderation.menu.blockHint")).click();
  await capture("block");
  await press(t("moderation.block.confirm"));
  await press(t("common.back"));
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await scrollBy(page, 250);
  await capture("settings-counts");
  await failRequests(page, /\/blocks\?/);
  await press(t("moderation.blocked.title"));
  await capture("blocked-error");
  await page.unroute(/\/blocks\?/);
  await press(t("common.retry"));
  await capture("blocked");
  await press(t("moderation.block.unblock"));
  await capture("blocked-empty");
});

defineScene("standing", async ({ page, t, launch, press, capture }) => {
  const [worker, otherWorker] = [await createWorker(), await createWorker()];
  const review = await createReview(worker, otherWorker, "Unga qoʻngʻiroq qilmang, men arzonman.");
  await createReport(otherWorker, "review", review, "Reklama");
  await createDecision("remove_review", "review", review, { reason: "spam" });
  const comment = "Tavsifdan boshqa odamning raqamini olib tashlang.";
  await createDecision("require_edit", "worker", worker, { reason: "wrong_info", comment });
  await launch({ user: worker });
  await page.getByRole("tab", { name: t("tabs.work") }).click();
  await getText(page, t("standing.restrictions.edit_required.title")).waitFor();
  await capture("work-edit-required");
  await createDecision("suspend_account", "user", worker, { reason: "abusive" });
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await capture("settings-suspended");
  await press(t("standing.title"));
  await capture("standing-restrictions");
  await capture("standing", getText(page, t("moderation.outcomes.require_edit")));
  await press(t("common.back"));
  await failRequests(page, STANDING_URL);
  await press(t("standing.title"));
  await capture("standing-refresh-error");
  await stubResponse(page, STANDING_URL, { restrictions: [], decisions: [] });
  await press(t("common.retry"));
  await capture("standing-good");
});

defineScene("profile awaiting approval", async ({ page, t, launch, capture }) => {
  const worker = await createWorker();
  await createDecision("suspend_profile", "worker", worker, { reason: "fake" });
  const restrictions = [{ kind: "pending_approval", reason: "fake", comment: null }];
  await stubResponse(page, STANDING_URL, { restrictions, decisions: [] });
  await launch({ user: worker });
  await page.getByRole("tab", { name: t("tabs.work") }).click();
  await getText(page, t("standing.restrictions.pending_approval.title")).waitFor();
  await capture("work-pending-approval");
});

defineScene("standing from a notice", async ({ page, t, launch, press, capture }) => {
  const worker = await createWorker();
  await createDecision("require_edit", "worker", worker, { reason: "wrong_info" });
  await failRequests(page, STANDING_URL);
  await launch({ user: worker });
  await page.getByRole("status").getByRole("button").click();
  await getButton(page, t("common.retry")).waitFor();
  await capture("standing-error");
  await stallRequests(page, STANDING_URL);
  await press(t("common.retry"));
  await capture("standing-loading");
});
