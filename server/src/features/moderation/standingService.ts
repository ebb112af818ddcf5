import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { selectAccount } from "../account/repository.ts";
import { selectSuspensions, upsertSuspension } from "../suspensions/repository.ts";
import { retainSuspensions } from "../suspensions/service.ts";
import { selectWorkerProfile } from "../workers/repository.ts";
import type { Action } from "./schemas.ts";
import { selectOwnDecisions } from "./standingRepository.ts";
import type { Restriction, Standing } from "./standingSchemas.ts";

/** A profile waits for approval because of an earlier account, so no decision names it. */
const CAUSING_ACTIONS: Record<Restriction["kind"], Action | null> = {
  account_suspended: "suspend_account",
  suspended: "suspend_profile",
  edit_required: "require_edit",
  pending_approval: null,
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
      const decision = decisions.find(({ action }) => action === CAUSING_ACTIONS[kind]);
      const reason = (decision ?? accountSuspension ?? suspensions[0])?.reason ?? "other";
      return { kind, reason, comment: decision?.comment ?? null };
    }),
    decisions,
  };
}

/** Account deletion calls it before it erases the profile, the decisions' subjects and the phone. */
export async function retainStanding(
  transaction: Database,
  userId: string,
  context: Context,
): Promise<void> {
  const { restrictions } = await getStanding(transaction, userId);
  const suspension = restrictions.find(({ kind }) => kind === "suspended");
  if (suspension) {
    await upsertSuspension(transaction, { userId, scope: "profile", reason: suspension.reason });
  }
  await retainSuspensions(transaction, context, await selectAccount(transaction, userId));
}
