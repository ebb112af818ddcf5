import { LRUCache } from "lru-cache";
import { defineServerState, type Context } from "../../context.ts";
import { ApiError } from "../../domain/errors.ts";
import { HOUR_MS } from "../../domain/time.ts";
import { resizePhoto, type ImageSize } from "./encodePhoto.ts";
import { getPhotoFileName, getPhotoIdFromFileName, getThumbnailFileName } from "./photoFiles.ts";
import { selectPhotoState } from "./repository.ts";
import type { PhotoSize } from "./schemas.ts";
import { readStoredFile } from "./storageService.ts";

const MAX_CACHE_BYTES = 64 * 1024 * 1024;

/** `maxBytes` keeps the first screen of a result list, and of a profile, under 80 KB. */
export const PHOTO_SIZES: Record<PhotoSize, ImageSize & { getSourceName(id: string): string }> = {
  avatar: { width: 144, height: 144, maxBytes: 2500, getSourceName: getThumbnailFileName },
  card: { width: 192, height: 136, maxBytes: 3000, getSourceName: getThumbnailFileName },
  tile: { width: 192, height: 192, maxBytes: 4000, getSourceName: getThumbnailFileName },
  cover: { width: 720, height: 420, maxBytes: 16_000, getSourceName: getPhotoFileName },
};

// Sizes are derived on demand and never stored, so they need no migration, backup or erasure.
const getResizedPhotoCache = defineServerState(
  (context) =>
    new LRUCache<string, Buffer, { id: string; size: PhotoSize }>({
      maxSize: MAX_CACHE_BYTES,
      sizeCalculation: (content) => content.length,
      ttl: HOUR_MS,
      ttlAutopurge: true,
      async fetchMethod(_key, _staleContent, { context: { id, size } }) {
        const source = await readStoredFile(context, PHOTO_SIZES[size].getSourceName(id));
        return resizePhoto(source, PHOTO_SIZES[size]);
      },
    }),
);

/** The id of the photo that `fileName` belongs to. Throws unless that photo may be served. */
async function requireServedPhotoId({ pool }: Context, fileName: string): Promise<string> {
  const id = getPhotoIdFromFileName(fileName);
  const state = id && (await selectPhotoState(pool, id));
  if (!id || (state !== "uploaded" && state !== "attached")) {
    throw new ApiError("not_found", "photo not found");
  }
  return id;
}

export async function readPhotoFile(context: Context, fileName: string): Promise<Buffer> {
  await requireServedPhotoId(context, fileName);
  return readStoredFile(context, fileName);
}

/** `fileName` is that of the photo or of its thumbnail. */
export async function readResizedPhoto(
  context: Context,
  fileName: string,
  size: PhotoSize,
): Promise<Buffer> {
  const id = await requireServedPhotoId(context, fileName);
  return getResizedPhotoCache(context).forceFetch(`${id}:${size}`, { context: { id, size } });
}
