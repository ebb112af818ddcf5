export interface Page<Item> {
  items: Item[];
  next_page: number | null;
}

export const infiniteQueryOptions = {
  initialPageParam: 1,
  getNextPageParam: (page: Page<unknown>): number | null => page.next_page,
};
