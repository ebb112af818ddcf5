import { defineRoute } from "../../http/defineRoute.ts";
import { reportInputSchema, reportSchema } from "./schemas.ts";
import { createReport } from "./service.ts";

export const reportRoutes = [
  defineRoute({
    method: "post",
    path: "/reports",
    operationId: "createReport",
    summary: "Reports a worker, shop or review, or returns the user's open report on it",
    tags: ["Reports"],
    access: "user",
    rateLimit: "reports",
    body: reportInputSchema,
    response: reportSchema,
    status: 201,
    handle: ({ session, body }, context) => createReport(context, session.userId, body),
  }),
];
