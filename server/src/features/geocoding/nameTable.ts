import type { Coordinates } from "../../domain/distance.ts";
import type { Place } from "../places/schemas.ts";
import type { LocationKind, LocationNames } from "./schemas.ts";
import type { LocationType } from "./typeWords.ts";
import type { Word } from "./words.ts";

export type AreaNames = Pick<Place, "name_uz" | "name_ru" | "name_en">;

export interface Location extends Omit<LocationNames, "alt_names">, Coordinates {
  kind: LocationKind;
  /** The district or city that the label names. */
  area: AreaNames | null;
  /** The bundled list holds the best-known locations, so they win a tie. */
  isBundled: boolean;
}

/** A name without its words and location. Many names share one, such as "… 2-й проезд". */
export interface NamePattern {
  kind: LocationKind;
  wordCount: number;
  numbers: string[];
  types: LocationType[];
  /** The part of the cost that does not depend on the query. */
  baseCost: number;
}

/** One spelling of a location. */
export interface IndexedName {
  words: Word[];
  pattern: NamePattern;
  location: Location;
  /** The phonetic keys of the names of the location's district, city and country. */
  areaKeys: ReadonlySet<string>;
}

/**
 * Names by id. Patterns and positions are also stored as columns, because a search excludes most
 * candidates by those two, and reading them from each name would miss the CPU's cache.
 */
export class NameTable {
  private readonly names: IndexedName[] = [];
  private readonly patterns: NamePattern[] = [];
  private readonly latitudes: number[] = [];
  private readonly longitudes: number[] = [];

  get size(): number {
    return this.names.length;
  }

  /** Returns the name's id. */
  addName(name: IndexedName): number {
    this.patterns.push(name.pattern);
    this.latitudes.push(name.location.lat);
    this.longitudes.push(name.location.lng);
    return this.names.push(name) - 1;
  }

  getName(id: number): IndexedName {
    return this.names[id] as IndexedName;
  }

  getPattern(id: number): NamePattern {
    return this.patterns[id] as NamePattern;
  }

  getPosition(id: number): Coordinates {
    return { lat: this.latitudes[id] as number, lng: this.longitudes[id] as number };
  }
}
