import type {
  ModeratedUser,
  ModerationAction,
  ModerationDecisionInput,
  ModerationQueueItem,
  TargetPreview,
} from "@/api/generated/endpoints";

/** The actions against a person. The moderator gives a reason, which that person sees. */
const SANCTIONS = [
  "remove_review",
  "remove_reviews",
  "remove_reply",
  "remove_photo",
  "require_edit",
  "suspend_profile",
  "suspend_account",
  "suspend_phone",
] as const satisfies ModerationAction[];
export type Sanction = (typeof SANCTIONS)[number];

export function isSanction(action: ModerationAction): action is Sanction {
  return (SANCTIONS as readonly ModerationAction[]).includes(action);
}

export interface DecisionRequest {
  /** Its `reason` is the one that the form suggests. */
  input: ModerationDecisionInput;
  /** The person whom the decision is against. */
  name: string | null;
}

function getAffectedName(preview: TargetPreview | null, action: ModerationAction): string | null {
  switch (preview?.type) {
    case "worker":
    case "user":
      return preview.display_name;
    case "review":
      return (action === "remove_reply" ? preview.worker : preview.author)?.display_name ?? null;
    case "order":
      return (action === "suspend_account" ? preview.client : preview.worker).display_name;
    default:
      return null;
  }
}

/** A card that lists only the latest reports still counts all of them, up to `last_reported_at`. */
export function buildQueueRequest(
  item: ModerationQueueItem,
  action: ModerationAction,
  photoUrl?: string,
): DecisionRequest {
  const isEveryReportListed = item.reports.length >= item.report_count;
  return {
    name: getAffectedName(item.preview, action),
    input: {
      target_type: item.target_type,
      target_id: item.target_id,
      action,
      reason: item.reason_counts[0]?.reason,
      report_ids: isEveryReportListed ? item.reports.map((report) => report.id) : undefined,
      last_reported_at: item.last_reported_at,
      photo_url: photoUrl,
    },
  };
}

export function buildUserRequest(
  user: ModeratedUser,
  action: ModerationAction,
  reviewIds?: string[],
): DecisionRequest {
  const targetType = user.profile_actions.includes(action) ? "worker" : "user";
  const reports = user.reports.filter(
    (report) => report.state === "open" && (targetType === "user" || report.target_id === user.id),
  );
  return {
    name: user.display_name,
    input: {
      target_type: targetType,
      target_id: user.id,
      action,
      reason: reviewIds ? "fake" : reports[0]?.reason,
      report_ids: reports.map((report) => report.id),
      last_reported_at: user.last_reported_at ?? undefined,
      review_ids: reviewIds,
    },
  };
}
