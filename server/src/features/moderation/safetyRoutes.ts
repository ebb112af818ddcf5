import path from "node:path";
import { z } from "zod";
import { buildPage, pageQuerySchema } from "../../domain/paging.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { deleteBlock, selectBlocks } from "../blocks/repository.ts";
import {
  blockInputSchema,
  blockPageSchema,
  blockSchema,
  blockTargetSchema,
} from "../blocks/schemas.ts";
import { reportInputSchema, reportSchema } from "../reports/schemas.ts";
import { createBlock } from "./blockService.ts";
import { createReport, readReportPhoto } from "./reportService.ts";
import { REPORT_PHOTO_PATH } from "./snapshots.ts";
import { standingSchema } from "./standingSchemas.ts";
import { getStanding } from "./standingService.ts";

const BLOCK_TAGS = ["Blocks", "Orders", "Workers"];

/** The routes that need no moderator role. */
export const safetyRoutes = [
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
  defineRoute({
    method: "get",
    path: "/blocks",
    operationId: "listBlocks",
    summary: "The people whom the user has blocked, newest first",
    tags: ["Blocks"],
    access: "user",
    query: pageQuerySchema,
    response: blockPageSchema,
    handle: async ({ session, query }, { pool }) =>
      buildPage(await selectBlocks(pool, session.userId, query.page), query.page),
  }),
  defineRoute({
    method: "post",
    path: "/blocks",
    operationId: "createBlock",
    summary: "Ends the open orders with the other party of an order, and prevents new ones",
    tags: BLOCK_TAGS,
    access: "user",
    body: blockInputSchema,
    response: blockSchema,
    status: 201,
    handle: ({ session, body }, context) =>
      createBlock(context, { userId: session.userId, otherUserId: body.user_id }),
  }),
  defineRoute({
    method: "delete",
    path: "/blocks/:user_id",
    operationId: "deleteBlock",
    summary: "Lifts a block. The orders that it ended stay cancelled.",
    tags: BLOCK_TAGS,
    access: "user",
    params: blockTargetSchema,
    response: "empty",
    handle: ({ session, params }, { pool }) =>
      deleteBlock(pool, { userId: session.userId, otherUserId: params.user_id }),
  }),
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
