import { createUser } from "./support/api";
import { expect, expectAccessible, getButton, launchApp, test } from "./support/app";

test.beforeEach(async ({ page }) => {
  await launchApp(page, { user: await createUser("Madina") });
  await getButton(page, /^Location:/).click();
});

test("a client searches from a main street, typed with a house number", async ({ page }) => {
  await page.getByRole("searchbox", { name: /address/ }).fill("Shota Rustaveli ko'chasi 45");
  await getButton(page, /^Shota Rustaveli Street/).waitFor();
  await expectAccessible(page);
  await getButton(page, /^Shota Rustaveli Street/).click();
  await expect(getButton(page, "Location: Shota Rustaveli Street")).toBeVisible();
});

test("a client whose address is unknown marks it on the map", async ({ page }) => {
  await page.getByRole("searchbox", { name: /address/ }).fill("Zzyzx 7");
  await getButton(page, /^Choose on the map$/).click();
  await page.getByRole("group", { name: "Map" }).click({ position: { x: 100, y: 100 } });
  await expectAccessible(page);
  await getButton(page, "Use this point").click();
  await expect(getButton(page, "Location: Point on the map")).toBeVisible();
});
