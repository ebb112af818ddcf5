import { expect, it } from "vitest";
import { setUpTestServer } from "../../../test/testServer.ts";
import { selectAllAddresses } from "../geocoding/repository.ts";
import { lockAllShops } from "../shops/recordRepository.ts";
import { MAX_ROW_COUNT } from "./limits.ts";
import { importAddresses, importShops } from "./service.ts";

const server = setUpTestServer();
const SHOP_TAGS = { shop: "paint", name: "Rang" };

function buildFeature(properties: object, type = "Point", coordinates: unknown = [69.2, 41.3]) {
  return { type: "Feature", properties, geometry: { type, coordinates } };
}

function buildSquare(lng: number, lat: number, radius: number) {
  const corners = [-radius, radius, radius, -radius, -radius];
  return corners.map((offset, index) => [lng + offset, lat + (corners[(index + 3) % 4] ?? 0)]);
}

const formatFile = (features: unknown[]) => JSON.stringify({ type: "FeatureCollection", features });
const importFeatures = (...features: object[]) =>
  importShops(server.pool, formatFile(features), server.clock.now());

it.each([
  ["overpass-turbo", buildFeature({ ...SHOP_TAGS, "@id": "way/12", "@relations": [{ rel: 1 }] })],
  ["osmium with attributes", buildFeature({ ...SHOP_TAGS, "@type": "way", "@id": 12 })],
  ["osmium with a unique id", { ...buildFeature(SHOP_TAGS), id: "a24" }],
])("reads a feature of %s", async (_, feature) => {
  await importFeatures(feature);
  expect(await lockAllShops(server.pool)).toMatchObject([
    { place_ref: "osm:way/12", name: "Rang", type: "paint", lat: 41.3, lng: 69.2 },
  ]);
});

it("imports a closed way once, at the centre of its polygon", async () => {
  const tags = { ...SHOP_TAGS, "@type": "way", "@id": 12 };
  const ring = buildSquare(69.25, 41.25, 0.001);
  const report = await importFeatures(
    buildFeature(tags, "LineString", ring),
    buildFeature(tags, "MultiPolygon", [[ring]]),
  );
  expect(report.skipped).toEqual([]);
  expect(await lockAllShops(server.pool)).toMatchObject([
    { lat: expect.closeTo(41.25, 6), lng: expect.closeTo(69.25, 6) },
  ]);
});

it("puts a street's point on the street", async () => {
  // prettier-ignore
  const line = [[69.2, 41.3], [69.21, 41.3], [69.21, 41.31]];
  const street = buildFeature({ highway: "primary", name: "Gavhar" }, "LineString", line);
  await importAddresses(server.pool, formatFile([street]));
  expect(await selectAllAddresses(server.pool)).toMatchObject([{ lat: 41.3, lng: 69.21 }]);
});

it("takes the district from the boundary around a shop, but not from a hole in it", async () => {
  const rings = [buildSquare(69.2, 41.3, 0.05), buildSquare(69.2, 41.3, 0.01)];
  await importFeatures(
    buildFeature({ "@id": "relation/2441810", boundary: "administrative" }, "Polygon", rings),
    buildFeature({ ...SHOP_TAGS, name: "Inside" }, "Point", [69.23, 41.3]),
    buildFeature({ ...SHOP_TAGS, name: "Hole" }),
  );
  const shops = await lockAllShops(server.pool);
  expect(Object.fromEntries(shops.map((shop) => [shop.name, shop.district_id]))).toEqual({
    Inside: "chilonzor",
    Hole: null,
  });
});

it.each([
  ["no geometry", null],
  ["coordinates as text", { type: "Point", coordinates: ["69.2", "41.3"] }],
])("skips a feature with %s and names the cause", async (_, geometry) => {
  const report = await importFeatures({ type: "Feature", properties: SHOP_TAGS, geometry });
  expect(report.skipped).toEqual([
    { label: "feature 1", reason: "the geometry is missing, or its coordinates are not numbers" },
  ]);
});

it.each(["Paint", "paint.", "ｐａｉｎｔ"])("reads the tag value %s", async (shop) => {
  await importFeatures(buildFeature({ ...SHOP_TAGS, shop }));
  expect(await lockAllShops(server.pool)).toMatchObject([{ type: "paint" }]);
});

it("refuses JSON of another format", async () => {
  await expect(importAddresses(server.pool, '{"shops":[]}')).rejects.toThrow("FeatureCollection");
});

it("refuses more features than the limit", async () => {
  const text = formatFile(Array(MAX_ROW_COUNT + 1).fill({}));
  await expect(importAddresses(server.pool, text)).rejects.toThrow("Split it");
});
