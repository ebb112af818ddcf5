import { z } from "zod";
import { createQueryNumberSchema } from "./schemas.ts";

export const PAGE_SIZE = 20;
const MAX_PAGE = 500;

export interface Page<Item> {
  items: Item[];
  next_page: number | null;
}

export const pageQuerySchema = z.object({
  page: createQueryNumberSchema(z.int().min(1).max(MAX_PAGE)).default(1),
});

export function createPageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next_page: z.ZodNullable<z.ZodInt> }> {
  return z.object({ items: z.array(item), next_page: z.int().nullable() });
}

/** `:limit` and `:offset` for a page. The one extra row shows whether a next page exists. */
export function getPageBounds(page: number): { limit: number; offset: number } {
  return { limit: PAGE_SIZE + 1, offset: (page - 1) * PAGE_SIZE };
}

/** Whether `rows`, selected with `getPageBounds`, reach into the next page. */
export function isPageFull(rows: unknown[]): boolean {
  return rows.length > PAGE_SIZE;
}

/** Builds a page from rows that were selected with `getPageBounds(page)`. */
export function buildPage<Item>(rows: Item[], page: number, maxPage = MAX_PAGE): Page<Item> {
  const hasNextPage = isPageFull(rows) && page < maxPage;
  return { items: rows.slice(0, PAGE_SIZE), next_page: hasNextPage ? page + 1 : null };
}
