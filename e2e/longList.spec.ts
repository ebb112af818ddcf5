import type { Page } from "@playwright/test";
import { buildWorkerCard } from "@/test-utils/factories";
import { createUser, PLACES } from "./support/api";
import { expect, getButton, getText, launchApp, test } from "./support/app";

const PAGE_COUNT = 25;
const PAGE_SIZE = 20;
const MAX_MOUNTED_CARDS = 30;

function buildResultPage(page: number) {
  const items = Array.from({ length: PAGE_SIZE }, (_, index) => {
    const position = (page - 1) * PAGE_SIZE + index + 1;
    return buildWorkerCard({ id: `worker-${position}`, display_name: `Worker ${position}` });
  });
  return { items, next_page: page < PAGE_COUNT ? page + 1 : null };
}

async function openLongList(page: Page) {
  await page.route(/\/workers\?/, (route) =>
    route.fulfill({
      headers: { "Access-Control-Allow-Origin": "*" },
      json: buildResultPage(Number(new URL(route.request().url()).searchParams.get("page"))),
    }),
  );
  await launchApp(page, { user: await createUser() });
  await getButton(page, /^Plumber/).click();
  await getText(page, /^Worker 1$/).hover();
}

test("500 cards scroll without growth in mounted rows", async ({ page }) => {
  test.slow();
  await openLongList(page);

  const mountedCounts = [];
  while (!(await getText(page, "Worker 500").isVisible())) {
    await page.mouse.wheel(0, 1200);
    mountedCounts.push(await page.getByText(/^Worker \d+$/).count());
  }

  expect(Math.max(...mountedCounts)).toBeLessThanOrEqual(MAX_MOUNTED_CARDS);
});

test("a list that was scrolled far starts at its top after a change of location", async ({
  page,
}) => {
  await openLongList(page);
  while ((await getText(page, /^Worker \d{3}$/).count()) === 0) await page.mouse.wheel(0, 600);

  const newSearch = page.waitForResponse(/\/workers\?.*page=1$/);
  await page.evaluate(
    (position) => {
      localStorage.setItem("preview:device", JSON.stringify({ location: "granted", position }));
      window.dispatchEvent(new CustomEvent("preview:foreground", { detail: false }));
    },
    { ...PLACES.chilonzor, lat: PLACES.chilonzor.lat + 0.005 },
  );
  await page.evaluate(() =>
    window.dispatchEvent(new CustomEvent("preview:foreground", { detail: true })),
  );
  await newSearch;

  await expect(getText(page, /^Worker 1$/)).toBeInViewport();
});

test("a list that was scrolled far survives a visit to the location picker", async ({ page }) => {
  await openLongList(page);
  while ((await getText(page, /^Worker \d{3}$/).count()) === 0) await page.mouse.wheel(0, 600);
  await getButton(page, /location/i).click();
  await getButton(page, /^Yunus/)
    .first()
    .click();

  await expect(getText(page, /^Worker 1$/)).toBeInViewport();
});
