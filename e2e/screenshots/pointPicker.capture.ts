import { getButton, getText } from "../support/app";
import { defineScene, failRequests } from "./defineScene";

defineScene("point picker", async ({ page, t, launch, press, capture }) => {
  await launch({ device: { location: "denies" } });
  await press(t("location.choose"));
  await page.getByRole("searchbox").fill("Zzyzx");
  await getText(page, t("location.noMatch.title")).waitFor();
  await capture("location-picker-no-address");
  await press(t("location.map.choose"));
  await capture("point-picker");

  const searchField = page.getByRole("searchbox", { name: t("location.map.searchLabel") });
  await searchField.fill("Amir Temur");
  await getText(page, t("location.addresses")).waitFor();
  await capture("point-picker-results");
  await getButton(page, new RegExp(t("location.kinds.street")))
    .first()
    .click();
  await capture("point-picker-address");
  await failRequests(page, /\/geocode/);
  await searchField.fill("Nukus");
  await getText(page, t("location.addressSearchUnavailable")).waitFor();
  await capture("point-picker-unavailable");
});
