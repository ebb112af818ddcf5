import { groupBy } from "../../domain/collections.ts";
import { computeHash } from "../../domain/hashing.ts";
import { estimateDistanceMetres } from "../../domain/pointGrid.ts";
import { shopTypeSchema } from "../../domain/shopType.ts";
import { computeNameKey, getLocalName } from "../geocoding/names.ts";
import type { LocationNames } from "../geocoding/schemas.ts";
import { copyFields, keepEditedFields } from "../shops/editedFields.ts";
import type { StoredShop } from "../shops/recordRepository.ts";
import { shopRecordSchema, type ShopRecord } from "../shops/schemas.ts";
import { compareShopNamesake } from "./compareShopNamesake.ts";
import { findNearStreet, parsePosition, type Geography } from "./geography.ts";
import {
  parseEnumCell,
  parseNameList,
  parsePhoneList,
  requireCell,
  validateRecord,
} from "./parseCells.ts";
import { parseOpeningHours } from "./parseOpeningHours.ts";
import { isBundled, type Importer } from "./planImport.ts";
import type { Cells } from "./sourceRows.ts";

const MATCH_RADIUS_METRES = 100;
/** An empty or unreadable cell keeps the stored value, and a dash erases it. */
const ERASE_MARKER = /^\p{Pd}$/u;

function toStreetNames(street: Omit<LocationNames, "alt_names">): ShopRecord["near_street"] {
  return {
    uz: getLocalName(street, "uz"),
    ru: getLocalName(street, "ru"),
    en: getLocalName(street, "en"),
  };
}

function parseNearStreet(cells: Cells): ShopRecord["near_street"] {
  const name_uz = cells.nearest_street_uz ?? null;
  const name_ru = cells.nearest_street_ru ?? null;
  const name_en = cells.nearest_street_en ?? null;
  const name = cells.nearest_street ?? name_uz ?? name_ru ?? name_en;
  return name ? toStreetNames({ name, name_uz, name_ru, name_en }) : null;
}

function parseShopRow(
  cells: Cells,
  geography: Geography,
  addWarning: (reason: string) => void,
): ShopRecord {
  function parseDetail<Value>(column: string, parse: (text: string) => Value | null): Value | null {
    const text = cells[column];
    if (!text || ERASE_MARKER.test(text)) return null;
    const value = parse(text);
    if (!value) addWarning(`${column} ${JSON.stringify(text)} is unreadable and was ignored`);
    return value;
  }

  const name = requireCell(cells, "name");
  const type = parseEnumCell(cells, "type", shopTypeSchema.options);
  const position = parsePosition(cells, geography, addWarning);
  const id = cells.id ?? computeHash([name, position.lat, position.lng].join("|"));
  return validateRecord(shopRecordSchema, {
    ...position,
    place_ref: id.includes(":") ? id : `${position.city_id}:${id}`,
    name,
    alt_names: parseNameList(cells.alt_names),
    type,
    address: parseDetail("address", (text) => text),
    near_street: parseNearStreet(cells),
    phone: parseDetail("phone", parsePhoneList),
    ...parseDetail("opening_hours", parseOpeningHours),
  });
}

function mergeShop(
  stored: ShopRecord,
  incoming: ShopRecord,
  cells: Cells,
  geography: Geography,
): ShopRecord {
  const keepsBundledValues = isBundled(stored) && stored.place_ref !== incoming.place_ref;
  const [preferred, other] = keepsBundledValues ? [stored, incoming] : [incoming, stored];
  // The district and the street of the old position say nothing about a new one.
  const hasMoved = estimateDistanceMetres(stored, preferred) > MATCH_RADIUS_METRES;
  const fallback = hasMoved ? preferred : other;
  const isErased = (column: string): boolean => ERASE_MARKER.test(cells[column] ?? "");
  const hoursSource = incoming.hours || isErased("opening_hours") ? incoming : stored;
  const shop = {
    ...preferred,
    alt_names: [...new Set([...stored.alt_names, ...incoming.alt_names])],
    district_id: preferred.district_id ?? fallback.district_id,
    near_street: preferred.near_street ?? fallback.near_street,
    address: isErased("address") ? null : (incoming.address ?? stored.address),
    phone: isErased("phone") ? null : (incoming.phone ?? stored.phone),
    hours: hoursSource.hours,
    holiday_hours: hoursSource.holiday_hours,
  };

  const street = shop.near_street ? undefined : findNearStreet(geography, shop);
  return street ? { ...shop, near_street: toStreetNames(street) } : shop;
}

/** `previousShops` are the shops as they were before each applied correction. */
export function createShopImporter(
  geography: Geography,
  previousShops: StoredShop[],
): Importer<ShopRecord> {
  const previousShopsById = groupBy(previousShops, (shop) => shop.id);
  function listVersions(shop: StoredShop): ShopRecord[] {
    const previous = previousShopsById.get(shop.id) ?? [];
    return [shop, ...previous.map((version) => copyFields(version, shop, shop.edited_fields))];
  }

  return {
    matchRadiusMetres: MATCH_RADIUS_METRES,
    listVersions,
    compareNamesake: (stored, incoming) =>
      compareShopNamesake(stored, listVersions(stored), incoming),
    listNameKeys: (shop) => [shop.name, ...shop.alt_names].map(computeNameKey),
    parseRow: (cells, addWarning) => parseShopRow(cells, geography, addWarning),
    mergeRecord: (stored, incoming, cells) =>
      keepEditedFields(
        stored ?? incoming,
        mergeShop(stored ?? incoming, incoming, cells, geography),
      ),
  };
}
