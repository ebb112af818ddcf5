import type { Context } from "../../context.ts";
import { buildPage } from "../../domain/paging.ts";
import { selectPreviews } from "../reports/previewRepository.ts";
import { listAllowedActions } from "./permissions.ts";
import {
  countReportedTargets,
  selectLatestOpenReports,
  selectReasonCounts,
  selectReportedTargets,
} from "./queueRepository.ts";
import type { QueuePage } from "./schemas.ts";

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

  const targetIds = targets.map((target) => target.target_id);
  const [previews, reasonCounts, reports] = await Promise.all([
    selectPreviews(pool, targets),
    selectReasonCounts(pool, targetIds),
    selectLatestOpenReports(pool, targetIds),
  ]);
  const items = targets.map((target) => {
    const preview = previews.find(({ id }) => id === target.target_id) ?? null;
    return {
      ...target,
      reason_counts: reasonCounts.filter((row) => row.target_id === target.target_id),
      reports: reports.filter((report) => report.target_id === target.target_id),
      preview,
      actions: listAllowedActions(preview, moderatorId),
    };
  });
  return { ...buildPage(items, page), open_count: openCount };
}
