import { z } from "zod";
import { checkConnection } from "../../database/pool.ts";
import { defineRoute } from "../../http/defineRoute.ts";

export const healthRoutes = [
  defineRoute({
    method: "get",
    path: "/health",
    operationId: "getHealth",
    summary: "Answers 200 while the database answers",
    tags: [],
    access: "public",
    response: z.object({ status: z.literal("ok") }),
    async handle(_request, { pool }) {
      await checkConnection(pool);
      return { status: "ok" as const };
    },
  }),
];
