import type { PhotoStorage } from "../src/adapters/photoStorage.ts";
import { addMilliseconds } from "../src/domain/time.ts";
import { getPhotoIdFromFileName } from "../src/features/photos/photoFiles.ts";

/** A Monday, 12:00 in Tashkent. */
const TEST_START_TIME = new Date("2027-02-08T07:00:00Z");

export function createFakeClock() {
  let time = TEST_START_TIME;
  return {
    now: () => time,
    setTime(newTime: Date) {
      time = newTime;
    },
    advanceBy(milliseconds: number) {
      time = addMilliseconds(time, milliseconds);
    },
  };
}

export function createMemoryPhotoStorage() {
  const files = new Map<string, Buffer>();
  const storage: PhotoStorage = {
    writeFile: async (fileName, content) => void files.set(fileName, content),
    readFile: async (fileName) => files.get(fileName) ?? null,
    listFileNames: async () => [...files.keys()],
    deleteFile: async (fileName) => void files.delete(fileName),
  };
  /** Leaves out the files of the deletion log. */
  const countPhotoFiles = () => [...files.keys()].filter(getPhotoIdFromFileName).length;
  return { ...storage, files, countPhotoFiles };
}
