import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { recordDecisionNotice } from "../notices/repository.ts";
import type { DecisionNoticeKind } from "../notices/schemas.ts";
import type { OrderReference, ParticipantRole } from "../orders/schemas.ts";
import { cancelOpenOrders } from "../orders/service.ts";
import { updatePhotoState } from "../photos/repository.ts";
import { reportReturningAccount } from "../reports/service.ts";
import { setReviewVisibility } from "../reviews/removalService.ts";
import { updateReplyStatus } from "../reviews/repository.ts";
import { updateShopStatus } from "../shops/recordRepository.ts";
import {
  liftPhoneSuspension,
  updateSuspensionLift,
  upsertPhoneSuspension,
  upsertSuspension,
} from "../suspensions/repository.ts";
import { updateWorkerProfile } from "../workers/repository.ts";
import type { DecisionRecord } from "./decisionRepository.ts";
import type { Action } from "./schemas.ts";

/** What the caller publishes after the commit. */
export interface DecisionEvents {
  cancelledOrders: OrderReference[];
  notifiedUserIds: string[];
}

export const NO_EVENTS: DecisionEvents = { cancelledOrders: [], notifiedUserIds: [] };

const NOTICE_KINDS: Partial<Record<Action, DecisionNoticeKind>> = {
  remove_review: "review_removed",
  remove_reviews: "review_removed",
  remove_reply: "reply_removed",
  remove_photo: "photo_removed",
  require_edit: "edit_required",
  approve_profile: "profile_approved",
  suspend_profile: "profile_suspended",
  suspend_account: "account_suspended",
  suspend_phone: "account_suspended",
  restore_account: "decision_undone",
};

const SUSPENDED_ROLES: Partial<Record<Action, ParticipantRole>> = {
  suspend_profile: "worker",
  suspend_account: "client",
  suspend_phone: "client",
};

const PROFILE_STATUSES = {
  require_edit: "edit_required",
  approve_profile: "active",
  suspend_profile: "suspended",
} as const;

/** The action that takes effect: undoing `restore_account` suspends again. Null for other undos. */
function getEffectiveAction(action: Action, isApplied: boolean): Action | null {
  if (isApplied) return action;
  return action === "restore_account" ? "suspend_account" : null;
}

/** The role in which applying or reverting `action` cancels its subject's open orders. */
export function getSuspendedRole(action: Action, isApplied: boolean): ParticipantRole | null {
  const effectiveAction = getEffectiveAction(action, isApplied);
  return (effectiveAction && SUSPENDED_ROLES[effectiveAction]) ?? null;
}

async function setTargetEffect(
  transaction: Database,
  { action, target_id, reason, photo_id, subjects }: DecisionRecord,
  isApplied: boolean,
): Promise<void> {
  switch (action) {
    case "remove_review":
      return setReviewVisibility(transaction, target_id, !isApplied);
    case "remove_reviews":
      for (const { review_id } of subjects) {
        if (review_id) await setReviewVisibility(transaction, review_id, !isApplied);
      }
      return;
    case "remove_reply":
      return updateReplyStatus(transaction, target_id, isApplied ? "removed" : "visible");
    case "remove_photo":
      if (!photo_id) return;
      return updatePhotoState(transaction, photo_id, isApplied ? "withheld" : "attached");
    case "hide_shop":
      return updateShopStatus(transaction, target_id, isApplied ? "hidden" : "visible");
    case "suspend_phone":
      return isApplied
        ? upsertPhoneSuspension(transaction, { deletedUserId: target_id, reason })
        : liftPhoneSuspension(transaction, target_id);
  }
}

async function setStandingEffect(
  transaction: Database,
  { action, reason, previous_status }: DecisionRecord,
  { userId, isApplied, now }: { userId: string; isApplied: boolean; now: Date },
): Promise<void> {
  switch (action) {
    case "require_edit":
    case "approve_profile":
    case "suspend_profile": {
      const status = isApplied ? PROFILE_STATUSES[action] : (previous_status ?? "active");
      await updateWorkerProfile(transaction, userId, { status });
      if (status === "pending_approval") await reportReturningAccount(transaction, userId, now);
      if (action !== "approve_profile") return;
      return updateSuspensionLift(transaction, { userId, scope: "profile" }, isApplied);
    }
    case "suspend_account":
      return isApplied
        ? upsertSuspension(transaction, { userId, scope: "account", reason })
        : updateSuspensionLift(transaction, { userId, scope: "account" }, true);
    case "restore_account":
      return updateSuspensionLift(transaction, { userId, scope: "account" }, isApplied);
    case "suspend_phone":
      // The profile waits, as one that is created after this decision would.
      if (previous_status !== "active" && previous_status !== "edit_required") return;
      await updateWorkerProfile(transaction, userId, { status: "pending_approval" });
      return reportReturningAccount(transaction, userId, now);
  }
}

/**
 * Applies or reverts `decision`, and tells the people whom it affects. The caller holds their locks.
 * Orders that a suspension cancelled stay cancelled.
 */
export async function setDecisionEffect(
  transaction: Database,
  decision: DecisionRecord,
  { isApplied, now }: { isApplied: boolean; now: Date },
): Promise<DecisionEvents> {
  await setTargetEffect(transaction, decision, isApplied);

  const userIds = [...new Set(decision.subjects.flatMap(({ user_id }) => user_id ?? []))];
  const effectiveAction = getEffectiveAction(decision.action, isApplied);
  const kind = effectiveAction ? NOTICE_KINDS[effectiveAction] : "decision_undone";
  const role = getSuspendedRole(decision.action, isApplied);
  const cancelledOrders: OrderReference[] = [];
  for (const userId of userIds) {
    await setStandingEffect(transaction, decision, { userId, isApplied, now });
    if (kind) await recordDecisionNotice(transaction, { userId, kind, now });
    if (!role) continue;
    const request = { role, userId, reason: "suspension", now } as const;
    cancelledOrders.push(...(await cancelOpenOrders(transaction, request)));
  }
  return { cancelledOrders, notifiedUserIds: userIds };
}

export function publishDecisionEvents({ realtime }: Context, events: DecisionEvents): void {
  for (const order of events.cancelledOrders) realtime.publishOrderEvent("order:cancelled", order);
  for (const userId of events.notifiedUserIds) realtime.publishNotice(userId);
}
