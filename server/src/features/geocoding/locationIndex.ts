import { appendValue } from "../../domain/collections.ts";
import type { Place } from "../places/schemas.ts";
import { COSTS, getKindCost } from "./costs.ts";
import { KeyDictionary } from "./keyDictionary.ts";
import { listNames, listSpellingVariants } from "./names.ts";
import {
  NameTable,
  type AreaNames,
  type IndexedName,
  type Location,
  type NamePattern,
} from "./nameTable.ts";
import { addCompoundForm, parseName } from "./parseName.ts";
import { COUNTRY, listAreas, type Area } from "./queryContext.ts";
import { isLocationType, type LocationType } from "./typeWords.ts";

/** An inverted index of the locations of one city. Its lists hold ids of `names`. */
export class LocationIndex {
  readonly areas: Area[];
  readonly dictionary = new KeyDictionary();
  readonly names = new NameTable();
  private readonly idsByLastKey = new Map<string, number[]>();
  private readonly idsByType = new Map<LocationType, number[]>();
  private readonly patterns = new Map<string, NamePattern>();
  private readonly keysByArea = new Map<AreaNames, Set<string>>();

  constructor(
    private readonly city: AreaNames,
    places: Place[],
  ) {
    this.areas = listAreas(places);
  }

  addLocation(location: Location, alternativeNames: string[]): void {
    const { kind, isBundled } = location;
    const areaKeys = this.getAreaKeys(location.area ?? this.city);
    const mainNames = listNames({ ...location, alt_names: [] });
    const signatures = new Set<string>();

    for (const text of [...mainNames, ...alternativeNames]) {
      const baseCost =
        getKindCost(kind) +
        (isBundled ? 0 : COSTS.importedName) +
        (mainNames.includes(text) ? 0 : COSTS.alternativeName);
      const forms = listSpellingVariants(text).map(parseName).flatMap(addCompoundForm);
      for (const { words, numbers, types: statedTypes } of forms) {
        const isKindImplied = isLocationType(kind) && !statedTypes.includes(kind);
        const types = isKindImplied ? [...statedTypes, kind] : statedTypes;
        const signature = [words.map((word) => word.spelling), numbers, types].join("|");
        if (signatures.has(signature)) continue;
        signatures.add(signature);

        const pattern = this.internPattern({
          kind,
          wordCount: words.length,
          numbers,
          types,
          baseCost,
        });
        // An array that grew by push has spare capacity, which a copy drops.
        this.addName({ words: [...words], pattern, location, areaKeys });
      }
    }
  }

  getIdsByLastKey(phoneticKey: string): number[] {
    return this.idsByLastKey.get(phoneticKey) ?? [];
  }

  getIdsByType(type: LocationType): number[] {
    return this.idsByType.get(type) ?? [];
  }

  /** Whether the key is in the `areaKeys` of any name. */
  isAreaKey(phoneticKey: string): boolean {
    return [...this.keysByArea.values()].some((keys) => keys.has(phoneticKey));
  }

  private addName(name: IndexedName): void {
    const id = this.names.addName(name);
    for (const { phoneticKey } of name.words) this.dictionary.addId(phoneticKey, id);
    const lastWord = name.words.at(-1);
    if (lastWord) appendValue(this.idsByLastKey, lastWord.phoneticKey, id);
    for (const type of name.pattern.types) appendValue(this.idsByType, type, id);
  }

  private internPattern(pattern: NamePattern): NamePattern {
    const key = Object.values(pattern).join("|");
    const interned = this.patterns.get(key) ?? pattern;
    this.patterns.set(key, interned);
    return interned;
  }

  private getAreaKeys(area: AreaNames): Set<string> {
    const keys =
      this.keysByArea.get(area) ??
      new Set([
        ...COUNTRY.keys,
        ...[area, this.city]
          .flatMap((names) => [names.name_uz, names.name_ru, names.name_en])
          .flatMap((text) => parseName(text).words.map((word) => word.phoneticKey)),
      ]);
    this.keysByArea.set(area, keys);
    return keys;
  }
}
