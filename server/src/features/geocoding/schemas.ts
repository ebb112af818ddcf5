import { z } from "zod";
import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
  optionalCoordinatesQuerySchema,
} from "../../domain/schemas.ts";
import { placeSchema } from "../places/schemas.ts";

export const addressKindSchema = z.enum([
  "street",
  "neighborhood",
  "metro_station",
  "bazaar",
  "bus_stop",
  "railway_station",
  "airport",
  "school",
  "college",
  "university",
  "clinic",
  "hospital",
  "hotel",
  "place_of_worship",
  "museum",
  "theater",
  "cinema",
  "park",
  "shopping_mall",
  "landmark",
]);
export type AddressKind = z.infer<typeof addressKindSchema>;

/** Marks the records that ship with the server. Their names are corrected, so imports keep them. */
export const BUNDLED_REF_PREFIX = "bundled:";

const nameSchema = createTextSchema(1, 300);

/** An address as a data source describes it. */
export const addressRecordSchema = z.object({
  place_ref: createTextSchema(1, 191),
  city_id: z.string(),
  district_id: z.string().nullable().default(null),
  kind: addressKindSchema,
  name: nameSchema,
  name_uz: nameSchema.nullable().default(null),
  name_ru: nameSchema.nullable().default(null),
  name_en: nameSchema.nullable().default(null),
  alt_names: z.array(nameSchema).default([]),
  lat: latitudeSchema,
  lng: longitudeSchema,
});
export type AddressRecord = z.output<typeof addressRecordSchema>;

export const geocodeQuerySchema = optionalCoordinatesQuerySchema.safeExtend({
  query: createTextSchema(1, 200),
});

export const geocodeResultSchema = z
  .object({
    /** `name` and `district` on one line. */
    label: z.string(),
    name: z.string(),
    /** `name` in each language, for a client that stores the result. */
    name_uz: z.string(),
    name_ru: z.string(),
    name_en: z.string(),
    /** The city, if no district is known. Null for the city itself and for a town. */
    district: z.string().nullable(),
    kind: z
      .enum([...placeSchema.shape.kind.options, ...addressKindSchema.options])
      .meta({ id: "LocationKind" }),
    lat: latitudeSchema,
    lng: longitudeSchema,
  })
  .meta({ id: "GeocodeResult" });
export type GeocodeResult = z.infer<typeof geocodeResultSchema>;
export type LocationKind = GeocodeResult["kind"];

export type LocationNames = Pick<
  AddressRecord,
  "name" | "name_uz" | "name_ru" | "name_en" | "alt_names"
>;
