import { LANGUAGE_NAMES } from "@/i18n/languages";
import { createPhone, readLastCode } from "../support/api";
import { getButton, getText } from "../support/app";
import { defineScene, failRequests, stallRequests } from "./defineScene";

defineScene("onboarding", async ({ page, language, script, t, launch, press, capture }) => {
  await launch({ user: undefined, language: null });
  await page.getByRole("radio", { name: LANGUAGE_NAMES[language] }).click();
  if (script === "cyrillic") await page.getByRole("radio", { name: "Кирилл" }).click();
  await capture("language");
  await press(t("common.continue"));
  await capture("phone");
  await press(t("auth.phone.submit"));
  await capture("phone-invalid");

  const phone = createPhone();
  await page.getByLabel(t("auth.phone.label")).fill(phone);
  await press(t("auth.phone.submit"));
  await getText(page, t("auth.code.title")).waitFor();
  await capture("code");
  const code = await readLastCode(phone);
  await page.keyboard.insertText(code === "000000" ? "000001" : "000000");
  await page.getByRole("alert").waitFor();
  await page.keyboard.type(code.slice(0, 3), { delay: 50 });
  await capture("code-wrong");
  await page.keyboard.type(code.slice(3), { delay: 50 });
  const nameField = page.getByRole("textbox", { name: t("auth.profile.name") });
  await nameField.waitFor();
  await press(t("common.continue"));
  await capture("profile-setup-invalid");
  await nameField.fill("Bahodir Karimov");
  await page.getByRole("switch").click();
  await capture("profile-setup");
});

defineScene("code states", async ({ page, t, launch, press, capture }) => {
  await launch({ user: undefined });
  await page.getByLabel(t("auth.phone.label")).fill(createPhone());
  await press(t("auth.phone.submit"));
  await getText(page, t("auth.code.title")).waitFor();
  await failRequests(page, /\/auth\/otp\/verify/);
  await page.keyboard.insertText("123456");
  await getButton(page, t("common.retry")).waitFor();
  await capture("code-error");
  await stallRequests(page, /\/auth\/otp\/verify/);
  await press(t("common.retry"));
  await capture("code-checking");
});

defineScene("code attempts exhausted", async ({ page, t, launch, press, capture }) => {
  await launch({ user: undefined });
  await page.getByLabel(t("auth.phone.label")).fill(createPhone());
  await press(t("auth.phone.submit"));
  await getText(page, t("auth.code.title")).waitFor();
  await failRequests(page, /\/auth\/otp\/verify/, "code_attempts_exhausted", 422);
  await page.keyboard.insertText("123456");
  await capture("code-exhausted", page.getByRole("alert"));
});

defineScene("outdated app at sign-in", async ({ page, t, launch, press, capture }) => {
  await launch({ user: undefined });
  await failRequests(page, /\/auth\/otp/, "update_required", 426);
  await page.getByLabel(t("auth.phone.label")).fill(createPhone());
  await press(t("auth.phone.submit"));
  await getText(page, t("offline.update.title")).waitFor();
  await capture("phone-update");
});

defineScene("first launch states", async ({ page, t, launch, press, capture }) => {
  await failRequests(page, /\/account$/);
  await launch();
  await getButton(page, t("common.retry")).waitFor();
  await capture("launch-error");
  await stallRequests(page, /\/account$/);
  await press(t("common.retry"));
  await capture("launch-loading");
});
