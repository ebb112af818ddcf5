import { z } from "zod";
import { createPageSchema } from "../../domain/paging.ts";
import {
  createPublicTextSchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from "../../domain/schemas.ts";
import { shopTypeSchema } from "../../domain/shopType.ts";
import { weeklyHoursSchema } from "../hours/schemas.ts";

const fieldsSchema = z.object({
  name: z.string(),
  type: shopTypeSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  address: z.string().nullable(),
  phone: z.string().nullable(),
  hours: weeklyHoursSchema.nullable(),
  /** The shop has closed for good. */
  is_closed: z.boolean(),
});

/** What a suggestion can change. */
const shopFieldsSchema = fieldsSchema.meta({ id: "ShopFields" });
export type ShopFields = z.infer<typeof shopFieldsSchema>;

/** An absent field stays as it is, and null erases it. */
export const shopChangesSchema = fieldsSchema.partial().meta({ id: "ShopChanges" });
export type ShopChanges = z.infer<typeof shopChangesSchema>;

const changesInputSchema = fieldsSchema
  .extend({
    name: createPublicTextSchema(2, 200),
    address: createPublicTextSchema(1, 300).nullable(),
    phone: createTextSchema(1, 40).nullable(),
  })
  .partial();

export const suggestionInputSchema = changesInputSchema
  .extend({ shop_id: idSchema.optional() })
  .meta({ id: "ShopSuggestionInput" });
export type SuggestionInput = z.infer<typeof suggestionInputSchema>;

/** `changes` replaces what was suggested. */
export const applyInputSchema = z.object({ changes: changesInputSchema.optional() });

const suggestionStateSchema = z
  .enum(["open", "applied", "rejected", "undone"])
  .meta({ id: "ShopSuggestionState" });

const summarySchema = z.object({
  id: idSchema,
  /** Null for a new shop, which gets the suggestion's `id` when it is applied. */
  shop_id: idSchema.nullable(),
  state: suggestionStateSchema,
  changes: shopChangesSchema,
  created_at: timestampSchema,
});
export const suggestionSchema = summarySchema.meta({ id: "ShopSuggestion" });
export type Suggestion = z.infer<typeof suggestionSchema>;

const duplicateSchema = z.object({ id: idSchema, name: z.string(), distance_m: z.int() });
export type Duplicate = z.infer<typeof duplicateSchema>;

const queueItemSchema = summarySchema
  .extend({
    is_direct_edit: z.boolean(),
    decided_at: timestampSchema.nullable(),
    /** The shop without `changes`. Null for a new shop. */
    previous: shopFieldsSchema.nullable(),
    /** A nearby shop with a similar name or the same phone. */
    duplicate: duplicateSchema.nullable(),
    can_apply: z.boolean(),
    can_undo: z.boolean(),
  })
  .meta({ id: "ShopSuggestionItem" });
export type QueueItem = z.infer<typeof queueItemSchema>;

export const queuePageSchema = createPageSchema(queueItemSchema).extend({ open_count: z.int() });
export type QueuePage = z.infer<typeof queuePageSchema>;
