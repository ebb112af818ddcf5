import { createWorker } from "../support/api";
import { getButton, getText, test } from "../support/app";
import { getModerator } from "../support/moderation";
import { defineScene, EMPTY_PAGE, failRequests, stallRequests, stubResponse } from "./defineScene";

const SHOP_URL = /\/shops\/[^/?]+/;
const SUGGESTIONS_URL = /\/shop-suggestions(\?|$)/;

// Each locale applies and undoes the same demo suggestion, so they run in sequence.
test.describe.configure({ mode: "default" });

defineScene("shop form", async ({ page, t, language, launch, press, capture }) => {
  const worker = await createWorker();
  await worker.callApi("PATCH", "/account", { ui_lang: language });
  await launch({ user: worker, device: { position: { lat: 41.2879, lng: 69.1512 } } });
  await page.getByRole("tab", { name: t("tabs.shops") }).click();
  await getButton(page, /Taxta bozori/)
    .first()
    .waitFor();
  await capture("shops-five-tabs");
  await press("Taxta bozori");
  await capture("shop-without-details", getText(page, t("shops.form.add.phoneAndHours")));
  await press(t("shops.form.add.phoneAndHours"));
  await capture("shop-correction");
  await capture("shop-correction-end", getText(page, t("shops.form.closedHint")));
  await press(t("common.back"));
  await press(t("common.back"));
  await press(t("shops.form.addTitle"));
  await capture("shop-new");
  await press(t("shops.form.send"));
  await capture("shop-new-errors");
});

defineScene("shop suggestions", async ({ page, t, language, launch, press, capture }) => {
  const moderator = await getModerator();
  await moderator.callApi("PATCH", "/account", { ui_lang: language });
  await launch({ user: moderator });
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await press(t("moderation.console.title"));
  await page.getByRole("radio", { name: t("shops.suggestions.tab") }).click();
  await capture("shop-suggestions");
  await press(t("shops.suggestions.apply"));
  const appliedPill = getText(page, t("shops.suggestions.states.applied"));
  await capture("shop-suggestions-decided", appliedPill);
  await press(t("shops.suggestions.undo"));
  await appliedPill.waitFor({ state: "hidden" });

  await failRequests(page, SHOP_URL);
  await press("Lochin");
  await getButton(page, t("common.retry")).waitFor();
  await capture("shop-error");
  await stallRequests(page, SHOP_URL);
  await press(t("common.retry"));
  await capture("shop-loading");
});

defineScene("shop form failure", async ({ page, t, launch, press, capture }) => {
  await launch({ device: { position: { lat: 41.2879, lng: 69.1512 } } });
  await page.getByRole("tab", { name: t("tabs.shops") }).click();
  await press("Taxta bozori");
  await press(t("shops.form.add.phoneAndHours"));
  await page.getByRole("textbox", { name: t("shops.form.name") }).fill("Yangi taxta bozori");
  await failRequests(page, SUGGESTIONS_URL);
  await press(t("shops.form.send"));
  await capture("shop-correction-failed", page.getByRole("alert"));
});

defineScene("shop suggestion states", async ({ page, t, language, launch, press, capture }) => {
  const moderator = await getModerator();
  await moderator.callApi("PATCH", "/account", { ui_lang: language });
  await launch({ user: moderator });

  async function openSuggestions() {
    await page.reload();
    await page.getByRole("tab", { name: t("tabs.settings") }).click();
    await press(t("moderation.console.title"));
    await page.getByRole("radio", { name: t("shops.suggestions.tab") }).click();
  }

  await stallRequests(page, SUGGESTIONS_URL);
  await openSuggestions();
  await capture("shop-suggestions-loading");
  await failRequests(page, SUGGESTIONS_URL);
  await openSuggestions();
  await capture("shop-suggestions-error", getButton(page, t("common.retry")));
  await stubResponse(page, SUGGESTIONS_URL, EMPTY_PAGE);
  await openSuggestions();
  await capture("shop-suggestions-empty");
});
