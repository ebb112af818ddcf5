import { appendValue } from "../../domain/collections.ts";
import type { Coordinates } from "../../domain/distance.ts";
import type { Place } from "../places/schemas.ts";
import { expandParentheses, listNames } from "./names.ts";
import { addCompoundForm, parseName, type ParsedName } from "./parseName.ts";
import type { LocationKind, LocationNames } from "./schemas.ts";
import { TYPE_WORDS, type LocationType } from "./typeWords.ts";

export type AreaNames = Pick<Place, "name_uz" | "name_ru" | "name_en">;

export interface Location extends LocationNames, Coordinates {
  kind: LocationKind;
  /** The district or city that the label names. */
  area: AreaNames | null;
}

/** One spelling of a location. */
export interface IndexedName extends ParsedName {
  location: Location;
  /** The phonetic keys of the names of the location's district and city. */
  areaKeys: ReadonlySet<string>;
  isAlternative: boolean;
}

function isLocationType(kind: string): kind is LocationType {
  return kind in TYPE_WORDS;
}

/** An inverted index of the locations of one city. */
export class LocationIndex {
  readonly namesByPhoneticKey = new Map<string, IndexedName[]>();
  readonly namesByType = new Map<LocationType, IndexedName[]>();
  private readonly keysByArea = new Map<AreaNames, Set<string>>();

  constructor(private readonly city: AreaNames) {}

  addLocation(location: Location): void {
    const areaKeys = this.getAreaKeys(location.area ?? this.city);
    const signatures = new Set<string>();
    const mainNames = [location.name, location.name_uz, location.name_ru, location.name_en];

    for (const text of listNames(location)) {
      const isAlternative = !mainNames.includes(text);
      const forms = expandParentheses(text).map(parseName).flatMap(addCompoundForm);
      for (const { words, numbers, types: statedTypes } of forms) {
        const { kind } = location;
        const isKindImplied = isLocationType(kind) && !statedTypes.includes(kind);
        const types = isKindImplied ? [...statedTypes, kind] : statedTypes;
        const signature = [words.map((word) => word.spelling), numbers, types].join("|");
        if (signatures.has(signature)) continue;
        signatures.add(signature);

        const name = { words, numbers, types, location, areaKeys, isAlternative };
        for (const word of words) appendValue(this.namesByPhoneticKey, word.phoneticKey, name);
        for (const type of types) appendValue(this.namesByType, type, name);
      }
    }
  }

  private getAreaKeys(area: AreaNames): Set<string> {
    const keys =
      this.keysByArea.get(area) ??
      new Set(
        [area, this.city]
          .flatMap((names) => [names.name_uz, names.name_ru, names.name_en])
          .flatMap((text) => parseName(text).words.map((word) => word.phoneticKey)),
      );
    this.keysByArea.set(area, keys);
    return keys;
  }
}
