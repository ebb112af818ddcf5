import type { PhotoStorage } from "../../adapters/photoStorage.ts";
import type { Database } from "../../database/queries.ts";
import { selectAllPhotos } from "./backupRepository.ts";
import { getPhotoFileName, getPhotoIdFromFileName, getThumbnailFileName } from "./photoFiles.ts";
import { discardPhotos } from "./repository.ts";

export interface Reconciliation {
  orphanFileCount: number;
  /** Photos that a profile or review uses, and that lack a file. */
  missingPhotoIds: string[];
}

/**
 * Deletes the photo files that have no row, and discards the uploads whose files were never written.
 * Returns null, and changes nothing, when no file has a row: that is the wrong database.
 */
export async function reconcilePhotos(
  database: Database,
  photoStorage: PhotoStorage,
): Promise<Reconciliation | null> {
  // Files are listed first: a row precedes its files, so a concurrent upload is never an orphan.
  const fileNames = new Set((await photoStorage.listFileNames()).filter(getPhotoIdFromFileName));
  const photos = await selectAllPhotos(database);
  const photoIds = new Set<string | null>(photos.map((photo) => photo.id));

  const orphanNames = [...fileNames].filter((name) => !photoIds.has(getPhotoIdFromFileName(name)));
  if (fileNames.size > 0 && orphanNames.length === fileNames.size) return null;
  for (const fileName of orphanNames) await photoStorage.deleteFile(fileName);

  const incompletePhotos = photos.filter(
    ({ id }) => !fileNames.has(getPhotoFileName(id)) || !fileNames.has(getThumbnailFileName(id)),
  );
  const selectIds = (...states: string[]): string[] =>
    incompletePhotos.filter(({ state }) => states.includes(state)).map(({ id }) => id);
  await discardPhotos(database, selectIds("uploaded"));
  return {
    orphanFileCount: orphanNames.length,
    missingPhotoIds: selectIds("attached", "withheld"),
  };
}
