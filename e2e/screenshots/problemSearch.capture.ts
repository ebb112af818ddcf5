import { getButton } from "../support/app";
import { defineScene, failRequests, stallRequests } from "./defineScene";

const LOOKUP_URL = /\/workers\/lookup/;
const QUERIES_BY_SCREENSHOT = {
  "problem-suggestions": "стиральная машина течёт, намокла розетка и труба под раковиной",
  "problem-no-match": "pizza",
  "problem-gas": "запах газа от плиты",
  "problem-flood": "прорвало трубу",
  "problem-fire": "yong'in",
  "home-phone-incomplete": "+998 90 12",
};

defineScene("problem search", async ({ page, t, launch, capture }) => {
  await launch();
  await getButton(page, new RegExp(`^${t("trades.name.plumber")}.*\\d`)).waitFor();
  for (const [name, query] of Object.entries(QUERIES_BY_SCREENSHOT)) {
    await page.getByRole("searchbox").fill(query);
    await capture(name);
  }
});

defineScene("phone lookup states", async ({ page, t, launch, press, capture }) => {
  await failRequests(page, LOOKUP_URL);
  await launch();
  await page.getByRole("searchbox").fill("90 000 00 02");
  await getButton(page, t("common.retry")).waitFor();
  await capture("home-phone-error");
  await stallRequests(page, LOOKUP_URL);
  await press(t("common.retry"));
  await capture("home-phone-loading");
});
