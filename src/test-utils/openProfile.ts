import type { WorkerDetails } from "@/api/generated/endpoints";
import { buildPage, buildWorkerCard, buildWorkerDetails } from "./factories";
import { buildOrder } from "./orderFactories";
import { pressButton, renderApp } from "./renderApp";
import type { StubRoutes } from "./stubApi";

export const PROFILE_ROUTE = "GET /workers/worker-1";
export const REVIEWS_ROUTE = "GET /workers/worker-1/reviews";

/** Opens Bahodir's profile from the results. */
export async function openProfile(details: Partial<WorkerDetails> = {}, routes: StubRoutes = {}) {
  const app = await renderApp({
    routes: {
      "GET /workers": buildPage([buildWorkerCard()]),
      [PROFILE_ROUTE]: buildWorkerDetails(details),
      [REVIEWS_ROUTE]: buildPage([]),
      "GET /workers/wider-radius": { radius: null, count: 0 },
      "POST /orders": buildOrder(),
      ...routes,
    },
  });
  await pressButton(/^Welder/);
  await pressButton(/^Bahodir Karimov/);
  return app;
}
