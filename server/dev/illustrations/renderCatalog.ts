// Usage: tsx renderCatalog.ts <output_directory>. Writes each drawing as <index>.jpg.
import path from "node:path";
import sharp from "sharp";
import { drawCatalog } from "./catalog.ts";

const outputDirectory = process.argv[2];
if (!outputDirectory) throw new Error("output_directory is required");

await Promise.all(
  drawCatalog().map(({ svg }, index) =>
    sharp(Buffer.from(svg))
      .jpeg({ quality: 95, chromaSubsampling: "4:4:4" })
      .toFile(path.join(outputDirectory, `${index}.jpg`)),
  ),
);
