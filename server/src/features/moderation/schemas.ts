import { z } from "zod";
import { createPageSchema } from "../../domain/paging.ts";
import { reportReasonSchema } from "../../domain/reportReason.ts";
import { createTextSchema, idSchema, timestampSchema } from "../../domain/schemas.ts";
import { photoUrlSchema } from "../photos/schemas.ts";
import { reportSchema, storedTargetSchema } from "../reports/schemas.ts";
import { userNameSchema } from "../reviews/schemas.ts";
import { previewSchema, snapshotSchema, type Preview } from "./previewSchemas.ts";

export const MAX_LISTED_REVIEWS = 50;

export const actionSchema = z
  .enum([
    "dismiss",
    "remove_review",
    "remove_reviews",
    "remove_reply",
    "remove_photo",
    "require_edit",
    "approve_profile",
    "suspend_profile",
    "suspend_account",
    "restore_account",
    "suspend_phone",
    "hide_shop",
  ])
  .meta({ id: "ModerationAction" });
export type Action = z.infer<typeof actionSchema>;

/** From the mildest to the most severe. */
export const ACTIONS_BY_TARGET_TYPE: Record<Preview["type"], Action[]> = {
  worker: ["dismiss", "approve_profile", "remove_photo", "require_edit", "suspend_profile"],
  shop: ["dismiss", "hide_shop"],
  review: ["dismiss", "remove_reply", "remove_review"],
  order: ["dismiss", "suspend_account", "suspend_profile"],
  user: ["restore_account", "remove_reviews", "suspend_account"],
  deleted_account: ["dismiss", "suspend_phone"],
};

const decisionTargetSchema = storedTargetSchema.extend({
  target_type: z
    .enum([...storedTargetSchema.shape.target_type.options, "user"])
    .meta({ id: "DecisionTargetType" }),
});

const evidenceFields = {
  reports: z.array(reportSchema).meta({ description: "The latest 20, newest first" }),
  snapshots: z.array(snapshotSchema),
  preview: previewSchema.nullable().meta({ description: "Null when the target no longer exists" }),
};

export const reasonCountSchema = z
  .object({ reason: reportReasonSchema, count: z.int() })
  .meta({ id: "ReasonCount" });

export const queueItemSchema = storedTargetSchema
  .extend({
    is_priority: z.boolean(),
    report_count: z.int(),
    last_reported_at: timestampSchema,
    reason_counts: z.array(reasonCountSchema).meta({ description: "Most frequent first" }),
    ...evidenceFields,
    actions: z
      .array(actionSchema)
      .meta({ description: "What the caller may decide; empty for their own content" }),
  })
  .meta({ id: "ModerationQueueItem" });

export const queuePageSchema = createPageSchema(queueItemSchema)
  .extend({ open_count: z.int().meta({ description: "The number of items on all pages" }) })
  .meta({ id: "ModerationQueuePage" });
export type QueuePage = z.infer<typeof queuePageSchema>;

export const decisionInputSchema = decisionTargetSchema
  .extend({
    action: actionSchema,
    reason: reportReasonSchema.optional().meta({
      description: "Shown to the person. Defaults to the most frequent in the resolved reports.",
    }),
    comment: createTextSchema(0, 500).optional().meta({ description: "Shown to the person" }),
    report_ids: z
      .array(idSchema)
      .max(100)
      .optional()
      .meta({ description: "The reports that the moderator saw. Defaults to every open one." }),
    last_reported_at: z.iso.datetime({ offset: true }).optional().meta({
      description: "As the moderator saw it. A report that was sent or added to later stays open.",
    }),
    review_ids: z
      .array(idSchema)
      .min(1)
      .max(2 * MAX_LISTED_REVIEWS)
      .optional()
      .meta({ description: "For `remove_reviews`: reviews by or of the user" }),
    photo_url: photoUrlSchema.optional().meta({ description: "For `remove_photo`" }),
  })
  .refine(
    (input) => ACTIONS_BY_TARGET_TYPE[input.target_type].includes(input.action),
    "action does not apply to target_type",
  )
  .refine(
    (input) => (input.action === "remove_reviews") === (input.review_ids !== undefined),
    "review_ids goes with the action remove_reviews",
  )
  .refine(
    (input) => (input.action === "remove_photo") === (input.photo_url !== undefined),
    "photo_url goes with the action remove_photo",
  )
  .meta({ id: "ModerationDecisionInput" });
export type DecisionInput = z.infer<typeof decisionInputSchema>;

export const decisionSchema = decisionTargetSchema
  .extend({
    id: z.string(),
    action: actionSchema,
    reason: reportReasonSchema,
    comment: z.string().nullable(),
    review_count: z.int().meta({ description: "The reviews that the decision concerns" }),
    moderator: userNameSchema.nullable().meta({ description: "Null when deleted" }),
    created_at: timestampSchema,
    undone_at: timestampSchema.nullable(),
    can_undo: z.boolean(),
    ...evidenceFields,
  })
  .meta({ id: "ModerationDecision" });
export type Decision = z.infer<typeof decisionSchema>;

export const decisionPageSchema = createPageSchema(decisionSchema).meta({
  id: "ModerationDecisionPage",
});
