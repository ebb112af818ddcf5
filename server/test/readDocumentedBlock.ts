import fs from "node:fs";

/** The first code block of a page under docs/ that contains `marker`. */
export function readDocumentedBlock(marker: string, page = "deploying.md") {
  const markdown = fs.readFileSync(new URL(`../../docs/${page}`, import.meta.url), "utf8");
  const blocks = [...markdown.matchAll(/^```\w+\n(.*?)^```/gms)].map(([, block = ""]) => block);
  const block = blocks.find((candidate) => candidate.includes(marker));
  if (!block) throw new Error(`docs/${page} has no code block that contains "${marker}"`);
  return block;
}
