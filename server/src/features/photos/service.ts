import { randomBytes } from "node:crypto";
import type { PhotoStorage } from "../../adapters/photoStorage.ts";
import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { ApiError } from "../../domain/errors.ts";
import { addMilliseconds, DAY_MS, MINUTE_MS } from "../../domain/time.ts";
import { lockAccount } from "../account/repository.ts";
import { isPurgePaused } from "./backupRepository.ts";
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
  updatePhotoState,
  type PhotoOwnership,
} from "./repository.ts";

const UNUSED_PHOTO_LIFETIME_MS = DAY_MS;
const MAX_CAPTURE_AGE_MS = 10 * MINUTE_MS;
const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;

function throwStorageError(cause: unknown): never {
  throw new ApiError("photo_storage_unavailable", "photo storage unavailable", { cause });
}

async function deletePhotoFiles(photoStorage: PhotoStorage, id: string): Promise<void> {
  await photoStorage.deleteFile(getPhotoFileName(id));
  await photoStorage.deleteFile(getThumbnailFileName(id));
}

/**
 * Removes the photo and throws when its owner's account was deleted during the upload. That
 * deletion may have purged the row before the files were written, so the purge job is not enough.
 */
async function requireOwnerAccount(
  { pool, photoStorage }: Context,
  photoId: string,
  ownerId: string,
): Promise<void> {
  try {
    await lockAccount(pool, ownerId);
  } catch (error) {
    if (error instanceof ApiError) {
      await updatePhotoState(pool, photoId, "discarded");
      await deletePhotoFiles(photoStorage, photoId);
    }
    throw error;
  }
}

/** The row precedes the files, so the purge job finds whatever a failed upload leaves behind. */
export async function storePhoto(
  context: Context,
  upload: Buffer,
  details: PhotoOwnership & { capturedAt: Date | null },
): Promise<{ photo_url: string }> {
  const { pool, clock, photoStorage } = context;
  const { photo, thumbnail } = await encodePhoto(upload);
  const id = randomBytes(16).toString("hex");
  await insertPhoto(pool, { id, ...details, now: clock.now() });
  await Promise.all([
    photoStorage.writeFile(getPhotoFileName(id), photo),
    photoStorage.writeFile(getThumbnailFileName(id), thumbnail),
  ]).catch(throwStorageError);
  await requireOwnerAccount(context, id, details.ownerId);
  return { photo_url: getPhotoUrl(id) };
}

/** Stores a photo that must come straight from the camera. */
export function storeLivePhoto(
  context: Context,
  upload: Buffer,
  details: PhotoOwnership & { capturedAt: Date },
): Promise<{ photo_url: string }> {
  const ageMs = context.clock.now().getTime() - details.capturedAt.getTime();
  if (ageMs > MAX_CAPTURE_AGE_MS) {
    throw new ApiError("photo_stale", "captured_at is more than 10 minutes ago");
  }
  if (ageMs < -MAX_CLOCK_SKEW_MS) {
    throw new ApiError("photo_from_future", "captured_at is more than 2 minutes ahead");
  }
  return storePhoto(context, upload, details);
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

/** The id of the photo that `fileName` belongs to. Throws unless that photo may be served. */
export async function requireServedPhotoId({ pool }: Context, fileName: string): Promise<string> {
  const id = getPhotoIdFromFileName(fileName);
  const state = id && (await selectPhotoState(pool, id));
  if (!id || (state !== "uploaded" && state !== "attached")) {
    throw new ApiError("not_found", "photo not found");
  }
  return id;
}

export async function readStoredFile({ photoStorage }: Context, fileName: string): Promise<Buffer> {
  const content = await photoStorage.readFile(fileName).catch(throwStorageError);
  if (!content) throw new ApiError("not_found", "photo not found");
  return content;
}

export async function readPhotoFile(context: Context, fileName: string): Promise<Buffer> {
  await requireServedPhotoId(context, fileName);
  return readStoredFile(context, fileName);
}

/** A row outlives its files, so a removal that fails is retried by the next call. */
export async function purgePhotos(
  { pool, clock, photoStorage, logger }: Context,
  signal?: AbortSignal,
): Promise<void> {
  await discardUnusedPhotos(pool, addMilliseconds(clock.now(), -UNUSED_PHOTO_LIFETIME_MS));
  const ids = await selectDiscardedPhotoIds(pool);
  // Checked second: the dump of a backup that starts later has these photos as discarded too.
  if (ids.length > 0 && (await isPurgePaused(pool))) return;
  for (const id of ids) {
    if (signal?.aborted) return;
    try {
      await deletePhotoFiles(photoStorage, id);
      await deletePhoto(pool, id);
    } catch (error) {
      logger.error({ err: error }, "photo removal failed");
    }
  }
}
