import { buildWorkerCard } from "@/test-utils/factories";
import { createWorker, PLACES } from "../support/api";
import { getButton, getText } from "../support/app";
import { defineScene, EMPTY_PAGE, failRequests, stallRequests, stubResponse } from "./defineScene";

const SEARCH_URL = /\/workers\?/;
const SAVED_WORKERS_URL = /\/saved-workers(\?|$)/;
const PLACES_URL = /\/places$/;

defineScene("search", async ({ page, t, launch, press, capture }) => {
  await launch();
  await getButton(page, new RegExp(`^${t("trades.name.plumber")}.*\\d`)).waitFor();
  await capture("home");
  await press(t("trades.name.plumber"));
  await getText(page, "Bahodir Karimov").waitFor();
  await capture("results");
  await getText(page, "Bahodir Karimov").click();
  await getText(page, t("workers.priceNote")).waitFor();
  await press(t("workers.saved.add"));
  await press(t("common.back"));
  await page.context().setOffline(true);
  await capture("results-offline");
  await page.context().setOffline(false);
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await press(t("workers.saved.title"));
  await capture("saved-workers");
});

defineScene("search states", async ({ page, t, launch, press, capture }) => {
  await launch({ device: { position: PLACES.piskent } });
  await page.getByRole("radio").first().click();
  await stallRequests(page, SEARCH_URL);
  await press(t("trades.name.electrician"));
  await capture("results-loading");
  await press(t("common.back"));
  await failRequests(page, SEARCH_URL);
  await press(t("trades.name.painter"));
  await capture("results-error");
  await page.unroute(SEARCH_URL);
  await press(t("common.back"));
  await stubResponse(page, SEARCH_URL, EMPTY_PAGE);
  await press(t("trades.name.plumber"));
  await capture("results-empty");
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await press(t("workers.saved.title"));
  await capture("saved-workers-empty");
});

defineScene("next page failure", async ({ page, t, launch, press, capture }) => {
  await launch();
  await stubResponse(page, SEARCH_URL, { items: [buildWorkerCard()], next_page: 2 });
  await failRequests(page, /\/workers\?.*page=2/);
  await press(t("trades.name.plumber"));
  await capture("results-next-page-failed", getButton(page, t("common.retry")));
});

defineScene("search filters", async ({ page, t, launch, press, capture }) => {
  await stallRequests(page, /\/workers\/counts/);
  await launch();
  await capture("home-loading");
  await press(t("trades.name.plumber"));
  await getText(page, "Bahodir Karimov").waitFor();
  await stubResponse(page, SEARCH_URL, EMPTY_PAGE);
  await page.getByRole("checkbox", { name: t("workers.availableNow") }).click();
  await capture("results-none-available");
  await page.getByRole("checkbox", { name: t("profile.topRated.filter") }).click();
  await capture("results-none-top-rated");
});

defineScene("saved worker states", async ({ page, t, launch, press, capture }) => {
  await stallRequests(page, SAVED_WORKERS_URL);
  await launch();
  await press(t("workers.saved.title"));
  await capture("saved-workers-loading");
  await failRequests(page, SAVED_WORKERS_URL);
  await page.reload();
  await press(t("workers.saved.title"));
  await getButton(page, t("common.retry")).waitFor();
  await capture("saved-workers-error");
  await press(t("common.back"));
  await page.getByRole("tab", { name: t("tabs.settings") }).click();
  await press(t("orders.recentCalls.title"));
  await capture("recent-calls-empty");
});

defineScene("location picker states", async ({ page, t, launch, press, capture }) => {
  await failRequests(page, PLACES_URL);
  await launch({ device: { location: "denies" } });
  await press(t("location.choose"));
  await getButton(page, t("common.retry")).waitFor();
  await capture("location-picker-error");
  await stallRequests(page, PLACES_URL);
  await press(t("common.retry"));
  await capture("location-picker-loading");
});

defineScene("location", async ({ page, t, launch, press, capture }) => {
  await launch({ device: { location: "denies" } });
  await getText(page, t("location.rationale")).waitFor();
  await capture("home-permission");
  await press(t("location.useMine"));
  await capture("home-permission-denied");
  await press(t("trades.name.plumber"));
  await capture("results-no-location");
  await press(t("location.choose"));
  await capture("location-picker");
});

defineScene("unsupported location", async ({ page, t, launch, press, capture }) => {
  await launch({ device: { position: PLACES.samarkand } });
  await getText(page, t("location.unsupported.title")).waitFor();
  await capture("home-unsupported");
  await press(t("trades.name.plumber"));
  await capture("results-unsupported");
});

defineScene("long content", async ({ page, t, launch, press, capture }) => {
  const name = "Abdurahmon Muhammadyusufxoʻjayev oʻgʻli";
  const worker = await createWorker({
    trades: ["air_conditioning", "general_laborer", "appliance", "day_laborer", "welder"],
    description: "Кондиционер ўрнатаман, тозалайман ва таъмирлайман. ".repeat(8),
    description_lang: "uz",
    show_phone: false,
    price_from: 10_000_000,
  });
  await worker.callApi("PATCH", "/account", { display_name: name });
  await launch({ device: { position: PLACES.gazalkent } });
  await press(t("trades.name.air_conditioning"));
  await getText(page, name).first().waitFor();
  await capture("results-long");
  await press(name);
  await getText(page, t("workers.priceNote")).waitFor();
  await capture("worker-profile-long");
  await press(t("orders.prompt.title.callBack"));
  await capture("call-back-sheet");
  await press(t("common.cancel"));
  await press(t("workers.saved.add"));
  await press(t("orders.prompt.title.callBack"));
  await failRequests(page, /\/orders$/);
  await press(t("orders.prompt.callBackSubmit"));
  await capture("call-back-sheet-toast");
  await press(t("orders.prompt.trade"));
  await capture("call-back-trades");
});
