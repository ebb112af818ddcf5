import { expect, it } from "vitest";
import { checkStoredCount, MAX_STORED_COUNT } from "./limits.ts";

it("refuses additions past the stored limit", () => {
  expect(() => checkStoredCount(MAX_STORED_COUNT, 1)).toThrow("the limit is");
});

it("allows updates to a table that is already past the limit", () => {
  expect(() => checkStoredCount(MAX_STORED_COUNT + 1, 0)).not.toThrow();
});
