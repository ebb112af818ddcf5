import { api, type HideInput } from "../../api/generated/endpoints";
import type { AppThunk } from "../../store/rootReducer";
import { removeCachedItems } from "./removeCachedItems";
import { getTargetKey } from "./targets";

function listRemovals({ target_type: type, target_id: id }: HideInput): AppThunk<() => void>[] {
  const isTarget = (item: { id: string }) => item.id === id;
  switch (type) {
    case "worker":
      return [
        removeCachedItems("workerPages", isTarget),
        removeCachedItems("savedWorkerPages", isTarget),
      ];
    case "shop":
      return [removeCachedItems("shopPages", isTarget)];
    case "review_author":
      return [removeCachedItems("reviewPages", (review) => review.author?.id === id)];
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
      removeCachedItems("hidePages", (hide) => getTargetKey(hide) === getTargetKey(hideInput)),
    );
    const { error } = await dispatch(
      api.endpoints.deleteHide.initiate({ targetType, targetId }, { track: false }),
    );
    if (error) restore();
    return error;
  };
}
