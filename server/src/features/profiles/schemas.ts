import { z } from "zod";
import { languageSchema } from "../../domain/language.ts";
import { timestampSchema } from "../../domain/schemas.ts";
import { weeklyHoursSchema } from "../hours/schemas.ts";
import { ratingSchema } from "../reviews/schemas.ts";
import { workerCardSchema } from "../workers/workerCard.ts";

export const MAX_WORK_PHOTO_COUNT = 6;

const workPhotoSchema = z
  .object({ id: z.string(), photo_url: z.string() })
  .meta({ id: "WorkPhoto" });
export type WorkPhoto = z.infer<typeof workPhotoSchema>;

export const workPhotoListSchema = z
  .object({ items: z.array(workPhotoSchema), max_count: z.int() })
  .meta({ id: "WorkPhotoList" });

export const workerLookupSchema = z
  .object({ phone: z.string().max(40) })
  .meta({ id: "WorkerLookup" });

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
    working_hours: weeklyHoursSchema.nullable(),
    is_taking_orders: z.boolean(),
    is_saved: z.boolean(),
    is_hidden: z.boolean().meta({ description: "Whether the caller has hidden this worker" }),
    reviewer_count: z.int().meta({ description: "The different clients behind rating_count" }),
    rating_distribution: ratingSchema.shape.distribution,
    review_photo_count: z.int().meta({ description: "Without those of hidden authors" }),
    work_photos: z
      .array(workPhotoSchema)
      .meta({ description: "Taken by the worker, oldest first. The first is the cover." }),
    share_url: z.string().meta({ description: "Relative to the API unless PUBLIC_URL is set" }),
    created_at: timestampSchema,
  })
  .meta({ id: "WorkerDetails" });
export type WorkerDetails = z.infer<typeof workerDetailsSchema>;
