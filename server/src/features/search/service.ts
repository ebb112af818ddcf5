import type { Context } from "../../context.ts";
import { buildPage, PAGE_SIZE, type Page } from "../../domain/paging.ts";
import { requireServingCity } from "../places/service.ts";
import type { WorkerCard } from "../workers/workerCard.ts";
import { selectNearestWorkers } from "./repository.ts";
import { MAX_SEARCH_PAGE, type SearchQuery } from "./schemas.ts";

const FIRST_PROBE_TENTHS = 10;
const PROBE_GROWTH_FACTOR = 3;

/**
 * Searches a small probe circle first. Results are ordered by distance, so a page that is full
 * inside the probe is also the right page for the whole radius. Otherwise the probe widens.
 */
export async function searchWorkers(
  context: Context,
  query: SearchQuery,
  viewerId: string,
): Promise<Page<WorkerCard>> {
  await requireServingCity(context, query);

  const radiusTenths = query.radius * 10;
  let probeTenths = FIRST_PROBE_TENTHS;
  for (;;) {
    const workers = await selectNearestWorkers(context.pool, query, viewerId, probeTenths);
    if (workers.length > PAGE_SIZE || probeTenths === radiusTenths) {
      return buildPage(workers, query.page, MAX_SEARCH_PAGE);
    }
    probeTenths = Math.min(radiusTenths, probeTenths * PROBE_GROWTH_FACTOR);
  }
}
