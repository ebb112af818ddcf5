import { z } from "zod";
import { pageQuerySchema } from "../../domain/paging.ts";
import { idSchema } from "../../domain/schemas.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { createDecision } from "./decisionService.ts";
import { listDecisions } from "./historyService.ts";
import { getModerationQueue } from "./queueService.ts";
import {
  decisionInputSchema,
  decisionPageSchema,
  decisionSchema,
  queuePageSchema,
} from "./schemas.ts";
import { undoDecision } from "./undoService.ts";
import { moderatedUserSchema, userLookupInputSchema } from "./userSchemas.ts";
import { getModeratedUser, lookUpUser } from "./userService.ts";

const MODERATED_TAGS = ["Reports", "Workers", "SavedWorkers", "Shops", "Reviews"];

export const moderationRoutes = [
  defineRoute({
    method: "get",
    path: "/moderation/reports",
    operationId: "listModerationQueue",
    summary: "Open reports grouped by target: priority first, then the longest waiting",
    tags: ["Reports"],
    access: "moderator",
    query: pageQuerySchema,
    response: queuePageSchema,
    handle: ({ session, query }, context) =>
      getModerationQueue(context, session.userId, query.page),
  }),
  defineRoute({
    method: "get",
    path: "/moderation/decisions",
    operationId: "listDecisions",
    summary: "Every moderator's decisions, newest first",
    tags: ["Reports"],
    access: "moderator",
    query: pageQuerySchema,
    response: decisionPageSchema,
    handle: ({ session, query }, context) => listDecisions(context, session.userId, query.page),
  }),
  defineRoute({
    method: "post",
    path: "/moderation/decisions",
    operationId: "createDecision",
    summary: "Acts on a target, and resolves the reports that the moderator saw and it answers",
    tags: MODERATED_TAGS,
    access: "moderator",
    body: decisionInputSchema,
    response: decisionSchema,
    status: 201,
    handle: ({ session, body }, context) => createDecision(context, session.userId, body),
  }),
  defineRoute({
    method: "post",
    path: "/moderation/decisions/:id/undo",
    operationId: "undoDecision",
    summary: "Restores a decision's target and reopens its reports",
    tags: MODERATED_TAGS,
    access: "moderator",
    params: z.object({ id: idSchema }),
    response: decisionSchema,
    handle: ({ session, params }, context) => undoDecision(context, session.userId, params.id),
  }),
  defineRoute({
    method: "get",
    path: "/moderation/users/:id",
    operationId: "getModeratedUser",
    summary: "An account's standing and history. Each call is recorded.",
    tags: ["Reports"],
    access: "moderator",
    params: z.object({ id: idSchema }),
    response: moderatedUserSchema,
    handle: ({ session, params }, context) => getModeratedUser(context, session.userId, params.id),
  }),
  defineRoute({
    method: "post",
    path: "/moderation/user-lookups",
    operationId: "lookUpUser",
    summary: "The standing and history of the account with a phone number. Each call is recorded.",
    tags: [],
    access: "moderator",
    rateLimit: "userLookups",
    body: userLookupInputSchema,
    response: moderatedUserSchema,
    handle: ({ session, body }, context) => lookUpUser(context, session.userId, body.phone),
  }),
];
