import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../domain/paging.ts";
import {
  createPublicTextSchema,
  createQueryNumberSchema,
  idSchema,
  timestampSchema,
} from "../../domain/schemas.ts";
import { tradeSchema } from "../../domain/trade.ts";
import { photoUrlSchema } from "../photos/schemas.ts";

export const reviewInputSchema = z
  .object({
    order_id: idSchema,
    stars: z.int().min(1).max(5),
    comment: createPublicTextSchema(0, 1000).default(""),
    photo_url: photoUrlSchema,
  })
  .meta({ id: "ReviewInput" });
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export const replyInputSchema = z
  .object({ text: createPublicTextSchema(1, 500) })
  .meta({ id: "ReviewReplyInput" });

const replySchema = z
  .object({ text: z.string(), created_at: timestampSchema })
  .meta({ id: "ReviewReply" });

export const userNameSchema = z
  .object({ id: z.string(), display_name: z.string() })
  .meta({ id: "UserName" });

export const reviewSchema = z
  .object({
    id: z.string(),
    worker_id: z.string(),
    trade: tradeSchema,
    stars: z.int(),
    comment: z.string(),
    photo_url: z.string().nullable().meta({ description: "Null when the author is deleted" }),
    thumbnail_url: z.string().nullable(),
    created_at: timestampSchema,
    author: userNameSchema.nullable().meta({ description: "Null when deleted" }),
    order_number: z.int().meta({ description: "2 for the author's second job with this worker" }),
    reply: replySchema.nullable(),
    can_reply: z.boolean().meta({ description: "Whether the caller can still post the one reply" }),
  })
  .meta({ id: "Review" });
export type Review = z.infer<typeof reviewSchema>;

export const reviewQuerySchema = pageQuerySchema.extend({
  max_stars: createQueryNumberSchema(z.int().min(1).max(5)).optional(),
});

export const reviewPageSchema = createPageSchema(reviewSchema).meta({ id: "ReviewPage" });

export const starCountSchema = z
  .object({ stars: z.int(), count: z.int() })
  .meta({ id: "StarCount" });
export type StarCount = z.infer<typeof starCountSchema>;

export const ratingSchema = z
  .object({
    average: z.number().nullable(),
    count: z.int(),
    distribution: z.array(starCountSchema).meta({ description: "From 5 stars down to 1" }),
  })
  .meta({ id: "Rating" });
export type Rating = z.infer<typeof ratingSchema>;
