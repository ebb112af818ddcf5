import type { Context } from "./context.ts";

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
  const controller = new AbortController();

  async function executeJob(job: Job): Promise<void> {
    try {
      await job.run(context, controller.signal);
    } catch (error) {
      context.logger.error({ err: error, job: job.name }, "job failed");
    }
    if (controller.signal.aborted) return;
    const timer = setTimeout(() => startJob(job), job.intervalMs);
    timers.set(job, timer);
  }

  function startJob(job: Job): void {
    executions.set(job, executeJob(job));
  }

  jobs.forEach(startJob);
  return async () => {
    controller.abort();
    timers.forEach((timer) => clearTimeout(timer));
    await Promise.all(executions.values());
  };
}
