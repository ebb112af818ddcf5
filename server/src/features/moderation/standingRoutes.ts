import { defineRoute } from "../../http/defineRoute.ts";
import { standingSchema } from "./standingSchemas.ts";
import { getStanding } from "./standingService.ts";

export const standingRoutes = [
  defineRoute({
    method: "get",
    path: "/account/standing",
    operationId: "getStanding",
    summary: "The restrictions on the signed-in user, and the decisions about them",
    tags: ["Account", "OwnWorkerProfile"],
    access: "user",
    response: standingSchema,
    handle: ({ session }, { pool }) => getStanding(pool, session.userId),
  }),
];
