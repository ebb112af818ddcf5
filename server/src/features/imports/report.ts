import { appendValue } from "../../domain/collections.ts";

export interface RowNote {
  /** "row 12" in a CSV file, or "node/123" in an Overpass export. */
  label: string;
  reason: string;
}

export interface ImportReport {
  added: string[];
  updated: string[];
  unchangedCount: number;
  skipped: RowNote[];
  /** Values that were left out of imported rows. */
  warnings: RowNote[];
}

const MAX_LISTED_CHANGES = 20;

export function createReport(): ImportReport {
  return { added: [], updated: [], unchangedCount: 0, skipped: [], warnings: [] };
}

function formatChanges(heading: string, labels: string[]): string[] {
  if (labels.length === 0) return [];
  const omittedCount = labels.length - MAX_LISTED_CHANGES;
  const suffix = omittedCount > 0 ? ` and ${omittedCount} more` : "";
  return [`${heading}: ${labels.slice(0, MAX_LISTED_CHANGES).join(", ")}${suffix}`];
}

function formatNotes(heading: string, notes: RowNote[]): string[] {
  const labelsByReason = new Map<string, string[]>();
  for (const { label, reason } of notes) appendValue(labelsByReason, reason, label);
  return [...labelsByReason].map(
    ([reason, labels]) => `${heading} ${labels.join(", ")}: ${reason}`,
  );
}

export function formatReport(report: ImportReport, pluralNoun: string): string {
  const { added, updated, unchangedCount, skipped, warnings } = report;
  return [
    ...formatChanges("Added", added),
    ...formatChanges("Updated", updated),
    ...formatNotes("Skipped", skipped),
    ...formatNotes("Warning for", warnings),
    `${pluralNoun} imported: ${added.length + updated.length + unchangedCount} ` +
      `(${added.length} added, ${updated.length} updated, ${unchangedCount} unchanged). ` +
      `Skipped: ${skipped.length}.`,
  ].join("\n");
}
