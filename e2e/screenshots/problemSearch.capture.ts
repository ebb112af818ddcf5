import { getButton } from "../support/app";
import { defineScene } from "./defineScene";

const QUERIES_BY_SCREENSHOT = {
  "problem-suggestions": "стиральная машина течёт, намокла розетка и труба под раковиной",
  "problem-no-match": "pizza",
  "problem-gas": "запах газа от плиты",
  "problem-flood": "прорвало трубу",
  "problem-fire": "yong'in",
};

defineScene("problem search", async ({ page, t, launch, capture }) => {
  await launch();
  await getButton(page, new RegExp(`^${t("trades.name.plumber")}.*\\d`)).waitFor();
  for (const [name, query] of Object.entries(QUERIES_BY_SCREENSHOT)) {
    await page.getByRole("searchbox").fill(query);
    await capture(name);
  }
});
