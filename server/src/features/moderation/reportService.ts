import type { Context } from "../../context.ts";
import { runInTransaction } from "../../database/transaction.ts";
import { ApiError } from "../../domain/errors.ts";
import { getPhotoIdFromFileName, getPhotoIdFromUrl } from "../photos/photoFiles.ts";
import { readStoredFile } from "../photos/storageService.ts";
import { selectSnapshotPhotoId } from "../reports/readRepository.ts";
import type { NewEntry } from "../reports/repository.ts";
import type { Report, ReportInput } from "../reports/schemas.ts";
import { fileReport } from "../reports/service.ts";
import { requireActiveAccount } from "../suspensions/service.ts";
import type { Preview } from "./previewSchemas.ts";
import { takeSnapshot } from "./snapshots.ts";
import { lockTarget } from "./targetService.ts";

function buildEntry(preview: Preview, reporterId: string, input: ReportInput): NewEntry {
  const { reason, text, subject, photo_url: photoUrl } = input;
  const entry = {
    reason,
    text: text || null,
    subject: null,
    review_count: null,
    ...takeSnapshot(preview),
  };
  if (preview.type === "review") return { ...entry, subject: subject ?? null };
  if (preview.type === "order") {
    if (reporterId === preview.client.id) return { ...entry, subject: "worker" };
    if (reporterId === preview.worker.id) return { ...entry, subject: "client" };
    throw new ApiError("not_found", "order not found");
  }
  if (preview.type === "worker" && photoUrl && photoUrl !== preview.photo_url) {
    if (!preview.work_photo_urls.includes(photoUrl)) {
      throw new ApiError("not_found", "photo_url is not a work photo of this worker");
    }
    return { ...entry, subject: "photo", snapshot_photo_id: getPhotoIdFromUrl(photoUrl) };
  }
  return entry;
}

/** An author may report their own review, because the worker's reply is part of it. */
export async function createReport(
  { pool, clock }: Context,
  reporterId: string,
  input: ReportInput,
): Promise<Report> {
  if (input.target_id === reporterId) {
    throw new ApiError("own_profile", "target_id must not be the caller's own");
  }
  return runInTransaction(pool, async (transaction) => {
    const preview = await lockTarget(transaction, reporterId, input);
    await requireActiveAccount(transaction, reporterId);
    if (!preview?.is_visible) throw new ApiError("not_found", `${input.target_type} not found`);
    const entry = buildEntry(preview, reporterId, input);
    return fileReport(transaction, { target: input, reporterId, entry, now: clock.now() });
  });
}

/** `fileName` holds an entry's photo token in place of the photo's id. */
export async function readReportPhoto(context: Context, fileName: string): Promise<Buffer> {
  const token = getPhotoIdFromFileName(fileName);
  const photoId = token && (await selectSnapshotPhotoId(context.pool, token));
  if (!token || !photoId) throw new ApiError("not_found", "photo not found");
  return readStoredFile(context, fileName.replace(token, photoId));
}
