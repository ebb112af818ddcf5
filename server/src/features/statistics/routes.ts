import { z } from "zod";
import { idSchema } from "../../domain/schemas.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { interactionInputSchema, workerStatisticsSchema } from "./schemas.ts";
import { getWorkerStatistics, recordInteraction } from "./service.ts";

export const statisticsRoutes = [
  defineRoute({
    method: "post",
    path: "/workers/:id/interactions",
    operationId: "recordInteraction",
    summary: "Counts a view or a call, once a day per person and never for the profile's owner",
    tags: [],
    access: "user",
    rateLimit: "interactions",
    params: z.object({ id: idSchema }),
    body: interactionInputSchema,
    response: "empty",
    handle: ({ params, body, session }, context) =>
      recordInteraction(context, { workerId: params.id, userId: session.userId, kind: body.kind }),
  }),
  defineRoute({
    method: "get",
    path: "/account/worker-statistics",
    operationId: "getWorkerStatistics",
    summary: "The signed-in worker's views, calls and orders on each of the last seven days",
    tags: ["Orders"],
    access: "user",
    response: workerStatisticsSchema,
    handle: ({ session }, context) => getWorkerStatistics(context, session.userId),
  }),
];
