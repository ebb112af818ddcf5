import { buildPage, pageQuerySchema } from "../../domain/paging.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { deleteBlock, selectBlocks } from "../blocks/repository.ts";
import {
  blockInputSchema,
  blockPageSchema,
  blockSchema,
  blockTargetSchema,
} from "../blocks/schemas.ts";
import { createBlock } from "./blockService.ts";

const BLOCK_TAGS = ["Blocks", "Orders", "Workers"];

export const blockRoutes = [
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
];
