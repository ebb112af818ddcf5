import { createWorker, readLastCode } from "../support/api";
import { getButton, getText } from "../support/app";
import { defineScene, failRequests, stallRequests, stubResponse } from "./defineScene";

defineScene("settings", async ({ page, t, launch, press, capture }) => {
  await launch({ device: { notifications: "blocked" } });
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await capture("settings");
  await press("Madina");
  await capture("settings-name");
  await press(t("common.cancel"));
  await press(t("settings.language"));
  await capture("settings-language");
  await page.getByRole("dialog").getByRole("radio", { checked: true }).first().click();
  await press(t("settings.appearance.title"));
  await capture("settings-appearance");
  await page.getByRole("radio", { name: t("settings.appearance.system") }).click();
  await press(t("settings.notifications.title"));
  await capture("settings-notifications-blocked");
  await press(t("common.close"));
  await failRequests(page, /\/support$/);
  await press(t("settings.support.title"));
  await capture("settings-support-error");
  await page.unroute(/\/support$/);
  await press(t("common.retry"));
  await getButton(page, t("common.copy")).waitFor();
  await capture("settings-support");
});

defineScene("support without a contact", async ({ page, t, launch, press, capture }) => {
  await stubResponse(page, /\/support$/, { contact: null });
  await launch();
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await press(t("settings.support.title"));
  await capture("settings-support-empty");
});

defineScene("information screens", async ({ page, t, launch, press, capture }) => {
  await launch();
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await press(t("settings.about.title"));
  await capture("about");
  await press(t("common.back"));
  await press(t("settings.legal"));
  await capture("legal");
  await capture("legal-end", getButton(page, t("settings.support.title")));
});

defineScene("support while it loads", async ({ page, t, launch, press, capture }) => {
  await stallRequests(page, /\/support$/);
  await launch();
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await press(t("settings.support.title"));
  await capture("settings-support-loading");
});

defineScene("account deletion", async ({ page, language, t, launch, press, capture }) => {
  const worker = await createWorker();
  await worker.callApi("PATCH", "/account", {
    display_name: "Abdurahmon Muhammadyusufxoʻjayev oʻgʻli",
    ui_lang: language,
  });
  await launch({ user: worker, device: { notifications: "granted" } });
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await capture("settings-worker");
  await capture("settings-end", getButton(page, t("settings.signOut.label")));
  await press(t("settings.signOut.label"));
  await capture("settings-sign-out");
  await press(t("common.cancel"));
  await press(t("settings.deletion.title"));
  await capture("deletion");
  await press(t("auth.phone.submit"));
  await capture("deletion-word-error", page.getByRole("textbox"));
  await page.getByRole("textbox").fill(t("settings.deletion.word"));
  await press(t("auth.phone.submit"));
  await getText(page, t("auth.code.title")).waitFor();
  await page.keyboard.insertText(await readLastCode(worker.phone));
  await capture("deletion-code");
  await failRequests(page, /\/account$/);
  await press(t("settings.deletion.submit"));
  await capture("deletion-error");
  await page.unroute(/\/account$/);
  await press(t("settings.deletion.submit"));
  await getButton(page, t("auth.phone.submit")).waitFor();
  await capture("deletion-done");
});
