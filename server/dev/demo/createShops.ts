import { computeDistanceKm } from "../../src/domain/distance.ts";
import type { Place } from "../../src/features/places/schemas.ts";
import { shopTypeSchema, type ShopType } from "../../src/domain/shopType.ts";
import type { ShopInput, ShopRecord } from "../../src/features/shops/schemas.ts";
import { getCyclicItem } from "../collections.ts";
import { createDemoPhone } from "./createPeople.ts";
import { Random } from "./random.ts";
import { SHOP_SCHEDULES } from "./schedules.ts";

export type DemoShop = ShopInput & { id: string };

const FIRST_SHOP_NUMBER = 5001;
const MAX_DISTANCE_KM = 1.4;
// Distances are compared after rounding to 0.1 km.
const DISTANCE_MARGIN_KM = 0.2;

const BRAND_NAMES = [
  "Baraka",
  "Ishonch",
  "Omad",
  "Mohir",
  "Sifat",
  "Ravnaq",
  "Zamin",
  "Fayz",
  "Imorat",
  "Poydevor",
  "Chinor",
  "Meʼmor",
  "Sharq",
  "Lochin",
  "Bunyod",
  "Koshona",
  "Humo",
  "Marvarid",
  "Nurli",
  "Zilol",
  "Qulay",
  "Hamkor",
  "Sarbon",
  "Mezon",
  "Ustoz",
  "Diyor",
  "Istiqbol",
  "Gavhar",
  "Anhor",
];

const NAME_SUFFIXES: Record<ShopType, string[]> = {
  plumbing: ["Santexnika", "Suv va Isitish"],
  electrical: ["Elektr", "Kabel Savdo"],
  metal: ["Metall", "Temir Savdo"],
  electronics: ["Elektronika", "Texno"],
  building_materials: ["Qurilish Mollari", "Qurilish Markazi"],
  paint: ["Boʻyoqlari", "Lak-Boʻyoq"],
  tools: ["Asboblari", "Asbob-Uskuna"],
};

const STREET_NAMES = [
  "Bogʻzor",
  "Guliston",
  "Doʻstlik",
  "Hunarmand",
  "Navbahor",
  "Obod",
  "Sohibkor",
  "Tinchlik",
  "Yoshlik",
  "Chamanzor",
  "Maʼrifat",
];

/** One shop of each type per place, nearer to the place than any of `realShops` of that type. */
export function createShops(places: Place[], realShops: ShopRecord[]): DemoShop[] {
  const random = new Random("shops");
  const assignments = places.flatMap((place) =>
    shopTypeSchema.options.map((type) => ({ place, type })),
  );

  return assignments.map(({ place, type }, index) => {
    const realDistancesKm = realShops
      .filter((shop) => shop.type === type)
      .map((shop) => computeDistanceKm(place, shop));
    const maxDistanceKm = Math.max(
      0,
      Math.min(MAX_DISTANCE_KM, Math.min(...realDistancesKm) - DISTANCE_MARGIN_KM),
    );
    return {
      id: random.createUuid(),
      place_ref: `demo:${place.id}:${type}`,
      city_id: place.city_id,
      district_id: place.kind === "city" ? null : place.id,
      name: `${getCyclicItem(BRAND_NAMES, index)} ${random.pickItem(NAME_SUFFIXES[type])}`,
      type,
      address: `${random.pickItem(STREET_NAMES)} koʻchasi ${random.getInteger(1, 96)}, ${place.name_uz}`,
      phone: createDemoPhone(FIRST_SHOP_NUMBER + index),
      hours: getCyclicItem(SHOP_SCHEDULES, index),
      ...random.getPointNear(place, maxDistanceKm / 4, maxDistanceKm),
    };
  });
}
