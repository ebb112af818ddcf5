import { SECOND_MS } from "../../domain/time.ts";
import type { Job } from "../../jobs.ts";
import { updateCityIndexes } from "./cityIndexes.ts";

export const updateCityIndexesJob: Job = {
  name: "updateCityIndexes",
  intervalMs: 2 * SECOND_MS,
  run: updateCityIndexes,
};
