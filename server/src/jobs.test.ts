import { once } from "node:events";
import { expect, it } from "vitest";
import { setUpTestServer } from "../test/testServer.ts";
import { HOUR_MS } from "./domain/time.ts";
import { startJobs } from "./jobs.ts";

const server = setUpTestServer();

it("aborts a running job's signal and waits for the job to end", async () => {
  let hasEnded = false;
  const stopJobs = startJobs(server.context, [
    {
      name: "waitForAbort",
      intervalMs: HOUR_MS,
      async run(_context, signal) {
        await once(signal, "abort");
        hasEnded = true;
      },
    },
  ]);
  await stopJobs();
  expect(hasEnded).toBe(true);
});
