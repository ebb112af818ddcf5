import { MINUTE_MS } from "../../domain/time.ts";
import type { Job } from "../../jobs.ts";
import { deleteExpiredInteractions } from "./repository.ts";

/** Past the end of a day, only its totals remain. */
export const purgeInteractionsJob: Job = {
  name: "purgeInteractions",
  intervalMs: 5 * MINUTE_MS,
  run: ({ pool, clock }) => deleteExpiredInteractions(pool, clock.now()),
};
