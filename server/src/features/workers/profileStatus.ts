import { isDeepStrictEqual } from "node:util";
import type { Database } from "../../database/queries.ts";
import { reportReturningAccount } from "../reports/service.ts";
import { selectSuspensions } from "../suspensions/repository.ts";
import { selectWorkerProfile, updateWorkerProfile, type WorkerProfileRow } from "./repository.ts";

/** A change to one of these answers a moderator's request for an edit. */
const PUBLIC_FIELDS = [
  "description",
  "photo_id",
  "trades",
  "price_from",
  "working_hours",
  "area_lat",
  "area_lng",
] as const;

/** Returns to search a profile that waited for an edit. The caller holds the lock on `userId`. */
export async function markProfileEdited(transaction: Database, userId: string): Promise<void> {
  const profile = await selectWorkerProfile(transaction, userId);
  if (profile?.status !== "edit_required") return;
  await updateWorkerProfile(transaction, userId, { status: "active" });
}

/** Call it in the transaction that saved the profile. `previous` is null for a new profile. */
export async function syncProfileStatus(
  transaction: Database,
  { userId, previous, now }: { userId: string; previous: WorkerProfileRow | null; now: Date },
): Promise<void> {
  if (previous === null) {
    if ((await selectSuspensions(transaction, userId)).length === 0) return;
    await updateWorkerProfile(transaction, userId, { status: "pending_approval" });
    await reportReturningAccount(transaction, userId, now);
  } else if (previous.status === "edit_required") {
    const saved = await selectWorkerProfile(transaction, userId);
    if (PUBLIC_FIELDS.every((field) => isDeepStrictEqual(saved?.[field], previous[field]))) return;
    await markProfileEdited(transaction, userId);
  }
}
