import fs from "node:fs/promises";
import path from "node:path";
import { getStoredFilePath } from "../../src/adapters/diskPhotoStorage.ts";
import { getPhotoFileName, getThumbnailFileName } from "../../src/features/photos/photoFiles.ts";
import { getCyclicItem } from "../collections.ts";
import type { Illustration } from "../illustrations/loadIllustrations.ts";
import type { DemoOrder } from "./createOrders.ts";
import type { DemoWorker } from "./createPeople.ts";
import { JOBS } from "./jobTexts.ts";
import { Random } from "./random.ts";

const WORK_PHOTO_COUNTS = [4, 0, 2, 1, 0, 3];
/** Steps over the colour variants of a scene, so that a worker's photos show different jobs. */
const SCENE_STRIDE = 3;

export interface DemoPhotos {
  illustrationsByPhotoId: Map<string, Illustration>;
  portraitIdsByWorkerId: Map<string, string>;
  workPhotos: { id: string; workerId: string }[];
}

export function createPhotos(
  illustrations: Illustration[],
  workers: DemoWorker[],
  orders: DemoOrder[],
): DemoPhotos {
  const random = new Random("photos");
  const photos: DemoPhotos = {
    illustrationsByPhotoId: new Map(),
    portraitIdsByWorkerId: new Map(),
    workPhotos: [],
  };

  const portraits = illustrations.filter(({ subject }) => subject === "portrait");
  for (const [index, worker] of workers.filter(({ hasPortrait }) => hasPortrait).entries()) {
    const photoId = random.createPhotoId();
    photos.portraitIdsByWorkerId.set(worker.id, photoId);
    photos.illustrationsByPhotoId.set(photoId, getCyclicItem(portraits, index));
  }

  for (const { review, trade, jobIndex } of orders) {
    if (!review) continue;
    const variants = illustrations.filter(
      ({ subject, sceneIndex }) =>
        subject === trade && sceneIndex === jobIndex % JOBS[trade].length,
    );
    photos.illustrationsByPhotoId.set(review.photoId, random.pickItem(variants));
  }

  for (const [index, worker] of workers.entries()) {
    const scenes = illustrations.filter(({ subject }) => subject === worker.trades[0]);
    for (
      let photoIndex = 0;
      photoIndex < getCyclicItem(WORK_PHOTO_COUNTS, index);
      photoIndex += 1
    ) {
      const id = random.createPhotoId();
      photos.workPhotos.push({ id, workerId: worker.id });
      photos.illustrationsByPhotoId.set(
        id,
        getCyclicItem(scenes, index + photoIndex * SCENE_STRIDE),
      );
    }
  }
  return photos;
}

/**
 * Replaces the contents of `photoDirectory`. Thousands of photos share about a hundred
 * illustrations, so each repeat is a hard link to the first file.
 */
export async function writePhotoFiles(photoDirectory: string, photos: DemoPhotos): Promise<void> {
  const files = [...photos.illustrationsByPhotoId].flatMap(([photoId, { photo, thumbnail }]) => [
    { filePath: getStoredFilePath(photoDirectory, getPhotoFileName(photoId)), content: photo },
    {
      filePath: getStoredFilePath(photoDirectory, getThumbnailFileName(photoId)),
      content: thumbnail,
    },
  ]);
  const originalPaths = new Map(files.map(({ content, filePath }) => [content, filePath]));
  const directories = new Set(files.map(({ filePath }) => path.dirname(filePath)));

  await fs.rm(photoDirectory, { recursive: true, force: true });
  await Promise.all([...directories].map((directory) => fs.mkdir(directory, { recursive: true })));
  for (const [content, filePath] of originalPaths) await fs.writeFile(filePath, content);
  await Promise.all(
    files.map(async ({ content, filePath }) => {
      const originalPath = originalPaths.get(content) ?? filePath;
      if (originalPath !== filePath) await fs.link(originalPath, filePath);
    }),
  );
}
