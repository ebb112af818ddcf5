import { buildPlace } from "../../test-utils/factories";
import { filterPlaces } from "./filterPlaces";

const PLACES = [
  buildPlace(),
  buildPlace({ id: "chirchiq", name_uz: "Chirchiq", name_ru: "Чирчик", name_en: "Chirchiq" }),
  buildPlace({
    id: "mirzo-ulugbek",
    name_uz: "Mirzo Ulugʻbek",
    name_ru: "Мирзо-Улугбек",
    name_en: "Mirzo Ulugbek",
  }),
  buildPlace({ id: "yangiyol", name_uz: "Yangiyoʻl", name_ru: "Янгиюль", name_en: "Yangiyul" }),
];

it.each([
  ["CHILONZOR", "chilonzor"],
  ["чилонзор", "chilonzor"],
  ["Чиланзарский район", "chilonzor"],
  ["Chilonzor tumani 9", "chilonzor"],
  ["chilnzor", "chilonzor"],
  ["ulug`bek", "mirzo-ulugbek"],
  ["mirzoulug’bek", "mirzo-ulugbek"],
  ["Yangiyo'l", "yangiyol"],
])("finds %s", (query, id) => {
  expect(filterPlaces(PLACES, query).map((place) => place.id)).toEqual([id]);
});

it("finds nothing for an unrelated name", () => {
  expect(filterPlaces(PLACES, "Samarqand")).toEqual([]);
});

it("lists every place for an empty query", () => {
  expect(filterPlaces(PLACES, " ")).toEqual(PLACES);
});
