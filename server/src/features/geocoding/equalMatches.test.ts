import { expect, it } from "vitest";
import { setUpTestServer } from "../../../test/testServer.ts";
import { importAddresses } from "../imports/service.ts";
import { geocodeAddress } from "./service.ts";

const server = setUpTestServer();

const LETTERS = "bdfgklmnprst";
const POINTS = Array.from({ length: 1200 }, (_, index) => ({
  lat: 41.2 + Math.floor(index / 40) / 200,
  lng: 69.1 + (index % 40) / 200,
}));
const CENTRES = POINTS.filter((_, index) => index % 100 === 0);

/** A different word for each `index`. */
function buildSuffix(index: number) {
  return [...index.toString(LETTERS.length)]
    .map((digit) => `${LETTERS[parseInt(digit, LETTERS.length)]}a`)
    .join("");
}

function importStreets(streets: { name: string; lat: number; lng: number }[]) {
  const rows = streets.map(({ name, lat, lng }) => ["street", name, lat, lng].join());
  return importAddresses(server.pool, ["kind,name,lat,lng", ...rows].join("\n"));
}

it.each([
  ["a whole name", "Gavhar", () => "Gavhar"],
  ["a misspelled name", "Gavhr", () => "Gavhar"],
  ["a word of many names", "Gavhar", (index: number) => `Gavhar Zar${buildSuffix(index)}`],
  ["a prefix of many names", "Gavh", (index: number) => `Gavhar${buildSuffix(index)}`],
])("finds the nearest of 1,200 equal matches of %s", async (_, query, buildName) => {
  await importStreets(POINTS.map((point, index) => ({ ...point, name: buildName(index) })));
  for (const centre of CENTRES) {
    expect((await geocodeAddress(server.context, query, centre, "uz"))[0]).toMatchObject(centre);
  }
});

it("finds a name whose every word is also in 500 shorter names", async () => {
  const name = "Gavhar Lolazor Nukus";
  const streets = name
    .split(" ")
    .flatMap((word) => POINTS.slice(0, 500).map((point) => ({ ...point, name: word })));
  await importStreets([...streets, { name, lat: 41.3, lng: 69.2 }]);
  expect((await geocodeAddress(server.context, name, null, "uz"))[0]?.name).toBe(name);
});
