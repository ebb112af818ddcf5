import type { Context } from "../../context.ts";
import { ApiError } from "../../domain/errors.ts";
import { lockAccount } from "../account/repository.ts";
import { getPhotoFileName, getPhotoIdFromUrl, getThumbnailFileName } from "../photos/photoFiles.ts";
import { updatePhotoState } from "../photos/repository.ts";
import { storePhoto } from "../photos/service.ts";

/** `storePhoto` that leaves nothing behind when the owner's account is deleted during the upload. */
export async function storeAccountPhoto(
  context: Context,
  upload: Buffer,
  details: Parameters<typeof storePhoto>[2],
): Promise<{ photo_url: string }> {
  const stored = await storePhoto(context, upload, details);
  try {
    await lockAccount(context.pool, details.ownerId);
    return stored;
  } catch (error) {
    const photoId = getPhotoIdFromUrl(stored.photo_url);
    if (error instanceof ApiError && photoId) await removePhoto(context, photoId);
    throw error;
  }
}

/** The deletion may have purged the row before the files were written, so they are removed here. */
async function removePhoto({ pool, photoStorage }: Context, photoId: string): Promise<void> {
  await updatePhotoState(pool, photoId, "discarded");
  await photoStorage.deleteFile(getPhotoFileName(photoId));
  await photoStorage.deleteFile(getThumbnailFileName(photoId));
}
