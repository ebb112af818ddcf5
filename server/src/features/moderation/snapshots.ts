import {
  getPhotoFileName,
  getPhotoIdFromUrl,
  getPhotoUrl,
  getThumbnailFileName,
} from "../photos/photoFiles.ts";
import {
  EMPTY_SNAPSHOT,
  type ReportEntry,
  type Snapshot,
  type StoredReport,
} from "../reports/storedReport.ts";
import type { Preview, ReportSnapshot } from "./previewSchemas.ts";

export const REPORT_PHOTO_PATH = "/photos/reported/";
const MAX_LISTED_SNAPSHOTS = 8;

function buildSnapshot(name: string | null, text: string | null, url: string | null): Snapshot {
  return {
    snapshot_name: name,
    snapshot_text: text,
    snapshot_photo_id: url && getPhotoIdFromUrl(url),
  };
}

/** The parts of a target that can change or disappear after a report. */
export function takeSnapshot(preview: Preview | null): Snapshot {
  switch (preview?.type) {
    case "worker":
      return buildSnapshot(preview.display_name, preview.description, preview.photo_url);
    case "shop":
      return buildSnapshot(preview.name, preview.address, null);
    case "review":
      return buildSnapshot(null, preview.comment, preview.photo_url);
    case "order":
      return buildSnapshot(null, preview.note, null);
    default:
      return EMPTY_SNAPSHOT;
  }
}

function omitCurrentFields(entry: ReportEntry, current: Snapshot): ReportEntry {
  const getChange = (field: keyof Snapshot) =>
    entry[field] === current[field] ? null : entry[field];
  return {
    ...entry,
    snapshot_name: getChange("snapshot_name"),
    snapshot_text: getChange("snapshot_text"),
    snapshot_photo_id: getChange("snapshot_photo_id"),
  };
}

function toReportSnapshot(entry: ReportEntry, workPhotoUrls: string[]): ReportSnapshot {
  const photoId = entry.snapshot_photo_id;
  const token = photoId && entry.photo_token;
  return {
    name: entry.snapshot_name,
    text: entry.snapshot_text,
    photo_url: token && REPORT_PHOTO_PATH + getPhotoFileName(token),
    thumbnail_url: token && REPORT_PHOTO_PATH + getThumbnailFileName(token),
    work_photo_url: workPhotoUrls.find((url) => photoId && url === getPhotoUrl(photoId)) ?? null,
    created_at: entry.created_at,
  };
}

/** The distinct reported versions that differ from `preview`, those of the newest reports first. */
export function listSnapshots(reports: StoredReport[], preview: Preview | null): ReportSnapshot[] {
  const current = takeSnapshot(preview);
  const workPhotoUrls = preview?.type === "worker" ? preview.work_photo_urls : [];
  const entriesByContent = new Map<string, ReportEntry>();
  for (const storedEntry of reports.flatMap((report) => report.entries)) {
    const entry = omitCurrentFields(storedEntry, current);
    const content = [entry.snapshot_name, entry.snapshot_text, entry.snapshot_photo_id];
    if (content.some(Boolean)) entriesByContent.set(JSON.stringify(content), entry);
  }
  return [...entriesByContent.values()]
    .slice(0, MAX_LISTED_SNAPSHOTS)
    .map((entry) => toReportSnapshot(entry, workPhotoUrls));
}
