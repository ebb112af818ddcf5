import { computeKeyRanges } from "./cellKeys.ts";
import type { Coordinates } from "./distance.ts";

/** The condition on the column `cell_key` that holds every row within `radiusKm` of `centre`. */
export function formatProbeSql(centre: Coordinates, radiusKm: number): string {
  const conditions = computeKeyRanges(centre, radiusKm).map(
    ([first, last]) => `cell_key BETWEEN ${first} AND ${last}`,
  );
  return `(${conditions.join(" OR ")})`;
}

/**
 * `formatProbeSql` for a prepared statement: the condition and the values of its placeholders. The
 * last range repeats up to an even count, which halves the statement's variants.
 */
export function buildPreparedProbe(
  centre: Coordinates,
  radiusKm: number,
): { sql: string; parameters: Record<string, string> } {
  const ranges = computeKeyRanges(centre, radiusKm);
  if (ranges.length % 2 === 1) ranges.push(...ranges.slice(-1));
  const parameters: Record<string, string> = {};
  const conditions = ranges.map(([first, last], index) => {
    // mysql2 encodes a BIGINT faster from a string than from a number.
    parameters[`first${index}`] = String(first);
    parameters[`last${index}`] = String(last);
    return `cell_key BETWEEN :first${index} AND :last${index}`;
  });
  return { sql: `(${conditions.join(" OR ")})`, parameters };
}

/**
 * Runs `runProbe` on growing `radii` until its result is full, and returns the last result. Rows
 * are ordered by distance, so a result that is full inside a probe is right for every wider radius.
 */
export async function searchByProbes<Radius, Result>(
  radii: Iterable<Radius>,
  runProbe: (radius: Radius) => Promise<Result>,
  isFull: (result: Result) => boolean,
): Promise<Result> {
  let result: Result | undefined;
  for (const radius of radii) {
    result = await runProbe(radius);
    if (isFull(result)) break;
  }
  if (result === undefined) throw new Error("radii must not be empty");
  return result;
}
