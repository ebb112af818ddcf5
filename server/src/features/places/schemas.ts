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

export const cityFileSchema = citySchema.extend({
  is_enabled: z.boolean().default(true),
  places: z.array(placeSchema.omit({ city_id: true })).min(1),
});
export type CityFile = z.infer<typeof cityFileSchema>;
