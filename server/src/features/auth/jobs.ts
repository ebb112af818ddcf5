import { addMilliseconds, HOUR_MS } from "../../domain/time.ts";
import type { Job } from "../../jobs.ts";
import { deleteExpiredCodes } from "./codeRepository.ts";
import { deleteIdleSessions } from "./sessionRepository.ts";
import { SESSION_IDLE_TIMEOUT_MS } from "./sessionService.ts";

export const purgeExpiredCredentialsJob: Job = {
  name: "purgeExpiredCredentials",
  intervalMs: HOUR_MS,
  async run({ pool, clock }) {
    await deleteExpiredCodes(pool, clock.now());
    await deleteIdleSessions(pool, addMilliseconds(clock.now(), -SESSION_IDLE_TIMEOUT_MS));
  },
};
