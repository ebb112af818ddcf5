import fs from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { expect, it } from "vitest";
import { appendValue } from "../src/domain/collections.ts";

const FEATURES_DIRECTORY = fileURLToPath(new URL("../src/features", import.meta.url));
const WRITE_PATTERN =
  /(?:INSERT(?: IGNORE)? INTO|(?<!KEY |FOR )UPDATE(?: IGNORE)?|DELETE(?: FROM)?|upsertRows\(\s*\w+,)\s+"?([a-z_]+)/g;

it("writes each table from one feature only", () => {
  const featuresByTable = new Map<string, string[]>();
  for (const fileName of fs.readdirSync(FEATURES_DIRECTORY, { recursive: true }) as string[]) {
    if (!/repository\.ts$/i.test(fileName)) continue;
    const source = fs.readFileSync(path.join(FEATURES_DIRECTORY, fileName), "utf8");
    for (const [, tableName] of source.matchAll(WRITE_PATTERN)) {
      appendValue(featuresByTable, tableName!, path.dirname(fileName));
    }
  }
  expect(featuresByTable.get("worker_profiles")).toContain("workers");
  expect([...featuresByTable].filter(([, features]) => new Set(features).size > 1)).toEqual([]);
});
