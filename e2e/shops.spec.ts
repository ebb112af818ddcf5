import type { Page } from "@playwright/test";
import { createUser, PLACES } from "./support/api";
import {
  expect,
  expectAccessible,
  getButton,
  getText,
  launchApp,
  listDeviceEvents,
  test,
} from "./support/app";

const getCards = (page: Page) => getButton(page, /\d\.\d km/);

async function openPaintShops(page: Page) {
  const user = await createUser();
  await launchApp(page, { user });
  await page.getByRole("tab", { name: "Shops" }).click();
  await page.getByRole("radio", { name: "Paint" }).click();
  const { lat, lng } = PLACES.chilonzor;
  const { items } = await user.callApi("GET", `/shops?lat=${lat}&lng=${lng}&type=paint`);
  await expect(getCards(page).first()).toContainText(items[0].name);
  return items[0];
}

test("check 11: shops", async ({ page }) => {
  const shop = await openPaintShops(page);
  await expectAccessible(page);
  await getCards(page).first().click();

  await expect(getText(page, /· Today$/)).toHaveText(new RegExp(`^${shop.today}`, "i"));
  await expect(getText(page, /· Today$/).locator("..")).toContainText(
    /\d\d:\d\d–\d\d:\d\d|24 hours|Day off/,
  );
  await expect(getText(page, shop.address)).toBeVisible();
  await expect(getText(page, /^\+998 [\d ]+$/)).toBeVisible();
  await expect(getText(page, /^(Open|Closes soon|Closed)$/)).toBeVisible();
  await expectAccessible(page);
  await getButton(page, "Call").click();
  await expect.poll(() => listDeviceEvents(page)).toContain(`Dialer: tel:${shop.phone}`);
});

test("a marker's card opens the shop", async ({ page }) => {
  const shop = await openPaintShops(page);
  await page.getByRole("radio", { name: "Map" }).click();
  await getButton(page, shop.name).last().dispatchEvent("click");
  await expectAccessible(page);
  await getCards(page).click();

  await expect(page.getByRole("heading", { name: shop.name })).toBeVisible();
});

test("an address found in Cyrillic becomes the search centre", async ({ page }) => {
  await openPaintShops(page);
  await getButton(page, /^Location:/).click();
  await page.getByRole("searchbox").fill("чиланзар 9 квартал");
  const address = getButton(page, /^Chil.nz.r\D*9/).first();
  await expect(address).toBeVisible();
  await expectAccessible(page);
  const shopRequest = page.waitForRequest(/\/shops\?/);
  await address.click();

  await expect(getButton(page, /^Location: Chil.nz.r\D*9/)).toBeVisible();
  expect(new URL((await shopRequest).url()).searchParams.get("lat")).not.toBe(
    String(PLACES.chilonzor.lat),
  );
});
