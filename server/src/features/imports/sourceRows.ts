import type { z } from "zod";
import { formatIssues } from "../../domain/formatIssues.ts";
import { ImportError } from "./errors.ts";

/** Non-empty values by column name. */
export type Cells = Partial<Record<string, string>>;

/** A CSV row or an OpenStreetMap element. `readCells` throws a RowError when it is unusable. */
export interface SourceRow {
  label: string;
  readCells(): Cells;
}

export function cleanCells(entries: [column: string, value: string | undefined][]): Cells {
  const cells: Cells = {};
  for (const [column, value] of entries) {
    const text = value
      ?.normalize("NFC")
      .replace(/[\0\u200B\uFEFF]/g, "")
      .replace(/\s+/g, " ")
      .trim();
    // A spreadsheet that reads an id or a phone as a number saves 12 as 12.0.
    if (text) cells[column] = text.replace(/^(\d+)[.,]0$/, "$1");
  }
  return cells;
}

/** "Building materials" becomes "building_materials". */
export function toSnakeCase(text: string): string {
  return text
    .normalize("NFKC")
    .trim()
    .toLowerCase()
    .replace(/\.$/, "")
    .replace(/[\s-]+/g, "_");
}

export function parseJsonFile<Content>(text: string, schema: z.ZodType<Content>): Content {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    throw new ImportError(`The file is not valid JSON: ${(error as SyntaxError).message}.`);
  }
  return validateFileContent(json, schema, "the file");
}

export function validateFileContent<Content>(
  json: unknown,
  schema: z.ZodType<Content>,
  label: string,
): Content {
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new ImportError(`Invalid content in ${label}: ${formatIssues(result.error, "value")}.`);
  }
  return result.data;
}
