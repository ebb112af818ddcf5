import type { Job } from "../../jobs.ts";

export const reminderJobs: Job[] = [];
