import { z } from "zod";
import { languageSchema } from "../../domain/language.ts";
import { weeklyHoursSchema } from "../hours/schemas.ts";
import { workerCardSchema } from "../workers/workerCard.ts";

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
  })
  .meta({ id: "WorkerDetails" });
export type WorkerDetails = z.infer<typeof workerDetailsSchema>;
