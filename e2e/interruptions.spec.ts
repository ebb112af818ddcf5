import type { Page } from "@playwright/test";
import {
  createOrder,
  createReview,
  createUser,
  createWorker,
  deleteAccount,
  fetchIllustration,
  uploadPhoto,
  type TestUser,
} from "./support/api";
import { expect, getButton, getText, launchApp, openLink, openTab, test } from "./support/app";
import { createDecision } from "./support/moderation";

const NOTE = "The boiler leaks";

const suspendWorker = (worker: TestUser) => createDecision("suspend_profile", "worker", worker.id);

function blockUser(user: TestUser, other: TestUser) {
  return user.callApi("POST", "/blocks", { user_id: other.id });
}

async function openWorkerLink(page: Page, client: TestUser, worker: TestUser) {
  await launchApp(page, { user: client });
  await page.getByRole("searchbox").waitFor();
  await openLink(page, `yaqinusta://w/${worker.id}`);
}

/** Fills in the review of a completed order, up to Submit. */
async function writeReview(page: Page) {
  const [client, worker] = [await createUser(), await createWorker()];
  await createOrder(client, worker, ["accept", "complete"]);
  await openTab(page, client, "Orders");
  await getButton(page, /^Leave review/).click();
  await page.getByRole("slider").click({ position: { x: 220, y: 22 } });
  await getButton(page, /^Take a photo/).click();
  await expect(getButton(page, "Submit review")).toBeEnabled();
  return { client, worker };
}

for (const [event, interrupt, message] of [
  ["blocks the client", blockUser, "Ordering from this worker is unavailable."],
  ["is suspended", suspendWorker, "This is no longer available."],
  ["deletes their account", deleteAccount, "This is no longer available."],
] as const) {
  test(`an order's note is kept when the worker ${event} meanwhile`, async ({ page }) => {
    const [client, worker] = [await createUser(), await createWorker()];
    // Only the other party of an order can be blocked.
    await createOrder(client, worker, ["accept", "complete"]);
    await openWorkerLink(page, client, worker);
    await getButton(page, /^Record/).click();
    await page.getByLabel("What needs doing?").fill(NOTE);
    await interrupt(worker, client);
    await page.getByRole("dialog").getByRole("button", { name: "Record order" }).click();

    await expect(getText(page, message)).toBeVisible();
    await expect(page.getByLabel("What needs doing?")).toHaveValue(NOTE);
  });
}

for (const [event, interrupt, message] of [
  ["blocks the client", blockUser, /Your review is published/],
  ["is suspended", suspendWorker, /Your review is published/],
  ["deletes their account", deleteAccount, /^This worker has deleted their account/],
] as const) {
  test(`a review gets a true answer when the worker ${event} meanwhile`, async ({ page }) => {
    const { client, worker } = await writeReview(page);
    await interrupt(worker, client);
    await getButton(page, "Submit review").click();

    await expect(getText(page, message)).toBeVisible();
  });
}

test("a link to a hidden worker offers Unhide", async ({ page }) => {
  const [client, worker] = [await createUser(), await createWorker()];
  await client.callApi("POST", "/hides", { target_type: "worker", target_id: worker.id });
  await openWorkerLink(page, client, worker);
  await getButton(page, "Unhide").click();

  await expect(getText(page, `${worker.name} is visible again`)).toBeVisible();
});

test("a link to a suspended worker says that the profile is unavailable", async ({ page }) => {
  const worker = await createWorker();
  await suspendWorker(worker);
  await openWorkerLink(page, await createUser(), worker);

  await expect(getText(page, "This profile is unavailable")).toBeVisible();
});

test("a suspended worker still reads their reviews on My work", async ({ page }) => {
  const worker = await createWorker();
  await createReview(await createUser(), worker, "Quick and tidy");
  await suspendWorker(worker);
  await openTab(page, worker, "My work");
  await page.getByRole("radio", { name: "Reviews" }).click();

  await expect(getText(page, "Quick and tidy")).toBeVisible();
});

test("an ending whose response was lost shows as done", async ({ page }) => {
  const [client, worker] = [await createUser(), await createWorker()];
  await createOrder(client, worker, ["accept"]);
  await page.route(/\/terminate$/, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await openTab(page, client, "Orders");
  await getButton(page, /Pipe leaks/).click();
  await getButton(page, "End this order").click();
  await page.getByRole("radio", { name: /^Nobody came/ }).click();
  await getButton(page, "End order").click();

  await expect(getText(page, "You ended the order")).toBeVisible();
});

test("deleting a work photo ends a moderator's request for an edit", async ({ page }) => {
  const worker = await createWorker();
  await uploadPhoto(worker, "/account/work-photos", await fetchIllustration());
  await createDecision("require_edit", "worker", worker.id, "spam");
  await openTab(page, worker, "My work");
  await getButton(page, "Edit profile").last().click();
  await getButton(page, /^My work photos/).click();
  await getButton(page, "Delete photo 1").click();
  await getButton(page, "Delete the photo").click();
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();

  await expect(page.getByRole("switch", { name: /Taking orders/ })).toBeVisible();
});
