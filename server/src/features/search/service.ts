import type { Context } from "../../context.ts";
import { buildPage, getPageBounds, type Page } from "../../domain/paging.ts";
import { tradeSchema } from "../../domain/trade.ts";
import { getMinuteOfWeek } from "../hours/weekIntervals.ts";
import type { LocalTime } from "../workers/availability.ts";
import { toWorkerCard, type WorkerCard } from "../workers/workerCard.ts";
import { generateProbes, getCellCounts } from "./probeRadius.ts";
import {
  selectNearestWorkers,
  selectWorkerCount,
  type SearchFilter,
  type SearchRow,
} from "./repository.ts";
import {
  MAX_SEARCH_PAGE,
  MAX_WORKER_COUNT,
  SEARCH_RADII_KM,
  type SearchAreaQuery,
  type SearchFilterQuery,
  type SearchQuery,
  type TradeCount,
  type WiderRadius,
} from "./schemas.ts";
import { requireCachedCity } from "./servingCity.ts";

/** The share expected at night. It only sizes the first probe of a search with `available_now`. */
const AVAILABLE_WORKER_SHARE = 0.1;
/** A count stops reading at its cap, so a large probe costs less than a second query. */
const COUNT_PROBE_SIZE = 2 * MAX_WORKER_COUNT;

async function resolveFilter(
  context: Context,
  { lat, lng, trade, available_now }: SearchFilterQuery,
  viewerId: string,
): Promise<{ filter: SearchFilter; localTime: LocalTime }> {
  const { time_zone: timeZone } = await requireCachedCity(context, { lat, lng });
  const now = context.clock.now();
  const minuteOfWeek = available_now ? getMinuteOfWeek(now, timeZone) : null;
  return { filter: { lat, lng, trade, viewerId, minuteOfWeek }, localTime: { now, timeZone } };
}

async function planProbes(
  context: Context,
  query: SearchFilterQuery,
  resultCount: number,
): Promise<Iterable<number>> {
  const rowCount = query.available_now ? resultCount / AVAILABLE_WORKER_SHARE : resultCount;
  return generateProbes(await getCellCounts(context, query.trade), query, rowCount, query.radius);
}

/**
 * Searches a small probe circle first. Results are ordered by distance, so a page that is full
 * inside the probe is also the right page for the whole radius. Otherwise the probe widens.
 */
export async function searchWorkers(
  context: Context,
  query: SearchQuery,
  viewerId: string,
): Promise<Page<WorkerCard>> {
  const { filter, localTime } = await resolveFilter(context, query, viewerId);
  const { limit, offset } = getPageBounds(query.page);

  let rows: SearchRow[] = [];
  for (const probeTenths of await planProbes(context, query, offset + limit)) {
    rows = await selectNearestWorkers(context.pool, filter, probeTenths, query.page);
    if (rows.length === limit) break;
  }
  const cards = rows.map((row) => toWorkerCard(row, row.distance_tenths / 10, localTime));
  return buildPage(cards, query.page, MAX_SEARCH_PAGE);
}

/** A probe that reaches MAX_WORKER_COUNT settles the count for the whole radius. */
async function countVisibleWorkers(
  context: Context,
  query: SearchFilterQuery,
  viewerId: string,
): Promise<number> {
  const { filter } = await resolveFilter(context, query, viewerId);
  let count = 0;
  for (const probeTenths of await planProbes(context, query, COUNT_PROBE_SIZE)) {
    count = await selectWorkerCount(context.pool, filter, probeTenths);
    if (count === MAX_WORKER_COUNT) break;
  }
  return count;
}

export async function countWorkers(
  context: Context,
  query: SearchAreaQuery,
  viewerId: string,
): Promise<TradeCount[]> {
  return Promise.all(
    tradeSchema.options.map(async (trade) => ({
      trade,
      count: await countVisibleWorkers(context, { ...query, trade }, viewerId),
    })),
  );
}

export async function findWiderRadius(
  context: Context,
  query: SearchFilterQuery,
  viewerId: string,
): Promise<WiderRadius> {
  await requireCachedCity(context, query);
  for (const radius of SEARCH_RADII_KM.filter((radius) => radius > query.radius)) {
    const count = await countVisibleWorkers(context, { ...query, radius }, viewerId);
    if (count > 0) return { radius, count };
  }
  return { radius: null, count: 0 };
}
