import { buildShop } from "@/test-utils/shopFactories";
import { getButton, getText } from "../support/app";
import { defineScene, EMPTY_PAGE, failRequests, stallRequests, stubResponse } from "./defineScene";

const GEOCODE_URL = /\/geocode\?/;
const LIST_URL = /\/shops\?/;
const DETAILS_URL = /\/shops\/[^/]+\?/;

defineScene("shops", async ({ page, t, launch, press, capture }) => {
  const firstCard = getButton(page, /\d[.,]\d (km|км)/).first();
  await launch();
  await page.getByRole("tab", { name: t("tabs.shops") }).click();
  await firstCard.waitFor();
  await capture("shops");
  await page.getByRole("radio", { name: t("shops.types.paint") }).click();
  await firstCard.click();
  await capture("shop");
  await capture("shop-hours", getText(page, t("shops.weekdays.sunday")));
  await press(t("common.back"));
  await page.getByRole("radio", { name: t("shops.views.map") }).click();
  await page.getByLabel(t("shops.mapLabel")).getByRole("button").last().dispatchEvent("click");
  await capture("shops-map");
  await page.getByRole("radio", { name: t("shops.views.list") }).click();
  await page.context().setOffline(true);
  await capture("shops-offline");
});

defineScene("shop states", async ({ page, t, launch, press, capture }) => {
  const shop = buildShop({
    name: "Оптовый рынок строительных и отделочных материалов «Ўрикзор»",
    address: null,
    district: "Мирзо-Улугбекский район",
    district_id: "mirzo-ulugbek",
    near_street: "Ташкентская кольцевая автомобильная дорога",
    phone: null,
    hours: null,
    open_status: null,
  });
  await launch();
  await stallRequests(page, LIST_URL);
  await page.getByRole("tab", { name: t("tabs.shops") }).click();
  await capture("shops-loading");
  await page.getByRole("radio", { name: t("shops.views.map") }).click();
  await capture("shops-map-loading");
  await page.getByRole("radio", { name: t("shops.views.list") }).click();
  await failRequests(page, LIST_URL);
  await page.getByRole("radio", { name: t("shops.types.metal") }).click();
  await capture("shops-error");
  await stubResponse(page, LIST_URL, EMPTY_PAGE);
  await press(t("common.retry"));
  await capture("shops-empty-type");
  await page.getByRole("checkbox", { name: t("shops.openNow") }).click();
  await capture("shops-empty");
  await stubResponse(page, LIST_URL, { items: [shop], next_page: null });
  await stubResponse(page, DETAILS_URL, shop);
  await page.getByRole("radio", { name: t("shops.types.paint") }).click();
  await capture("shops-long");
  await press(shop.name);
  await capture("shop-long");
  await press(t("common.back"));
  await failRequests(page, DETAILS_URL, "not_found", 404);
  await press(shop.name);
  await capture("shop-gone");
});

defineScene("shop on a holiday", async ({ page, t, launch, press, capture }) => {
  const shop = buildShop({
    open_status: { state: "closed", valid_until: null },
    today_holiday_hours: [],
  });
  await stubResponse(page, LIST_URL, { items: [shop], next_page: null });
  await stubResponse(page, DETAILS_URL, shop);
  await launch();
  await page.getByRole("tab", { name: t("tabs.shops") }).click();
  await capture("shops-holiday");
  await press(shop.name);
  await capture("shop-holiday", getText(page, t("shops.weekdays.tuesday")));
});

defineScene("address search", async ({ page, t, launch, press, capture }) => {
  await launch({ device: { location: "denies" } });
  await page.getByRole("tab", { name: t("tabs.shops") }).click();
  await capture("shops-no-location");
  await press(t("location.choose"));
  await stallRequests(page, GEOCODE_URL);
  await page.getByRole("searchbox").fill("Sergeli");
  await capture("address-search-loading");
  await page.unroute(GEOCODE_URL);
  await page.getByRole("searchbox").fill("Chilonzor");
  await getText(page, t("location.credit")).waitFor();
  await capture("address-search");
  await failRequests(page, GEOCODE_URL);
  await page.getByRole("searchbox").fill("Yunus");
  await getText(page, t("location.addressSearchUnavailable")).waitFor();
  await capture("address-search-unavailable");
});
