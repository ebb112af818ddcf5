import { expect, it, onTestFinished } from "vitest";
import { applyMigrations } from "../../src/database/migrate.ts";
import { loadBundledData } from "../../src/loadBundledData.ts";
import { createEnvironment, startServerProcess } from "../faults/serverProcess.ts";
import {
  expectAcknowledgedWrites,
  expectConsistentData,
  listUnexpectedFailures,
  runWorkload,
} from "../faults/workload.ts";
import { startTestServer } from "../testServer.ts";
import { startMysql } from "./services.ts";

it.each(["SIGTERM", "SIGKILL"] as const)(
  "answers 503, recovers and loses nothing when MySQL gets %s under load",
  { timeout: 180_000 },
  async (signal) => {
    const { databaseUrl, ...mysql } = await startMysql();
    await applyMigrations(databaseUrl);
    const fixtureServer = await startTestServer(databaseUrl);
    onTestFinished(fixtureServer.close);
    await loadBundledData(fixtureServer.pool);
    const { variables, getLastCode } = await createEnvironment(databaseUrl);
    const { url, api } = await startServerProcess(variables);

    const journals = await runWorkload(fixtureServer, {
      url,
      getLastCode,
      faultStep: "completed",
      injectFault: () => mysql.stopProcess(signal),
    });
    await api.get("/health").expect(503);
    await mysql.restartProcess();

    expect(listUnexpectedFailures(journals, 503)).toEqual([]);
    await api.get("/health").expect(200);
    await expectAcknowledgedWrites(fixtureServer.pool, journals);
    await expectConsistentData(fixtureServer.pool);
  },
);
