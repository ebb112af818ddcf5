import tashkent from "../../../server/data/tashkent.json";
import cases from "../../../test-cases/placeNames.json";
import { filterPlaces } from "./filterPlaces";

it.each(cases)("matches $query to the place $expected", ({ query, expected }) => {
  expect(filterPlaces(tashkent.places, query)[0]?.name_uz ?? null).toBe(expected);
});

it("lists every place for an empty query", () => {
  expect(filterPlaces(tashkent.places, " ")).toEqual(tashkent.places);
});
