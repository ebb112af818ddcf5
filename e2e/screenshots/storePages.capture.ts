import { toLocale } from "@/i18n/languages";
import { API_URL } from "../support/addresses";
import { createPhone, readLastCode } from "../support/api";
import { defineScene } from "./defineScene";

defineScene("store pages", async ({ page, language, script, capture }) => {
  const locale = toLocale({ language, script });
  for (const name of ["privacy", "help", "delete-account"]) {
    await page.goto(`${API_URL}/${name}?lang=${locale}`);
    await capture(`page-${name}`);
  }
  await capture("page-footer", page.locator("footer"));

  async function submitField(name: string, value: string) {
    await page.locator(`#${name}`).fill(value);
    await Promise.all([page.waitForEvent("load"), page.locator("form button").first().click()]);
  }

  const phone = createPhone();
  await submitField("phone", "90 123");
  await capture("page-delete-account-invalid-phone");
  await submitField("phone", phone);
  await capture("page-delete-account-code");
  await submitField("code", "123");
  await capture("page-delete-account-invalid-code");
  await submitField("code", await readLastCode(phone));
  await capture("page-delete-account-done");
});
