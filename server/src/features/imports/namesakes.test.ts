import { expect, it } from "vitest";
import { setUpTestServer } from "../../../test/testServer.ts";
import { lockAllShops } from "../shops/recordRepository.ts";
import { importShops } from "./service.ts";

const server = setUpTestServer();
const STORED_SHOP = { place_ref: "tashkent:1", lat: 41.28, phone: "+998901120000" };

async function importAfterStoredShop(row: string) {
  const importRow = (text: string) =>
    importShops(server.pool, `id,name,type,lat,lng,phone\n${text}`, server.clock.now());
  await importRow("1,Хозтовары,tools,41.28,69.21,901120000");
  const report = await importRow(row);
  return { report, shops: await lockAllShops(server.pool) };
}

it.each([
  ["phone", ",Хозтовары,tools,41.2805,69.21,935550000"],
  ["type", "osm:node/7,Хозтовары,paint,41.2805,69.21,"],
])("skips a nearby namesake with another %s", async (detail, row) => {
  const { report, shops } = await importAfterStoredShop(row);
  expect(report.skipped[0]?.reason).toContain(`another ${detail}; use the id "tashkent:1"`);
  expect(shops).toMatchObject([STORED_SHOP]);
});

it("adds a nearby namesake that has its own id in the same source", async () => {
  const { report, shops } = await importAfterStoredShop("2,Хозтовары,tools,41.2805,69.21,");
  expect(report.warnings[0]?.reason).toContain("added as a second shop");
  expect(shops).toHaveLength(2);
  expect(shops).toContainEqual(expect.objectContaining(STORED_SHOP));
});

it("updates a shop that its source renumbered", async () => {
  const { shops } = await importAfterStoredShop("2,Хозтовары,tools,41.28,69.21,901120000");
  expect(shops).toMatchObject([{ place_ref: "tashkent:2" }]);
});

it("updates the shop through the id that the report names", async () => {
  const { shops } = await importAfterStoredShop("tashkent:1,Хозтовары,tools,41.28,69.21,935550000");
  expect(shops).toMatchObject([{ phone: "+998935550000" }]);
});
