import { beforeEach, expect, it } from "vitest";
import { createUser, createWorker, TASHKENT } from "../../../test/factories.ts";
import { buildCityFile, SAMARKAND } from "../../../test/importFixtures.ts";
import { createShop } from "../../../test/shopFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { loadBundledData } from "../../loadBundledData.ts";
import { importCity } from "./importCity.ts";
import { importAddresses, importShops } from "./service.ts";

const server = setUpTestServer();

beforeEach(() => loadBundledData(server.pool));

it("serves Samarkand from data files alone, without a restart", async () => {
  const { api } = await createUser(server);
  await api.get("/shops").query(SAMARKAND).expect(422);

  await importCity(server.pool, buildCityFile());
  await importAddresses(server.pool, "kind,name,lat,lng\nlandmark,Registon,39.655,66.976");
  await importShops(server.pool, "name,type,lat,lng\nRang,paint,39.66,66.97", server.clock.now());
  const worker = await createWorker(server, { area_lat: SAMARKAND.lat, area_lng: SAMARKAND.lng });

  const listItems = async (path: string, query = {}) =>
    (await api.get(path).query({ ...SAMARKAND, ...query })).body.items;
  expect(await listItems("/places")).toContainEqual(expect.objectContaining({ id: "samarkand" }));
  expect(await listItems("/shops")).toMatchObject([{ name: "Rang", district: "Samarkand" }]);
  expect(await listItems("/workers", { trade: "plumber" })).toMatchObject([{ id: worker.id }]);
  expect(await listItems("/geocode", { query: "Регистан" })).toMatchObject([
    { label: "Registon, Samarkand" },
  ]);
});

it("stops serving a city as soon as it is disabled", async () => {
  const { api } = await createUser(server);
  await importCity(server.pool, buildCityFile());
  await api.get("/shops").query(SAMARKAND).expect(200);

  const report = await importCity(server.pool, buildCityFile({ is_enabled: false }));

  expect(report).toMatchObject({ updated: ["city samarkand"], unchangedCount: 1 });
  await api.get("/shops").query(SAMARKAND).expect(422);
});

it("hands shops over to a new, nearer city", async () => {
  const { api } = await createUser(server);
  const centre = { lat: 41.47, lng: 69.58 };
  const shop = await createShop(server, { ...centre, type: "metal" });

  await importCity(server.pool, buildCityFile({ id: "chirchiq-city", ...centre }));

  expect((await api.get("/shops").query(centre)).body.items).toMatchObject([{ id: shop.id }]);
  const { body } = await api.get("/shops").query({ ...TASHKENT, type: "metal" });
  expect(body.items).not.toContainEqual(expect.objectContaining({ id: shop.id }));
});

const place = { kind: "town", name_uz: "A", name_ru: "A", name_en: "A" } as const;

it.each([
  [{ time_zone: "Asia/Samarqand" }, "must be an IANA time zone"],
  [{ places: [{ ...place, id: "sergeli", ...SAMARKAND }] }, 'belongs to the city "tashkent"'],
  [{ places: [{ ...place, id: "far", ...TASHKENT }] }, "outside service_radius_km"],
])("refuses an invalid city file (%#)", async (overrides, message) => {
  await expect(importCity(server.pool, buildCityFile(overrides))).rejects.toThrow(message);
});

it("updates a city whose ids are written in another letter case", async () => {
  await importCity(server.pool, buildCityFile());
  const report = await importCity(server.pool, buildCityFile({ id: "Samarkand" }));
  expect(report).toMatchObject({ added: [], updated: [], unchangedCount: 2 });
});
