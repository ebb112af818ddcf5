import type { Context } from "../../context.ts";
import { buildPage } from "../../domain/paging.ts";
import { selectLatestOpenReports } from "../reports/readRepository.ts";
import { listAllowedActions } from "./permissions.ts";
import { findPreview, selectPreviews } from "./previewRepository.ts";
import {
  countReportedTargets,
  selectReasonCounts,
  selectReportedTargets,
} from "./queueRepository.ts";
import type { QueuePage } from "./schemas.ts";
import { listSnapshots } from "./snapshots.ts";

export async function getModerationQueue(
  { pool }: Context,
  moderatorId: string,
  page: number,
): Promise<QueuePage> {
  const [targets, openCount] = await Promise.all([
    selectReportedTargets(pool, page),
    countReportedTargets(pool),
  ]);
  if (targets.length === 0) return { items: [], next_page: null, open_count: openCount };

  // The counts precede the reports, so `last_reported_at` never covers an entry that is not listed.
  const targetIds = targets.map((target) => target.target_id);
  const allReasonCounts = await selectReasonCounts(pool, targetIds);
  const [previews, allReports] = await Promise.all([
    selectPreviews(pool, targets),
    selectLatestOpenReports(pool, targetIds),
  ]);
  const items = targets.map((target) => {
    const preview = findPreview(previews, target);
    const reasonCounts = allReasonCounts.filter((row) => row.target_id === target.target_id);
    const reports = allReports.filter((report) => report.target_id === target.target_id);
    const times = reasonCounts.map((row) => row.last_reported_at.getTime());
    return {
      ...target,
      last_reported_at: new Date(Math.max(0, ...times)),
      reason_counts: reasonCounts,
      reports,
      preview,
      snapshots: listSnapshots(reports, preview),
      actions: listAllowedActions(preview, reports, moderatorId),
    };
  });
  return { ...buildPage(items, page), open_count: openCount };
}
