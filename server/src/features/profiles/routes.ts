import { z } from "zod";
import {
  idSchema,
  optionalCoordinatesQuerySchema,
  toOptionalCoordinates,
} from "../../domain/schemas.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { workerDetailsSchema } from "./schemas.ts";
import { getWorkerDetails } from "./service.ts";

export const profileRoutes = [
  defineRoute({
    method: "get",
    path: "/workers/:id",
    operationId: "getWorker",
    summary: "A worker's public profile",
    tags: ["Workers", "SavedWorkers"],
    access: "user",
    rateLimit: "searches",
    params: z.object({ id: idSchema }),
    query: optionalCoordinatesQuerySchema,
    response: workerDetailsSchema,
    handle: ({ params, query, session, language }, context) =>
      getWorkerDetails(context, {
        workerId: params.id,
        viewerId: session.userId,
        centre: toOptionalCoordinates(query),
        language,
      }),
  }),
];
