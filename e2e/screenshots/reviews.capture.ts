import {
  createOrder,
  createReview,
  createUser,
  createWorker,
  fetchIllustration,
  uploadPhoto,
} from "../support/api";
import { getButton, getText, openLink } from "../support/app";
import { defineScene, EMPTY_PAGE, failRequests, stallRequests, stubResponse } from "./defineScene";

const ORDER_URL = /\/orders\/[\w-]{36}$/;
const REVIEWS_URL = /\/workers\/[\w-]{36}\/reviews/;

defineScene("review composer states", async ({ page, language, t, launch, press, capture }) => {
  const user = await createUser("Madina", language);
  await user.callApi("PATCH", "/account", { notifications_enabled: false });
  await createOrder(user, await createWorker(), ["accept", "complete"]);
  await failRequests(page, ORDER_URL);
  await launch({ user });
  await page.getByRole("tab", { name: t("tabs.orders") }).click();
  await press(t("orders.leaveReview", { count: 30 }));
  await getButton(page, t("common.retry")).waitFor();
  await capture("review-composer-error");
  await stallRequests(page, ORDER_URL);
  await press(t("common.retry"));
  await capture("review-composer-loading");

  await page.unroute(ORDER_URL);
  await page.reload();
  await page.getByRole("tab", { name: t("tabs.orders") }).click();
  await press(t("orders.leaveReview", { count: 30 }));
  await page.getByRole("slider").click({ position: { x: 220, y: 22 } });
  await press(t("reviews.composer.takePhoto"));
  await page.getByRole("textbox").fill("Came within the hour.");
  await getButton(page, t("reviews.composer.submit")).click({ trial: true });
  await capture("review-composer-filled");
  await failRequests(page, /\/reviews$/);
  await press(t("reviews.composer.submit"));
  await page.getByRole("alert").waitFor();
  await capture("review-composer-failed");
});

defineScene("review list states", async ({ page, t, launch, press, capture }) => {
  const worker = await createWorker();
  await createReview(await createUser("Feruza"), worker);
  await uploadPhoto(worker, "/account/work-photos", await fetchIllustration());
  await launch();
  await page.getByRole("searchbox").waitFor();

  async function openProfile() {
    await page.reload();
    await page.getByRole("searchbox").waitFor();
    await openLink(page, `yaqinusta://w/${worker.id}`);
    await getText(page, t("profile.workPhotos.title")).waitFor();
  }

  await stallRequests(page, REVIEWS_URL);
  await openProfile();
  await capture("profile-reviews-loading", getText(page, t("workers.reviewCount", { count: 1 })));
  await press(t("profile.jobPhotos.all", { total: 1 }));
  await capture("profile-gallery-loading");
  await getButton(page, t("common.retry")).waitFor();
  await capture("profile-gallery-timeout");

  await failRequests(page, REVIEWS_URL);
  await openProfile();
  await capture("profile-reviews-error", getButton(page, t("common.retry")));

  await stubResponse(page, REVIEWS_URL, EMPTY_PAGE);
  await openProfile();
  await press(t("profile.jobPhotos.all", { total: 1 }));
  await capture("profile-gallery-empty");
  await press(t("common.back"));
  await press(t("profile.workPhotos.photoLabel", { position: 1 }));
  await capture("work-photo-viewer");
});
