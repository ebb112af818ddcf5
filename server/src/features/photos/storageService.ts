import type { Context } from "../../context.ts";
import { ApiError } from "../../domain/errors.ts";
import { getPhotoFileName, getThumbnailFileName } from "./photoFiles.ts";
import type { EncodedPhoto } from "./encodePhoto.ts";

function throwStorageError(cause: unknown): never {
  throw new ApiError("photo_storage_unavailable", "photo storage unavailable", { cause });
}

export async function writePhotoFiles(
  { photoStorage }: Context,
  id: string,
  { photo, thumbnail }: EncodedPhoto,
): Promise<void> {
  await Promise.all([
    photoStorage.writeFile(getPhotoFileName(id), photo),
    photoStorage.writeFile(getThumbnailFileName(id), thumbnail),
  ]).catch(throwStorageError);
}

export async function readStoredFile({ photoStorage }: Context, fileName: string): Promise<Buffer> {
  const content = await photoStorage.readFile(fileName).catch(throwStorageError);
  if (!content) throw new ApiError("not_found", "photo not found");
  return content;
}

export async function deletePhotoFiles({ photoStorage }: Context, id: string): Promise<void> {
  await photoStorage.deleteFile(getPhotoFileName(id));
  await photoStorage.deleteFile(getThumbnailFileName(id));
}
