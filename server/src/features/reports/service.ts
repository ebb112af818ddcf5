import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { ApiError } from "../../domain/errors.ts";
import { lockAccountWithUsers } from "../account/lockRepository.ts";
import { lockShop } from "../shops/recordRepository.ts";
import { selectPreviews } from "./previewRepository.ts";
import type { Preview } from "./previewSchemas.ts";
import { upsertOpenReport } from "./repository.ts";
import type { Report, ReportInput, Target } from "./schemas.ts";

/** The worker of a profile, or the worker and the author of a review. */
export function getConcernedUserIds(preview: Preview | null): string[] {
  if (preview?.type === "worker") return [preview.id];
  if (preview?.type !== "review") return [];
  return preview.author ? [preview.worker.id, preview.author.id] : [preview.worker.id];
}

/** Serializes the reports and decisions on `target`, and returns its preview under that lock. */
export async function lockTarget(
  transaction: Database,
  callerId: string,
  target: Target,
  otherUserIds: string[] = [],
): Promise<Preview | null> {
  const [unlockedPreview = null] = await selectPreviews(transaction, [target]);
  const userIds = [...getConcernedUserIds(unlockedPreview), ...otherUserIds];
  await lockAccountWithUsers(transaction, callerId, userIds);
  if (target.target_type === "shop") await lockShop(transaction, target.target_id);
  const [preview = null] = await selectPreviews(transaction, [target]);
  return preview;
}

/** An author may report their own review, because the worker's reply is part of it. */
export async function createReport(
  { pool, clock }: Context,
  reporterId: string,
  input: ReportInput,
): Promise<Report> {
  if (input.target_id === reporterId) {
    throw new ApiError("own_profile", "target_id must not be the caller's own");
  }
  return runInTransaction(pool, async (transaction) => {
    const preview = await lockTarget(transaction, reporterId, input);
    if (!preview?.is_visible) throw new ApiError("not_found", `${input.target_type} not found`);
    return upsertOpenReport(transaction, reporterId, input, clock.now());
  });
}
