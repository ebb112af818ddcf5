import type { RowDataPacket } from "mysql2/promise";
import { beforeEach, describe, expect, it } from "vitest";
import { buildDailyHours } from "../../../test/shopFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { loadBundledData } from "../../loadBundledData.ts";
import { selectAllAddresses } from "../geocoding/repository.ts";
import { lockAllShops } from "../shops/recordRepository.ts";
import { isBundled } from "./planImport.ts";
import { importAddresses, importShops } from "./service.ts";

const server = setUpTestServer();

beforeEach(() => loadBundledData(server.pool));

const HEADER = "id,name,type,lat,lng,phone,opening_hours";
const ROW = "1,Rang Olami,paint,41.28,69.21,90 112 00 00,09:00-18:00";

const importText = (text: string) => importShops(server.pool, text, server.clock.now());
const importRows = (...rows: string[]) => importText([HEADER, ...rows].join("\n"));

async function listImportedShops() {
  return (await lockAllShops(server.pool)).filter((shop) => !isBundled(shop));
}

describe("importShops from CSV", () => {
  it("stores a row with its phone and hours", async () => {
    expect(await importRows(ROW)).toMatchObject({ added: ["row 2"], skipped: [], warnings: [] });
    expect(await listImportedShops()).toMatchObject([
      { city_id: "tashkent", phone: "+998901120000", hours: buildDailyHours("09:00-18:00") },
    ]);
  });

  it.each([
    ["", []],
    ["09:00-18:00", null],
    ["-", null],
  ])("leaves a holiday rule, after the hours %j, as %j", async (hours, expected) => {
    await importRows(`${ROW}; PH off`);
    await importRows(ROW.replace("09:00-18:00", hours));
    expect(await listImportedShops()).toMatchObject([{ holiday_hours: expected }]);
  });

  it("reads decimal commas and a type in words", async () => {
    await importText("name;type;lat;lng;note\nBeton;Building materials;41,28;69,21;ignored");
    expect(await listImportedShops()).toMatchObject([
      { type: "building_materials", lat: 41.28, lng: 69.21 },
    ]);
  });

  it("changes nothing when repeated", async () => {
    await importRows(ROW, ",No id,tools,41.3,69.2,,");
    const report = await importRows(ROW, ",No id,tools,41.3,69.2,,");
    expect(report).toMatchObject({ added: [], updated: [], unchangedCount: 2 });
  });

  it("adds a shop once when two imports race", async () => {
    const reports = await Promise.all([importRows(ROW), importRows(ROW)]);
    expect(reports.flatMap((report) => report.added)).toEqual(["row 2"]);
  });

  it("recognises a shop from another source by name and position", async () => {
    await importRows(ROW);
    const { id } = (await listImportedShops())[0]!;
    await importRows("osm:node/7,РАНГ ОЛАМИ,paint,41.2802,69.21,,");
    expect(await listImportedShops()).toMatchObject([{ id, lat: 41.2802 }]);
  });

  it("merges a row into the bundled shop and keeps its corrected name and type", async () => {
    await importRows(",Студия цвета Tikkurila,tools,41.32812,69.2821,901120000,");
    const shops = await lockAllShops(server.pool);
    expect(shops.filter((shop) => shop.name.includes("Tikkurila"))).toMatchObject([
      { name: "Tikkurila", type: "paint", phone: "+998901120000" },
    ]);
  });

  it("keeps the stored value for an empty cell", async () => {
    await importRows(ROW);
    await importRows("1,Rang Olami,paint,41.28,69.21,,24/7");
    expect(await listImportedShops()).toMatchObject([{ phone: "+998901120000" }]);
  });

  it("keeps the stored value for an unreadable cell, and reports it", async () => {
    await importRows(ROW);
    const report = await importRows("1,Rang Olami,paint,41.28,69.21,9.98901E+11,until dark");
    expect(report.warnings).toHaveLength(2);
    expect(await listImportedShops()).toMatchObject([
      { phone: "+998901120000", hours: buildDailyHours("09:00-18:00") },
    ]);
  });

  it("erases the stored value for a dash", async () => {
    await importRows(ROW);
    await importRows("1,Rang Olami,paint,41.28,69.21,,-");
    expect(await listImportedShops()).toMatchObject([{ hours: null }]);
  });

  it("keeps a shop hidden that a moderator hid", async () => {
    await importRows(ROW);
    await server.pool.query("UPDATE shops SET status = 'hidden'");
    await importRows("1,Renamed,paint,41.28,69.21,,");
    const [rows] = await server.pool.query<RowDataPacket[]>(
      "SELECT status FROM shops WHERE name = 'Renamed'",
    );
    expect(rows).toEqual([{ status: "hidden" }]);
  });

  it("imports a shop with unreadable hours as not listed", async () => {
    const report = await importRows("1,Rang Olami,paint,41.28,69.21,,until dark");
    expect(report.warnings).toEqual([
      { label: "row 2", reason: 'opening_hours "until dark" is unreadable and was ignored' },
    ]);
    expect(await listImportedShops()).toMatchObject([{ hours: null }]);
  });

  it.each([
    ["2,,paint,41.3,69.2", "name is empty"],
    ["2,Non,bakery,41.3,69.2", 'type "bakery" is not one of'],
    ["2,Usta,tools,north,69.2", 'lat "north" is not decimal degrees'],
    ["2,Usta,tools,69.2,41.3", "lat and lng are swapped"],
    ["2,Usta,tools,39.6,66.9", "outside every city's service area"],
    [`2,${"a".repeat(201)},tools,41.3,69.2`, "name: Too big"],
    [ROW, "duplicate of row 2"],
  ])("skips a bad row with its reason (%#)", async (row, reason) => {
    expect(await importRows(ROW, row)).toMatchObject({
      added: ["row 2"],
      skipped: [{ label: "row 3", reason: expect.stringContaining(reason) }],
    });
  });

  it("does not overwrite a different shop that has the same id", async () => {
    await importRows(ROW);
    const report = await importRows("1,Usta,tools,41.35,69.3,,");
    expect(report.skipped[0]?.reason).toContain('its id belongs to "Rang Olami"');
    expect(await listImportedShops()).toMatchObject([{ name: "Rang Olami" }]);
  });

  it("stores nothing when a later batch fails", async () => {
    const rows = Array.from(
      { length: 1200 },
      (_, index) => `${index},Shop ${index},tools,41.3,69.2`,
    );
    await server.pool.query("ALTER TABLE shops ADD CONSTRAINT fault CHECK (name <> 'Shop 1100')");
    try {
      await expect(importRows(...rows)).rejects.toThrow("fault");
      expect(await listImportedShops()).toEqual([]);
    } finally {
      await server.pool.query("ALTER TABLE shops DROP CONSTRAINT fault");
    }
  });
});

describe("importShops from Overpass", () => {
  const node = { type: "node", id: 1, lat: 41.288, lon: 69.199 };
  const importElements = (...elements: object[]) => importText(JSON.stringify({ elements }));

  it("reads a way's centre and its tags", async () => {
    const address = { "addr:street": "Muqimiy", "addr:housenumber": "44" };
    const tags = {
      ...address,
      shop: "trade",
      trade: "plumbing",
      name: "Suv",
      opening_hours: "24/7",
    };
    await importElements({ type: "way", id: 2, center: { lat: 41.3, lon: 69.2 }, tags });
    expect(await listImportedShops()).toMatchObject([
      {
        type: "plumbing",
        address: "Muqimiy, 44",
        lat: 41.3,
        hours: buildDailyHours("00:00-24:00"),
      },
    ]);
  });

  it("takes the nearest street, but does not guess the district", async () => {
    await importAddresses(server.pool, "kind,name,lat,lng\nstreet,Gavhar,41.2885,69.199");
    await importElements({ ...node, tags: { shop: "paint", name: "Rang" } });
    expect(await listImportedShops()).toMatchObject([
      { district_id: null, near_street: { uz: "Gavhar" } },
    ]);
  });

  it("skips an element that is not a supply shop", async () => {
    const report = await importElements({ ...node, tags: { shop: "car_repair", name: "Avto" } });
    expect(report.skipped).toEqual([
      { label: "node/1", reason: 'shop "car_repair" is not a supply shop' },
    ]);
  });

  it("refuses an export that timed out", async () => {
    const text = JSON.stringify({ elements: [], remark: "runtime error: Query timed out" });
    await expect(importText(text)).rejects.toThrow("incomplete");
  });
});

describe("importAddresses", () => {
  const importAddressRows = (...rows: string[]) =>
    importAddresses(server.pool, ["id,kind,name,lat,lng,district_id", ...rows].join("\n"));

  async function listImportedAddresses() {
    return (await selectAllAddresses(server.pool)).filter((address) => !isBundled(address));
  }

  it("resolves a district by its OpenStreetMap id", async () => {
    await importAddressRows("1,street,Gavhar,41.29,69.22,osm:relation/2441810");
    expect(await listImportedAddresses()).toMatchObject([{ district_id: "chilonzor" }]);
  });

  it("adds no twin of a bundled address, however many rows repeat it", async () => {
    await importAddressRows(
      "1,neighborhood,Chilonzor 9 mavzesi,41.2884,69.1983,",
      "2,neighborhood,Чиланзар-9,41.2881,69.1985,",
    );
    expect(await listImportedAddresses()).toEqual([]);
  });

  it("changes nothing when repeated with renumbered rows", async () => {
    await importAddressRows("1,street,Lolazor,41.29,69.25,", "2,street,Nukus,41.28,69.27,");
    const report = await importAddressRows(
      "1,street,Nukus,41.28,69.27,",
      "2,street,Lolazor,41.29,69.25,",
    );
    expect(report).toMatchObject({ added: [], updated: [], unchangedCount: 2 });
  });

  it("reads the names of an Overpass element", async () => {
    const tags = { highway: "primary", name: "Lolazor", "name:ru": "Лолазар", old_name: "A;B" };
    const elements = [{ type: "way", id: 5, center: { lat: 41.29, lon: 69.25 }, tags }];
    await importAddresses(server.pool, JSON.stringify({ elements }));
    expect(await listImportedAddresses()).toMatchObject([
      { kind: "street", name_ru: "Лолазар", alt_names: ["A", "B"] },
    ]);
  });
});
