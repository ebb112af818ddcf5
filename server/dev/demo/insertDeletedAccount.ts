import type { Database } from "../../src/database/queries.ts";
import { addMilliseconds, HOUR_MS } from "../../src/domain/time.ts";
import { anonymizeAccount, upsertAccount } from "../../src/features/account/repository.ts";
import { insertReport, insertReportEntry } from "../../src/features/reports/repository.ts";
import { EMPTY_SNAPSHOT } from "../../src/features/reports/storedReport.ts";
import { retainPhone } from "../../src/features/suspensions/retentionService.ts";
import { createDemoPhone } from "./createPeople.ts";

const PHONE = createDemoPhone(21);

/** A worker who deleted the account while a report about them was open. */
export async function insertDeletedAccount(
  transaction: Database,
  { reporterId, secret, now }: { reporterId: string; secret: string; now: Date },
): Promise<void> {
  const reportedAt = addMilliseconds(now, -HOUR_MS);
  const { id } = await upsertAccount(transaction, {
    phone: PHONE,
    language: "uz",
    now: reportedAt,
  });
  const reportId = await insertReport(
    transaction,
    { target_type: "deleted_account", target_id: id },
    { reporter_id: reporterId, automatic_rule: null },
    reportedAt,
  );
  await insertReportEntry(
    transaction,
    reportId,
    { ...EMPTY_SNAPSHOT, reason: "fake", text: null, subject: "worker", review_count: null },
    reportedAt,
  );
  await retainPhone(transaction, { userId: id, phone: PHONE, secret, now });
  await anonymizeAccount(transaction, id, now);
}
