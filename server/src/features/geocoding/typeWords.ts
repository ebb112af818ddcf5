import { getWord, listSpellings, type Word } from "./words.ts";

/** Words that say what a location is, rather than which one, in Uzbek, Russian and English. */
const TYPE_WORDS = {
  street: "koʻchasi koʻcha koʻch улица ул ул-ца шоссе street str st road rd",
  avenue:
    "shoh shox shohkoʻchasi проспект пр просп пр-т пр-кт прт бульвар б-р avenue ave prospect boulevard",
  passage: "oʻtish проезд пр-д пр-зд passage",
  dead_end: "berk тупик туп dead end",
  lane: "tor переулок пер lane",
  neighborhood:
    "mavzesi mavze mavz mav dahasi daha kvartali mahallasi mahalla mah mfy massivi квартал кв-л кварт квл " +
    "массив масс мас м-в ж/м жилмассив махалля мах м-ля мфй мсг микрорайон мкр мкрн мкр-н м-н " +
    "quarter block massif microdistrict neighborhood",
  district: "tumani tuman tum t-ni район рн р-н р-он р-не district",
  city: "shahri город gor",
  region: "viloyati viloyat vil область обл region",
  metro_station: "metrosi метро subway",
  bus_stop: "bekati bekat остановка ост станция stop station",
  bazaar: "bozori bozor базар рынок рынка bazaar market",
  school: "maktab maktabi школа шк school",
  clinic: "poliklinika poliklinikasi поликлиника polyclinic",
  hospital: "shifoxona shifoxonasi kasalxona kasalxonasi больница hospital",
  university: "universiteti университет ун-т university",
  shopping_mall: "трц тц трк молл mall",
  airport: "aeroporti аэропорт airport",
  railway_station: "vokzali вокзал ж/д жд railway",
  hotel: "mehmonxonasi mehmonxona гостиница отель hotel",
  place_of_worship: "masjidi masjid мечеть mosque",
} as const;

export type LocationType = keyof typeof TYPE_WORDS;

/** Side streets, which repeat the name of their main street. */
export const SIDE_STREET_TYPES: readonly LocationType[] = ["passage", "dead_end", "lane"];

const MIN_PHONETIC_LENGTH = 5;
const CASE_ENDING = /(?<=.{5})(da|ga|dan|dagi|ning|om|oy)$/;

/**
 * Short words are compared by spelling, because their phonetic keys collide with names.
 * The others lose their case ending.
 */
function getTypeKey({ spelling, phoneticKey }: Word): string {
  return spelling.length < MIN_PHONETIC_LENGTH ? spelling : `~${phoneticKey.replace(/[ai]$/, "")}`;
}

const typeWords = Object.entries(TYPE_WORDS).flatMap(([type, text]) =>
  listSpellings(text).map((spelling) => ({ word: getWord(spelling), type: type as LocationType })),
);
const typesByKey = new Map(typeWords.map(({ word, type }) => [getTypeKey(word), type]));

/** Such as "pr-t" and "j/m", which the tokenizer must not split. */
export const CONTRACTIONS = typeWords
  .map(({ word }) => word.spelling)
  .filter((spelling) => /[-/]/.test(spelling));

export function findType(word: Word): LocationType | undefined {
  return (
    typesByKey.get(getTypeKey(word)) ??
    typesByKey.get(getTypeKey(getWord(word.spelling.replace(CASE_ENDING, ""))))
  );
}

export function isLocationType(kind: string): kind is LocationType {
  return kind in TYPE_WORDS;
}

export function isAreaType(type: string): boolean {
  return ["district", "city", "region"].includes(type);
}

export function isTypeWordPrefix({ spelling }: Word): boolean {
  return typeWords.some(({ word }) => word.spelling.startsWith(spelling));
}
