import { z } from "zod";
import { reportReasonSchema } from "../../domain/reportReason.ts";
import { createTextSchema, idSchema, timestampSchema } from "../../domain/schemas.ts";

const targetTypeSchema = z.enum(["worker", "shop", "review"]).meta({ id: "ReportTargetType" });
export type TargetType = z.infer<typeof targetTypeSchema>;

export const targetSchema = z.object({ target_type: targetTypeSchema, target_id: idSchema });
export type Target = z.infer<typeof targetSchema>;

export const reportInputSchema = targetSchema
  .extend({ reason: reportReasonSchema, text: createTextSchema(0, 500).nullish() })
  .meta({ id: "ReportInput" });
export type ReportInput = z.infer<typeof reportInputSchema>;

/** It does not name the reporter, not even to moderators. */
export const reportSchema = targetSchema
  .extend({
    id: z.string(),
    reason: reportReasonSchema,
    text: z.string().nullable(),
    state: z.enum(["open", "dismissed", "actioned"]).meta({ id: "ReportState" }),
    created_at: timestampSchema,
  })
  .meta({ id: "Report" });
export type Report = z.infer<typeof reportSchema>;
