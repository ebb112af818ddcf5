export interface Page<Item> {
  items: Item[];
  next_page: number | null;
}

export const infiniteQueryOptions = {
  initialPageParam: 1,
  getNextPageParam: (page: Page<unknown>): number | null => page.next_page,
};

interface PagedData {
  pages: Page<unknown>[];
  pageParams: number[];
}

/** Whether cached `data` belongs to an infinite query. */
export function isPagedData(data: unknown): data is PagedData {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

export function isEmptyList(data: unknown): boolean {
  return isPagedData(data) && data.pages.every((page) => page.items.length === 0);
}
