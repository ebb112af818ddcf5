import type { Place } from "../../api/generated/endpoints";
import { getPrefixDistance, tokenizeSearchText } from "../../utils/searchText";

// prettier-ignore
const IGNORED_WORDS = new Set(tokenizeSearchText(
  "tuman tumani shahar shahri ko'cha ko'chasi mavze mavzesi massiv uy " +
  "район р-н город улица ул квартал массив дом district city town street",
));

/** Evens out the usual differences between Uzbek, Russian and English spellings of a name. */
function toSpellingKeys(text: string): string[] {
  return tokenizeSearchText(text)
    .filter((word) => !IGNORED_WORDS.has(word) && !/\d/.test(word))
    .map((word) =>
      word.replace(/skiy$/, "").replace(/kh|x/g, "h").replaceAll("q", "k").replaceAll("o", "a"),
    );
}

function countTypos(queryKeys: string[], place: Place): number {
  const nameKeys = [place.name_uz, place.name_ru, place.name_en].flatMap((name) => [
    ...toSpellingKeys(name),
    toSpellingKeys(name).join(""),
  ]);
  return queryKeys.reduce((total, queryKey) => {
    const typoCount = Math.min(...nameKeys.map((nameKey) => getPrefixDistance(queryKey, nameKey)));
    return typoCount <= (queryKey.length >= 5 ? 1 : 0) ? total + typoCount : Infinity;
  }, 0);
}

/** The places whose name, in any language or script, starts like `query`. Closest matches first. */
export function filterPlaces(places: readonly Place[], query: string): Place[] {
  const queryKeys = toSpellingKeys(query);
  return places
    .map((place) => ({ place, typoCount: countTypos(queryKeys, place) }))
    .filter(({ typoCount }) => typoCount < Infinity)
    .sort((first, second) => first.typoCount - second.typoCount)
    .map(({ place }) => place);
}
