import { randomBytes } from "node:crypto";
import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { ApiError } from "../../domain/errors.ts";
import { addMilliseconds, DAY_MS } from "../../domain/time.ts";
import { encodePhoto } from "./encodePhoto.ts";
import {
  getPhotoFileName,
  getPhotoIdFromFileName,
  getPhotoIdFromUrl,
  getPhotoUrl,
  getThumbnailFileName,
} from "./photoFiles.ts";
import {
  deletePhoto,
  discardUnusedPhotos,
  insertPhoto,
  markPhotoAttached,
  selectDiscardedPhotoIds,
  selectPhotoState,
  type PhotoOwnership,
} from "./repository.ts";

const UNUSED_PHOTO_LIFETIME_MS = DAY_MS;

function throwStorageError(cause: unknown): never {
  throw new ApiError("photo_storage_unavailable", "photo storage unavailable", { cause });
}

/** The row precedes the files, so the purge job finds whatever a failed upload leaves behind. */
export async function storePhoto(
  { pool, clock, photoStorage }: Context,
  upload: Buffer,
  details: PhotoOwnership & { capturedAt: Date | null },
): Promise<{ photo_url: string }> {
  const { photo, thumbnail } = await encodePhoto(upload);
  const id = randomBytes(16).toString("hex");
  await insertPhoto(pool, { id, ...details, now: clock.now() });
  await Promise.all([
    photoStorage.writeFile(getPhotoFileName(id), photo),
    photoStorage.writeFile(getThumbnailFileName(id), thumbnail),
  ]).catch(throwStorageError);
  return { photo_url: getPhotoUrl(id) };
}

/** Claims the owner's unused upload for one profile or review, and returns its id. */
export async function attachPhoto(
  transaction: Database,
  photoUrl: string,
  ownership: PhotoOwnership,
): Promise<string> {
  const id = getPhotoIdFromUrl(photoUrl);
  if (!id || !(await markPhotoAttached(transaction, id, ownership))) {
    throw new ApiError("photo_not_available", "photo_url is not an unused upload of this user");
  }
  return id;
}

export async function readPhotoFile(
  { pool, photoStorage }: Context,
  fileName: string,
): Promise<Buffer> {
  const id = getPhotoIdFromFileName(fileName);
  const state = id && (await selectPhotoState(pool, id));
  const isServed = state === "uploaded" || state === "attached";
  const content = isServed && (await photoStorage.readFile(fileName).catch(throwStorageError));
  if (!content) throw new ApiError("not_found", "photo not found");
  return content;
}

/** A row outlives its files, so a removal that fails is retried by the next call. */
export async function purgePhotos({ pool, clock, photoStorage, logger }: Context): Promise<void> {
  await discardUnusedPhotos(pool, addMilliseconds(clock.now(), -UNUSED_PHOTO_LIFETIME_MS));
  for (const id of await selectDiscardedPhotoIds(pool)) {
    try {
      await photoStorage.deleteFile(getPhotoFileName(id));
      await photoStorage.deleteFile(getThumbnailFileName(id));
      await deletePhoto(pool, id);
    } catch (error) {
      logger.error({ err: error }, "photo removal failed");
    }
  }
}
