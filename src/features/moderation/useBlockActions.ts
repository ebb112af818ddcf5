import { useTranslation } from "react-i18next";
import { api, type UserName } from "@/api/generated/endpoints";
import { useFeedback } from "@/hooks/useFeedback";
import { useAppDispatch } from "@/store/hooks";
import { removeCachedItems } from "@/store/removeCachedItems";

interface BlockActions {
  blockUser(user: UserName): Promise<void>;
  unblockUser(user: UserName): Promise<void>;
}

export function useBlockActions(): BlockActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess, showFailure } = useFeedback();

  async function blockUser(user: UserName): Promise<void> {
    const { id, display_name: name } = user;
    const { error } = await dispatch(
      api.endpoints.createBlock.initiate({ blockInput: { user_id: id } }, { track: false }),
    );
    if (error) showFailure(error, () => blockUser(user));
    else showSuccess(t("moderation.block.done", { name }));
  }

  async function unblockUser(user: UserName): Promise<void> {
    const { id, display_name: name } = user;
    const restore = dispatch(removeCachedItems("listBlocksPages", (block) => block.user_id === id));
    const { error } = await dispatch(
      api.endpoints.deleteBlock.initiate({ userId: id }, { track: false }),
    );
    if (!error) return showSuccess(t("moderation.block.lifted", { name }));
    restore();
    showFailure(error, () => unblockUser(user));
  }

  return { blockUser, unblockUser };
}
