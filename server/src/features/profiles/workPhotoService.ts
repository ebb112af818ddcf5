import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { ApiError } from "../../domain/errors.ts";
import { lockAccount } from "../account/repository.ts";
import { getPhotoUrl } from "../photos/photoFiles.ts";
import { discardPhotos, selectWorkPhotoIds, selectWorkPhotos } from "../photos/repository.ts";
import { attachPhoto, storeLivePhoto } from "../photos/uploadService.ts";
import { markProfileEdited } from "../workers/profileStatus.ts";
import { selectWorkerProfile } from "../workers/repository.ts";
import { MAX_WORK_PHOTO_COUNT, type WorkPhoto } from "./schemas.ts";

function toWorkPhoto(id: string): WorkPhoto {
  return { id, photo_url: getPhotoUrl(id) };
}

export async function listWorkPhotos(database: Database, workerId: string): Promise<WorkPhoto[]> {
  return (await selectWorkPhotoIds(database, workerId)).map(toWorkPhoto);
}

/** The photo that an earlier attempt stored for `capturedAt`. Otherwise checks that one more fits. */
async function findRepeatedPhoto(
  database: Database,
  workerId: string,
  capturedAt: Date,
): Promise<WorkPhoto | null> {
  const profile = await selectWorkerProfile(database, workerId);
  if (!profile) throw new ApiError("not_found", "worker profile not found");
  if (profile.status === "suspended") throw new ApiError("forbidden", "profile is suspended");

  const photos = await selectWorkPhotos(database, workerId);
  const repeated = photos.find((photo) => photo.captured_at.getTime() === capturedAt.getTime());
  if (repeated) return toWorkPhoto(repeated.id);
  if (photos.length >= MAX_WORK_PHOTO_COUNT) {
    throw new ApiError("work_photo_limit_reached", `the limit is ${MAX_WORK_PHOTO_COUNT} photos`);
  }
  return null;
}

/** The same `capturedAt` posted again returns the stored photo, so a retry adds no copy. */
export async function addWorkPhoto(
  context: Context,
  workerId: string,
  { photo, capturedAt }: { photo: Buffer; capturedAt: Date },
): Promise<{ photo_url: string }> {
  const repeatedPhoto = await findRepeatedPhoto(context.pool, workerId, capturedAt);
  if (repeatedPhoto) return repeatedPhoto;

  const ownership = { ownerId: workerId, purpose: "work" } as const;
  const upload = await storeLivePhoto(context, photo, { ...ownership, capturedAt });
  return runInTransaction(context.pool, async (transaction) => {
    await lockAccount(transaction, workerId);
    // A concurrent request may have finished during the upload. The purge job removes an unused one.
    const concurrentPhoto = await findRepeatedPhoto(transaction, workerId, capturedAt);
    if (concurrentPhoto) return concurrentPhoto;

    await markProfileEdited(transaction, workerId);
    return toWorkPhoto(await attachPhoto(transaction, upload.photo_url, ownership));
  });
}

export async function deleteWorkPhoto(
  { pool }: Context,
  workerId: string,
  photoId: string,
): Promise<void> {
  await runInTransaction(pool, async (transaction) => {
    await lockAccount(transaction, workerId);
    const photoIds = await selectWorkPhotoIds(transaction, workerId);
    if (!photoIds.includes(photoId)) return;
    await markProfileEdited(transaction, workerId);
    await discardPhotos(transaction, [photoId]);
  });
}
