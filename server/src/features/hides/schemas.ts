import { z } from "zod";
import { createPageSchema } from "../../domain/paging.ts";
import { idSchema, timestampSchema } from "../../domain/schemas.ts";
import { shopTypeSchema } from "../../domain/shopType.ts";

const hideTargetTypeSchema = z
  .enum(["worker", "shop", "review_author"])
  .meta({ id: "HideTargetType" });

export const hideTargetSchema = z.object({
  target_type: hideTargetTypeSchema,
  target_id: idSchema,
});
export type HideTarget = z.infer<typeof hideTargetSchema>;

export const hideInputSchema = hideTargetSchema.meta({ id: "HideInput" });

export const hideSchema = hideTargetSchema
  .extend({
    display_name: z.string(),
    photo_url: z.string().nullable(),
    shop_type: shopTypeSchema.nullable(),
    created_at: timestampSchema,
  })
  .meta({ id: "Hide" });
export type Hide = z.infer<typeof hideSchema>;

export const hidePageSchema = createPageSchema(hideSchema).meta({ id: "HidePage" });
