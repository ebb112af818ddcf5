import { runInTransaction } from "../../database/transaction.ts";
import { HOUR_MS, MINUTE_MS } from "../../domain/time.ts";
import type { Job } from "../../jobs.ts";
import { selectExpiredPhones } from "../suspensions/retentionRepository.ts";
import { deleteExpiredSuspensions } from "../suspensions/repository.ts";
import { eraseRetainedData } from "./erasureService.ts";
import { selectUnloggedUserIds } from "./logRepository.ts";
import { logDeletion } from "./logService.ts";

export const purgeRetainedPhonesJob: Job = {
  name: "purgeRetainedPhones",
  intervalMs: HOUR_MS,
  async run({ pool, clock }, signal) {
    await deleteExpiredSuspensions(pool, clock.now());
    for (const { user_id } of await selectExpiredPhones(pool, clock.now())) {
      if (signal.aborted) return;
      await runInTransaction(pool, (transaction) => eraseRetainedData(transaction, user_id));
    }
  },
};

/** Retries the deletions that could not be logged when they were made. */
export const logDeletionsJob: Job = {
  name: "logDeletions",
  intervalMs: MINUTE_MS,
  async run(context, signal) {
    for (const userId of await selectUnloggedUserIds(context.pool)) {
      if (signal.aborted) return;
      await logDeletion(context, userId);
    }
  },
};
