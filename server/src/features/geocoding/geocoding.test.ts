import { beforeEach, describe, expect, it } from "vitest";
import { createUser, TASHKENT, type TestUser } from "../../../test/factories.ts";
import { buildCityFile, SAMARKAND } from "../../../test/importFixtures.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { loadBundledData } from "../../loadBundledData.ts";
import { DEFAULT_RATE_LIMITS } from "../../rateLimits.ts";
import { importCity } from "../imports/importCity.ts";
import { importAddresses } from "../imports/service.ts";
import { updateCityIndexesJob } from "./jobs.ts";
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

  it.each([
    ["Shota Rustaveli ko'chasi 45", "Shota Rustaveli koʻchasi"],
    ["аэропорт", "Toshkent xalqaro aeroporti"],
    ["вокзал", "Toshkent Markaziy vokzali"],
    ["Южный вокзал", "Toshkent Janubiy vokzali"],
    ["TV tower", "Toshkent teleminorasi"],
    ["ТРЦ Мега Планет", "Mega Planet"],
    ["ТУИТ", "Axborot texnologiyalari universiteti"],
  ])("finds %s", (query, name) => expectBestName([query], name));

  it("returns the name in every language", async () => {
    expect((await fetchLocations("Novza", "en"))[0]).toMatchObject({
      name_uz: "Novza metrosi",
      name_ru: "метро Новза",
      name_en: "Novza metro station",
    });
  });

  it("limits the searches of one user", async () => {
    const { points } = DEFAULT_RATE_LIMITS.addressSearches;
    for (let count = 0; count < points; count += 1) await fetchLocations("Novza");
    await client.api.get("/geocode?query=Novza").expect(429);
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
  it("are found by a running server once its job has run", async () => {
    expect(await fetchLocations("Gavhar")).toEqual([]);
    await addAddresses("street,Gavhar koʻchasi,41.27,69.22,chilonzor");
    await updateCityIndexesJob.run(server.context, new AbortController().signal);
    await expectBestName(["ул. Гавхар"], "Gavhar koʻchasi");
  });

  it("do not make a search wait for the new index", async () => {
    await fetchLocations("Gavhar");
    await addAddresses("street,Gavhar koʻchasi,41.27,69.22,chilonzor");
    expect(await fetchLocations("Gavhar")).toEqual([]);
  });

  it("are found among thousands that share a word or a type", async () => {
    const sideStreets = Array.from(
      { length: 3000 },
      (_, index) => `street,Gavhar ${index + 1}-oʻtish koʻchasi,41.27,69.22,chilonzor`,
    );
    await addAddresses(...sideStreets, "street,Gavhar koʻchasi,41.27,69.22,chilonzor");
    await expectBestName(["Gavhar", "Gavh"], "Gavhar koʻchasi");
    await expectBestName(["Гавхар 2999-й проезд"], "Gavhar 2999-oʻtish koʻchasi");
  });

  it("tell a house number from the number of a side street", async () => {
    await addAddresses(
      "street,Gavhar 2-oʻtish koʻchasi,41.291,69.22,chilonzor",
      "street,Gavhar koʻchasi,41.29,69.22,chilonzor",
    );
    await expectBestName(["Gavhar 2"], "Gavhar koʻchasi");
    await expectBestName(["Гавхар 2-й проезд"], "Gavhar 2-oʻtish koʻchasi");
  });

  it("are narrowed by the district in the query", async () => {
    await addAddresses(
      "street,Lolazor,41.29,69.25,yakkasaroy",
      "street,Lolazor,41.23,69.23,sergeli",
    );
    const [result] = await fetchLocations("Toshkent, Sergeli tumani, Lolazor koʻchasi 4");
    expect(result?.label).toBe("Lolazor, Sergeli");
  });

  it("list the sections of a street once", async () => {
    await addAddresses(
      "street,Lolazor,41.29,69.25,yakkasaroy",
      "street,Lolazor,41.27,69.25,yakkasaroy",
    );
    expect(await fetchLocations("Lolazor")).toHaveLength(1);
  });

  it("are found by type and number", async () => {
    await addAddresses("school,11-maktab,41.29,69.25,", "school,110-maktab,41.3,69.28,");
    await expectBestName(["школа №110"], "110-maktab");
  });

  it("prefer the city nearer to lat and lng", async () => {
    await importCity(server.pool, buildCityFile());
    await addAddresses("street,Lolazor,41.29,69.25,", "street,Lolazor,39.66,66.97,");

    expect((await fetchLocations("Lolazor", "uz", SAMARKAND))[0]?.lat).toBe(39.66);
    expect((await fetchLocations("Lolazor", "uz", TASHKENT))[0]?.lat).toBe(41.29);
  });
});
