import path from "node:path";
import { z } from "zod";
import { defineRoute } from "../../http/defineRoute.ts";
import { reportInputSchema, reportSchema } from "../reports/schemas.ts";
import { createReport, readReportPhoto } from "./reportService.ts";
import { REPORT_PHOTO_PATH } from "./snapshots.ts";

export const reportRoutes = [
  defineRoute({
    method: "post",
    path: "/reports",
    operationId: "createReport",
    summary: "Reports a worker, shop, review or order, or adds to the user's open report on it",
    tags: ["Reports"],
    access: "user",
    rateLimit: "reports",
    body: reportInputSchema,
    response: reportSchema,
    status: 201,
    handle: ({ session, body }, context) => createReport(context, session.userId, body),
  }),
  defineRoute({
    method: "get",
    path: `${REPORT_PHOTO_PATH}:file_name`,
    operationId: "getReportPhoto",
    summary: "A photo as it was reported, by an unguessable name that only moderators receive",
    tags: [],
    access: "public",
    params: z.object({ file_name: z.string() }),
    response: "file",
    handle: async ({ params }, context) => ({
      content: await readReportPhoto(context, params.file_name),
      contentType: path.extname(params.file_name),
      cacheControl: "no-store",
    }),
  }),
];
