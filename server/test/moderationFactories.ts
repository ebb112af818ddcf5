import { updateRole } from "../src/features/account/repository.ts";
import type { Action, DecisionInput } from "../src/features/moderation/schemas.ts";
import type { ReportInput, Target } from "../src/features/reports/schemas.ts";
import { createUser, type TestUser } from "./factories.ts";
import type { TestServer } from "./testServer.ts";

export function toTarget<const Type extends string>(type: Type, { id }: { id: string }) {
  return { target_type: type, target_id: id };
}

export async function createModerator(server: TestServer, user?: TestUser) {
  const moderator = user ?? (await createUser(server, "Nodira"));
  await updateRole(server.pool, moderator.phone, "moderator");
  return moderator;
}

export function postReport(reporter: TestUser, input: Target & Partial<ReportInput>) {
  return reporter.api.post("/reports").send({ reason: "spam", ...input });
}

/** Files a report as a new user. */
export async function createReport(server: TestServer, input: Target & Partial<ReportInput>) {
  return (await postReport(await createUser(server), input).expect(201)).body;
}

type DecisionFields = Pick<DecisionInput, "target_type" | "target_id"> & Partial<DecisionInput>;

export function postDecision(moderator: TestUser, fields: DecisionFields, action: Action) {
  return moderator.api.post("/moderation/decisions").send({ ...fields, action });
}

export async function createDecision(moderator: TestUser, fields: DecisionFields, action: Action) {
  return (await postDecision(moderator, fields, action).expect(201)).body;
}

export function postUndo(moderator: TestUser, decision: { id: string }) {
  return moderator.api.post(`/moderation/decisions/${decision.id}/undo`);
}

export async function fetchQueue(moderator: TestUser) {
  return (await moderator.api.get("/moderation/reports").expect(200)).body;
}

export async function fetchStanding(user: TestUser) {
  return (await user.api.get("/account/standing").expect(200)).body;
}

export function postBlock(blocker: TestUser, blocked: { id: string }) {
  return blocker.api.post("/blocks").send({ user_id: blocked.id });
}
