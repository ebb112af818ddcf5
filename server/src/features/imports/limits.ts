import { ImportError } from "./errors.ts";

// An import holds the file's rows and the stored records in memory. Both limits together fit 1 GB.
export const MAX_ROW_COUNT = 100_000;
export const MAX_STORED_COUNT = 200_000;

export function checkRowCount(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ImportError(`The file has more than ${MAX_ROW_COUNT} rows. Split it.`);
  }
}

export function checkStoredCount(storedCount: number, additionCount: number): void {
  if (additionCount > 0 && storedCount + additionCount > MAX_STORED_COUNT) {
    throw new ImportError(
      `The file adds ${additionCount} records to ${storedCount}, and the limit is ${MAX_STORED_COUNT}.`,
    );
  }
}
