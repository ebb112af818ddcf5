import { z } from "zod";
import { createJsonColumn } from "../../database/queries.ts";
import { tradeSchema } from "../../domain/trade.ts";
import { getThumbnailUrl } from "../photos/photoFiles.ts";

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
  })
  .meta({ id: "WorkerCard" });
export type WorkerCard = z.infer<typeof workerCardSchema>;

/** The columns of `workerCardRowSchema`, for a query that joins users and worker_profiles. */
export const WORKER_CARD_COLUMNS_SQL = `
  users.id, users.display_name, IF(worker_profiles.show_phone, users.phone, NULL) AS phone,
  worker_profiles.photo_id, worker_profiles.trades, worker_profiles.rating_avg,
  worker_profiles.rating_count, worker_profiles.job_photo_ids`;

export const workerCardRowSchema = workerCardSchema
  .pick({ id: true, display_name: true, phone: true, rating_avg: true, rating_count: true })
  .extend({
    photo_id: z.string().nullable(),
    trades: createJsonColumn(z.array(tradeSchema)),
    job_photo_ids: createJsonColumn(z.array(z.string())),
  });
export type WorkerCardRow = z.infer<typeof workerCardRowSchema>;

export function toWorkerCard(row: WorkerCardRow, distanceKm: number | null): WorkerCard {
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
  };
}
