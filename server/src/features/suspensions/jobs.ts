import { HOUR_MS } from "../../domain/time.ts";
import type { Job } from "../../jobs.ts";
import { deleteExpiredSuspensions } from "./repository.ts";

export const purgeExpiredSuspensionsJob: Job = {
  name: "purgeExpiredSuspensions",
  intervalMs: HOUR_MS,
  run: ({ pool, clock }) => deleteExpiredSuspensions(pool, clock.now()),
};
