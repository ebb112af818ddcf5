import type { Database } from "../../database/queries.ts";
import { requireServingCity } from "../places/service.ts";
import { copyFields } from "../shops/editedFields.ts";
import {
  lockShop,
  selectShopsByIds,
  updateShopStatus,
  upsertShops,
  type ShopWithStatus,
  type StoredShop,
} from "../shops/recordRepository.ts";
import { listEditedFields, toNewShopFields } from "./changes.ts";
import type { ShopChanges } from "./schemas.ts";

export async function lockShopWithStatus(
  transaction: Database,
  id: string,
): Promise<ShopWithStatus | undefined> {
  await lockShop(transaction, id);
  return (await selectShopsByIds(transaction, [id]))[0];
}

export async function addShop(
  transaction: Database,
  id: string,
  changes: ShopChanges,
  now: Date,
): Promise<void> {
  const fields = toNewShopFields(changes);
  const shop = {
    ...fields,
    id,
    place_ref: `suggestion:${id}`,
    city_id: (await requireServingCity(transaction, fields)).id,
    // An import may still fill what was left empty.
    edited_fields: listEditedFields(changes).filter(
      (field) => field === "position" || fields[field] !== null,
    ),
  };
  await upsertShops(transaction, [shop], now);
}

export async function changeShop(
  transaction: Database,
  shop: StoredShop,
  changes: ShopChanges,
  now: Date,
): Promise<void> {
  const changed = {
    ...shop,
    ...changes,
    edited_fields: [...new Set([...shop.edited_fields, ...listEditedFields(changes)])],
  };
  // A later suggestion to add the shop under its former name gets the duplicate warning.
  if (changes.name) changed.alt_names = [...new Set([...shop.alt_names, shop.name])];
  if (changes.lat !== undefined) {
    changed.city_id = (await requireServingCity(transaction, changed)).id;
    changed.district_id = null;
    changed.near_street = null;
  }
  await upsertShops(transaction, [changed], now);
  if (changes.is_closed) await updateShopStatus(transaction, shop.id, "closed");
}

/** Reverts `changes` alone, and so keeps later edits of other fields. */
export async function revertShop(
  transaction: Database,
  { shop, previous }: { shop: StoredShop; previous: StoredShop },
  changes: ShopChanges,
  now: Date,
): Promise<void> {
  const fields = listEditedFields(changes);
  const edited_fields = shop.edited_fields.filter(
    (field) => !fields.includes(field) || previous.edited_fields.includes(field),
  );
  await upsertShops(transaction, [copyFields(previous, { ...shop, edited_fields }, fields)], now);
  if (changes.is_closed) await updateShopStatus(transaction, shop.id, "visible");
}
