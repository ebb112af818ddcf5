import { z } from "zod";
import {
  booleanColumn,
  executeStatement,
  selectOptionalRow,
  selectRow,
  type Database,
} from "../../database/queries.ts";
import { ownWorkerProfileSchema, type WorkerProfileInput } from "./schemas.ts";
import { WORKER_CARD_COLUMNS_SQL, workerCardRowSchema } from "./workerCard.ts";

const profileRowSchema = ownWorkerProfileSchema.omit({ photo_url: true }).extend({
  trades: workerCardRowSchema.shape.trades,
  show_phone: booleanColumn,
  photo_id: z.string().nullable(),
});
export type WorkerProfileRow = z.infer<typeof profileRowSchema>;

const detailsRowSchema = workerCardRowSchema.extend({
  ...profileRowSchema.pick({
    description: true,
    description_lang: true,
    area_lat: true,
    area_lng: true,
  }).shape,
  shared_phone: z.string().nullable(),
});

const jobCountsSchema = z.object({ accepted_job_count: z.int(), completed_job_count: z.int() });

const SELECT_PROFILE_SQL = "SELECT * FROM worker_profiles WHERE user_id = :userId";

export function selectWorkerProfile(
  database: Database,
  userId: string,
): Promise<WorkerProfileRow | null> {
  return selectOptionalRow(database, profileRowSchema, SELECT_PROFILE_SQL, { userId });
}

/** Take this lock before changing a profile or anything derived from it. */
export function lockWorkerProfile(
  transaction: Database,
  userId: string,
): Promise<WorkerProfileRow | null> {
  return selectOptionalRow(transaction, profileRowSchema, `${SELECT_PROFILE_SQL} FOR UPDATE`, {
    userId,
  });
}

export async function upsertWorkerProfile(
  transaction: Database,
  profile: Omit<WorkerProfileInput, "photo_url"> & {
    user_id: string;
    photo_id: string | null;
    now: Date;
  },
): Promise<void> {
  await executeStatement(
    transaction,
    `INSERT INTO worker_profiles (user_id, trades, description, description_lang, photo_id,
       area_lat, area_lng, area_radius_km, show_phone, created_at)
     VALUES (:user_id, :trades, :description, :description_lang, :photo_id,
       :area_lat, :area_lng, :area_radius_km, :show_phone, :now)
     ON DUPLICATE KEY UPDATE trades = :trades, description = :description,
       description_lang = :description_lang, photo_id = :photo_id, area_lat = :area_lat,
       area_lng = :area_lng, area_radius_km = :area_radius_km, show_phone = :show_phone`,
    { ...profile, trades: JSON.stringify(profile.trades) },
  );
}

/** `shared_phone` is set once the worker has accepted an order from the viewer. */
export function selectActiveWorker(
  database: Database,
  ids: { workerId: string; viewerId: string },
): Promise<z.infer<typeof detailsRowSchema> | null> {
  return selectOptionalRow(
    database,
    detailsRowSchema,
    `SELECT ${WORKER_CARD_COLUMNS_SQL}, description, description_lang, area_lat, area_lng,
       IF(EXISTS (
         SELECT 1 FROM orders WHERE client_id = :viewerId AND worker_id = :workerId
           AND state IN ('accepted', 'completed', 'reviewed')
       ), users.phone, NULL) AS shared_phone
     FROM worker_profiles JOIN users ON users.id = worker_profiles.user_id
     WHERE user_id = :workerId AND status = 'active'`,
    ids,
  );
}

/** An unfinished job counts only if it was accepted before `cutoff` and was not cancelled. */
export function selectJobCounts(
  database: Database,
  workerId: string,
  cutoff: Date,
): Promise<z.infer<typeof jobCountsSchema>> {
  return selectRow(
    database,
    jobCountsSchema,
    `SELECT COUNT(*) AS accepted_job_count, COUNT(completed_at) AS completed_job_count
     FROM orders
     WHERE worker_id = :workerId
       AND (state IN ('completed', 'reviewed') OR (state = 'accepted' AND accepted_at <= :cutoff))`,
    { workerId, cutoff },
  );
}
