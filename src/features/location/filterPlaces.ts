import type { Place } from "@/api/generated/endpoints";
import { tokenizeSearchText } from "@/utils/searchText";
import {
  computePhoneticKey,
  countTypos,
  getMaxTypoCount,
} from "../../../server/src/shared/phoneticKeys";

// prettier-ignore
const IGNORED_WORDS = new Set(tokenizeSearchText(
  "tuman tumani shahar shahri ko'cha ko'chasi mavze mavzesi massiv uy " +
  "район р-н г город улица ул квартал массив дом district city town street",
));

function toPhoneticKeys(text: string): string[] {
  return tokenizeSearchText(text)
    .filter((word) => !IGNORED_WORDS.has(word) && !/\d/.test(word))
    .map(computePhoneticKey);
}

/** Infinity unless `queryKey` starts `nameKey` or misspells it. */
function countKeyTypos(queryKey: string, nameKey: string): number {
  if (nameKey.startsWith(queryKey)) return 0;
  const typoCount = countTypos(queryKey, nameKey);
  return typoCount <= getMaxTypoCount(queryKey) ? typoCount : Infinity;
}

function countPlaceTypos(queryKeys: string[], place: Place): number {
  const nameKeys = [place.name_uz, place.name_ru, place.name_en].flatMap((name) => [
    ...toPhoneticKeys(name),
    ...toPhoneticKeys(name.replace(/[\s-]/g, "")),
  ]);
  return queryKeys.reduce(
    (total, queryKey) => total + Math.min(...nameKeys.map((key) => countKeyTypos(queryKey, key))),
    0,
  );
}

/** The places whose name, in any language or script, starts like `query`. Closest matches first. */
export function filterPlaces(places: readonly Place[], query: string): Place[] {
  const queryKeys = toPhoneticKeys(query);
  return places
    .map((place) => ({ place, typoCount: countPlaceTypos(queryKeys, place) }))
    .filter(({ typoCount }) => typoCount < Infinity)
    .sort((first, second) => first.typoCount - second.typoCount)
    .map(({ place }) => place);
}
