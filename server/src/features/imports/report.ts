import { appendValue } from "../../domain/collections.ts";

export interface RowNote {
  /** "row 12" in a CSV file, or "node/123" in an OpenStreetMap export. */
  label: string;
  reason: string;
}

export interface ImportReport {
  added: string[];
  updated: string[];
  unchangedCount: number;
  skipped: RowNote[];
  /** About imported rows, such as a value that was left out. */
  warnings: RowNote[];
}

const MAX_LISTED_CHANGES = 10;
const SAMPLE_COUNT = 3;
const MAX_REASON_LENGTH = 300;
const VALUES = /"(?:[^"\\]|\\.)*"|\d+/g;

export function createReport(): ImportReport {
  return { added: [], updated: [], unchangedCount: 0, skipped: [], warnings: [] };
}

function formatChanges(heading: string, labels: string[]): string[] {
  if (labels.length === 0) return [];
  const omittedCount = labels.length - MAX_LISTED_CHANGES;
  const suffix = omittedCount > 0 ? ` and ${omittedCount} more` : "";
  return [`${heading}: ${labels.slice(0, MAX_LISTED_CHANGES).join(", ")}${suffix}`];
}

function formatNote({ label, reason }: RowNote): string {
  const suffix = reason.length > MAX_REASON_LENGTH ? "…" : "";
  return `${label}: ${reason.slice(0, MAX_REASON_LENGTH)}${suffix}`;
}

/** Notes whose reasons differ only in quoted values and numbers are counted and sampled. */
function formatNotes(heading: string, notes: RowNote[]): string[] {
  const notesByKind = new Map<string, RowNote[]>();
  for (const note of notes) appendValue(notesByKind, note.reason.replace(VALUES, ""), note);
  return [...notesByKind.values()].flatMap((group) => {
    if (group.length <= SAMPLE_COUNT) return group.map((note) => `${heading} ${formatNote(note)}`);
    const samples = group.slice(0, SAMPLE_COUNT).map((note) => `  ${formatNote(note)}`);
    return [`${heading} ${group.length} rows, such as:`, ...samples];
  });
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
