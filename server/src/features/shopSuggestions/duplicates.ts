import { distance as computeEditDistance } from "fastest-levenshtein";
import { estimateDistanceMetres } from "../../domain/pointGrid.ts";
import { computeNameKey } from "../geocoding/names.ts";
import type { NearbyShop } from "../shops/recordRepository.ts";
import type { Duplicate, ShopFields } from "./schemas.ts";

export const DUPLICATE_RADIUS_METRES = 300;
const MIN_CONTAINED_KEY_LENGTH = 4;
const MAX_EDITS_PER_CHARACTER = 0.2;

function areKeysSimilar(first: string, second: string): boolean {
  const [shorter, longer] = first.length < second.length ? [first, second] : [second, first];
  if (shorter.length >= MIN_CONTAINED_KEY_LENGTH && longer.includes(shorter)) return true;
  return computeEditDistance(first, second) <= longer.length * MAX_EDITS_PER_CHARACTER;
}

/** The nearest of `shops` that has the phone of `fields`, or a similar name in any script. */
export function findDuplicate(fields: ShopFields, shops: NearbyShop[]): Duplicate | null {
  const nameKey = computeNameKey(fields.name);
  const match = shops
    .filter((shop) => estimateDistanceMetres(fields, shop) <= DUPLICATE_RADIUS_METRES)
    .map((shop) => ({ ...shop, distance_m: Math.round(estimateDistanceMetres(fields, shop)) }))
    .sort((first, second) => first.distance_m - second.distance_m)
    .find(
      (shop) =>
        (shop.phone !== null && shop.phone === fields.phone) ||
        [shop.name, ...shop.alt_names].some((name) =>
          areKeysSimilar(computeNameKey(name), nameKey),
        ),
    );
  return match ?? null;
}
