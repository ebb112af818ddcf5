import { randomBytes } from "node:crypto";
import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { ApiError } from "../../domain/errors.ts";
import { MINUTE_MS } from "../../domain/time.ts";
import { lockAccount } from "../account/repository.ts";
import { encodePhoto } from "./encodePhoto.ts";
import { getPhotoIdFromUrl, getPhotoUrl } from "./photoFiles.ts";
import {
  insertPhoto,
  markPhotoAttached,
  updatePhotoState,
  type PhotoOwnership,
} from "./repository.ts";
import { deletePhotoFiles, writePhotoFiles } from "./storageService.ts";

const MAX_CAPTURE_AGE_MS = 10 * MINUTE_MS;
const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;

/**
 * Removes the photo and throws when its owner's account was deleted during the upload. That
 * deletion may have purged the row before the files were written, so the purge job is not enough.
 */
async function requireOwnerAccount(
  context: Context,
  photoId: string,
  ownerId: string,
): Promise<void> {
  try {
    await lockAccount(context.pool, ownerId);
  } catch (error) {
    if (error instanceof ApiError) {
      await updatePhotoState(context.pool, photoId, "discarded");
      await deletePhotoFiles(context, photoId);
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
  const files = await encodePhoto(upload);
  const id = randomBytes(16).toString("hex");
  await insertPhoto(context.pool, { id, ...details, now: context.clock.now() });
  await writePhotoFiles(context, id, files);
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
