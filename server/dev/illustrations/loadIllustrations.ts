import fs from "node:fs/promises";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { z } from "zod";
import { tradeSchema } from "../../src/domain/trade.ts";
import type { EncodedPhoto } from "../../src/features/photos/encodePhoto.ts";

export const RENDERED_DIRECTORY = fileURLToPath(new URL("rendered", import.meta.url));

export const subjectSchema = z.enum([...tradeSchema.options, "portrait"]);
export type Subject = z.infer<typeof subjectSchema>;

export interface Illustration extends EncodedPhoto {
  subject: Subject;
  sceneIndex: number;
  variantIndex: number;
}

/** Reads the output of renderCatalog.ts, ordered so that neighbours show different scenes. */
export async function loadIllustrations(): Promise<Illustration[]> {
  const fileNames = await fs.readdir(RENDERED_DIRECTORY);
  const names = fileNames
    .filter((name) => name.endsWith(".jpg"))
    .map((name) => path.parse(name).name)
    .sort();
  const illustrations = await Promise.all(names.map(readIllustration));
  return illustrations.sort(
    (left, right) => left.variantIndex - right.variantIndex || left.sceneIndex - right.sceneIndex,
  );
}

async function readIllustration(name: string): Promise<Illustration> {
  const [subject, sceneIndex, variantIndex] = name.split("-");
  return {
    subject: subjectSchema.parse(subject),
    sceneIndex: Number(sceneIndex),
    variantIndex: Number(variantIndex),
    photo: await fs.readFile(path.join(RENDERED_DIRECTORY, `${name}.jpg`)),
    thumbnail: await fs.readFile(path.join(RENDERED_DIRECTORY, `${name}.webp`)),
  };
}
