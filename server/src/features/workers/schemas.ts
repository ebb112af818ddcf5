import { z } from "zod";
import { languageSchema } from "../../domain/language.ts";
import { createTextSchema, latitudeSchema, longitudeSchema } from "../../domain/schemas.ts";
import { tradeSchema } from "../../domain/trade.ts";
import { photoUrlSchema } from "../photos/schemas.ts";
import { workerCardSchema } from "./workerCard.ts";

export const workerDetailsSchema = workerCardSchema
  .extend({
    description: z.string(),
    original_description: z.string(),
    description_lang: languageSchema,
    translation_unavailable: z.boolean(),
    completed_job_count: z.int(),
    accepted_job_count: z
      .int()
      .meta({ description: "Without unfinished jobs accepted in the last 7 days" }),
  })
  .meta({ id: "WorkerDetails" });
export type WorkerDetails = z.infer<typeof workerDetailsSchema>;

export const workerProfileInputSchema = z
  .object({
    trades: z
      .array(tradeSchema)
      .min(1)
      .max(5)
      .refine((trades) => new Set(trades).size === trades.length, "must not repeat a trade"),
    description: createTextSchema(20, 2000),
    description_lang: languageSchema,
    area_lat: latitudeSchema,
    area_lng: longitudeSchema,
    area_radius_km: z.int().min(5).max(50).default(25),
    show_phone: z.boolean().default(true),
    photo_url: photoUrlSchema
      .nullable()
      .optional()
      .meta({ description: "Omit to keep the current photo; null removes it" }),
  })
  .meta({ id: "WorkerProfileInput" });
export type WorkerProfileInput = z.infer<typeof workerProfileInputSchema>;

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
    status: z.enum(["active", "suspended"]),
    rating_avg: z.number().nullable(),
    rating_count: z.int(),
  })
  .meta({ id: "OwnWorkerProfile" });
export type OwnWorkerProfile = z.infer<typeof ownWorkerProfileSchema>;
