import { z } from "zod";
import { pageQuerySchema } from "../../domain/paging.ts";
import {
  coordinatesQuerySchema,
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  queryBooleanSchema,
} from "../../domain/schemas.ts";
import { shopTypeSchema } from "../../domain/shopType.ts";
import {
  dayHoursSchema,
  openStatusSchema,
  weekdaySchema,
  weeklyHoursSchema,
} from "../hours/schemas.ts";

export const shopListQuerySchema = coordinatesQuerySchema.extend({
  type: shopTypeSchema.optional(),
  open_now: queryBooleanSchema.optional(),
  ...pageQuerySchema.shape,
});
export type ShopListQuery = z.infer<typeof shopListQuerySchema>;

export const shopSchema = z
  .object({
    id: idSchema,
    name: z.string(),
    type: shopTypeSchema,
    address: z.string().nullable(),
    /** With `near_street`, it stands in for an unknown `address`. The city, if no district is known. */
    district: z.string().nullable(),
    /** Null when the district is not known. */
    district_id: z.string().nullable(),
    near_street: z.string().nullable(),
    phone: z.string().nullable(),
    lat: latitudeSchema,
    lng: longitudeSchema,
    hours: weeklyHoursSchema.nullable(),
    open_status: openStatusSchema.nullable(),
    today: weekdaySchema,
    /** Replaces the hours of `today` on a public holiday, if the shop has a rule for those. */
    today_holiday_hours: dayHoursSchema.nullable(),
    /** The closing time, while the shop is open on hours that began yesterday. */
    overnight_closes_at: z.string().nullable(),
    distance_km: z.number().nullable(),
  })
  .meta({ id: "Shop" });
export type Shop = z.infer<typeof shopSchema>;

const streetNameSchema = createTextSchema(1, 300);
export const streetNamesSchema = z.object({
  uz: streetNameSchema,
  ru: streetNameSchema,
  en: streetNameSchema,
});

export const editedFieldSchema = z.enum(["name", "type", "position", "address", "phone", "hours"]);
export type EditedField = z.infer<typeof editedFieldSchema>;

/** A shop as a data source describes it. */
export const shopRecordSchema = z.object({
  place_ref: createTextSchema(1, 191),
  city_id: z.string(),
  name: createTextSchema(1, 200),
  alt_names: z.array(z.string()).default([]),
  type: shopTypeSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  address: createTextSchema(1, 300).nullable().default(null),
  district_id: z.string().nullable().default(null),
  near_street: streetNamesSchema.nullable().default(null),
  phone: z.e164().nullable().default(null),
  hours: weeklyHoursSchema.nullable().default(null),
  /** Null when public holidays have the hours of their weekday. */
  holiday_hours: dayHoursSchema.nullable().default(null),
  edited_fields: z.array(editedFieldSchema).default([]),
});
export type ShopRecord = z.output<typeof shopRecordSchema>;
export type ShopInput = z.input<typeof shopRecordSchema> & { id?: string };
