import { addMilliseconds, DAY_MS, HOUR_MS } from "../../domain/time.ts";
import type { Job } from "../../jobs.ts";
import { deleteNoticesSeenBefore } from "./repository.ts";

/** A seen notice stays for a day, because its SMS counts toward the recipient's daily cap. */
export const purgeSeenNoticesJob: Job = {
  name: "purgeSeenNotices",
  intervalMs: HOUR_MS,
  run: ({ pool, clock }) => deleteNoticesSeenBefore(pool, addMilliseconds(clock.now(), -DAY_MS)),
};
