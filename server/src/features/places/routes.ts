import { createPageSchema } from "../../domain/paging.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { selectEnabledCities, selectEnabledPlaces } from "./repository.ts";
import { citySchema, placeSchema } from "./schemas.ts";

export const placeRoutes = [
  defineRoute({
    method: "get",
    path: "/places",
    operationId: "listPlaces",
    summary: "Every supported place, on one page",
    tags: [],
    access: "public",
    response: createPageSchema(placeSchema),
    handle: async (_request, { pool }) => ({
      items: await selectEnabledPlaces(pool),
      next_page: null,
    }),
  }),
  defineRoute({
    method: "get",
    path: "/cities",
    operationId: "listCities",
    summary: "Every service area, on one page",
    tags: [],
    access: "public",
    response: createPageSchema(citySchema),
    handle: async (_request, { pool }) => ({
      items: await selectEnabledCities(pool),
      next_page: null,
    }),
  }),
];
