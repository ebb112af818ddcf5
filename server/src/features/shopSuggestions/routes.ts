import { z } from "zod";
import { pageQuerySchema } from "../../domain/paging.ts";
import { idSchema } from "../../domain/schemas.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { applySuggestion, rejectSuggestion, undoSuggestion } from "./decisionService.ts";
import { listSuggestions } from "./queueService.ts";
import {
  applyInputSchema,
  queuePageSchema,
  suggestionInputSchema,
  suggestionSchema,
} from "./schemas.ts";
import { createSuggestion } from "./service.ts";

const paramsSchema = z.object({ id: idSchema });
const EDIT_TAGS = ["ShopSuggestions", "Shops"];

export const shopSuggestionRoutes = [
  defineRoute({
    method: "post",
    path: "/shop-suggestions",
    operationId: "createShopSuggestion",
    summary: "Suggests changes to the shop shop_id, or a new shop",
    tags: ["ShopSuggestions"],
    access: "user",
    rateLimit: "shopSuggestions",
    body: suggestionInputSchema,
    response: suggestionSchema,
    status: 201,
    handle: ({ session, body }, context) =>
      createSuggestion(context, session.userId, body, { isDirectEdit: false }),
  }),
  defineRoute({
    method: "post",
    path: "/moderation/shop-edits",
    operationId: "createShopEdit",
    summary: "Changes or adds a shop at once, recorded as an applied suggestion",
    tags: EDIT_TAGS,
    access: "moderator",
    body: suggestionInputSchema,
    response: suggestionSchema,
    status: 201,
    handle: ({ session, body }, context) =>
      createSuggestion(context, session.userId, body, { isDirectEdit: true }),
  }),
  defineRoute({
    method: "get",
    path: "/moderation/shop-suggestions",
    operationId: "listShopSuggestions",
    summary: "Open suggestions, oldest first, then decided ones, newest first",
    tags: ["ShopSuggestions"],
    access: "moderator",
    query: pageQuerySchema,
    response: queuePageSchema,
    handle: ({ query }, context) => listSuggestions(context, query.page),
  }),
  defineRoute({
    method: "post",
    path: "/moderation/shop-suggestions/:id/apply",
    operationId: "applyShopSuggestion",
    summary: "Writes the suggested changes, or the given ones, to the shop",
    tags: EDIT_TAGS,
    access: "moderator",
    params: paramsSchema,
    body: applyInputSchema,
    response: suggestionSchema,
    handle: ({ session, params, body }, context) =>
      applySuggestion(context, session.userId, params.id, body.changes),
  }),
  defineRoute({
    method: "post",
    path: "/moderation/shop-suggestions/:id/reject",
    operationId: "rejectShopSuggestion",
    summary: "Closes a suggestion without changing the shop",
    tags: ["ShopSuggestions"],
    access: "moderator",
    params: paramsSchema,
    response: suggestionSchema,
    handle: ({ session, params }, context) => rejectSuggestion(context, session.userId, params.id),
  }),
  defineRoute({
    method: "post",
    path: "/moderation/shop-suggestions/:id/undo",
    operationId: "undoShopSuggestion",
    summary: "Restores the shop and reopens the suggestion",
    tags: EDIT_TAGS,
    access: "moderator",
    params: paramsSchema,
    response: suggestionSchema,
    handle: ({ session, params }, context) => undoSuggestion(context, session.userId, params.id),
  }),
];
