import { z } from "zod";
import type { Coordinates } from "./distance.ts";
import { isObjectionable } from "./textFilter.ts";

export const idSchema = z.guid().toLowerCase();

/** A Date in handlers and an ISO 8601 string on the wire. */
export const timestampSchema = z.date().meta({ override: { type: "string", format: "date-time" } });

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/** A number in a query string. Unlike `z.coerce.number()`, it rejects "", "0x10" and " ". */
export function createQueryNumberSchema<Schema extends z.ZodType<number>>(
  schema: Schema,
): z.ZodType<z.output<Schema>> {
  const isDecimal = (value: unknown): boolean =>
    typeof value === "string" && /^-?\d+(\.\d+)?(e-?\d+)?$/.test(value);
  return z
    .preprocess((value) => (isDecimal(value) ? Number(value) : value), schema)
    .nonoptional() as z.ZodType<z.output<Schema>>;
}

export const queryBooleanSchema = z.preprocess(
  (value) => (value === "true" || value === "false" ? value === "true" : value),
  z.boolean(),
);

export const coordinatesQuerySchema = z.object({
  lat: createQueryNumberSchema(latitudeSchema),
  lng: createQueryNumberSchema(longitudeSchema),
});

export const optionalCoordinatesQuerySchema = coordinatesQuerySchema
  .partial()
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), "lat and lng go together");

export function toOptionalCoordinates({ lat, lng }: Partial<Coordinates>): Coordinates | null {
  return lat === undefined || lng === undefined ? null : { lat, lng };
}

const CONTROL_CHARACTER = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

/**
 * Text typed by a user: trimmed, free of control characters and lone surrogates, and measured in
 * code points, as MySQL and the app measure it.
 */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !CONTROL_CHARACTER.test(text), "must not contain control characters");
}

export const OBJECTIONABLE_TEXT_MESSAGE = "must not contain obscenity";

/** Text that other users read. Obscenity in it is refused with `objectionable_text`. */
export function createPublicTextSchema(minLength: number, maxLength: number): z.ZodString {
  return createTextSchema(minLength, maxLength).refine(
    (text) => !isObjectionable(text),
    OBJECTIONABLE_TEXT_MESSAGE,
  );
}
