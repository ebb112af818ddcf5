import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { ApiError } from "../../domain/errors.ts";
import { buildPage, type Page } from "../../domain/paging.ts";
import { selectResolvedReports } from "../reports/readRepository.ts";
import { selectDecision, selectDecisions, type DecisionRow } from "./decisionRepository.ts";
import { canUndoDecision } from "./permissions.ts";
import { findPreview, selectPreviews } from "./previewRepository.ts";
import type { Decision } from "./schemas.ts";
import { listSnapshots } from "./snapshots.ts";

/** Adds to each row its target and the reports that it resolved. */
export async function expandDecisions(
  database: Database,
  rows: DecisionRow[],
  viewerId: string,
): Promise<Decision[]> {
  if (rows.length === 0) return [];
  const previews = await selectPreviews(database, rows);
  const allReports = await selectResolvedReports(
    database,
    rows.map((row) => row.id),
  );
  return rows.map((row) => {
    const preview = findPreview(previews, row);
    const reports = allReports.filter((report) => report.decision_id === row.id);
    const { moderator_id: id, moderator_name: name } = row;
    return {
      ...row,
      moderator: name === null ? null : { id, display_name: name },
      can_undo: canUndoDecision(row, preview, viewerId),
      preview,
      reports,
      snapshots: listSnapshots(reports, preview),
    };
  });
}

export async function getDecision(
  database: Database,
  id: string,
  viewerId: string,
): Promise<Decision> {
  const row = await selectDecision(database, id);
  const [decision] = await expandDecisions(database, row ? [row] : [], viewerId);
  if (!decision) throw new ApiError("not_found", "decision not found");
  return decision;
}

export async function listDecisions(
  { pool }: Context,
  viewerId: string,
  page: number,
): Promise<Page<Decision>> {
  return buildPage(await expandDecisions(pool, await selectDecisions(pool, page), viewerId), page);
}
