import type { Database } from "../../database/queries.ts";
import {
  deleteLiftedSuspensions,
  selectSuspensions,
  upsertSuspension,
} from "../suspensions/repository.ts";
import { selectWorkerProfile } from "../workers/repository.ts";
import type { Action } from "./schemas.ts";
import { selectOwnDecisions } from "./standingRepository.ts";
import type { Restriction, Standing } from "./standingSchemas.ts";

/** A profile waits for approval because of an earlier account, so no decision names it. */
const CAUSING_ACTIONS: Record<Restriction["kind"], Action[]> = {
  account_suspended: ["suspend_account", "suspend_phone"],
  suspended: ["suspend_profile"],
  edit_required: ["require_edit"],
  pending_approval: [],
};

export async function getStanding(database: Database, userId: string): Promise<Standing> {
  const [profile, suspensions, decisions] = await Promise.all([
    selectWorkerProfile(database, userId),
    selectSuspensions(database, userId),
    selectOwnDecisions(database, userId),
  ]);
  const accountSuspension = suspensions.find(({ scope }) => scope === "account");
  const kinds: Restriction["kind"][] = accountSuspension ? ["account_suspended"] : [];
  if (profile && profile.status !== "active") kinds.push(profile.status);

  return {
    restrictions: kinds.map((kind) => {
      const decision = decisions.find(({ action }) => CAUSING_ACTIONS[kind].includes(action));
      const reason = (decision ?? accountSuspension ?? suspensions[0])?.reason ?? "other";
      return { kind, reason, comment: decision?.comment ?? null };
    }),
    decisions,
  };
}

/**
 * Stores the suspension of a profile that is about to be deleted, and drops the lifted ones.
 * Returns whether the user has any suspension.
 */
export async function retainSuspensions(transaction: Database, userId: string): Promise<boolean> {
  const { restrictions } = await getStanding(transaction, userId);
  const suspension = restrictions.find(({ kind }) => kind === "suspended");
  if (suspension) {
    await upsertSuspension(transaction, { userId, scope: "profile", reason: suspension.reason });
  }
  await deleteLiftedSuspensions(transaction, userId);
  return (await selectSuspensions(transaction, userId)).length > 0;
}
