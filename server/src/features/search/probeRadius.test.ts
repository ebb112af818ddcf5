import { expect, it } from "vitest";
import { TASHKENT } from "../../../test/factories.ts";
import { computeCellKey, KEYS_PER_DENSITY_CELL } from "../../domain/cellKeys.ts";
import { generateProbes } from "./probeRadius.ts";

function listProbes(centreCellCount: number) {
  const cell = Math.floor(computeCellKey(TASHKENT) / KEYS_PER_DENSITY_CELL);
  return [...generateProbes(new Map([[cell, centreCellCount]]), TASHKENT, 21, 50)];
}

it("starts with the smallest probe in a dense cell", () => {
  expect(listProbes(1000)[0]).toBe(4);
});

it("ends with the whole radius, so wrong counts lose no worker", () => {
  expect(listProbes(1000).at(-1)).toBe(500);
});

it("repeats no probe", () => {
  const probes = listProbes(100_000);
  expect(probes).toEqual([...new Set(probes)]);
});

it("takes the whole radius at once where workers are few", () => {
  expect(listProbes(5)).toEqual([500]);
});
