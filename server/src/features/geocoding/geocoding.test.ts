import { beforeEach, describe, expect, it } from "vitest";
import { createUser, TASHKENT, type TestUser } from "../../../test/factories.ts";
import { buildCityFile, SAMARKAND } from "../../../test/importFixtures.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { loadBundledData } from "../../loadBundledData.ts";
import { importCity } from "../imports/importCity.ts";
import { importAddresses } from "../imports/service.ts";
import type { GeocodeResult } from "./schemas.ts";

const server = setUpTestServer();
let client: TestUser;

beforeEach(async () => {
  await loadBundledData(server.pool);
  client = await createUser(server);
});

async function fetchLocations(
  query: string,
  language = "uz",
  centre = {},
): Promise<GeocodeResult[]> {
  const response = await client.api
    .get("/geocode")
    .query({ query, ...centre })
    .set("Accept-Language", language)
    .expect(200);
  return response.body.items;
}

async function expectBestName(queries: string[], name: string) {
  for (const query of queries) expect((await fetchLocations(query))[0]?.name, query).toBe(name);
}

function addAddresses(...rows: string[]) {
  return importAddresses(server.pool, ["kind,name,lat,lng,district_id", ...rows].join("\n"));
}

describe("the bundled list", () => {
  it("ignores script, case and type words", async () => {
    await expectBestName(
      ["Chilonzor 9", "чиланзар 9 квартал", "Чилонзор-9", "9-й КВАРТАЛ Чиланзар", "chilonzor9"],
      "Chilonzor-9",
    );
  });

  it("ignores the apostrophe variant", async () => {
    const queries = ["'", "‘", "’", "ʻ", "ʼ", "`", ""].map((mark) => `Qo${mark}yliq 5`);
    await expectBestName(queries, "Qoʻyliq-5");
  });

  it("ignores house and flat numbers", async () => {
    await expectBestName(
      ["Юнусабад 19, дом 5, кв 12", "Yunusobod 19 4-uy 7-xonadon", "Yunusobod 19 kv 12 dom"],
      "Yunusobod-19",
    );
  });

  it("forgives a small typo", async () => {
    await expectBestName(["Chilonzr 9", "Chilnozor 9", "Чиланзаp 9"], "Chilonzor-9");
  });

  it("completes a prefix", async () => {
    await expectBestName(["kosmon", "Космон"], "Kosmonavtlar metrosi");
  });

  it("reads a compound name as one word or two", async () => {
    await expectBestName(["Мингурик", "ming urik"], "Mingoʻrik metrosi");
  });

  it("finds a former name", async () => {
    await expectBestName(["Максима Горького"], "Buyuk Ipak yoʻli metrosi");
  });

  it.each([
    ["Chilonzor tumani", "district"],
    ["метро Чиланзар", "metro_station"],
    ["Chorsu bozori", "bazaar"],
    ["г. Ташкент, Мирабадский р-н, ул. Неизвестная, д. 12", "district"],
  ])("reads %s as a %s", async (query, kind) => {
    expect((await fetchLocations(query))[0]?.kind).toBe(kind);
  });

  it.each([
    ["uz", "Novza metrosi, Chilonzor"],
    ["ru", "метро Новза, Чиланзар"],
    ["en", "Novza metro station, Chilonzor"],
  ])("labels a result in %s with its district", async (language, label) => {
    expect((await fetchLocations("Novza", language))[0]).toMatchObject({
      label,
      lat: 41.292,
      lng: 69.224,
    });
  });

  it("finds nothing for text that names nothing", async () => {
    for (const query of ["qwrtzp", "12", "%' --", "🙂"])
      expect(await fetchLocations(query)).toEqual([]);
  });

  it("refuses an empty or overlong query", async () => {
    await client.api.get("/geocode?query=+").expect(422);
    await client.api.get(`/geocode?query=${"a".repeat(201)}`).expect(422);
  });
});

describe("imported addresses", () => {
  it("are found at once by a running server", async () => {
    expect(await fetchLocations("Muqimiy")).toEqual([]);
    await addAddresses("street,Muqimiy koʻchasi,41.29,69.22,chilonzor");
    await expectBestName(["ул. Мукими"], "Muqimiy koʻchasi");
  });

  it("tell a house number from the number of a side street", async () => {
    await addAddresses(
      "street,Muqimiy 2-oʻtish koʻchasi,41.291,69.22,chilonzor",
      "street,Muqimiy koʻchasi,41.29,69.22,chilonzor",
    );
    await expectBestName(["Muqimiy 2"], "Muqimiy koʻchasi");
    await expectBestName(["Мукими 2-й проезд"], "Muqimiy 2-oʻtish koʻchasi");
  });

  it("are narrowed by the district in the query", async () => {
    await addAddresses("street,Bobur,41.29,69.25,yakkasaroy", "street,Bobur,41.23,69.23,sergeli");
    const [result] = await fetchLocations("Toshkent, Sergeli tumani, Bobur koʻchasi 4");
    expect(result?.label).toBe("Bobur, Sergeli");
  });

  it("list the sections of a street once", async () => {
    await addAddresses(
      "street,Bobur,41.29,69.25,yakkasaroy",
      "street,Bobur,41.27,69.25,yakkasaroy",
    );
    expect(await fetchLocations("Bobur")).toHaveLength(1);
  });

  it("are found by type and number", async () => {
    await addAddresses("school,11-maktab,41.29,69.25,", "school,110-maktab,41.3,69.28,");
    await expectBestName(["школа №110"], "110-maktab");
  });

  it("prefer the city nearer to lat and lng", async () => {
    await importCity(server.pool, buildCityFile());
    await addAddresses("street,Bobur,41.29,69.25,", "street,Bobur,39.66,66.97,");

    expect((await fetchLocations("Bobur", "uz", SAMARKAND))[0]?.lat).toBe(39.66);
    expect((await fetchLocations("Bobur", "uz", TASHKENT))[0]?.lat).toBe(41.29);
  });
});
