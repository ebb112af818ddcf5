import { setImmediate as yieldToEventLoop } from "node:timers/promises";
import { appendValue } from "../../domain/collections.ts";
import type { Coordinates } from "../../domain/distance.ts";
import type { Place } from "../places/schemas.ts";
import { COSTS, getKindCost } from "./costs.ts";
import { KeyDictionary } from "./keyDictionary.ts";
import { listNames, listSpellingVariants } from "./names.ts";
import { addCompoundForm, parseName, type ParsedName } from "./parseName.ts";
import { COUNTRY, listAreas, type Area } from "./queryContext.ts";
import type { LocationKind, LocationNames } from "./schemas.ts";
import { isLocationType, type LocationType } from "./typeWords.ts";

const NAMES_PER_TURN = 2000;

export type AreaNames = Pick<Place, "name_uz" | "name_ru" | "name_en">;

export interface Location extends Omit<LocationNames, "alt_names">, Coordinates {
  kind: LocationKind;
  /** The district or city that the label names. */
  area: AreaNames | null;
  /** The bundled list holds the best-known locations, so they win a tie. */
  isBundled: boolean;
}

/** One spelling of a location. */
export interface IndexedName extends ParsedName {
  location: Location;
  /** The phonetic keys of the names of the location's district, city and country. */
  areaKeys: ReadonlySet<string>;
  /** The part of the cost that does not depend on the query. */
  baseCost: number;
}

/** An inverted index of the locations of one city. */
export class LocationIndex {
  readonly areas: Area[];
  readonly dictionary = new KeyDictionary();
  /** By phonetic key or type, alone and with the name's first number. */
  private readonly namesByTerm = new Map<string, IndexedName[]>();
  /** Until `finishIndex`: the names by their cost for a query of one of their words. */
  private readonly pendingNames = new Map<number, IndexedName[]>();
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

        // An array that grew by push has spare capacity, which a copy drops.
        const name = {
          words: [...words],
          numbers: [...numbers],
          types: [...types],
          location,
          areaKeys,
          baseCost,
        };
        const cost =
          baseCost + words.length * COSTS.extraNameWord + numbers.length * COSTS.extraNameNumber;
        appendValue(this.pendingNames, cost, name);
      }
    }
  }

  /** Fills the lists cheapest name first, so that a search can stop early in a long one. */
  async finishIndex(): Promise<void> {
    let nameCount = 0;
    for (const [, names] of [...this.pendingNames].sort(([first], [second]) => first - second)) {
      for (const name of names) {
        for (const { phoneticKey } of name.words) {
          if (!this.namesByTerm.has(phoneticKey)) this.dictionary.addKey(phoneticKey);
          this.addTerm(phoneticKey, name);
        }
        for (const type of name.types) this.addTerm(`:${type}`, name);
        nameCount += 1;
        if (nameCount % NAMES_PER_TURN === 0) await yieldToEventLoop();
      }
    }
    this.pendingNames.clear();
  }

  /** With a `number`, only the names whose first number it is. */
  getNamesByKey(phoneticKey: string, number?: string): IndexedName[] {
    return this.namesByTerm.get(number ? `${phoneticKey} ${number}` : phoneticKey) ?? [];
  }

  getNamesByType(type: LocationType, number?: string): IndexedName[] {
    return this.getNamesByKey(`:${type}`, number);
  }

  private addTerm(term: string, name: IndexedName): void {
    appendValue(this.namesByTerm, term, name);
    if (name.numbers[0]) appendValue(this.namesByTerm, `${term} ${name.numbers[0]}`, name);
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
