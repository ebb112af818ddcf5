import type { Context } from "./context.ts";
import { getMetrics } from "./metrics/metrics.ts";

/** Periodic work. Every instance runs every job, so `run` must be safe to run concurrently. */
export interface Job {
  name: string;
  intervalMs: number;
  /** `signal` aborts at shutdown. A job that loops checks it before each item. */
  run(context: Context, signal: AbortSignal): Promise<void>;
}

/** Runs each job now and again `intervalMs` after it ends. The result stops them and waits. */
export function startJobs(context: Context, jobs: Job[]): () => Promise<void> {
  const timers = new Map<Job, NodeJS.Timeout>();
  const executions = new Map<Job, Promise<void>>();
  const { jobFailures } = getMetrics(context);
  const controller = new AbortController();

  async function executeJob(job: Job): Promise<void> {
    try {
      await job.run(context, controller.signal);
    } catch (error) {
      context.logger.error({ err: error, job: job.name }, "job failed");
      jobFailures.inc({ job_name: job.name });
    }
    if (controller.signal.aborted) return;
    const timer = setTimeout(() => startJob(job), job.intervalMs);
    timers.set(job, timer);
  }

  function startJob(job: Job): void {
    executions.set(job, executeJob(job));
  }

  // Prometheus sees the first failure as an increase only if the series starts at 0.
  for (const job of jobs) jobFailures.inc({ job_name: job.name }, 0);
  jobs.forEach(startJob);
  return async () => {
    controller.abort();
    timers.forEach((timer) => clearTimeout(timer));
    await Promise.all(executions.values());
  };
}
