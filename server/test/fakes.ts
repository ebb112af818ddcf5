import type { PhotoStorage } from "../src/adapters/photoStorage.ts";
import { addMilliseconds } from "../src/domain/time.ts";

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

export function createMemoryPhotoStorage(): PhotoStorage & { files: Map<string, Buffer> } {
  const files = new Map<string, Buffer>();
  return {
    files,
    writeFile: async (fileName, content) => void files.set(fileName, content),
    readFile: async (fileName) => files.get(fileName) ?? null,
    listFileNames: async () => [...files.keys()],
    deleteFile: async (fileName) => void files.delete(fileName),
  };
}
