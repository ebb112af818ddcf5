import { expect, it } from "vitest";
import { setUpTestServer } from "../testServer.ts";
import { createEnvironment, startServerProcess } from "./serverProcess.ts";
import {
  expectAcknowledgedWrites,
  expectConsistentData,
  listUnexpectedFailures,
  runWorkload,
} from "./workload.ts";

const fixtureServer = setUpTestServer();

it.each(["requested", "completed", "reviewed", "deleted"] as const)(
  "loses nothing when killed after the first '%s' response",
  async (faultStep) => {
    const { pool, context } = fixtureServer;
    const { variables, getLastCode } = await createEnvironment(context.settings.databaseUrl);
    const { url, stopProcess } = await startServerProcess(variables);

    const injectFault = () => stopProcess("SIGKILL");
    const journals = await runWorkload(fixtureServer, { url, getLastCode, faultStep, injectFault });

    expect(listUnexpectedFailures(journals, "noResponse")).toEqual([]);
    await expectAcknowledgedWrites(pool, journals);
    await expectConsistentData(pool);
  },
);
