import { buildPage, pageQuerySchema } from "../../domain/paging.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { deleteHide, selectHides } from "./repository.ts";
import { hideInputSchema, hidePageSchema, hideSchema, hideTargetSchema } from "./schemas.ts";
import { createHide } from "./service.ts";

const FILTERED_TAGS = ["Hides", "Workers", "SavedWorkers", "Shops", "Reviews"];

export const hideRoutes = [
  defineRoute({
    method: "get",
    path: "/hides",
    operationId: "listHides",
    summary: "The workers, shops and review authors that the user has hidden, newest first",
    tags: ["Hides"],
    access: "user",
    query: pageQuerySchema,
    response: hidePageSchema,
    handle: async ({ session, query }, { pool }) =>
      buildPage(await selectHides(pool, session.userId, query.page), query.page),
  }),
  defineRoute({
    method: "post",
    path: "/hides",
    operationId: "createHide",
    summary: "Removes a worker, shop or review author from the user's own results",
    tags: FILTERED_TAGS,
    access: "user",
    body: hideInputSchema,
    response: hideSchema,
    status: 201,
    handle: ({ session, body }, context) => createHide(context, session.userId, body),
  }),
  defineRoute({
    method: "delete",
    path: "/hides/:target_type/:target_id",
    operationId: "deleteHide",
    summary: "Restores a hidden worker, shop or review author",
    tags: FILTERED_TAGS,
    access: "user",
    params: hideTargetSchema,
    response: "empty",
    handle: ({ session, params }, { pool }) =>
      deleteHide(pool, { userId: session.userId, ...params }),
  }),
];
