import { API_URL } from "./support/addresses";
import { createUser, readLastCode, sendRequest } from "./support/api";
import { expect, expectAccessible, getButton, test } from "./support/app";

for (const path of ["/privacy", "/help", "/delete-account", "/w/unknown"]) {
  test(`${path} is accessible`, async ({ page }) => {
    await page.goto(API_URL + path);
    await expectAccessible(page);
  });
}

test.describe("without JavaScript", () => {
  test.use({ javaScriptEnabled: false });

  test("deletes an account with a number and a resent code", async ({ page }) => {
    const user = await createUser();
    await page.goto(`${API_URL}/delete-account?lang=en`);
    await page.getByLabel("phone number").fill(user.phone);
    await getButton(page, "Get the code").click();
    await getButton(page, "Resend the code").click();
    await page.getByLabel("Code from the SMS").fill(await readLastCode(user.phone));
    await getButton(page, "Delete permanently").click();

    await expect(page.getByText("it has been deleted")).toBeVisible();
    expect((await sendRequest("GET", "/account", undefined, user.token)).status).toBe(401);
  });
});
