import { MINUTE_MS } from "../../domain/time.ts";
import type { Job } from "../../jobs.ts";
import { sendOrderReminders } from "./service.ts";

export const sendOrderRemindersJob: Job = {
  name: "sendOrderReminders",
  intervalMs: MINUTE_MS,
  run: sendOrderReminders,
};
