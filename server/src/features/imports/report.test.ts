import { expect, it } from "vitest";
import { createReport, formatReport } from "./report.ts";

it("counts and samples warnings that differ only in their value", () => {
  const warnings = Array.from({ length: 500 }, (_, index) => ({
    label: `row ${index + 2}`,
    reason: `phone "${"x".repeat(index + 1)}" is unreadable`,
  }));
  expect(formatReport({ ...createReport(), warnings }, "Shops").split("\n")).toEqual([
    "Warning for 500 rows, such as:",
    '  row 2: phone "x" is unreadable',
    '  row 3: phone "xx" is unreadable',
    '  row 4: phone "xxx" is unreadable',
    "Shops imported: 0 (0 added, 0 updated, 0 unchanged). Skipped: 0.",
  ]);
});
