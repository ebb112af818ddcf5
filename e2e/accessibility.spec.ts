import type { Page } from "@playwright/test";
import { createOrder, createUser, createWorker, type TestUser } from "./support/api";
import {
  expectAccessible,
  getButton,
  getText,
  launchApp,
  openSettingsRow,
  test,
} from "./support/app";
import { openConsole } from "./support/moderation";

// The worker's and the moderator's screens that the tests of their flows do not check.

async function openMyWork(page: Page, worker: TestUser) {
  await launchApp(page, { user: worker });
  await page.getByRole("tab", { name: /^My work/ }).click();
}

test("the script switch is accessible", async ({ page }) => {
  await launchApp(page, { language: null });
  await page.getByRole("radio", { name: "Oʻzbekcha" }).click();
  await page.getByRole("radio", { name: "Кирилл" }).click();
  await expectAccessible(page);
});

test("the work photo editor is accessible", async ({ page }) => {
  await openMyWork(page, await createWorker());
  await getButton(page, "Edit profile").click();
  await getButton(page, /^My work photos/).click();
  await getButton(page, "Take a photo").click();
  await getText(page, /^Cover$/).waitFor();
  await expectAccessible(page);
});

test("a profile section with its preview is accessible", async ({ page }) => {
  await openMyWork(page, await createWorker({ price_from: 50_000 }));
  await getButton(page, "Edit profile").click();
  await getButton(page, /^Price/).click();
  await getText(page, "What clients will see").waitFor();
  await expectAccessible(page);
});

test("the block confirmation is accessible", async ({ page }) => {
  const worker = await createWorker();
  const { note } = await createOrder(await createUser(), worker, ["accept"]);
  await openMyWork(page, worker);
  await getText(page, note).click();
  await getButton(page, "More actions").click();
  await getButton(page, /^Block/).click();
  await getButton(page, "Block and end orders").click({ trial: true });
  await expectAccessible(page);
});

test("the Blocked list is accessible", async ({ page }) => {
  const [client, worker] = [await createUser(), await createWorker()];
  await createOrder(client, worker);
  await client.callApi("POST", "/blocks", { user_id: worker.id });
  await launchApp(page, { user: client });
  await openSettingsRow(page, /^Blocked/);
  await getButton(page, "Unblock").waitFor();
  await expectAccessible(page);
});

test("the account lookup is accessible", async ({ page }) => {
  await openConsole(page);
  await getButton(page, "Find an account").click();
  await getButton(page, "Find").click({ trial: true });
  await expectAccessible(page);
});

test("the form of a sanction is accessible", async ({ page }) => {
  await openConsole(page);
  await getButton(page, /^(Remove review|Suspend profile)$/)
    .first()
    .click();
  await getButton(page, "Cancel").click({ trial: true });
  await expectAccessible(page);
});

test("the list of shop corrections is accessible", async ({ page }) => {
  await openConsole(page);
  await page.getByRole("radio", { name: /^Shops/ }).click();
  await getButton(page, "Reject").first().waitFor();
  await expectAccessible(page);
});
