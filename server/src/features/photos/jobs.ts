import { MINUTE_MS } from "../../domain/time.ts";
import type { Job } from "../../jobs.ts";
import { purgePhotos } from "./purgeService.ts";

export const purgePhotosJob: Job = { name: "purgePhotos", intervalMs: MINUTE_MS, run: purgePhotos };
