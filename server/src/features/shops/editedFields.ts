import type { EditedField, ShopRecord } from "./schemas.ts";

const COLUMNS_BY_FIELD: Record<EditedField, (keyof ShopRecord)[]> = {
  name: ["name"],
  type: ["type"],
  position: ["lat", "lng", "city_id", "district_id", "near_street"],
  address: ["address"],
  phone: ["phone"],
  hours: ["hours"],
};

/** Returns `target` with the values that `source` has for `fields`. */
export function copyFields<Shop extends ShopRecord>(
  source: ShopRecord,
  target: Shop,
  fields: EditedField[],
): Shop {
  const columns = fields.flatMap((field) => COLUMNS_BY_FIELD[field]);
  return { ...target, ...Object.fromEntries(columns.map((column) => [column, source[column]])) };
}

/** Returns `imported`, except in the fields of `stored` that a moderator has set. */
export function keepEditedFields(stored: ShopRecord, imported: ShopRecord): ShopRecord {
  const { edited_fields } = stored;
  return copyFields(stored, { ...imported, edited_fields }, edited_fields);
}
