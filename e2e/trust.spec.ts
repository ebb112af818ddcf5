import {
  createOrder,
  createReview,
  createUser,
  createWorker,
  deleteAccount,
  PLACES,
  signIn,
  type TestUser,
} from "./support/api";
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  launchApp,
  openSettingsRow,
  openTab,
  test,
} from "./support/app";
import { createDecision, findCard, getModerator, openConsole } from "./support/moderation";

// No other test creates welders, so the first page of results holds this file's workers.
const WELDER_PROFILE = {
  trades: ["welder" as const, "plumber" as const],
  description: "I weld gates, railings and pipes.",
  description_lang: "en" as const,
  area_lat: PLACES.gazalkent.lat,
  area_lng: PLACES.gazalkent.lng,
};

async function findInSearch(worker: TestUser) {
  const { lat, lng } = PLACES.gazalkent;
  const moderator = await getModerator();
  const { items } = await moderator.callApi("GET", `/workers?trade=welder&lat=${lat}&lng=${lng}`);
  return items.find(({ id }: { id: string }) => id === worker.id);
}

test("five reviews from one account are reported, and removed as one decision", async ({
  page,
}) => {
  const [client, worker] = [await createUser("Sardor"), await createWorker(WELDER_PROFILE)];
  for (let index = 0; index < 5; index += 1) await createReview(client, worker, "");
  await openConsole(page);
  const card = await findCard(page, worker.name);
  await expect(card).toContainText("5 reviews came from one client within 7 days.");

  await card.getByRole("button", { name: "Account" }).click();
  await getText(page, "Reviews received").waitFor();
  for (const checkbox of await page.getByRole("checkbox").all()) await checkbox.click();
  await expectAccessible(page);
  await getButton(page, "Remove 5 reviews").click();
  await getButton(page, "Remove and notify").click();
  await expect.poll(() => findInSearch(worker)).toMatchObject({ rating_count: 0 });

  await getButton(page, "Undo").click();
  await expect.poll(() => findInSearch(worker)).toMatchObject({ rating_count: 5 });
});

test("a suspended worker who starts again waits for a moderator", async ({ page, browser }) => {
  const suspended = await createWorker(WELDER_PROFILE);
  await createDecision("suspend_profile", "worker", suspended.id, "fake");
  await deleteAccount(suspended);
  const worker = await signIn(suspended.phone);
  await worker.callApi("PATCH", "/account", { display_name: suspended.name });
  await worker.callApi("PUT", "/account/worker-profile", WELDER_PROFILE);

  await openTab(page, worker, "My work");
  await expect(getText(page, "Your profile is waiting for a moderator")).toBeVisible();
  await expectAccessible(page);
  expect(await findInSearch(worker)).toBeUndefined();

  const moderatorPage = await browser.newPage();
  await openConsole(moderatorPage);
  const card = await findCard(moderatorPage, suspended.name);
  await card.getByRole("button", { name: "Approve profile" }).click();
  await expect(getText(page, "Your profile is waiting for a moderator")).toHaveCount(0);
  expect(await findInSearch(worker)).toBeDefined();
  await moderatorPage.close();
});

test("an obscene description is refused beside its field, and the text is kept", async ({
  page,
}) => {
  const description = "Fucking good gates, railings and pipes.";
  const worker = await createWorker(WELDER_PROFILE);
  await openTab(page, worker, "My work");
  await getButton(page, "Edit profile").click();
  await getButton(page, /^Description/).click();
  const field = page.getByLabel("About your work");
  await field.fill(description);
  await getButton(page, "Save").click();

  await expect(field.locator("..").getByText(/^Remove the rude words/)).toBeVisible();
  await expect(field).toHaveValue(description);
  await expectAccessible(page);
  expect(await worker.callApi("GET", "/account/worker-profile")).toMatchObject({
    description: WELDER_PROFILE.description,
  });
});

test("a worker reports and blocks an abusive client", async ({ page, browser }) => {
  const [client, worker] = [await createUser("Timur"), await createWorker()];
  const { note } = await createOrder(client, worker, ["accept"]);
  await openTab(page, worker, "My work");
  await getText(page, note).click();
  await getButton(page, "More actions").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Report/ })
    .click();
  await page.getByLabel(/^Reason/).click();
  await getText(page, "Abusive").click();
  await getButton(page, "Send report").click();
  await getText(page, "Report sent. Thank you.").waitFor();
  await getButton(page, "More actions").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Block/ })
    .click();
  await getButton(page, "Block and end orders").click();
  await expect(getText(page, "Timur is blocked")).toBeVisible();
  await expect(createOrder(client, worker)).rejects.toThrow("order_unavailable");

  const moderatorPage = await browser.newPage();
  await openConsole(moderatorPage);
  const card = await findCard(moderatorPage, worker.name);
  await expect(card).toContainText(new RegExp(`${note}Requested.*Accepted.*Ended by the worker`));
  await expect(card.getByRole("button", { name: "Suspend client" })).toBeVisible();
  await moderatorPage.close();
});

test("a moderator sees a description that was cleaned up after its report", async ({ page }) => {
  const description = "Cheap loans without papers, write to me in private.";
  const worker = await createWorker({ ...WELDER_PROFILE, description });
  const report = { target_type: "worker", target_id: worker.id, reason: "spam" };
  await (await createUser()).callApi("POST", "/reports", report);
  await worker.callApi("PUT", "/account/worker-profile", WELDER_PROFILE);

  await openConsole(page);
  await expect(await findCard(page, worker.name)).toContainText(
    new RegExp(`As reported.*${description}Now.*${WELDER_PROFILE.description}`),
  );
  await expectAccessible(page);
});

test("an author reads why their review was removed", async ({ page }) => {
  const author = await createUser();
  const review = await createReview(author, await createWorker());
  await createDecision("remove_review", "review", review.id, "spam");

  await launchApp(page, { user: author });
  await openSettingsRow(page, "Account status");
  await expect(getText(page, "Reason: Spam or advertising")).toBeVisible();
  await expectAccessible(page);
});
