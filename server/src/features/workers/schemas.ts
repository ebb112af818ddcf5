import { z } from "zod";
import { languageSchema } from "../../domain/language.ts";
import { createPublicTextSchema, latitudeSchema, longitudeSchema } from "../../domain/schemas.ts";
import { tradeSchema } from "../../domain/trade.ts";
import { weeklyHoursSchema } from "../hours/schemas.ts";
import { photoUrlSchema } from "../photos/schemas.ts";

export const DEFAULT_AREA_RADIUS_KM = 25;
export const DEFAULT_SHOW_PHONE = true;
const MIN_PRICE = 1000;
const MAX_PRICE = 10_000_000;

export const workerProfileInputSchema = z
  .object({
    trades: z
      .array(tradeSchema)
      .min(1)
      .max(5)
      .refine((trades) => new Set(trades).size === trades.length, "must not repeat a trade"),
    description: createPublicTextSchema(20, 2000),
    description_lang: languageSchema,
    area_lat: latitudeSchema,
    area_lng: longitudeSchema,
    area_radius_km: z
      .int()
      .min(5)
      .max(50)
      .optional()
      .meta({ default: DEFAULT_AREA_RADIUS_KM, description: "Omit to keep the current radius" }),
    show_phone: z
      .boolean()
      .optional()
      .meta({ default: DEFAULT_SHOW_PHONE, description: "Omit to keep the current setting" }),
    photo_url: photoUrlSchema
      .nullable()
      .optional()
      .meta({ description: "Omit to keep the current photo; null removes it" }),
    working_hours: weeklyHoursSchema
      .nullable()
      .optional()
      .meta({ description: "Omit to keep the current hours; null removes them" }),
    price_from: z
      .int()
      .min(MIN_PRICE)
      .max(MAX_PRICE)
      .nullable()
      .optional()
      .meta({ description: "In soʻm. Omit to keep the current price; null removes it" }),
  })
  .meta({ id: "WorkerProfileInput" });
export type WorkerProfileInput = z.infer<typeof workerProfileInputSchema>;

export const workerProfileUpdateSchema = workerProfileInputSchema
  .extend({
    working_hours: weeklyHoursSchema
      .partial()
      .strict()
      .nullable()
      .meta({ description: "An omitted day keeps its current hours; null removes all hours" }),
    is_taking_orders: z.boolean(),
  })
  .partial()
  .refine((update) => Object.keys(update).length > 0, "must have at least one field")
  .refine(
    (update) => (update.area_lat === undefined) === (update.area_lng === undefined),
    "area_lat and area_lng must be sent together",
  )
  .meta({ id: "WorkerProfileUpdate" });
export type WorkerProfileUpdate = z.infer<typeof workerProfileUpdateSchema>;

export const profileStatusSchema = z
  .enum(["active", "suspended", "edit_required", "pending_approval"])
  .meta({ id: "WorkerProfileStatus" });
export type ProfileStatus = z.infer<typeof profileStatusSchema>;

/** The only response with a worker's coordinates. */
export const ownWorkerProfileSchema = z
  .object({
    user_id: z.string(),
    trades: z.array(tradeSchema),
    description: z.string(),
    description_lang: languageSchema,
    area_lat: z.number(),
    area_lng: z.number(),
    area_radius_km: z.int(),
    show_phone: z.boolean(),
    photo_url: z.string().nullable(),
    working_hours: weeklyHoursSchema.nullable(),
    price_from: z.int().nullable(),
    is_taking_orders: z.boolean(),
    status: profileStatusSchema,
    is_in_service_area: z
      .boolean()
      .meta({ description: "False while the work area overlaps no city's service area" }),
    rating_avg: z.number().nullable(),
    rating_count: z.int(),
  })
  .meta({ id: "OwnWorkerProfile" });
export type OwnWorkerProfile = z.infer<typeof ownWorkerProfileSchema>;
