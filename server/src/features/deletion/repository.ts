import { z } from "zod";
import { executeStatement, selectRows, type Database } from "../../database/queries.ts";

// In execution order. Replies cascade from reviews. Translations, and other users' saved_workers
// rows, cascade from worker_profiles.
const ERASURE_STATEMENTS = [
  // Reviews of the user's work go with the profile: nothing shows them, and they may name the user.
  `UPDATE reviews JOIN photos ON photos.id = reviews.photo_id SET photos.state = 'discarded'
   WHERE reviews.worker_id = :userId`,
  `DELETE reports FROM reviews JOIN reports ON reports.target_id = reviews.id
   WHERE reviews.worker_id = :userId`,
  "DELETE FROM reviews WHERE worker_id = :userId",

  `UPDATE reviews SET author_id = NULL, photo_id = NULL, photo_captured_at = NULL
   WHERE author_id = :userId`,
  "UPDATE photos SET state = 'discarded' WHERE owner_id = :userId",
  "UPDATE orders SET note = '' WHERE client_id = :userId",
  "DELETE FROM reports WHERE reporter_id = :userId",
  "DELETE FROM reports WHERE target_id = :userId",
  "DELETE FROM hides WHERE user_id = :userId",
  "DELETE FROM hides WHERE target_id = :userId",
  "DELETE FROM saved_workers WHERE user_id = :userId",
  "DELETE FROM worker_profiles WHERE user_id = :userId",
  "DELETE FROM sessions WHERE user_id = :userId",
  "DELETE FROM rate_limits WHERE `key` IN (:rateLimitKeys)",
  `UPDATE users SET phone = NULL, display_name = NULL, role = 'user', deleted_at = :now
   WHERE id = :userId`,
];

export async function eraseUserData(
  transaction: Database,
  erasure: { userId: string; rateLimitKeys: string[]; now: Date },
): Promise<void> {
  for (const sql of ERASURE_STATEMENTS) await executeStatement(transaction, sql, erasure);
}

export async function selectReviewedWorkerIds(
  database: Database,
  authorId: string,
): Promise<string[]> {
  const rows = await selectRows(
    database,
    z.object({ worker_id: z.string() }),
    "SELECT DISTINCT worker_id FROM reviews WHERE author_id = :authorId ORDER BY worker_id",
    { authorId },
  );
  return rows.map((row) => row.worker_id);
}

/** The targets of the reports that `eraseUserData` deletes, in any state: an undo may reopen them. */
export async function selectReportTargetIds(database: Database, userId: string): Promise<string[]> {
  const rows = await selectRows(
    database,
    z.object({ target_id: z.string() }),
    `SELECT target_id FROM reports WHERE reporter_id = :userId
     UNION SELECT target_id FROM reports WHERE target_id = :userId
     UNION SELECT target_id FROM reviews JOIN reports ON reports.target_id = reviews.id
       WHERE reviews.worker_id = :userId`,
    { userId },
  );
  return rows.map((row) => row.target_id);
}

export async function lockWorkerProfiles(transaction: Database, userIds: string[]): Promise<void> {
  await selectRows(
    transaction,
    z.unknown(),
    "SELECT user_id FROM worker_profiles WHERE user_id IN (:userIds) ORDER BY user_id FOR UPDATE",
    { userIds },
  );
}
