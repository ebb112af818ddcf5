import { z } from "zod";
import { tradeSchema } from "../../domain/trade.ts";
import { reviewSchema, userNameSchema } from "../reviews/schemas.ts";
import { shopTypeSchema } from "../../domain/shopType.ts";

const previewFields = {
  id: z.string(),
  is_visible: z.boolean().meta({ description: "False once suspended, hidden or removed" }),
};

export const workerPreviewSchema = z
  .object({
    type: z.literal("worker"),
    ...previewFields,
    display_name: z.string(),
    photo_url: z.string().nullable(),
    trades: z.array(tradeSchema),
    description: z.string(),
    rating_avg: z.number().nullable(),
    rating_count: z.int(),
  })
  .meta({ id: "WorkerPreview" });

export const shopPreviewSchema = z
  .object({
    type: z.literal("shop"),
    ...previewFields,
    name: z.string(),
    shop_type: shopTypeSchema,
    address: z.string().nullable(),
  })
  .meta({ id: "ShopPreview" });

const reviewPreviewSchema = reviewSchema
  .omit({ worker_id: true, can_reply: true })
  .extend({
    type: z.literal("review"),
    ...previewFields,
    worker: userNameSchema,
    is_reply_removed: z.boolean(),
  })
  .meta({ id: "ReviewPreview" });
export type ReviewPreview = z.infer<typeof reviewPreviewSchema>;

export const previewSchema = z
  .union([workerPreviewSchema, shopPreviewSchema, reviewPreviewSchema])
  .meta({ id: "TargetPreview" });
export type Preview = z.infer<typeof previewSchema>;
