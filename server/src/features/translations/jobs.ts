import { SECOND_MS } from "../../domain/time.ts";
import type { Job } from "../../jobs.ts";
import { translatePendingDescriptions } from "./service.ts";

export const translatePendingDescriptionsJob: Job = {
  name: "translatePendingDescriptions",
  intervalMs: 5 * SECOND_MS,
  run: translatePendingDescriptions,
};
