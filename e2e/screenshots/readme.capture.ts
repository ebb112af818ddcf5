import type { Page } from "@playwright/test";
import { createI18n } from "@/i18n/createI18n";
import { DEMO_LOGINS } from "../../server/dev/demo/logins";
import { createUser, signIn } from "../support/api";
import { getButton, getText, launchApp, test } from "../support/app";

const SETTLE_MS = 1500;

test.use({ deviceScaleFactor: 1.5 });

/** Saves under screenshots/readme, with the file names of docs/images. */
async function captureImage(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `screenshots/readme/${name}.png` });
}

test("README: search", async ({ page }) => {
  await launchApp(page, { user: await createUser() });
  const plumberTile = getButton(page, /^Plumber.*\d/);
  await plumberTile.waitFor();
  await captureImage(page, "home");
  await plumberTile.click();
  await getText(page, "Bahodir Karimov").waitFor();
  await captureImage(page, "results");
  await getText(page, "Bahodir Karimov").click();
  await getText(page, "Job photos").waitFor();
  await captureImage(page, "worker-profile");
});

test("README: shops", async ({ page }) => {
  const { t } = createI18n("uz");
  await launchApp(page, { user: await createUser("Madina", "uz"), language: "uz" });
  await page.getByRole("tab", { name: t("tabs.shops") }).click();
  await getButton(page, /\d km/).first().waitFor();
  await captureImage(page, "shops");
});

test("README: My work", async ({ page }) => {
  const { t } = createI18n("ru");
  const worker = await signIn(DEMO_LOGINS.worker.phone);
  await worker.callApi("PATCH", "/account", { notifications_enabled: false, ui_lang: "ru" });
  await page.emulateMedia({ colorScheme: "dark" });
  await launchApp(page, { user: worker, language: "ru" });
  await page.getByRole("tab", { name: t("tabs.work") }).click();
  await getText(page, "Bahodir Karimov").waitFor();
  await captureImage(page, "work");
});
