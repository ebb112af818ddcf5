import { current } from "@reduxjs/toolkit";
import { pagedApi } from "@/api/generated/pagedEndpoints";
import type { Page } from "@/api/paging";
import type { AppThunk } from "./rootReducer";

type ListName = Extract<keyof typeof pagedApi.endpoints, `${string}Pages`>;

type ListItem<Name extends ListName> =
  (typeof pagedApi.endpoints)[Name]["Types"]["ResultType"]["items"][number];

/**
 * Removes the matching items from every cached copy of a paged list, and returns a function that
 * restores them. RTK Query's own undo would also revert a concurrent removal from the same page.
 */
export function removeCachedItems<Name extends ListName>(
  listName: Name,
  isMatch: (item: ListItem<Name>) => boolean,
): AppThunk<() => void> {
  return (dispatch, getState) => {
    const { selectCachedArgsForQuery, updateQueryData } = pagedApi.util;

    const restorers = selectCachedArgsForQuery<ListName>(getState(), listName).map((argument) => {
      function updatePages(update: (page: Page<ListItem<Name>>, pageIndex: number) => void): void {
        dispatch(
          updateQueryData<ListName>(listName, argument, ({ pages }) => pages.forEach(update)),
        );
      }

      const originalItemsByPage: ListItem<Name>[][] = [];
      updatePages((page) => {
        originalItemsByPage.push(current<Page<unknown>>(page).items as ListItem<Name>[]);
        if (page.items.some(isMatch)) page.items = page.items.filter((item) => !isMatch(item));
      });

      return () =>
        updatePages((page, pageIndex) => {
          // A refetch has already restored the items.
          if (page.items.some(isMatch)) return;
          originalItemsByPage[pageIndex]?.forEach((item, index) => {
            if (isMatch(item)) page.items.splice(index, 0, item);
          });
        });
    });
    return () => restorers.forEach((restore) => restore());
  };
}
