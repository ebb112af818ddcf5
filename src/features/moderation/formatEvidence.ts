import { differenceInMinutes } from "date-fns/differenceInMinutes";
import type { TFunction } from "i18next";
import type { ModeratedReview, Report } from "@/api/generated/endpoints";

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
export function formatSubjects(t: TFunction, reports: Report[]): string[] {
  const subjects = new Set(reports.flatMap((report) => report.subjects));
  if (!subjects.has("reply")) subjects.delete("review");
  return [...subjects].map((subject) => t(`moderation.subjects.${subject}`));
}

/** "Spam, Abusive · about the reply". */
export function formatReportReasons(t: TFunction, report: Report): string {
  return [
    report.reasons.map((reason) => t(`moderation.reasons.${reason}`)).join(", "),
    ...formatSubjects(t, [report]),
  ].join(" · ");
}
