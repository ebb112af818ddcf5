import { z } from "zod";
import { createPageSchema } from "../../domain/paging.ts";
import { reportReasonSchema } from "../../domain/reportReason.ts";
import { timestampSchema } from "../../domain/schemas.ts";
import { previewSchema } from "../reports/previewSchemas.ts";
import { reportSchema, targetSchema, type TargetType } from "../reports/schemas.ts";
import { userNameSchema } from "../reviews/schemas.ts";

const actionSchema = z
  .enum(["dismiss", "remove_review", "remove_reply", "suspend_profile", "hide_shop"])
  .meta({ id: "ModerationAction" });
export type Action = z.infer<typeof actionSchema>;

export const ACTIONS_BY_TARGET_TYPE: Record<TargetType, Action[]> = {
  worker: ["dismiss", "suspend_profile"],
  shop: ["dismiss", "hide_shop"],
  review: ["dismiss", "remove_reply", "remove_review"],
};

const targetPreviewSchema = previewSchema
  .nullable()
  .meta({ description: "Null when the target no longer exists" });

export const reasonCountSchema = z
  .object({ reason: reportReasonSchema, count: z.int() })
  .meta({ id: "ReasonCount" });

export const queueItemSchema = targetSchema
  .extend({
    is_priority: z.boolean(),
    report_count: z.int(),
    last_reported_at: timestampSchema,
    reason_counts: z.array(reasonCountSchema).meta({ description: "Most frequent first" }),
    reports: z.array(reportSchema).meta({ description: "The latest 20, newest first" }),
    preview: targetPreviewSchema,
    actions: z
      .array(actionSchema)
      .meta({ description: "What the caller may decide; empty for their own content" }),
  })
  .meta({ id: "ModerationQueueItem" });

export const queuePageSchema = createPageSchema(queueItemSchema)
  .extend({ open_count: z.int().meta({ description: "The number of items on all pages" }) })
  .meta({ id: "ModerationQueuePage" });
export type QueuePage = z.infer<typeof queuePageSchema>;

export const decisionInputSchema = targetSchema
  .extend({ action: actionSchema })
  .refine(
    (input) => ACTIONS_BY_TARGET_TYPE[input.target_type].includes(input.action),
    "action does not apply to target_type",
  )
  .meta({ id: "ModerationDecisionInput" });
export type DecisionInput = z.infer<typeof decisionInputSchema>;

export const decisionSchema = targetSchema
  .extend({
    id: z.string(),
    action: actionSchema,
    moderator: userNameSchema.nullable().meta({ description: "Null when deleted" }),
    created_at: timestampSchema,
    undone_at: timestampSchema.nullable(),
    can_undo: z.boolean(),
    preview: targetPreviewSchema,
  })
  .meta({ id: "ModerationDecision" });
export type Decision = z.infer<typeof decisionSchema>;

export const decisionPageSchema = createPageSchema(decisionSchema).meta({
  id: "ModerationDecisionPage",
});
