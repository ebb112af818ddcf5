import { z } from "zod";
import { reportReasonSchema } from "../../domain/reportReason.ts";
import { timestampSchema } from "../../domain/schemas.ts";
import { actionSchema } from "./schemas.ts";

const restrictionSchema = z
  .object({
    kind: z
      .enum(["account_suspended", "suspended", "edit_required", "pending_approval"])
      .meta({ id: "RestrictionKind", description: "All but the first are profile statuses" }),
    reason: reportReasonSchema,
    comment: z.string().nullable(),
  })
  .meta({ id: "Restriction" });
export type Restriction = z.infer<typeof restrictionSchema>;

/** It does not name the moderator or the reporters. */
export const ownDecisionSchema = z
  .object({
    id: z.string(),
    action: actionSchema,
    reason: reportReasonSchema,
    comment: z.string().nullable(),
    review_text: z.string().nullable().meta({ description: "The removed review or reply" }),
    created_at: timestampSchema,
  })
  .meta({ id: "OwnDecision" });
export type OwnDecision = z.infer<typeof ownDecisionSchema>;

export const standingSchema = z
  .object({
    restrictions: z.array(restrictionSchema),
    decisions: z
      .array(ownDecisionSchema)
      .meta({ description: "The latest 100 that were not undone, newest first" }),
  })
  .meta({ id: "Standing" });
export type Standing = z.infer<typeof standingSchema>;
