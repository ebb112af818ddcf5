import { useEffect } from "react";
import { api } from "@/api/generated/endpoints";
import { useAppDispatch } from "@/store/hooks";
import { reviewDraftDeleted } from "@/store/reviewDraftsSlice";
import type { AppThunk } from "@/store/rootReducer";

function deleteObsoleteDrafts(): AppThunk {
  return async (dispatch, getState) => {
    for (const id of Object.keys(getState().reviewDrafts.byOrderId)) {
      const { data: order, isSuccess } = await dispatch(
        api.endpoints.getOrder.initiate({ id }, { subscribe: false, forceRefetch: true }),
      );
      if (isSuccess && order.review_deadline === null) dispatch(reviewDraftDeleted(id));
    }
  };
}

/**
 * Deletes, at launch, the drafts of orders that can no longer be reviewed: the review was published
 * and its response lost, the deadline has passed, or the worker is deleted.
 */
export function useReviewDraftCleanup(): void {
  const dispatch = useAppDispatch();
  useEffect(() => void dispatch(deleteObsoleteDrafts()), [dispatch]);
}
