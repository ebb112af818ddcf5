import { z } from "zod";
import { pageQuerySchema } from "../../domain/paging.ts";
import { idSchema } from "../../domain/schemas.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { createDecision, listDecisions, undoDecision } from "./decisionService.ts";
import { getModerationQueue } from "./queueService.ts";
import {
  decisionInputSchema,
  decisionPageSchema,
  decisionSchema,
  queuePageSchema,
} from "./schemas.ts";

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
    summary: "Resolves every open report on a target",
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
];
