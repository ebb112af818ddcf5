import { z } from "zod";
import { groupBy } from "../../domain/collections.ts";
import { reportReasonSchema } from "../../domain/reportReason.ts";
import { reportSchema, subjectSchema, type Report } from "./schemas.ts";

const snapshotSchema = z.object({
  snapshot_name: z.string().nullable(),
  snapshot_text: z.string().nullable(),
  snapshot_photo_id: z.string().nullable(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

export const EMPTY_SNAPSHOT: Snapshot = {
  snapshot_name: null,
  snapshot_text: null,
  snapshot_photo_id: null,
};

/** A row of report_entries, joined to its report. */
export const entryRowSchema = reportSchema
  .pick({
    target_type: true,
    target_id: true,
    automatic_rule: true,
    state: true,
    review_count: true,
  })
  .extend({
    ...snapshotSchema.shape,
    report_id: z.string(),
    decision_id: z.string().nullable(),
    reason: reportReasonSchema,
    text: z.string().nullable(),
    subject: subjectSchema.nullable(),
    photo_token: z.string().nullable(),
    created_at: z.date(),
  });
export type ReportEntry = z.infer<typeof entryRowSchema>;

/** A report with its entries, oldest first. The response schema drops the added fields. */
export type StoredReport = Report & { decision_id: string | null; entries: ReportEntry[] };

function listDistinct<Value>(values: (Value | null)[]): Value[] {
  return [...new Set(values.filter((value) => value !== null))];
}

/** Keeps the order in which `rows` first mention each report. */
export function groupEntries(rows: ReportEntry[]): StoredReport[] {
  return [...groupBy(rows, (row) => row.report_id)].flatMap(([id, entries]) => {
    const [first] = entries;
    if (!first) return [];
    return {
      ...first,
      id,
      entries,
      reasons: listDistinct(entries.map((entry) => entry.reason)),
      subjects: listDistinct(entries.map((entry) => entry.subject)),
      text: listDistinct(entries.map((entry) => entry.text)).join("\n") || null,
    };
  });
}
