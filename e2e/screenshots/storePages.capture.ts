import { toLocale } from "@/i18n/languages";
import { renderErrorPage } from "../../server/src/http/pages/renderErrorPage";
import { API_URL } from "../support/addresses";
import { createPhone, readLastCode } from "../support/api";
import { defineScene } from "./defineScene";

defineScene("store pages", async ({ page, language, script, t, capture }) => {
  const locale = toLocale({ language, script });
  await page.goto(`${API_URL}/privacy?lang=${locale}`);
  await capture("page-privacy-operator", page.getByText(t("legal.operator.title")));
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

defineScene("page of a server error", async ({ page, language, script, capture }) => {
  // No request makes a working server fail, so its markup is served directly.
  const body = renderErrorPage("GET", 500, toLocale({ language, script }));
  await page.route(`${API_URL}/help`, (route) =>
    route.fulfill({ status: 500, contentType: "text/html", body }),
  );
  await page.goto(`${API_URL}/help`);
  await capture("page-server-error");
});
