import { ENUMS } from "@/api/generated/constraints";
import { toLocale } from "@/i18n/languages";
import { API_URL } from "../support/addresses";
import {
  createReview,
  createUser,
  createWorker,
  fetchIllustration,
  PLACES,
  uploadPhoto,
} from "../support/api";
import { getButton, getText, openLink } from "../support/app";
import {
  defineScene,
  EMPTY_PAGE,
  failRequests,
  scrollBy,
  stallRequests,
  stubResponse,
} from "./defineScene";

const DEMO_WORKER = { name: "Bahodir Karimov", phone: "+998900000002" };
const PROFILE_URL = /\/workers\/[\w-]{36}\?/;

defineScene("profile", async ({ page, t, launch, press, capture }) => {
  await launch();
  await page.getByRole("searchbox").fill("93 000 00 00");
  await getButton(page, t("sharing.invite.action")).waitFor();
  await capture("home-phone-unknown");
  await page.getByRole("searchbox").fill(DEMO_WORKER.phone);
  await getText(page, DEMO_WORKER.name).waitFor();
  await capture("home-phone");
  await press(DEMO_WORKER.name);
  await getText(page, t("profile.jobPhotos.title")).waitFor();
  await capture("profile");
  await scrollBy(page, 520);
  await capture("profile-galleries");
  await scrollBy(page, 470);
  await capture("profile-reviews");
  await press(t("profile.jobPhotos.all", { total: "" }));
  await capture("profile-gallery");
  await press(t("reviews.photoBy", { name: "" }).split(/(?<=\S{4}) /)[0]!);
  await capture("photo-viewer");
  await failRequests(page, /\/photos\/\w+\.jpg$/);
  await press(t("profile.viewer.next"));
  await getText(page, t("profile.viewer.failed")).waitFor();
  await capture("photo-viewer-failed");
});

defineScene("profile states", async ({ page, t, launch, press, capture }) => {
  const [newWorker, pausedWorker] = [await createWorker(), await createWorker()];
  const author = await createUser("Feruza");
  await createReview(author, pausedWorker);
  await pausedWorker.callApi("PATCH", "/account/worker-profile", { is_taking_orders: false });
  const viewer = await launch();
  await viewer.callApi("POST", "/hides", { target_type: "review_author", target_id: author.id });
  await viewer.callApi("POST", "/hides", { target_type: "worker", target_id: pausedWorker.id });
  await page.getByRole("searchbox").waitFor();

  await openLink(page, `yaqinusta://w/${newWorker.id}`);
  await capture("profile-new");
  await press(t("common.back"));
  await openLink(page, `yaqinusta://w/${pausedWorker.id}`);
  await capture("profile-paused-hidden");
  await capture("profile-hidden-reviews", getText(page, t("profile.reviews.allHidden")));
  await press(t("common.back"));
  await openLink(page, `yaqinusta://w/${author.id}`);
  await capture("profile-gone");
  await press(t("common.back"));
  await failRequests(page, PROFILE_URL);
  await openLink(page, `yaqinusta://w/${viewer.id}`);
  await getButton(page, t("common.retry")).waitFor();
  await capture("profile-error");
  await stallRequests(page, PROFILE_URL);
  await press(t("common.retry"));
  await capture("profile-loading");
});

defineScene("profile from a card", async ({ page, t, launch, press, capture }) => {
  await failRequests(page, PROFILE_URL);
  await launch();
  await press(t("trades.name.plumber"));
  await press(DEMO_WORKER.name);
  await capture("profile-details-error", getText(page, t("workers.detailsFailed")));
  await stallRequests(page, PROFILE_URL);
  await press(t("common.retry"));
  await capture("profile-details-loading");
});

defineScene("own profile", async ({ page, t, language, launch, press, capture }) => {
  const worker = await createWorker({ trades: ["plumber", "welder"] });
  await worker.callApi("PATCH", "/account", {
    display_name: "Sardor Aliyev",
    ui_lang: language,
    notifications_enabled: false,
  });
  await createReview(await createUser("Feruza"), worker);
  await launch({ user: worker, device: { position: PLACES.gazalkent } });
  await page.getByRole("tab", { name: t("tabs.work") }).click();
  await press(t("sharing.card.title"));
  await page.getByRole("img", { name: t("sharing.card.qrLabel") }).waitFor();
  await capture("my-card");

  await openLink(page, `yaqinusta://w/${worker.id}`);
  await press(t("profile.workPhotos.add"));
  await capture("work-photos-empty");
  await uploadPhoto(worker, "/account/work-photos", await fetchIllustration());
  await press(t("photos.take"));
  await getText(page, t("profile.workPhotos.added")).waitFor();
  await failRequests(page, /\/account\/work-photos$/);
  await press(t("photos.take"));
  await getText(page, t("profile.workPhotos.added")).waitFor({ state: "hidden" });
  await capture("work-photos");

  await page.route(/\/account\/work-photos$/, (route) =>
    route.fulfill({
      status: 422,
      json: { error: { code: "photo_stale" } },
      headers: { "Access-Control-Allow-Origin": "*" },
    }),
  );
  await press(t("photos.retryUpload"));
  await getText(page, t("profile.workPhotos.refusals.photo_stale")).waitFor();
  await capture("work-photos-stale");
});

defineScene("launch day", async ({ page, t, launch, press, capture }) => {
  await stubResponse(page, /\/workers\?/, EMPTY_PAGE);
  await stubResponse(page, /\/workers\/wider-radius/, { radius: null, count: 0 });
  await stubResponse(page, /\/workers\/counts/, {
    items: ENUMS.Trade.map((trade) => ({ trade, count: 0 })),
  });
  await launch();
  await getButton(page, t("sharing.invite.action")).waitFor();
  await capture("home-launch-day");
  await press(t("trades.name.welder"));
  await capture("results-launch-day");
});

defineScene("shared pages", async ({ page, language, script, capture }) => {
  const locale = toLocale({ language, script });
  const client = await createUser();
  const { id } = await client.callApi("POST", "/workers/lookup", { phone: DEMO_WORKER.phone });
  await page.route(`${API_URL}/**`, (route) =>
    route.continue({ headers: { ...route.request().headers(), "accept-language": locale } }),
  );
  await page.goto(`${API_URL}/w/${id}`);
  await capture("page-worker");
  await scrollBy(page, 700);
  await capture("page-worker-reviews");
  await page.goto(`${API_URL}/join`);
  await capture("page-join");
  await page.goto(`${API_URL}/w/${client.id}`);
  await capture("page-not-found");
});
