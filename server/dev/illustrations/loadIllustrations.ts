import { execFile } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync } from "node:fs";
import fs from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { encodePhoto, type EncodedPhoto } from "../../src/features/photos/encodePhoto.ts";
import { drawCatalog, type Drawing } from "./catalog.ts";

export type Illustration = Omit<Drawing, "svg"> & EncodedPhoto;

const CACHE_ROOT = fileURLToPath(new URL("../../storage/.illustrations", import.meta.url));
const RENDER_SCRIPT = fileURLToPath(new URL("renderCatalog.ts", import.meta.url));

/** Encodes each drawing like an upload. The files are cached until a drawing changes. */
export async function loadIllustrations(): Promise<Illustration[]> {
  const drawings = drawCatalog();
  const cacheKey = createHash("sha256").update(JSON.stringify(drawings)).digest("hex");
  const directory = path.join(CACHE_ROOT, cacheKey.slice(0, 16));
  if (!existsSync(directory)) await fillCache(directory, drawings.length);

  return Promise.all(
    drawings.map(async ({ subject, sceneIndex }, index) => ({
      subject,
      sceneIndex,
      photo: await fs.readFile(path.join(directory, `${index}.jpg`)),
      thumbnail: await fs.readFile(path.join(directory, `${index}.webp`)),
    })),
  );
}

/** `directory` appears by a rename, so an interrupted or concurrent run never reads a part of it. */
async function fillCache(directory: string, drawingCount: number): Promise<void> {
  await fs.mkdir(CACHE_ROOT, { recursive: true });
  const stagingDirectory = await fs.mkdtemp(`${directory}-`);
  try {
    // encodePhoto blocks the SVG loader in this process, so another process rasterizes.
    await promisify(execFile)(
      process.execPath,
      ["--import", "tsx", RENDER_SCRIPT, stagingDirectory],
      {
        cwd: path.dirname(RENDER_SCRIPT),
      },
    );
    await Promise.all(
      Array.from({ length: drawingCount }, async (_, index) => {
        const basePath = path.join(stagingDirectory, String(index));
        const { photo, thumbnail } = await encodePhoto(await fs.readFile(`${basePath}.jpg`));
        await fs.writeFile(`${basePath}.jpg`, photo);
        await fs.writeFile(`${basePath}.webp`, thumbnail);
      }),
    );
    await fs.rename(stagingDirectory, directory).catch((error: unknown) => {
      if (!existsSync(directory)) throw error;
    });
  } finally {
    await fs.rm(stagingDirectory, { recursive: true, force: true });
  }
}
