import { api, type HideInput } from "@/api/generated/endpoints";
import { removeCachedItems } from "@/store/removeCachedItems";
import type { AppThunk } from "@/store/rootReducer";
import { getTargetKey } from "./targets";

function listRemovals({ target_type: type, target_id: id }: HideInput): AppThunk<() => void>[] {
  const isTarget = (item: { id: string }) => item.id === id;
  switch (type) {
    case "worker":
      return [
        removeCachedItems("searchWorkersPages", isTarget),
        removeCachedItems("listSavedWorkersPages", isTarget),
      ];
    case "shop":
      return [removeCachedItems("listShopsPages", isTarget)];
    case "review_author":
      return [removeCachedItems("listWorkerReviewsPages", (review) => review.author?.id === id)];
  }
}

/** Updates the cached lists first. Resolves to the request's failure, if any, after restoring them. */
export function createHide(hideInput: HideInput): AppThunk<Promise<unknown>> {
  return async (dispatch) => {
    const restorers = listRemovals(hideInput).map((removal) => dispatch(removal));
    const { error } = await dispatch(
      api.endpoints.createHide.initiate({ hideInput }, { track: false }),
    );
    if (error) restorers.forEach((restore) => restore());
    return error;
  };
}

/** Updates the Hidden list first. Resolves to the request's failure, if any, after restoring it. */
export function deleteHide(hideInput: HideInput): AppThunk<Promise<unknown>> {
  const { target_type: targetType, target_id: targetId } = hideInput;
  return async (dispatch) => {
    const restore = dispatch(
      removeCachedItems("listHidesPages", (hide) => getTargetKey(hide) === getTargetKey(hideInput)),
    );
    const { error } = await dispatch(
      api.endpoints.deleteHide.initiate({ targetType, targetId }, { track: false }),
    );
    if (error) restore();
    return error;
  };
}
