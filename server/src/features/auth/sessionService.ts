import { randomBytes } from "node:crypto";
import type { Context } from "../../context.ts";
import type { Database } from "../../database/queries.ts";
import { ApiError } from "../../domain/errors.ts";
import { computeHash, computeKeyedHash } from "../../domain/hashing.ts";
import type { Language } from "../../domain/language.ts";
import { requireValidPhone } from "../../domain/phone.ts";
import { DAY_MS, HOUR_MS } from "../../domain/time.ts";
import { getMetrics } from "../../metrics/metrics.ts";
import { selectAccount, upsertAccount } from "../account/repository.ts";
import type { Role } from "../account/schemas.ts";
import { claimRetainedPhone } from "../suspensions/retentionService.ts";
import { updateSessionSeed } from "./codeRepository.ts";
import { createCodeExpiredError, runWithVerifiedCode } from "./codeService.ts";
import type { SignInResult } from "./schemas.ts";
import {
  deleteSession,
  insertSession,
  selectSession,
  updateSessionLastUse,
} from "./sessionRepository.ts";

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const LAST_USE_RESOLUTION_MS = HOUR_MS;
const TOKEN_BYTES = 32;

export interface Session {
  tokenHash: string;
  userId: string;
  role: Role;
  language: Language;
}

/** Opens a session without a code, and returns its token. Only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString("base64url");
  await insertSession(database, { tokenHash: computeHash(token), userId, now, isUsed: true });
  return token;
}

/**
 * A code opens one session. Its token is derived from a random seed, so that a retry after a lost
 * response gets the same token, for as long as no request has carried it.
 */
export function signIn(
  context: Context,
  { code, language, ...request }: { phone: string; code: string; language: Language },
): Promise<SignInResult> {
  const phone = requireValidPhone(request.phone).number;
  const { secret } = context.settings;
  const now = context.clock.now();

  return runWithVerifiedCode(context, { phone, code }, async (transaction, stored) => {
    const seed = stored.session_seed ?? randomBytes(TOKEN_BYTES).toString("hex");
    const token = computeKeyedHash(secret, `${seed}:${code}`);
    const tokenHash = computeHash(token);

    if (stored.session_seed !== null) {
      const session = await selectSession(transaction, tokenHash);
      if (!session || session.is_used) throw createCodeExpiredError();
      return { token, user: await selectAccount(transaction, session.user_id) };
    }

    const user = await upsertAccount(transaction, { phone, language, now });
    await claimRetainedPhone(transaction, { userId: user.id, phone, secret, now });
    await insertSession(transaction, { tokenHash, userId: user.id, now, isUsed: false });
    await updateSessionSeed(transaction, stored.phone_hash, seed);
    getMetrics(context).signIns.inc();
    return { token, user };
  });
}

export async function signOut({ pool, realtime }: Context, session: Session): Promise<void> {
  await deleteSession(pool, session.tokenHash);
  realtime.disconnectSession(session.tokenHash);
}

export async function authenticateToken(
  { pool, clock }: Context,
  token: string | undefined,
): Promise<Session> {
  if (!token) throw new ApiError("unauthenticated", "session token required");

  const tokenHash = computeHash(token);
  const stored = await selectSession(pool, tokenHash);
  if (!stored) throw new ApiError("unauthenticated", "session not found");

  const now = clock.now();
  const idleMs = now.getTime() - stored.last_used_at.getTime();
  if (idleMs >= SESSION_IDLE_TIMEOUT_MS) throw new ApiError("unauthenticated", "session expired");
  if (!stored.is_used || idleMs >= LAST_USE_RESOLUTION_MS) {
    await updateSessionLastUse(pool, tokenHash, now);
  }

  return {
    tokenHash,
    userId: stored.user_id,
    role: stored.role,
    language: stored.ui_lang,
  };
}
