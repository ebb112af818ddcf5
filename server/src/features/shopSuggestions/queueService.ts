import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { buildPage, getPageBounds } from "../../domain/paging.ts";
import { selectEnabledCities } from "../places/repository.ts";
import {
  selectShopsByIds,
  selectShopsNear,
  type ShopWithStatus,
} from "../shops/recordRepository.ts";
import {
  getShopId,
  isEmpty,
  isInEffect,
  omitUnchanged,
  toNewShopFields,
  toShopFields,
} from "./changes.ts";
import { DUPLICATE_RADIUS_METRES, findDuplicate } from "./duplicates.ts";
import {
  countOpenSuggestions,
  selectDecidedSuggestions,
  selectOpenSuggestions,
  type SuggestionRow,
} from "./repository.ts";
import type { QueueItem, QueuePage, ShopFields } from "./schemas.ts";

async function selectPageRows(
  database: Database,
  page: number,
  openCount: number,
): Promise<SuggestionRow[]> {
  const { limit, offset } = getPageBounds(page);
  const openRows =
    offset < openCount ? await selectOpenSuggestions(database, { limit, offset }) : [];
  if (openRows.length === limit) return openRows;
  const decidedBounds = { limit: limit - openRows.length, offset: Math.max(0, offset - openCount) };
  return [...openRows, ...(await selectDecidedSuggestions(database, decidedBounds))];
}

function canApply(row: SuggestionRow, shop: ShopWithStatus | undefined): boolean {
  if (row.state !== "open") return false;
  if (!row.shop_id) return true;
  return shop?.status === "visible" && !isEmpty(omitUnchanged(row.changes, toShopFields(shop)));
}

function toQueueItem(row: SuggestionRow, shop: ShopWithStatus | undefined): QueueItem {
  const previousShop = row.shop_id ? (row.previous_shop ?? shop) : undefined;
  return {
    ...row,
    changes: row.applied_changes ?? row.changes,
    previous: previousShop ? toShopFields(previousShop) : null,
    duplicate: null,
    can_apply: canApply(row, shop),
    can_undo: row.state === "rejected" || isInEffect(row, shop),
  };
}

/** The shop as the suggestion would leave it, if that could duplicate another one. */
function getFieldsToCompare({ can_apply, changes, previous }: QueueItem): ShopFields | null {
  if (!can_apply) return null;
  if (!previous) return toNewShopFields(changes);
  return changes.name || changes.lat !== undefined ? { ...previous, ...changes } : null;
}

async function addDuplicates(database: Database, items: QueueItem[]): Promise<QueueItem[]> {
  const points = items.map(getFieldsToCompare).filter((fields) => fields !== null);
  if (points.length === 0) return items;

  const cityIds = (await selectEnabledCities(database)).map((city) => city.id);
  const shops = await selectShopsNear(database, cityIds, points, DUPLICATE_RADIUS_METRES / 1000);
  return items.map((item) => {
    const fields = getFieldsToCompare(item);
    const otherShops = shops.filter((shop) => shop.id !== item.shop_id);
    return { ...item, duplicate: fields && findDuplicate(fields, otherShops) };
  });
}

export async function listSuggestions({ pool }: Context, page: number): Promise<QueuePage> {
  const openCount = await countOpenSuggestions(pool);
  const rows = await selectPageRows(pool, page, openCount);
  const shops = await selectShopsByIds(pool, rows.map(getShopId));
  const shopsById = new Map(shops.map((shop) => [shop.id, shop]));
  const items = rows.map((row) => toQueueItem(row, shopsById.get(getShopId(row))));
  return { ...buildPage(await addDuplicates(pool, items), page), open_count: openCount };
}
