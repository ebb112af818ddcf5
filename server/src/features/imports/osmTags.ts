import type { ShopType } from "../../domain/shopType.ts";
import type { AddressKind } from "../geocoding/schemas.ts";
import { RowError } from "./errors.ts";
import { toSnakeCase, type Cells } from "./sourceRows.ts";

/** The first rule whose tag has one of the listed values wins. */
type TagRule<Result> = [result: Result, key: string, values: string];

const SHOP_TYPE_RULES: TagRule<ShopType>[] = [
  ["plumbing", "trade", "plumbing heating"],
  ["electrical", "trade", "electrical"],
  ["metal", "trade", "metal steel"],
  ["paint", "trade", "paint"],
  ["tools", "trade", "tools"],
  ["building_materials", "trade", "building_supplies timber tiles windows doors"],
  ["plumbing", "shop", "plumbing bathroom_furnishing"],
  ["electrical", "shop", "electrical lighting"],
  ["metal", "shop", "metal"],
  ["electronics", "shop", "electronics radiotechnics appliance"],
  ["paint", "shop", "paint"],
  ["tools", "shop", "tools power_tools tool_hire"],
  ["building_materials", "shop", "hardware doityourself building_materials tiles flooring doors"],
];

const ADDRESS_KIND_RULES: TagRule<AddressKind>[] = [
  ["metro_station", "station", "subway"],
  ["railway_station", "railway", "station halt"],
  ["bus_stop", "highway", "bus_stop"],
  [
    "street",
    "highway",
    "trunk primary secondary tertiary residential living_street unclassified pedestrian service",
  ],
  ["neighborhood", "place", "suburb quarter neighbourhood village hamlet"],
  ["neighborhood", "landuse", "residential"],
  ["bazaar", "amenity", "marketplace"],
  ["school", "amenity", "school"],
  ["college", "amenity", "college"],
  ["university", "amenity", "university"],
  ["clinic", "amenity", "clinic"],
  ["hospital", "amenity", "hospital"],
  ["place_of_worship", "amenity", "place_of_worship"],
  ["theater", "amenity", "theatre"],
  ["cinema", "amenity", "cinema"],
  ["hotel", "tourism", "hotel"],
  ["museum", "tourism", "museum"],
  ["landmark", "tourism", "attraction"],
  ["park", "leisure", "park"],
  ["shopping_mall", "shop", "mall"],
  ["airport", "aeroway", "aerodrome terminal"],
];

function findRuleResult<Result>(rules: TagRule<Result>[], tags: Cells): Result | undefined {
  return rules.find(([, key, values]) =>
    tags[key]?.split(";").some((value) => values.split(" ").includes(toSnakeCase(value))),
  )?.[0];
}

export function convertShopTags(tags: Cells): Cells {
  const isUnspecifiedTrade = tags.shop === "trade" && !tags.trade;
  const type = isUnspecifiedTrade ? "building_materials" : findRuleResult(SHOP_TYPE_RULES, tags);
  if (!type) {
    throw new RowError(
      tags.shop ? `shop ${JSON.stringify(tags.shop)} is not a supply shop` : "no shop tag",
    );
  }
  const street = tags["addr:street"] ?? tags["addr:place"];
  const houseNumber = tags["addr:housenumber"];
  return {
    type,
    address: street && houseNumber ? `${street}, ${houseNumber}` : tags["addr:full"],
    nearest_street: street,
    phone: tags.phone ?? tags["contact:phone"] ?? tags["contact:mobile"],
    opening_hours: tags.opening_hours,
  };
}

export function convertAddressTags(tags: Cells): Cells {
  const kind = findRuleResult(ADDRESS_KIND_RULES, tags);
  if (!kind) throw new RowError("no tag of a street, neighborhood or landmark");
  const altNames = Object.entries(tags)
    .filter(([key]) => /^(alt|old|short|loc)_name(:(uz|ru|en))?$|^name:uz-Cyrl$/.test(key))
    .flatMap(([, value = ""]) => value.split(";"));
  return {
    kind,
    name_uz: tags["name:uz"],
    name_ru: tags["name:ru"],
    name_en: tags["name:en"],
    alt_names: altNames.join("|"),
  };
}
