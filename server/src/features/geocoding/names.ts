import type { Language } from "../../domain/language.ts";
import { parseName } from "./parseName.ts";
import type { LocationKind, LocationNames } from "./schemas.ts";
import { SIDE_STREET_TYPES } from "./typeWords.ts";

/** Stations and stops are named after other locations, so their labels say what they are. */
const NAME_TEMPLATES: Partial<Record<LocationKind, Record<Language, string>>> = {
  metro_station: { uz: "{name} metrosi", ru: "метро {name}", en: "{name} metro station" },
  bus_stop: { uz: "{name} bekati", ru: "остановка {name}", en: "{name} bus stop" },
};

export function listNames(location: LocationNames): string[] {
  const { name, name_uz, name_ru, name_en, alt_names } = location;
  return [...new Set([name, name_uz, name_ru, name_en, ...alt_names])].filter(
    (text) => text !== null,
  );
}

/** Without a translation, a reader of English gets the Uzbek name, which is in Latin script. */
export function getLocalName(
  location: Omit<LocationNames, "alt_names">,
  language: Language,
): string {
  const latinName = language === "en" ? location.name_uz : null;
  return location[`name_${language}`] ?? latinName ?? location.name;
}

export function formatName(
  location: Omit<LocationNames, "alt_names"> & { kind: LocationKind },
  language: Language,
): string {
  const name = getLocalName(location, language);
  const template = NAME_TEMPLATES[location.kind]?.[language];
  if (!template || parseName(name).types.some((type) => type === location.kind)) return name;
  return template.replace("{name}", () => name);
}

/** "Yoʻldosh (Sputnik) 10" is known both as "Yoʻldosh 10" and as "Sputnik 10". */
export function expandParentheses(name: string): string[] {
  const [, before, inside, after] = /^([^(]*)\(([^)]*)\)(.*)$/.exec(name) ?? [];
  return inside ? [`${before} ${after}`, `${inside} ${after}`, name] : [name];
}

/** Adds the spelling with "е" for "ё", which most people type: "Киет" for "Киёт" and "Qiyot". */
export function listSpellingVariants(name: string): string[] {
  const plainName = name.replace(/ё/gi, "е").replace(/yo(?!['‘’ʻʼ`])/gi, "ye");
  return (plainName === name ? [name] : [name, plainName]).flatMap(expandParentheses);
}

/**
 * Equal for names that differ only in script, spelling or words such as "street". A name without
 * letters or digits is its own key.
 */
export function computeNameKey(name: string): string {
  const { words, numbers, types } = parseName(name);
  const keptTypes = types.filter((type) => words.length === 0 || SIDE_STREET_TYPES.includes(type));
  const phoneticKey = words.map((word) => word.phoneticKey).join("");
  return [phoneticKey, ...numbers, ...keptTypes].join(" ") || name;
}
