import { createPageSchema } from "../../domain/paging.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { workerCardSchema } from "../workers/workerCard.ts";
import { searchQuerySchema } from "./schemas.ts";
import { searchWorkers } from "./service.ts";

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
];
