import type { Page } from "@playwright/test";
import { API_URL } from "./support/addresses";
import {
  createPhone,
  createReview,
  createUser,
  createWorker,
  fetchIllustration,
  readLastCode,
  uploadPhoto,
} from "./support/api";
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  launchApp,
  listDeviceEvents,
  openLink,
  test,
} from "./support/app";

async function signUp(page: Page, name: string) {
  const phone = createPhone();
  await page.getByLabel("Phone number").fill(phone);
  await getButton(page, "Get the code").click();
  await getText(page, "Enter the code").waitFor();
  await page.keyboard.type(await readLastCode(phone), { delay: 30 });
  await page.getByLabel("Your name").fill(name);
  await getButton(page, "Continue").click();
}

async function openProfile(page: Page, workerId: string) {
  await launchApp(page, { user: await createUser() });
  await page.getByRole("searchbox").waitFor();
  await openLink(page, `yaqinusta://w/${workerId}`);
}

test("a new worker's link leads a new client to a first review", async ({ page, browser }) => {
  test.slow();
  const worker = await createWorker();
  const workerPage = await (await browser.newContext()).newPage();

  const link = await test.step("the worker shares the link", async () => {
    await launchApp(workerPage, { user: worker });
    await workerPage.getByRole("tab", { name: "My work" }).click();
    await getButton(workerPage, "My card").click();
    await workerPage.getByRole("img", { name: /^QR code/ }).waitFor();
    await expectAccessible(workerPage);
    await getButton(workerPage, "Share").click();
    await getButton(workerPage, "Return to the app").click();
    await getButton(workerPage, "Back").click();
    return (await listDeviceEvents(workerPage)).at(-1)!.split("\n").at(-1)!;
  });

  const appLink = await test.step("the client reads the page without JavaScript", async () => {
    const browserPage = await browser.newPage({ javaScriptEnabled: false });
    await browserPage.goto(link);
    await expect(browserPage.getByRole("heading", { name: worker.name })).toBeVisible();
    return browserPage.getByRole("link", { name: "Open in the app" }).getAttribute("href");
  });

  await test.step("the client signs in, calls and records an order", async () => {
    await launchApp(page, { device: { notifications: "granted" } });
    await page.getByLabel("Phone number").waitFor();
    await openLink(page, appLink!);
    await signUp(page, "Feruza");
    await page.getByRole("heading", { name: worker.name }).waitFor();
    await getButton(page, "Call").click();
    await getButton(page, "Return to the app").click();
    await page.getByRole("dialog").getByRole("button", { name: "Record order" }).click();
  });

  await test.step("the worker completes it", async () => {
    await getButton(workerPage, "Accept").click();
    await getButton(workerPage, "Mark completed").click();
    await workerPage.getByRole("dialog").getByRole("button", { name: "Mark completed" }).click();
  });

  await test.step("the client reviews it", async () => {
    await getButton(page, "Back").click();
    await page.getByRole("tab", { name: /^Orders/ }).click();
    await getButton(page, /^Leave review/).click();
    await page.getByRole("slider").click({ position: { x: 220, y: 22 } });
    await getButton(page, /^Take a photo/).click();
    await getButton(page, "Submit review").click();
    await getText(page, /Your review is published/).waitFor();
  });

  await workerPage.reload();
  await workerPage.getByRole("tab", { name: /^My work/ }).click();
  for (const name of ["1 profile view", "1 call tap", "1 order"])
    await expect(workerPage.getByRole("img", { name, exact: true })).toBeVisible();
  await getButton(workerPage, "View as a client").click();
  await expect(getText(workerPage, "from 1 client")).toBeVisible();
  await workerPage.context().close();
});

test("a worker's page is accessible", async ({ page }) => {
  const worker = await createWorker();
  await createReview(await createUser(), worker);
  await page.goto(`${API_URL}/w/${worker.id}`);

  await expectAccessible(page);
});

test("a profile with both galleries is accessible", async ({ page }) => {
  const worker = await createWorker();
  await createReview(await createUser(), worker);
  await uploadPhoto(worker, "/account/work-photos", await fetchIllustration());
  await openProfile(page, worker.id);
  await getButton(page, "The worker’s own photo 1").waitFor();

  await expectAccessible(page);
});

test("the viewer opens at the tapped photo and swipes to the next", async ({ page }) => {
  const worker = await createWorker();
  for (const name of ["Olga", "Timur", "Mohira"])
    await createReview(await createUser(name), worker);
  await openProfile(page, worker.id);
  await getButton(page, "Photo of the job by Timur").first().click();
  await expect(page.getByRole("img", { name: "Photo of the job by Timur" })).toBeInViewport();
  await expectAccessible(page);
  await page.mouse.move(200, 400);
  await page.mouse.wheel(390, 0);

  await expect(getText(page, "3 of 3")).toBeVisible();
});

test("the bar keeps the worker's name while the profile scrolls", async ({ page }) => {
  const worker = await createWorker({ description: "I fix leaks and taps. ".repeat(80) });
  await openProfile(page, worker.id);
  await page.getByRole("heading", { name: "No reviews yet" }).scrollIntoViewIfNeeded();

  await expect(getText(page, worker.name).first()).toBeInViewport();
  await expect(page.getByRole("heading", { name: worker.name })).not.toBeInViewport();
});
