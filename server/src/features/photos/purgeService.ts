import type { Context } from "../../context.ts";
import { addMilliseconds, DAY_MS } from "../../domain/time.ts";
import { isPurgePaused } from "./backupRepository.ts";
import { deletePhoto, discardUnusedPhotos, selectDiscardedPhotoIds } from "./repository.ts";
import { deletePhotoFiles } from "./storageService.ts";

const UNUSED_PHOTO_LIFETIME_MS = DAY_MS;

/** A row outlives its files, so a removal that fails is retried by the next call. */
export async function purgePhotos(context: Context, signal?: AbortSignal): Promise<void> {
  const { pool, clock, logger } = context;
  await discardUnusedPhotos(pool, addMilliseconds(clock.now(), -UNUSED_PHOTO_LIFETIME_MS));
  const ids = await selectDiscardedPhotoIds(pool);
  // Checked second: the dump of a backup that starts later has these photos as discarded too.
  if (ids.length > 0 && (await isPurgePaused(pool))) return;
  for (const id of ids) {
    if (signal?.aborted) return;
    try {
      await deletePhotoFiles(context, id);
      await deletePhoto(pool, id);
    } catch (error) {
      logger.error({ err: error }, "photo removal failed");
    }
  }
}
