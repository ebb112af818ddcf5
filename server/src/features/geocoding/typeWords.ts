/** Words that say what a location is, rather than which one, in Uzbek, Russian and English. */
export const TYPE_WORDS = {
  street:
    "koʻchasi koʻcha koʻch shoh shohkoʻchasi улица улице ул проспект пр просп шоссе street st avenue ave road",
  passage: "oʻtish проезд passage",
  dead_end: "berk тупик туп dead end",
  lane: "tor переулок пер lane",
  neighborhood:
    "mavzesi mavze dahasi daha kvartali mahallasi mahalla mfy massivi квартал кв массив жилмассив махалля махалла мфй микрорайон мкр quarter block massif microdistrict neighborhood",
  district: "tumani tuman район рн district",
  city: "shahri город gor",
  metro_station: "metrosi метро subway",
  bus_stop: "bekati bekat остановка станция stop station",
  bazaar: "bozori bozor базар рынок bazaar market",
  school: "maktab maktabi школа school",
  clinic: "poliklinika poliklinikasi поликлиника polyclinic",
  airport: "aeroporti аэропорт airport",
  railway_station: "vokzali вокзал",
  hotel: "mehmonxonasi mehmonxona гостиница отель hotel",
  place_of_worship: "masjidi masjid мечеть mosque",
} as const;

export type LocationType = keyof typeof TYPE_WORDS;

/** Side streets, which repeat the name of their main street. */
export const SIDE_STREET_TYPES: readonly LocationType[] = ["passage", "dead_end", "lane"];

export const FILLER_WORDS =
  "no дом квартира uy xonadon им имени возле около рядом напротив yonida yaqinida near the of";
