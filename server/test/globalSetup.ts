import { randomBytes } from "node:crypto";
import type { TestProject } from "vitest/node";
import {
  dropDatabase,
  getSiblingDatabaseUrl,
  requireDatabaseServer,
} from "../dev/localDatabase.ts";

declare module "vitest" {
  interface ProvidedContext {
    databaseUrls: string[];
  }
}

/** Names one database for each Vitest worker, and drops them after the run. */
export async function setup(project: TestProject) {
  await requireDatabaseServer();
  const runId = randomBytes(6).toString("hex");
  const databaseUrls = Array.from({ length: project.config.maxWorkers }, (_, index) =>
    getSiblingDatabaseUrl(`test_${runId}_${index}`),
  );
  project.provide("databaseUrls", databaseUrls);
  return async () => {
    await Promise.all(databaseUrls.map(dropDatabase));
  };
}
