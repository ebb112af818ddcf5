import { createOrder, createUser, createWorker, PLACES, signIn } from "../support/api";
import { getButton, getText } from "../support/app";
import { completeSetupStep } from "../support/workerSetup";
import { defineScene, failRequests, scrollBy, stallRequests } from "./defineScene";

const DEMO_WORKER_PHONE = "+998900000002";

defineScene("worker setup", async ({ page, t, language, launch, press, capture }) => {
  const user = await createUser("Bahodir Karimov", language);
  await launch({ user, device: { position: PLACES.samarkand } });
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await press(t("settings.offerServices"));
  await completeSetupStep(page, t("workerSetup.steps.trades.action"));
  await capture("setup-trades-missing");
  await page.getByRole("checkbox", { name: t("trades.name.plumber") }).click();
  await page.getByRole("checkbox", { name: t("trades.name.welder") }).click();
  await capture("setup-trades");

  await completeSetupStep(page, t("workerSetup.steps.trades.action"));
  await completeSetupStep(page, t("workerSetup.steps.area.action"));
  await capture("setup-area-missing");
  await press(t("workerSetup.area.choose"));
  await press(t("location.useMine"));
  await capture("setup-area-picker");
  await press(t("workerSetup.area.confirm"));
  await capture("setup-area");

  await completeSetupStep(page, t("workerSetup.steps.area.action"));
  await page
    .getByLabel(t("workerSetup.description.label"))
    .fill("Устраняю течи, меняю трубы и смесители. Опыт 12 лет.");
  await capture("setup-about");
  await press(t("shops.weekdays.saturday"));
  await press(t("hours.editor.addBreak"));
  await capture("hours-day");
  await press(`${t("hours.editor.edges.closes_at")} 18:00`);
  await capture("hours-time");
  await press(t("hours.editor.done"));

  await failRequests(page, /worker-profile\/photo/);
  await press(t("photos.take"));
  await completeSetupStep(page, t("workerSetup.steps.about.action"));
  await capture("setup-photo-failed", getButton(page, t("workerSetup.photo.remove")));
  await press(t("workerSetup.photo.remove"));
  await failRequests(page, /worker-profile$/);
  await completeSetupStep(page, t("workerSetup.steps.about.action"));
  await capture("setup-publish-error", page.getByRole("switch"));
  await page.unroute(/worker-profile$/);
  await completeSetupStep(page, t("workerSetup.steps.about.action"));
  await page.getByRole("tab", { name: t("tabs.work") }).click();
  await getText(page, t("work.checklist.title")).waitFor();
  await capture("work-waiting");
});

defineScene("my work with figures", async ({ page, t, launch, press, capture }) => {
  await launch({ user: await signIn(DEMO_WORKER_PHONE) });
  await page.getByRole("tab", { name: t("tabs.work") }).click();
  await getText(page, t("work.viewAsClient")).waitFor();
  await capture("work-figures");
  await scrollBy(page, 400);
  await capture("work-current");
  await page.getByRole("radio", { name: t("work.sections.history") }).click();
  await capture("work-history");
  await page.getByRole("radio", { name: t("work.sections.reviews") }).click();
  await capture("work-rating");

  await press(t("work.editProfile"));
  await capture("profile-sections");
  for (const section of ["photo", "trades", "description", "area", "price", "phone"] as const) {
    await press(t(`workerSetup.sections.${section}`));
    await capture(`section-${section}`);
    await press(t("common.back"));
  }
  await press(t("workerSetup.sections.hours"));
  await capture("section-hours");
  await page.getByRole("radio", { name: t("hours.editor.modes.schedule") }).click();
  await failRequests(page, /worker-profile$/);
  await press(t("common.save"));
  await capture("section-save-error");
  await press(t("common.back"));
  await capture("discard-sheet");
});

defineScene("my work with long names", async ({ page, t, launch, press, capture }) => {
  const worker = await createWorker();
  await worker.callApi("PATCH", "/account", { display_name: "Abdurahmon Muhammadyusufxoʻjayev" });
  await createOrder(await createUser("Шаҳзода Абдумўминхўжаева"), worker);
  await launch({ user: worker });
  await page.getByRole("tab", { name: t("tabs.work") }).click();
  await getText(page, t("work.viewAsClient")).waitFor();
  await capture("work-long-names");
  await capture("work-after-orders", getText(page, t("work.checklist.title")));
  await press(t("sharing.card.title"));
  await capture("my-card-long-name");
});

defineScene("my work without its data", async ({ page, t, launch, press, capture }) => {
  await stallRequests(page, /worker-statistics|\/orders\?/);
  await failRequests(page, /worker-profile$/);
  await launch({ user: await createWorker() });
  await page.getByRole("tab", { name: t("tabs.work") }).click();
  await getText(page, t("work.profileFailed")).waitFor();
  await capture("work-loading");
  await press(t("work.editProfile"));
  await capture("profile-sections-error");
  await stallRequests(page, /worker-profile$/);
  await press(t("common.retry"));
  await capture("profile-sections-loading");
});

defineScene("my work states", async ({ page, t, launch, press, capture }) => {
  await failRequests(page, /worker-statistics|\/workers\/[\w-]{36}|\/account\/work-photos$/);
  await launch({ user: await createWorker() });
  await page.getByRole("tab", { name: t("tabs.work") }).click();
  await page.getByRole("switch").click();
  await getText(page, t("work.figures.failed")).waitFor();
  await capture("work-paused");
  await capture("work-no-orders", getText(page, t("work.empty.active.title")));

  await failRequests(page, /\/orders\?/);
  await page.getByRole("radio", { name: t("work.sections.history") }).click();
  await capture("work-orders-error", page.getByRole("heading", { name: t("common.errorTitle") }));

  await press(t("sharing.card.title"));
  await capture("my-card-error");
  await failRequests(page, /\/workers\/[\w-]{36}/, "not_found", 404);
  await press(t("common.retry"));
  await capture("my-card-unlisted");
  await press(t("common.back"));

  await press(t("work.editProfile"));
  await press(t("profile.workPhotos.editorTitle"));
  await capture("work-photos-error");
  await stallRequests(page, /\/account\/work-photos$/);
  await press(t("common.retry"));
  await capture("work-photos-loading");
});

defineScene("my card while it loads", async ({ page, t, launch, press, capture }) => {
  await stallRequests(page, /\/workers\/[\w-]{36}/);
  await launch({ user: await createWorker() });
  await page.getByRole("tab", { name: t("tabs.work") }).click();
  await press(t("sharing.card.title"));
  await capture("my-card-loading");
});

defineScene("work photo states", async ({ page, t, launch, press, capture }) => {
  await launch({ user: await createWorker() });
  await page.getByRole("tab", { name: t("tabs.work") }).click();
  await press(t("work.editProfile"));
  await press(t("profile.workPhotos.editorTitle"));
  await getText(page, t("profile.workPhotos.hint")).waitFor();
  await failRequests(page, /\/account\/work-photos$/);
  await press(t("photos.take"));
  await page.getByRole("alert").waitFor();
  await capture("work-photos-upload-error");
  await page.unroute(/\/account\/work-photos$/);
  await page.getByRole("alert").getByRole("button").click();
  await press(t("profile.workPhotos.deleteLabel", { position: 1 }));
  await capture("work-photos-delete");
});

defineScene("worker's camera denied", async ({ page, t, launch, press, capture }) => {
  await launch({ user: await createWorker(), device: { camera: "blocked" } });
  await page.getByRole("tab", { name: t("tabs.work") }).click();
  await press(t("work.editProfile"));
  await press(t("profile.workPhotos.editorTitle"));
  await press(t("photos.take"));
  await capture("work-photos-camera-denied");
  await press(t("common.back"));
  await press(t("workerSetup.sections.photo"));
  await press(t("photos.take"));
  await capture("section-photo-camera-denied");
});
