import type { Context } from "../../context.ts";
import { buildPage, getPageBounds, isPageFull, type Page } from "../../domain/paging.ts";
import { searchByProbes } from "../../domain/probeSearch.ts";
import { tradeSchema } from "../../domain/trade.ts";
import { getMetrics } from "../../metrics/metrics.ts";
import { omitHiddenJobPhotos } from "../hides/service.ts";
import { getMinuteOfWeek } from "../hours/weekIntervals.ts";
import type { LocalTime } from "../workers/availability.ts";
import { toWorkerCard, type WorkerCard } from "../workers/workerCard.ts";
import { generateProbes, getCellCounts } from "./probeRadius.ts";
import { selectNearestWorkers, selectWorkerCount, type SearchFilter } from "./repository.ts";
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
/** It only sizes the first probe of a search with `min_rating`. */
const RATED_WORKER_SHARE = 0.4;
/** A count stops reading at its cap, so a large probe costs less than a second query. */
const COUNT_PROBE_SIZE = 2 * MAX_WORKER_COUNT;

async function resolveFilter(
  context: Context,
  { lat, lng, trade, available_now, min_rating: minRating }: SearchFilterQuery,
  viewerId: string,
): Promise<{ filter: SearchFilter; localTime: LocalTime }> {
  const { time_zone: timeZone } = await requireCachedCity(context, { lat, lng });
  const now = context.clock.now();
  const minuteOfWeek = available_now ? getMinuteOfWeek(now, timeZone) : null;
  return {
    filter: { lat, lng, trade, viewerId, minuteOfWeek, minRating: minRating ?? null },
    localTime: { now, timeZone },
  };
}

async function planProbes(
  context: Context,
  query: SearchFilterQuery,
  resultCount: number,
): Promise<Iterable<number>> {
  const matchingShare =
    (query.available_now ? AVAILABLE_WORKER_SHARE : 1) *
    (query.min_rating ? RATED_WORKER_SHARE : 1);
  const rowCount = resultCount / matchingShare;
  return generateProbes(await getCellCounts(context, query.trade), query, rowCount, query.radius);
}

export async function searchWorkers(
  context: Context,
  query: SearchQuery,
  viewerId: string,
): Promise<Page<WorkerCard>> {
  const { filter, localTime } = await resolveFilter(context, query, viewerId);
  const { limit, offset } = getPageBounds(query.page);

  const rows = await searchByProbes(
    await planProbes(context, query, offset + limit),
    (radiusTenths) => selectNearestWorkers(context.pool, filter, radiusTenths, query.page),
    isPageFull,
  );
  if (rows.length === 0 && offset === 0) {
    const city = await requireCachedCity(context, query);
    getMetrics(context).emptySearches.inc({ city: city.id, trade: query.trade });
  }
  const visibleRows = rows[0]?.has_hidden_authors
    ? await omitHiddenJobPhotos(context.pool, viewerId, rows)
    : rows;
  const cards = visibleRows.map((row) => toWorkerCard(row, row.distance_tenths / 10, localTime));
  return buildPage(cards, query.page, MAX_SEARCH_PAGE);
}

async function countVisibleWorkers(
  context: Context,
  query: SearchFilterQuery,
  viewerId: string,
): Promise<number> {
  const { filter } = await resolveFilter(context, query, viewerId);
  return searchByProbes(
    await planProbes(context, query, COUNT_PROBE_SIZE),
    (radiusTenths) => selectWorkerCount(context.pool, filter, radiusTenths),
    (count) => count === MAX_WORKER_COUNT,
  );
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
