import { z } from "zod";
import { reportReasonSchema } from "../../domain/reportReason.ts";
import { timestampSchema } from "../../domain/schemas.ts";
import { reportSchema } from "../reports/schemas.ts";
import { userNameSchema } from "../reviews/schemas.ts";
import { userPreviewSchema } from "./previewSchemas.ts";
import { actionSchema, decisionSchema } from "./schemas.ts";

export const userLookupInputSchema = z
  .object({ phone: z.string().max(64) })
  .meta({ id: "UserLookupInput" });

export const userReviewSchema = z
  .object({
    id: z.string(),
    other_party: userNameSchema.nullable().meta({ description: "Null when deleted" }),
    stars: z.int(),
    comment: z.string(),
    photo_url: z.string().nullable(),
    thumbnail_url: z.string().nullable(),
    is_removed: z.boolean(),
    ordered_at: timestampSchema,
    created_at: timestampSchema,
  })
  .meta({ id: "ModeratedReview" });
export type UserReview = z.infer<typeof userReviewSchema>;

const reviewListSchema = z
  .array(userReviewSchema)
  .meta({ description: "At most 50: visible ones first, then newest first" });

export const reviewCountsSchema = z.object({
  received_review_count: z.int(),
  reviewer_count: z.int(),
  given_review_count: z.int(),
  reviewed_worker_count: z.int(),
});

export const moderatedUserSchema = userPreviewSchema
  .omit({ type: true, is_visible: true })
  .extend({
    ...reviewCountsSchema.shape,
    earlier_suspension_reason: reportReasonSchema
      .nullable()
      .meta({ description: "Set when a suspended account with this phone number was deleted" }),
    received_reviews: reviewListSchema,
    given_reviews: reviewListSchema,
    open_report_count: z.int(),
    last_reported_at: timestampSchema.nullable(),
    reports: z.array(reportSchema).meta({ description: "At most 20: open ones first" }),
    decisions: z.array(decisionSchema).meta({ description: "The latest 20, newest first" }),
    profile_actions: z.array(actionSchema).meta({ description: "For the target type `worker`" }),
    account_actions: z.array(actionSchema).meta({ description: "For the target type `user`" }),
  })
  .meta({ id: "ModeratedUser" });
export type ModeratedUser = z.infer<typeof moderatedUserSchema>;
