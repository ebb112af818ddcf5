import { LRUCache } from "lru-cache";
import { defineServerState, type Context } from "../../context.ts";
import type { Coordinates } from "../../domain/distance.ts";
import { MINUTE_MS } from "../../domain/time.ts";
import { tradeSchema, type Trade } from "../../domain/trade.ts";
import {
  computeCellKey,
  computeDensityCellAreaKm2,
  DENSITY_CELLS_PER_BAND,
  KEYS_PER_DENSITY_CELL,
} from "../../domain/cellKeys.ts";
import { selectCellCounts } from "./repository.ts";

const CELL_COUNTS_TTL_MS = 10 * MINUTE_MS;
/** Work areas lie on a 500 m grid, so a smaller probe can fall between them. */
const MIN_PROBE_KM = 0.4;
/** A probe that is too small costs a second query, so it aims at more rows than needed. */
const ROW_COUNT_MARGIN = 1.6;
const ROW_COUNT_GROWTH_FACTOR = 3;

// Expired counts are returned at once and refreshed in the background. They affect only speed.
const getCellCountsCache = defineServerState(
  ({ pool }) =>
    new LRUCache<Trade, Map<number, number>>({
      max: tradeSchema.options.length,
      ttl: CELL_COUNTS_TTL_MS,
      allowStale: true,
      noDeleteOnFetchRejection: true,
      fetchMethod: (trade) => selectCellCounts(pool, trade),
    }),
);

export function getCellCounts(context: Context, trade: Trade): Promise<Map<number, number>> {
  return getCellCountsCache(context).forceFetch(trade);
}

/** Sums the cells on the border of the square that reaches `ring` cells from `centreCell`. */
function sumRing(cellCounts: Map<number, number>, centreCell: number, ring: number): number {
  let sum = 0;
  for (let row = -ring; row <= ring; row += 1) {
    const columnStep = Math.abs(row) === ring ? 1 : 2 * ring;
    for (let column = -ring; column <= ring; column += columnStep) {
      sum += cellCounts.get(centreCell + row * DENSITY_CELLS_PER_BAND + column) ?? 0;
    }
  }
  return sum;
}

/** The radius, at most `maxRadiusKm`, of a circle that probably holds `rowCount` workers. */
function estimateProbeRadiusKm(
  cellCounts: Map<number, number>,
  centre: Coordinates,
  rowCount: number,
  maxRadiusKm: number,
): number {
  const centreCell = Math.floor(computeCellKey(centre) / KEYS_PER_DENSITY_CELL);
  const cellAreaKm2 = computeDensityCellAreaKm2(centre.lat);

  let count = 0;
  for (let ring = 0; ring <= maxRadiusKm; ring += 1) {
    count += sumRing(cellCounts, centreCell, ring);
    if (count < rowCount) continue;
    const density = count / ((2 * ring + 1) ** 2 * cellAreaKm2);
    const radiusKm = Math.sqrt(rowCount / (Math.PI * density));
    return Math.min(maxRadiusKm, Math.max(MIN_PROBE_KM, radiusKm));
  }
  return maxRadiusKm;
}

/**
 * Growing radii in tenths of a km. The first probably holds `rowCount` workers, and the last is
 * `maxRadiusKm`. They grow by expected rows, so a probe from outside a city never takes in all of it.
 */
export function* generateProbes(
  cellCounts: Map<number, number>,
  centre: Coordinates,
  rowCount: number,
  maxRadiusKm: number,
): Generator<number> {
  let previousTenths = 0;
  let targetCount = rowCount * ROW_COUNT_MARGIN;
  while (previousTenths < maxRadiusKm * 10) {
    const tenths = Math.ceil(
      10 * estimateProbeRadiusKm(cellCounts, centre, targetCount, maxRadiusKm),
    );
    if (tenths > previousTenths) {
      yield tenths;
      previousTenths = tenths;
    }
    targetCount *= ROW_COUNT_GROWTH_FACTOR;
  }
}
