import { z } from "zod";
import { timestampSchema } from "../../domain/schemas.ts";

const MAX_RANGES_PER_DAY = 6;

export const weekdaySchema = z
  .enum(["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"])
  .meta({ id: "Weekday" });
export type Weekday = z.infer<typeof weekdaySchema>;
export const WEEKDAYS = weekdaySchema.options;

/** A `closes_at` before `opens_at` is on the next day. A whole day is 00:00 to 24:00. */
const timeRangeSchema = z
  .object({
    opens_at: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
    closes_at: z.string().regex(/^(([01]\d|2[0-3]):[0-5]\d|24:00)$/),
  })
  .refine((range) => range.opens_at !== range.closes_at, "opens_at must differ from closes_at")
  .meta({ id: "TimeRange" });
export type TimeRange = z.infer<typeof timeRangeSchema>;

export const dayHoursSchema = z.array(timeRangeSchema).max(MAX_RANGES_PER_DAY);

/** Local times of the city. An empty list is a day off. */
export const weeklyHoursSchema = z
  .object({
    monday: dayHoursSchema,
    tuesday: dayHoursSchema,
    wednesday: dayHoursSchema,
    thursday: dayHoursSchema,
    friday: dayHoursSchema,
    saturday: dayHoursSchema,
    sunday: dayHoursSchema,
  })
  .meta({ id: "WeeklyHours" });
export type WeeklyHours = z.infer<typeof weeklyHoursSchema>;

export const openStatusSchema = z
  .object({
    state: z.enum(["open", "closes_soon", "closed"]),
    /** `state` holds until then. Null when it never changes. */
    valid_until: timestampSchema.nullable(),
  })
  .meta({ id: "OpenStatus" });
export type OpenStatus = z.infer<typeof openStatusSchema>;
