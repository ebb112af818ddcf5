import { z } from "zod";
import { createPageSchema } from "../../domain/paging.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { workerCardSchema } from "../workers/workerCard.ts";
import {
  searchAreaQuerySchema,
  searchFilterQuerySchema,
  searchQuerySchema,
  tradeCountSchema,
  widerRadiusSchema,
} from "./schemas.ts";
import { countWorkers, findWiderRadius, searchWorkers } from "./service.ts";

export const searchRoutes = [
  defineRoute({
    method: "get",
    path: "/workers",
    operationId: "searchWorkers",
    summary: "Workers of a trade, by distance, then rating",
    tags: ["Workers"],
    access: "user",
    rateLimit: "searches",
    query: searchQuerySchema,
    response: createPageSchema(workerCardSchema),
    handle: ({ query, session }, context) => searchWorkers(context, query, session.userId),
  }),
  defineRoute({
    method: "get",
    path: "/workers/counts",
    operationId: "countWorkers",
    summary: "The number of workers that a search would find, for every trade",
    tags: ["Workers"],
    access: "user",
    rateLimit: "searches",
    query: searchAreaQuerySchema,
    response: z.object({ items: z.array(tradeCountSchema) }),
    handle: async ({ query, session }, context) => ({
      items: await countWorkers(context, query, session.userId),
    }),
  }),
  defineRoute({
    method: "get",
    path: "/workers/wider-radius",
    operationId: "findWiderRadius",
    summary: "The smallest radius above the given one in which a search would find workers",
    tags: ["Workers"],
    access: "user",
    rateLimit: "searches",
    query: searchFilterQuerySchema,
    response: widerRadiusSchema,
    handle: ({ query, session }, context) => findWiderRadius(context, query, session.userId),
  }),
];
