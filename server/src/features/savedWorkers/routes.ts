import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../domain/paging.ts";
import {
  idSchema,
  optionalCoordinatesQuerySchema,
  toOptionalCoordinates,
} from "../../domain/schemas.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { deleteSavedWorker } from "./repository.ts";
import { savedWorkerSchema } from "./schemas.ts";
import { listSavedWorkers, saveWorker } from "./service.ts";

const workerParamsSchema = z.object({ id: idSchema });

export const savedWorkerRoutes = [
  defineRoute({
    method: "get",
    path: "/saved-workers",
    operationId: "listSavedWorkers",
    summary: "The signed-in user's saved workers, last saved first",
    tags: ["SavedWorkers", "Workers"],
    access: "user",
    rateLimit: "searches",
    query: optionalCoordinatesQuerySchema.safeExtend(pageQuerySchema.shape),
    response: createPageSchema(savedWorkerSchema),
    handle: ({ query, session }, context) =>
      listSavedWorkers(context, {
        userId: session.userId,
        centre: toOptionalCoordinates(query),
        page: query.page,
      }),
  }),
  defineRoute({
    method: "put",
    path: "/saved-workers/:id",
    operationId: "saveWorker",
    summary: "Saves a worker; a repeat changes nothing",
    tags: ["SavedWorkers"],
    access: "user",
    params: workerParamsSchema,
    response: "empty",
    handle: ({ params, session }, context) => saveWorker(context, session.userId, params.id),
  }),
  defineRoute({
    method: "delete",
    path: "/saved-workers/:id",
    operationId: "unsaveWorker",
    summary: "Removes a saved worker; a repeat changes nothing",
    tags: ["SavedWorkers"],
    access: "user",
    params: workerParamsSchema,
    response: "empty",
    handle: ({ params, session }, { pool }) => deleteSavedWorker(pool, session.userId, params.id),
  }),
];
