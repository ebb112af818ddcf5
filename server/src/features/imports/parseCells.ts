import type { z } from "zod";
import type { Coordinates } from "../../domain/distance.ts";
import { formatIssues } from "../../domain/formatIssues.ts";
import { parsePhone } from "../../domain/phone.ts";
import { RowError } from "./errors.ts";
import { toSnakeCase, type Cells } from "./sourceRows.ts";

export function requireCell(cells: Cells, column: string): string {
  const text = cells[column];
  if (!text) throw new RowError(`${column} is empty`);
  return text;
}

function parseDegrees(cells: Cells, column: string, limit: number): number {
  const text = requireCell(cells, column);
  const decimal = text.normalize("NFKC").replace(",", ".").replace("−", "-").replace(/ ?°$/, "");
  if (!/^[+-]?\d+(\.\d+)?(e[+-]?\d+)?$/i.test(decimal) || Math.abs(Number(decimal)) > limit) {
    throw new RowError(`${column} ${JSON.stringify(text)} is not decimal degrees`);
  }
  return Number(decimal);
}

export function parseCoordinates(cells: Cells): Coordinates {
  return { lat: parseDegrees(cells, "lat", 90), lng: parseDegrees(cells, "lng", 180) };
}

export function parseEnumCell<Value extends string>(
  cells: Cells,
  column: string,
  options: Value[],
): Value {
  const text = requireCell(cells, column);
  const value = options.find((option) => option === toSnakeCase(text));
  if (value) return value;
  throw new RowError(`${column} ${JSON.stringify(text)} is not one of ${options.join(", ")}`);
}

export function parseNameList(text = ""): string[] {
  return text
    .split("|")
    .map((name) => name.trim())
    .filter(Boolean);
}

/** The first valid number of a list, in E.164. */
export function parsePhoneList(text: string): string | null {
  for (const part of text.split(/[;,/]|(?<=\d) (?=\+)/)) {
    const phone = parsePhone(part);
    if (phone) return phone.number;
  }
  return null;
}

export function validateRecord<Output>(schema: z.ZodType<Output>, record: unknown): Output {
  const result = schema.safeParse(record);
  if (!result.success) throw new RowError(formatIssues(result.error, "row"));
  return result.data;
}
