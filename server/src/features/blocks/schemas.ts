import { z } from "zod";
import { createPageSchema } from "../../domain/paging.ts";
import { idSchema, timestampSchema } from "../../domain/schemas.ts";

export const blockTargetSchema = z.object({ user_id: idSchema });

export const blockInputSchema = blockTargetSchema.meta({ id: "BlockInput" });

export const blockSchema = blockTargetSchema
  .extend({
    display_name: z.string().nullable().meta({ description: "Null when deleted" }),
    photo_url: z.string().nullable(),
    created_at: timestampSchema,
  })
  .meta({ id: "Block" });
export type Block = z.infer<typeof blockSchema>;

export const blockPageSchema = createPageSchema(blockSchema).meta({ id: "BlockPage" });
