import { isDeepStrictEqual } from "node:util";
import { ApiError } from "../../domain/errors.ts";
import { requireValidPhone } from "../../domain/phone.ts";
import type { ShopWithStatus, StoredShop } from "../shops/recordRepository.ts";
import { editedFieldSchema, type EditedField } from "../shops/schemas.ts";
import type { SuggestionRow } from "./repository.ts";
import type { ShopChanges, ShopFields } from "./schemas.ts";

const NEW_SHOP_DEFAULTS = { address: null, phone: null, hours: null, is_closed: false };

/** Checks the rules between fields, and returns `changes` with its phone in E.164. */
export function normalizeChanges(changes: ShopChanges): ShopChanges {
  if ((changes.lat === undefined) !== (changes.lng === undefined))
    throw new ApiError("invalid_value", "lat and lng go together");
  if (!changes.phone) return changes;
  return { ...changes, phone: requireValidPhone(changes.phone).number };
}

export function toNewShopFields(changes: ShopChanges): ShopFields {
  const { name, type, lat, lng, is_closed } = changes;
  if (!name || !type || lat === undefined || lng === undefined || is_closed)
    throw new ApiError(
      "invalid_value",
      "a new shop needs name, type, lat and lng, and is not closed",
    );
  return { ...NEW_SHOP_DEFAULTS, ...changes, name, type, lat, lng };
}

export function toShopFields(shop: StoredShop & Partial<ShopWithStatus>): ShopFields {
  const { name, type, lat, lng, address, phone, hours, status } = shop;
  return { name, type, lat, lng, address, phone, hours, is_closed: status === "closed" };
}

/** The part of `changes` that differs from `fields`. `lat` and `lng` stay together. */
export function omitUnchanged(changes: ShopChanges, fields: ShopFields): ShopChanges {
  const isChanged = (key: keyof ShopFields): boolean =>
    !isDeepStrictEqual(changes[key], fields[key]);
  const keys = (Object.keys(changes) as (keyof ShopFields)[]).filter((key) =>
    key === "lat" || key === "lng" ? isChanged("lat") || isChanged("lng") : isChanged(key),
  );
  return Object.fromEntries(keys.map((key) => [key, changes[key]]));
}

export function isEmpty(changes: ShopChanges): boolean {
  return Object.keys(changes).length === 0;
}

/** The part of `changes` that differs from `shop`. Throws when there is none. */
export function requireDifferences(changes: ShopChanges, shop: ShopWithStatus): ShopChanges {
  const differences = omitUnchanged(changes, toShopFields(shop));
  if (isEmpty(differences)) throw new ApiError("shop_unchanged", "no field differs from the shop");
  return differences;
}

export function listEditedFields(changes: ShopChanges): EditedField[] {
  return editedFieldSchema.options.filter(
    (field) => changes[field === "position" ? "lat" : field] !== undefined,
  );
}

/** The id of the shop that the suggestion changes or creates. */
export function getShopId(suggestion: SuggestionRow): string {
  return suggestion.shop_id ?? suggestion.id;
}

/** Whether the suggestion is applied, and no later edit has changed what it set. */
export function isInEffect(suggestion: SuggestionRow, shop: ShopWithStatus | undefined): boolean {
  const { state, shop_id, applied_changes } = suggestion;
  if (state !== "applied" || !applied_changes || !shop) return false;
  const expected = shop_id ? applied_changes : toNewShopFields(applied_changes);
  return isEmpty(omitUnchanged(expected, toShopFields(shop)));
}
