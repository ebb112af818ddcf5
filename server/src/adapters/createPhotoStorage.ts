import { createDiskPhotoStorage } from "./diskPhotoStorage.ts";
import type { PhotoStorage } from "./photoStorage.ts";
import { createS3PhotoStorage, type S3Options } from "./s3PhotoStorage.ts";

export type PhotoStorageOptions = { directory: string } | S3Options;

export function createPhotoStorage(options: PhotoStorageOptions): PhotoStorage {
  return "directory" in options
    ? createDiskPhotoStorage(options.directory)
    : createS3PhotoStorage(options);
}
