import { useTranslation } from "react-i18next";
import { describeFailure } from "@/api/describeFailure";
import { useShowToast } from "@/hooks/ToastProvider";
import { buildRetryAction, useFeedback } from "@/hooks/useFeedback";
import { useAppDispatch } from "@/store/hooks";
import { createHide, deleteHide } from "./hideThunks";
import type { HideTarget } from "./targets";

interface HideActions {
  hideTarget(target: HideTarget): Promise<void>;
  unhideTarget(target: HideTarget): Promise<void>;
}

/** The actions use no component state, so they and Undo keep working after the caller unmounts. */
export function useHideActions(): HideActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useShowToast();
  const { showSuccess } = useFeedback();

  async function unhideTarget(target: HideTarget): Promise<void> {
    const name = target.display_name;
    const error = await dispatch(deleteHide(target));
    if (!error) return showSuccess(t("moderation.hide.restored", { name }));
    showToast({
      message: t("moderation.hide.restoreFailed", { name, reason: describeFailure(t, error) }),
      action: buildRetryAction(t, error, () => unhideTarget(target)),
    });
  }

  async function hideTarget(target: HideTarget): Promise<void> {
    const { display_name: name, ...hideInput } = target;
    const request = dispatch(createHide(hideInput));
    let isUndone = false;
    showSuccess(t(`moderation.hide.done.${target.target_type}`, { name }), {
      label: t("moderation.undo"),
      async onPress() {
        isUndone = true;
        // Sent any earlier, the deletion could reach the server before the creation. It is also
        // sent after a failure, because only the response may have been lost.
        await request;
        await unhideTarget(target);
      },
    });

    const error = await request;
    if (!error || isUndone) return;
    showToast({
      message: t("moderation.hide.failed", { name, reason: describeFailure(t, error) }),
      action: buildRetryAction(t, error, () => hideTarget(target)),
    });
  }

  return { hideTarget, unhideTarget };
}
