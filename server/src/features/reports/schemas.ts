import { z } from "zod";
import { reportReasonSchema } from "../../domain/reportReason.ts";
import { createTextSchema, idSchema, timestampSchema } from "../../domain/schemas.ts";
import { photoUrlSchema } from "../photos/schemas.ts";

const targetSchema = z.object({
  target_type: z.enum(["worker", "shop", "review", "order"]).meta({ id: "ReportTargetType" }),
  target_id: idSchema,
});
export type Target = z.infer<typeof targetSchema>;

/** Deleting an account moves the open reports about it to the target `deleted_account`. */
export const storedTargetSchema = targetSchema.extend({
  target_type: z
    .enum([...targetSchema.shape.target_type.options, "deleted_account"])
    .meta({ id: "StoredReportTargetType" }),
});

/** The part of the target that a report is about. For an order or an account, it is the role. */
export const subjectSchema = z
  .enum(["review", "reply", "photo", "client", "worker"])
  .meta({ id: "ReportSubject" });

const automaticRuleSchema = z
  .enum(["repeat_client", "new_accounts", "returning_account"])
  .meta({ id: "AutomaticReportRule" });
export type AutomaticRule = z.infer<typeof automaticRuleSchema>;

export const reportInputSchema = targetSchema
  .extend({
    reason: reportReasonSchema,
    text: createTextSchema(0, 500).nullish(),
    subject: z
      .enum(["review", "reply"])
      .optional()
      .meta({ description: "For a review: whether the report is about it or its reply" }),
    photo_url: photoUrlSchema
      .optional()
      .meta({ description: "For a worker: the work photo that the report is about" }),
  })
  .meta({ id: "ReportInput" });
export type ReportInput = z.infer<typeof reportInputSchema>;

/** It does not name the reporter, not even to moderators. */
export const reportSchema = storedTargetSchema
  .extend({
    id: z.string(),
    reason: reportReasonSchema.meta({ description: "The first of `reasons`" }),
    reasons: z.array(reportReasonSchema),
    text: z.string().nullable().meta({ description: "Every text sent, joined by line breaks" }),
    subjects: z.array(subjectSchema),
    automatic_rule: automaticRuleSchema
      .nullable()
      .meta({ description: "Null for a user's report" }),
    review_count: z
      .int()
      .nullable()
      .meta({ description: "The reviews that `automatic_rule` found" }),
    state: z.enum(["open", "dismissed", "actioned"]).meta({ id: "ReportState" }),
    created_at: timestampSchema,
  })
  .meta({ id: "Report" });
export type Report = z.infer<typeof reportSchema>;
