import { API_URL } from "../support/addresses";
import { PLACES } from "../support/api";
import { getText } from "../support/app";
import { defineScene, failRequests } from "./defineScene";

defineScene("stored copies", async ({ page, t, launch, press, capture }) => {
  await launch();
  await press(t("trades.name.plumber"));
  await getText(page, "Bahodir Karimov").waitFor();
  await press(t("location.chipLabel", { location: "" }));
  await page.waitForFunction(() => localStorage.getItem("state:api")?.includes("listPlaces"));
  await page.evaluate(
    (position) =>
      localStorage.setItem("preview:device", JSON.stringify({ location: "granted", position })),
    { ...PLACES.chilonzor, lat: PLACES.chilonzor.lat + 0.02 },
  );
  await page.route(`${API_URL}/workers?*`, (route) => route.abort());
  await page.reload();
  await page.getByRole("radio").nth(2).click();
  await press(t("trades.name.plumber"));
  await capture("results-nearest-copy");

  await failRequests(page, /\/(account$|workers)/, "update_required", 426);
  await page.reload();
  await getText(page, t("offline.update.title")).waitFor();
  await capture("home-update");
  await press(t("trades.name.plumber"));
  await capture("results-update");
});

defineScene("outdated position", async ({ page, t, launch, capture }) => {
  await launch();
  await page.waitForFunction(() => localStorage.getItem("state:search")?.includes("gps"));
  await page.evaluate(() =>
    localStorage.setItem("preview:device", JSON.stringify({ location: "granted", position: null })),
  );
  await page.reload();
  await getText(page, t("offline.outdatedPosition")).waitFor();
  await capture("home-outdated-position");
});

defineScene("ended session", async ({ page, t, launch, press, capture }) => {
  await launch({ user: { token: "revoked" } });
  await getText(page, t("errors.unauthenticated")).waitFor();
  await capture("phone-session-ended");
  await page.reload();
  await capture("phone-empty");
  await failRequests(page, /\/auth\/otp/, "sms_unavailable");
  await page.getByLabel(t("auth.phone.label")).fill("+998 90 123 45 67");
  await press(t("auth.phone.submit"));
  await capture("phone-sms-failed");
});

defineScene("write without a response", async ({ page, t, launch, press, capture }) => {
  await launch();
  await press(t("trades.name.plumber"));
  await getText(page, "Bahodir Karimov").click();
  await page.route(`${API_URL}/saved-workers/*`, (route) => route.abort());
  await press(t("workers.saved.add"));
  await getText(page, t("common.retry")).waitFor();
  await capture("profile-retry-toast");
});
