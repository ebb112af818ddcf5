// Rewrites rendered/, which is committed because rasterizing is too slow for each start.
import fs from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { drawCatalog } from "./catalog.ts";
import { RENDERED_DIRECTORY } from "./loadIllustrations.ts";

const renderings = await Promise.all(
  drawCatalog().map(async ({ name, svg }) => ({
    name,
    photo: await sharp(Buffer.from(svg)).jpeg({ quality: 72, mozjpeg: true }).toBuffer(),
  })),
);

// Imported after rasterizing, because this module blocks the SVG loader for the whole process.
const { encodePhoto } = await import("../../src/features/photos/encodePhoto.ts");

await fs.rm(RENDERED_DIRECTORY, { recursive: true, force: true });
await fs.mkdir(RENDERED_DIRECTORY);
for (const { name, photo } of renderings) {
  const { thumbnail } = await encodePhoto(photo);
  await fs.writeFile(path.join(RENDERED_DIRECTORY, `${name}.jpg`), photo);
  await fs.writeFile(path.join(RENDERED_DIRECTORY, `${name}.webp`), thumbnail);
}
