import { z } from "zod";
import { idSchema, timestampSchema } from "../../domain/schemas.ts";
import { tradeSchema } from "../../domain/trade.ts";

export const MAX_LISTED_NOTICES = 100;

const ORDER_NOTICE_KINDS = [
  "order_requested",
  "order_accepted",
  "order_declined",
  "order_completed",
  "order_cancelled",
  "order_reviewed",
  "completion_requested",
  "review_replied",
] as const;
export type OrderNoticeKind = (typeof ORDER_NOTICE_KINDS)[number];

/** Moderation decisions about the user. */
const DECISION_NOTICE_KINDS = [
  "review_removed",
  "reply_removed",
  "photo_removed",
  "profile_suspended",
  "edit_required",
  "profile_approved",
  "account_suspended",
  "decision_undone",
] as const;
export type DecisionNoticeKind = (typeof DECISION_NOTICE_KINDS)[number];

export const participantRoleSchema = z.enum(["client", "worker"]).meta({ id: "ParticipantRole" });
export type ParticipantRole = z.infer<typeof participantRoleSchema>;

export const noticeSchema = z
  .object({
    id: z.string(),
    kind: z.enum([...ORDER_NOTICE_KINDS, ...DECISION_NOTICE_KINDS]).meta({ id: "NoticeKind" }),
    created_at: timestampSchema,
    is_announced: z.boolean(),
    order: z
      .object({
        id: z.string(),
        trade: tradeSchema,
        participant_role: participantRoleSchema,
        other_party_name: z.string().nullable().meta({ description: "Null when deleted" }),
      })
      .nullable()
      .meta({ description: "Null for a moderation decision" }),
  })
  .meta({ id: "Notice" });
export type Notice = z.infer<typeof noticeSchema>;

export const noticeListSchema = z
  .object({ items: z.array(noticeSchema) })
  .meta({ id: "NoticeList" });

export const noticeIdsSchema = z
  .object({ notice_ids: z.array(idSchema).min(1).max(MAX_LISTED_NOTICES) })
  .meta({ id: "NoticeIds" });
