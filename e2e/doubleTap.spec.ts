import { createOrder, createUser, createWorker } from "./support/api";
import { expect, getButton, openTab, test } from "./support/app";

test("a double tap on Accept accepts one of two requests", async ({ page }) => {
  const worker = await createWorker();
  await createOrder(await createUser(), worker);
  await createOrder(await createUser(), worker);
  await page.setViewportSize({ width: 390, height: 1400 });
  await openTab(page, worker, "My work");
  await expect(getButton(page, "Accept")).toHaveCount(2);
  await getButton(page, "Accept").first().hover();
  const box = (await getButton(page, "Accept").first().boundingBox())!;

  await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
  await page.waitForTimeout(200);
  await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);

  await page.waitForTimeout(1000);
  const { items } = await worker.callApi("GET", "/orders?participant_role=worker");
  expect(items.map((order) => order.state).sort()).toEqual(["accepted", "requested"]);
});
