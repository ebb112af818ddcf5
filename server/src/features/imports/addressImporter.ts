import { computeHash } from "../../domain/hashing.ts";
import { computeNameKey, expandParentheses, listNames } from "../geocoding/names.ts";
import {
  addressKindSchema,
  addressRecordSchema,
  BUNDLED_REF_PREFIX,
  type AddressRecord,
} from "../geocoding/schemas.ts";
import { parsePosition, type Geography } from "./geography.ts";
import { parseEnumCell, parseNameList, requireCell, validateRecord } from "./parseCells.ts";
import { isBundled, type Importer } from "./planImport.ts";
import type { Cells } from "./sourceRows.ts";

function parseAddressRow(
  cells: Cells,
  geography: Geography,
  addWarning: (reason: string) => void,
): AddressRecord {
  const { name_uz, name_ru, name_en } = cells;
  const name = cells.name ?? name_uz ?? name_ru ?? name_en ?? requireCell(cells, "name");
  const kind = parseEnumCell(cells, "kind", addressKindSchema.options);
  const position = parsePosition(cells, geography, addWarning);
  // The id column of an address file is a row number, and one OSM way can cross several districts.
  const identity = cells.osm_id
    ? [kind, cells.osm_id.toLowerCase(), position.district_id]
    : [kind, name, position.lat, position.lng];
  return validateRecord(addressRecordSchema, {
    ...position,
    place_ref: cells.id?.startsWith(BUNDLED_REF_PREFIX)
      ? cells.id
      : computeHash(identity.join("|")),
    kind,
    name,
    name_uz,
    name_ru,
    name_en,
    alt_names: parseNameList(cells.alt_names),
  });
}

/** Every earlier name stays searchable as an alternative name. */
function mergeAddress(stored: AddressRecord, incoming: AddressRecord): AddressRecord {
  const keepsBundledValues = isBundled(stored) && stored.place_ref !== incoming.place_ref;
  const [preferred, other] = keepsBundledValues ? [stored, incoming] : [incoming, stored];
  const address = {
    ...preferred,
    district_id: preferred.district_id ?? other.district_id,
    name_uz: preferred.name_uz ?? other.name_uz,
    name_ru: preferred.name_ru ?? other.name_ru,
    name_en: preferred.name_en ?? other.name_en,
  };
  const mainNames = listNames({ ...address, alt_names: [] });
  const allNames = new Set([...listNames(stored), ...listNames(incoming)]);
  return { ...address, alt_names: [...allNames].filter((name) => !mainNames.includes(name)) };
}

/** Alternative names are left out for streets: many former streets are now several streets. */
function listNameKeys(address: AddressRecord): string[] {
  const names = listNames(address.kind === "street" ? { ...address, alt_names: [] } : address);
  const keys = names.map((name) => computeNameKey(expandParentheses(name)[0] ?? name));
  return [...new Set(keys)].map((key) => `${address.kind} ${key}`);
}

export function createAddressImporter(geography: Geography): Importer<AddressRecord> {
  return {
    matchRadiusMetres: 400,
    listNameKeys,
    listVersions: (address) => [address],
    parseRow: (cells, addWarning) => parseAddressRow(cells, geography, addWarning),
    mergeRecord: (stored, incoming) => mergeAddress(stored ?? incoming, incoming),
  };
}
