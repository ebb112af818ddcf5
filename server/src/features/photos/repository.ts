import { z } from "zod";
import {
  executeStatement,
  selectOptionalRow,
  selectRows,
  type Database,
} from "../../database/queries.ts";
import { photoStateSchema, type PhotoPurpose, type PhotoState } from "./schemas.ts";

export interface PhotoOwnership {
  ownerId: string;
  purpose: PhotoPurpose;
}

export async function insertPhoto(
  database: Database,
  photo: PhotoOwnership & { id: string; capturedAt: Date | null; now: Date },
): Promise<void> {
  await executeStatement(
    database,
    `INSERT INTO photos (id, owner_id, purpose, state, captured_at, created_at)
     VALUES (:id, :ownerId, :purpose, 'uploaded', :capturedAt, :now)`,
    { ...photo },
  );
}

/** A worker's own photos count as withheld while the profile is suspended. */
export async function selectPhotoState(database: Database, id: string): Promise<PhotoState | null> {
  const row = await selectOptionalRow(
    database,
    z.object({ state: photoStateSchema }),
    `SELECT IF(purpose <> 'review' AND status = 'suspended', 'withheld', state) AS state
     FROM photos LEFT JOIN worker_profiles ON worker_profiles.user_id = photos.owner_id
     WHERE id = :id`,
    { id },
  );
  return row?.state ?? null;
}

/** Returns whether the photo was an unused upload of this owner and purpose. */
export async function markPhotoAttached(
  transaction: Database,
  id: string,
  ownership: PhotoOwnership,
): Promise<boolean> {
  const rowCount = await executeStatement(
    transaction,
    `UPDATE photos SET state = 'attached'
     WHERE id = :id AND owner_id = :ownerId AND purpose = :purpose AND state = 'uploaded'`,
    { id, ...ownership },
  );
  return rowCount === 1;
}

/** A discarded photo stays discarded, because its files may be deleted already. */
export async function updatePhotoState(
  database: Database,
  id: string,
  state: PhotoState,
): Promise<void> {
  await executeStatement(
    database,
    "UPDATE photos SET state = :state WHERE id = :id AND state <> 'discarded'",
    { id, state },
  );
}

export async function discardUnusedPhotos(database: Database, cutoff: Date): Promise<void> {
  await executeStatement(
    database,
    "UPDATE photos SET state = 'discarded' WHERE state = 'uploaded' AND created_at <= :cutoff",
    { cutoff },
  );
}

/** Omits a photo while a report's snapshot holds it. */
export async function selectDiscardedPhotoIds(database: Database): Promise<string[]> {
  const rows = await selectRows(
    database,
    z.object({ id: z.string() }),
    `SELECT id FROM photos WHERE state = 'discarded'
       AND NOT EXISTS (SELECT 1 FROM report_entries WHERE snapshot_photo_id = photos.id)`,
  );
  return rows.map((row) => row.id);
}

export async function deletePhoto(database: Database, id: string): Promise<void> {
  await executeStatement(database, "DELETE FROM photos WHERE id = :id", { id });
}

export async function discardPhotos(transaction: Database, ids: string[]): Promise<void> {
  if (ids.length === 0) return;
  await executeStatement(transaction, "UPDATE photos SET state = 'discarded' WHERE id IN (:ids)", {
    ids,
  });
}

export async function discardUserPhotos(transaction: Database, ownerId: string): Promise<void> {
  await executeStatement(
    transaction,
    "UPDATE photos SET state = 'discarded' WHERE owner_id = :ownerId",
    { ownerId },
  );
}

const workPhotoRowSchema = z.object({ id: z.string(), captured_at: z.date() });

/** Oldest first. The first is the profile's cover. */
export function selectWorkPhotos(
  database: Database,
  workerId: string,
): Promise<z.infer<typeof workPhotoRowSchema>[]> {
  return selectRows(
    database,
    workPhotoRowSchema,
    `SELECT id, captured_at FROM photos
     WHERE owner_id = :workerId AND purpose = 'work' AND state = 'attached'
     ORDER BY captured_at, id`,
    { workerId },
  );
}

export async function selectWorkPhotoIds(database: Database, workerId: string): Promise<string[]> {
  return (await selectWorkPhotos(database, workerId)).map((photo) => photo.id);
}
