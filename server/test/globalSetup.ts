import { randomBytes } from "node:crypto";
import type { TestProject } from "vitest/node";
import {
  createDatabase,
  dropDatabase,
  exitOnDatabaseFailure,
  getSiblingDatabaseUrl,
} from "../dev/localDatabase.ts";

declare module "vitest" {
  interface ProvidedContext {
    databaseUrls: string[];
  }
}

/** Creates one database for each Vitest worker, and drops them after the run. */
export async function setup(project: TestProject) {
  const runId = randomBytes(6).toString("hex");
  const databaseUrls = Array.from({ length: project.config.maxWorkers }, (_, index) =>
    getSiblingDatabaseUrl(`test_${runId}_${index}`),
  );
  for (const url of databaseUrls) await exitOnDatabaseFailure(url, () => createDatabase(url));
  project.provide("databaseUrls", databaseUrls);
  return async () => {
    await Promise.all(databaseUrls.map(dropDatabase));
  };
}
