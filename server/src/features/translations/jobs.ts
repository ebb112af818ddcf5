import type { Job } from "../../jobs.ts";

export const translationJobs: Job[] = [];
