import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { TFunction } from "i18next";
import { ENUMS } from "@/api/generated/constraints";
import type { ModeratedReview, OrderPreview, ReasonCount, Report } from "@/api/generated/endpoints";

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

/** "Ordered to reviewed in 2 min". */
export function formatReviewDelay(t: TFunction, review: ModeratedReview): string {
  const minuteCount = differenceInMinutes(review.created_at, review.ordered_at);
  if (minuteCount < 1) return t("moderation.user.delay.seconds");
  if (minuteCount < MINUTES_PER_HOUR)
    return t("moderation.user.delay.minutes", { value: minuteCount });
  if (minuteCount < MINUTES_PER_DAY) {
    return t("moderation.user.delay.hours", { value: Math.floor(minuteCount / MINUTES_PER_HOUR) });
  }
  return t("moderation.user.delay.days", { count: Math.floor(minuteCount / MINUTES_PER_DAY) });
}

/** Why the server filed `report`. Null for a user's report. */
export function formatAutomaticReason(t: TFunction, report: Report): string | null {
  const { automatic_rule: rule, review_count: count } = report;
  if (rule === null) return null;
  if (rule === "returning_account") return t("moderation.automatic.returning_account");
  return t(`moderation.automatic.${rule}`, { count: count ?? 0 });
}

/** A report on a review is about the review by default, so that is said only beside its reply. */
function formatSubjects(t: TFunction, reports: Report[]): string[] {
  const subjects = new Set(reports.flatMap((report) => report.subjects));
  if (!subjects.has("reply")) subjects.delete("review");
  return [...subjects].map((subject) => t(`moderation.subjects.${subject}`));
}

function countReasons(reports: Report[]): ReasonCount[] {
  return ENUMS.ReportReason.map((reason) => ({
    reason,
    count: reports.filter((report) => report.reasons.includes(reason)).length,
  }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => second.count - first.count);
}

/** "Spam ×2, Abusive ×1 · about the reply". `reasonCounts` can cover more than `reports`. */
export function formatReasonSummary(
  t: TFunction,
  reports: Report[],
  reasonCounts = countReasons(reports),
): string {
  const reasons = reasonCounts.map(({ reason, count }) => {
    const label = t(`moderation.reasons.${reason}`);
    return reports.length > 1 ? `${label}\u00a0×${count}` : label;
  });
  return [reasons.join(", "), ...formatSubjects(t, reports)].join(" · ");
}

/** The last line of an order's timeline. Null until it is declined, cancelled or reviewed. */
export function formatOrderEnding(t: TFunction, order: OrderPreview): string | null {
  const { state, cancelled_by: role, cancellation_reason: reason } = order;
  if (state === "declined" || state === "reviewed") return t(`moderation.timeline.${state}`);
  if (state !== "cancelled") return null;
  const label = t(
    role ? `moderation.timeline.cancelledBy.${role}` : "moderation.timeline.cancelled",
  );
  return reason ? `${label}: ${t(`moderation.timeline.reasons.${reason}`)}` : label;
}
