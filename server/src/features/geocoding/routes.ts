import { createPageSchema } from "../../domain/paging.ts";
import { toOptionalCoordinates } from "../../domain/schemas.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { geocodeQuerySchema, geocodeResultSchema } from "./schemas.ts";
import { geocodeAddress } from "./service.ts";

export const geocodingRoutes = [
  defineRoute({
    method: "get",
    path: "/geocode",
    operationId: "geocodeAddress",
    summary: "Places and addresses that match a text, best first, on one page",
    tags: [],
    access: "user",
    rateLimit: "addressSearches",
    query: geocodeQuerySchema,
    response: createPageSchema(geocodeResultSchema),
    handle: async ({ query, language }, context) => ({
      items: await geocodeAddress(context, query.query, toOptionalCoordinates(query), language),
      next_page: null,
    }),
  }),
];
