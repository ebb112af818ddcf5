import { z } from "zod";

/** The reason of a report, and of a moderator's decision. */
export const reportReasonSchema = z
  .enum(["fake", "abusive", "wrong_info", "spam", "other"])
  .meta({ id: "ReportReason" });
export type ReportReason = z.infer<typeof reportReasonSchema>;
