import fs from "node:fs/promises";
import { beforeEach, expect, it } from "vitest";
import { createUser } from "../test/factories.ts";
import { setUpTestServer } from "../test/testServer.ts";
import { importAddresses, importShops } from "./features/imports/service.ts";
import { lockAllShops } from "./features/shops/recordRepository.ts";
import { shopTypeSchema } from "./domain/shopType.ts";
import { loadBundledData } from "./loadBundledData.ts";

const server = setUpTestServer();

beforeEach(() => loadBundledData(server.pool));

const readDataFile = (name: string) =>
  fs.readFile(new URL(`../data/${name}`, import.meta.url), "utf8");

it("loads every row of the bundled files as written", async () => {
  const reports = [
    await importAddresses(server.pool, await readDataFile("tashkent-addresses.csv")),
    await importShops(server.pool, await readDataFile("tashkent-shops.csv"), server.clock.now()),
  ];
  for (const report of reports) {
    expect(report).toMatchObject({ added: [], updated: [], skipped: [], warnings: [] });
  }
});

it("loads shops of every type", async () => {
  const types = (await lockAllShops(server.pool)).map((shop) => shop.type);
  expect(new Set(types)).toEqual(new Set(shopTypeSchema.options));
});

it("keeps a disabled city disabled", async () => {
  await server.pool.query("UPDATE cities SET is_enabled = FALSE");
  await loadBundledData(server.pool);
  expect((await server.api.get("/cities")).body.items).toEqual([]);
});

it("keeps a hidden shop hidden", async () => {
  const { api } = await createUser(server);
  await server.pool.query("UPDATE shops SET status = 'hidden'");
  await loadBundledData(server.pool);
  expect((await api.get("/shops?lat=41.3&lng=69.3")).body.items).toEqual([]);
});

it("keeps an operator's changes to a bundled shop", async () => {
  const text = `id,name,type,lat,lng,phone,opening_hours
    bundled:jotun,Jotun Studio,paint,41.3256,69.2519,901120000,24/7`;
  await importShops(server.pool, text, server.clock.now());
  const shops = await lockAllShops(server.pool);

  await loadBundledData(server.pool);

  expect(shops).toContainEqual(expect.objectContaining({ name: "Jotun Studio" }));
  expect(await lockAllShops(server.pool)).toEqual(shops);
});
