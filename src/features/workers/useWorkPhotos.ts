import { useTranslation } from "react-i18next";
import {
  useDeleteWorkPhotoMutation,
  useListWorkPhotosQuery,
  type WorkPhoto,
} from "@/api/generated/endpoints";
import { getLoadState, type LoadState } from "@/hooks/getLoadState";
import { useFeedback } from "@/hooks/useFeedback";

interface WorkPhotos {
  photos: WorkPhoto[] | undefined;
  maxCount: number | undefined;
  loadState: LoadState;
  deletePhoto(id: string): Promise<void>;
}

export function useWorkPhotos(): WorkPhotos {
  const { t } = useTranslation();
  const { showSuccess, showFailure } = useFeedback();
  const query = useListWorkPhotosQuery();
  const [deleteWorkPhoto] = useDeleteWorkPhotoMutation();

  async function deletePhoto(id: string): Promise<void> {
    const { error } = await deleteWorkPhoto({ id });
    if (error) showFailure(error, () => deletePhoto(id));
    else showSuccess(t("profile.workPhotos.deleted"));
  }

  return {
    photos: query.data?.items,
    maxCount: query.data?.max_count,
    loadState: getLoadState(query),
    deletePhoto,
  };
}
