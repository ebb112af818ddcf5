import { MAX_WORK_PHOTO_COUNT } from "../profiles/schemas.ts";
import type { StoredReport } from "../reports/storedReport.ts";
import type { ProfileStatus } from "../workers/schemas.ts";
import type { Preview } from "./previewSchemas.ts";
import { ACTIONS_BY_TARGET_TYPE, type Action } from "./schemas.ts";

/** The owner of a profile, account or phone number, or both parties of a review or order. */
export function getConcernedUserIds(preview: Preview | null): string[] {
  switch (preview?.type) {
    case "worker":
    case "user":
      return [preview.id];
    case "review":
      return preview.author ? [preview.worker.id, preview.author.id] : [preview.worker.id];
    case "order":
      return [preview.worker.id, preview.client.id];
    case "deleted_account":
      return preview.successor_id ? [preview.id, preview.successor_id] : [preview.id];
    default:
      return [];
  }
}

function isOwnContent(preview: Preview | null, moderatorId: string): boolean {
  return getConcernedUserIds(preview).includes(moderatorId);
}

function getPreviewStanding(preview: Preview): {
  status: ProfileStatus | null;
  isSuspended: boolean;
} {
  return {
    status: "profile_status" in preview ? preview.profile_status : null,
    isSuspended: "is_account_suspended" in preview && preview.is_account_suspended,
  };
}

/** Whether the current state of the target leaves `action` something to do. */
export function isApplicable(action: Action, preview: Preview | null): boolean {
  if (!preview) return action === "dismiss";
  const { status, isSuspended } = getPreviewStanding(preview);
  switch (action) {
    case "dismiss":
      return preview.type !== "worker" || status !== "pending_approval";
    case "remove_reply":
      return (
        preview.type === "review" &&
        preview.is_visible &&
        preview.reply !== null &&
        !preview.is_reply_removed
      );
    case "remove_review":
    case "remove_reviews":
    case "hide_shop":
      return preview.is_visible;
    case "remove_photo":
      return preview.type === "worker" && preview.work_photo_urls.length > 0;
    case "require_edit":
      return status === "active";
    case "approve_profile":
      return status === "pending_approval";
    case "suspend_profile":
      return status !== null && status !== "suspended";
    case "suspend_account":
    case "suspend_phone":
      return !isSuspended;
    case "restore_account":
      return isSuspended;
  }
}

/** A card offers a removal of a photo, or a sanction on an order's party, only if it was reported. */
function matchesReportedSubject(
  action: Action,
  preview: Preview | null,
  reports: StoredReport[],
): boolean {
  const subjects = reports.flatMap((report) => report.subjects);
  if (action === "remove_photo") return subjects.includes("photo");
  if (preview?.type !== "order" || action === "dismiss") return true;
  return subjects.includes(action === "suspend_account" ? "client" : "worker");
}

export function listAllowedActions(
  preview: Preview | null,
  reports: StoredReport[],
  moderatorId: string,
): Action[] {
  if (isOwnContent(preview, moderatorId)) return [];
  if (!preview) return ["dismiss"];
  return ACTIONS_BY_TARGET_TYPE[preview.type].filter(
    (action) => isApplicable(action, preview) && matchesReportedSubject(action, preview, reports),
  );
}

/**
 * A decision can be undone while its effect is the target's current state. While a decision keeps
 * its target invisible, the earlier decisions on that target are fixed.
 */
export function canUndoDecision(
  decision: { action: Action; undone_at: Date | null; is_superseded: boolean },
  preview: Preview | null,
  moderatorId: string,
): boolean {
  if (decision.undone_at || !preview || isOwnContent(preview, moderatorId)) return false;
  const { status, isSuspended } = getPreviewStanding(preview);
  const isLatest = !decision.is_superseded;
  switch (decision.action) {
    case "dismiss":
    case "remove_reply":
      return preview.is_visible;
    case "remove_review":
    case "remove_reviews":
    case "hide_shop":
      return true;
    case "remove_photo":
      return preview.type === "worker" && preview.work_photo_urls.length < MAX_WORK_PHOTO_COUNT;
    case "require_edit":
      return isLatest && status === "edit_required";
    case "approve_profile":
      return isLatest && status === "active";
    case "suspend_profile":
      return isLatest && status === "suspended";
    case "suspend_account":
      return isLatest && isSuspended;
    case "restore_account":
      return isLatest && !isSuspended;
    case "suspend_phone":
      // A successor's suspension is lifted on that account, with `restore_account`.
      return preview.type === "deleted_account" && !preview.successor_id && isSuspended;
  }
}
