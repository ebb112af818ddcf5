import { updateRole } from "../src/features/account/repository.ts";
import type { Action } from "../src/features/moderation/schemas.ts";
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

export function postDecision(moderator: TestUser, target: Target, action: Action) {
  return moderator.api.post("/moderation/decisions").send({ ...target, action });
}

export async function fetchQueue(moderator: TestUser) {
  return (await moderator.api.get("/moderation/reports").expect(200)).body;
}
