import { z } from "zod";
import { booleanColumn, createJsonColumn } from "../../database/queries.ts";
import { computeDistanceKm, type Coordinates } from "../../domain/distance.ts";
import { timestampSchema } from "../../domain/schemas.ts";
import { tradeSchema } from "../../domain/trade.ts";
import { getThumbnailUrl } from "../photos/photoFiles.ts";
import type { City } from "../places/schemas.ts";
import { findTimeZone, getAvailability, UNAVAILABLE, type LocalTime } from "./availability.ts";

/** What any user may see of a worker. It has no coordinates. */
export const workerCardSchema = z
  .object({
    id: z.string(),
    display_name: z.string(),
    photo_url: z.string().nullable(),
    trades: z.array(tradeSchema),
    rating_avg: z.number().nullable(),
    rating_count: z.int(),
    distance_km: z.number().nullable().meta({ description: "Null when the request has no centre" }),
    phone: z.string().nullable().meta({ description: "Null when the worker keeps it private" }),
    job_photo_urls: z
      .array(z.string())
      .meta({ description: "Thumbnails of the latest three reviews" }),
    price_from: z.int().nullable().meta({ description: "The call-out price, in soʻm" }),
    is_available_now: z.boolean().meta({ description: "False without working hours" }),
    available_until: timestampSchema
      .nullable()
      .meta({ description: "Null when the worker is unavailable, or available at all hours" }),
  })
  .meta({ id: "WorkerCard" });
export type WorkerCard = z.infer<typeof workerCardSchema>;

/** The columns of `workerCardRowSchema`, for a query that joins users and worker_profiles. */
export const WORKER_CARD_COLUMNS_SQL = `
  users.id, users.display_name, IF(worker_profiles.show_phone, users.phone, NULL) AS phone,
  worker_profiles.photo_id, worker_profiles.trades, worker_profiles.rating_avg,
  worker_profiles.rating_count, worker_profiles.job_photo_ids, worker_profiles.price_from,
  worker_profiles.working_hours, worker_profiles.is_taking_orders`;

export const workerCardRowSchema = workerCardSchema
  .pick({
    id: true,
    display_name: true,
    phone: true,
    rating_avg: true,
    rating_count: true,
    price_from: true,
  })
  .extend({
    photo_id: z.string().nullable(),
    trades: createJsonColumn(z.array(tradeSchema)),
    job_photo_ids: createJsonColumn(z.array(z.string())),
    working_hours: z.string().nullable(),
    is_taking_orders: booleanColumn,
  });
export type WorkerCardRow = z.infer<typeof workerCardRowSchema>;

export function toWorkerCard(
  row: WorkerCardRow,
  distanceKm: number | null,
  localTime: LocalTime,
): WorkerCard {
  const availability =
    row.is_taking_orders && row.working_hours
      ? getAvailability(row.working_hours, localTime)
      : UNAVAILABLE;
  return {
    id: row.id,
    display_name: row.display_name,
    photo_url: row.photo_id && getThumbnailUrl(row.photo_id),
    trades: row.trades,
    rating_avg: row.rating_avg,
    rating_count: row.rating_count,
    distance_km: distanceKm,
    phone: row.phone,
    job_photo_urls: row.job_photo_ids.map(getThumbnailUrl),
    price_from: row.price_from,
    ...availability,
  };
}

export const locatedCardRowSchema = workerCardRowSchema.extend({
  area_lat: z.number(),
  area_lng: z.number(),
});
export type LocatedCardRow = z.infer<typeof locatedCardRowSchema>;

/** A card outside a search: the distance and the time zone follow from the worker's area. */
export function toLocatedWorkerCard(
  row: LocatedCardRow,
  { centre, cities, now }: { centre: Coordinates | null; cities: City[]; now: Date },
): WorkerCard {
  const area = { lat: row.area_lat, lng: row.area_lng };
  return toWorkerCard(row, centre && computeDistanceKm(centre, area), {
    now,
    timeZone: findTimeZone(cities, area),
  });
}
