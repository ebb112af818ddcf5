import { z } from "zod";
import { createTextSchema, latitudeSchema, longitudeSchema } from "../../domain/schemas.ts";

const namedPointSchema = z.object({
  id: createTextSchema(1, 64),
  name_uz: createTextSchema(1, 100),
  name_ru: createTextSchema(1, 100),
  name_en: createTextSchema(1, 100),
  lat: latitudeSchema,
  lng: longitudeSchema,
});

export const citySchema = namedPointSchema
  .extend({ service_radius_km: z.int().min(1).max(200), time_zone: z.string() })
  .meta({ id: "City" });
export type City = z.infer<typeof citySchema>;

export const placeSchema = namedPointSchema
  .extend({ city_id: z.string(), kind: z.enum(["city", "district", "town"]) })
  .meta({ id: "Place" });
export type Place = z.infer<typeof placeSchema>;

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat("en", { timeZone });
    return true;
  } catch {
    return false;
  }
}

const cityFilePlaceSchema = placeSchema.omit({ city_id: true }).extend({
  osm_id: z
    .string()
    .regex(/^(node|way|relation)\/\d{1,20}$/, "must look like relation/2441810")
    .optional(),
});

export const cityFileSchema = citySchema.extend({
  time_zone: z.string().refine(isTimeZone, "must be an IANA time zone, such as Asia/Samarkand"),
  is_enabled: z.boolean().default(true),
  places: z
    .array(cityFilePlaceSchema)
    .min(1)
    .refine(
      (places) => new Set(places.map((place) => place.id.toLowerCase())).size === places.length,
      "each id must be unique",
    ),
});
export type CityFile = z.infer<typeof cityFileSchema>;
