/** Deep equality of JSON values whose keys have a fixed order, as those of a form do. */
export function isSameValue(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
