import fs from "node:fs/promises";
import path from "node:path";
import type { PhotoStorage } from "./photoStorage.ts";

/** Files are in subdirectories named after their first two characters, to keep each small. */
export function getStoredFilePath(rootDirectory: string, fileName: string): string {
  return path.join(rootDirectory, fileName.slice(0, 2), fileName);
}

export function createDiskPhotoStorage(rootDirectory: string): PhotoStorage {
  const getPath = (fileName: string): string => getStoredFilePath(rootDirectory, fileName);

  return {
    async writeFile(fileName, content) {
      await fs.mkdir(path.dirname(getPath(fileName)), { recursive: true });
      await fs.writeFile(getPath(fileName), content, { flush: true });
    },
    async readFile(fileName) {
      try {
        return await fs.readFile(getPath(fileName));
      } catch (error) {
        if ((error as NodeJS.ErrnoException).code === "ENOENT") return null;
        throw error;
      }
    },
    deleteFile: (fileName) => fs.rm(getPath(fileName), { force: true }),
    async listFileNames() {
      const entries = await fs.readdir(rootDirectory, { recursive: true, withFileTypes: true });
      return entries.filter((entry) => entry.isFile()).map((entry) => entry.name);
    },
  };
}
