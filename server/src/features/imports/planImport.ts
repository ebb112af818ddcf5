import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { Coordinates } from "../../domain/distance.ts";
import { estimateDistanceMetres, PointGrid } from "../../domain/pointGrid.ts";
import { BUNDLED_REF_PREFIX } from "../geocoding/schemas.ts";
import { RowError } from "./errors.ts";
import { createReport, type ImportReport } from "./report.ts";
import type { Cells, SourceRow } from "./sourceRows.ts";

interface ImportRecord extends Coordinates {
  place_ref: string;
  name: string;
}

type Stored<Value> = Value & { id: string };

/** "conflicting": the row may be an update or another record, so it changes nothing. */
export type NamesakeVerdict =
  { kind: "same" } | { kind: "distinct" | "conflicting"; reason: string };

export interface Importer<Value extends ImportRecord> {
  /** Records are the same when they share a name key and lie within this distance. */
  matchRadiusMetres: number;
  listNameKeys(record: Value): string[];
  parseRow(cells: Cells, addWarning: (reason: string) => void): Value;
  /** `stored`, then each form that it had before an edit. A row may describe any of them. */
  listVersions(stored: Stored<Value>): Value[];
  /** For a row that matches `stored` by name and position, but not by id. */
  compareNamesake?(stored: Stored<Value>, incoming: Value): NamesakeVerdict;
  /** The record to store. `stored` is undefined for a new one. */
  mergeRecord(stored: Value | undefined, incoming: Value, cells: Cells): Value;
}

interface ParsedRow<Value> {
  label: string;
  cells: Cells;
  record: Value;
}

export interface ImportPlan<Value> {
  report: ImportReport;
  /** The number of records before the import. */
  storedCount: number;
  additions: Stored<Value>[];
  updates: Stored<Value>[];
}

export function isBundled(record: ImportRecord): boolean {
  return record.place_ref.startsWith(BUNDLED_REF_PREFIX);
}

/** Returns the usable rows by place_ref, and adds the others to `report`. */
function parseRows<Value extends ImportRecord>(
  rows: SourceRow[],
  importer: Importer<Value>,
  report: ImportReport,
): Map<string, ParsedRow<Value>> {
  const rowsByRef = new Map<string, ParsedRow<Value>>();
  for (const { label, readCells } of rows) {
    try {
      const warnings: string[] = [];
      const cells = readCells();
      const record = importer.parseRow(cells, (reason) => warnings.push(reason));
      const earlierRow = rowsByRef.get(record.place_ref);
      if (earlierRow) throw new RowError(`duplicate of ${earlierRow.label}`);
      rowsByRef.set(record.place_ref, { label, cells, record });
      report.warnings.push(...warnings.map((reason) => ({ label, reason })));
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      report.skipped.push({ label, reason: error.message });
    }
  }
  return rowsByRef;
}

/**
 * Returns a function that finds the stored record with the same name nearby. A record that a row
 * of the file names by place_ref, or has matched already, is excluded, unless it is a bundled one.
 */
function createNameMatcher<Value extends ImportRecord>(
  storedByRef: ReadonlyMap<string, Stored<Value>>,
  fileRefs: ReadonlyMap<string, unknown>,
  importer: Importer<Value>,
): (record: Value) => Stored<Value> | undefined {
  const grid = new PointGrid<Value>();
  const versions = [...storedByRef.values()]
    .filter((stored) => !fileRefs.has(stored.place_ref))
    .flatMap((stored) => importer.listVersions(stored));
  for (const version of versions) {
    for (const key of importer.listNameKeys(version)) grid.addPoint(key, version);
  }

  const matchedRefs = new Set<string>();
  return (record) => {
    const match = grid.findNearest(
      importer.listNameKeys(record),
      record,
      importer.matchRadiusMetres,
      (version) => !matchedRefs.has(version.place_ref),
    );
    if (match && !isBundled(match)) matchedRefs.add(match.place_ref);
    return match && storedByRef.get(match.place_ref);
  };
}

/** Two files can use one id for different records. Overwriting would lose the first of them. */
function isRefConflict<Value extends ImportRecord>(
  stored: Stored<Value>,
  record: Value,
  importer: Importer<Value>,
): boolean {
  return importer.listVersions(stored).every((version) => {
    if (estimateDistanceMetres(version, record) <= importer.matchRadiusMetres) return false;
    const storedKeys = importer.listNameKeys(version);
    return !importer.listNameKeys(record).some((key) => storedKeys.includes(key));
  });
}

/** Decides what `rows` add to and change in `storedRecords`, without touching the database. */
export function planImport<Value extends ImportRecord>(
  rows: SourceRow[],
  storedRecords: Stored<Value>[],
  importer: Importer<Value>,
): ImportPlan<Value> {
  const report = createReport();
  const rowsByRef = parseRows(rows, importer, report);
  const storedByRef = new Map(storedRecords.map((stored) => [stored.place_ref, stored]));
  const findByName = createNameMatcher(storedByRef, rowsByRef, importer);
  const additions: Stored<Value>[] = [];
  const merges = new Map<Stored<Value>, { merged: Stored<Value>; labels: string[] }>();

  for (const { label, cells, record } of rowsByRef.values()) {
    const namesake = storedByRef.has(record.place_ref) ? undefined : findByName(record);
    const stored = storedByRef.get(record.place_ref) ?? namesake;
    const verdict =
      namesake && importer.compareNamesake?.(merges.get(namesake)?.merged ?? namesake, record);
    if (verdict?.kind === "conflicting") {
      report.skipped.push({ label, reason: verdict.reason });
    } else if (!stored || verdict?.kind === "distinct") {
      if (verdict?.kind === "distinct") report.warnings.push({ label, reason: verdict.reason });
      additions.push({ ...importer.mergeRecord(undefined, record, cells), id: randomUUID() });
      report.added.push(label);
    } else if (isRefConflict(stored, record, importer)) {
      const reason = `its id belongs to ${JSON.stringify(stored.name)}, which is elsewhere`;
      report.skipped.push({ label, reason });
    } else {
      const { merged, labels } = merges.get(stored) ?? { merged: stored, labels: [] };
      merges.set(stored, {
        merged: { ...importer.mergeRecord(merged, record, cells), id: stored.id },
        labels: [...labels, label],
      });
    }
  }

  const updates: Stored<Value>[] = [];
  for (const [stored, { merged, labels }] of merges) {
    if (isDeepStrictEqual(stored, merged)) {
      report.unchangedCount += labels.length;
    } else {
      updates.push(merged);
      for (const label of labels) report.updated.push(label);
    }
  }
  return { report, storedCount: storedRecords.length, additions, updates };
}
