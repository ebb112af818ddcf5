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
      .replace(/[\u200B\uFEFF]/g, "")
      .replace(/\s+/g, " ")
      .trim();
    if (text) cells[column] = text;
  }
  return cells;
}

/** "Building materials" becomes "building_materials". */
export function toSnakeCase(text: string): string {
  return text
    .trim()
    .toLowerCase()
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
