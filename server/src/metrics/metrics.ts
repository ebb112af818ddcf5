import { Counter, Gauge, Histogram, Registry } from "prom-client";
import { defineServerState } from "../context.ts";

const DURATION_BUCKETS_SECONDS = [0.005, 0.025, 0.1, 0.25, 0.5, 1, 2.5, 10];

/** What a server counts as it runs. No label value may come from a user. */
export const getMetrics = defineServerState(() => {
  const registry = new Registry();
  const registers = [registry];
  return {
    registry,
    requestDuration: new Histogram({
      name: "yaqin_http_request_duration_seconds",
      help: "Duration of answered requests.",
      labelNames: ["method", "route", "status"] as const,
      buckets: DURATION_BUCKETS_SECONDS,
      registers,
    }),
    poolWaits: new Counter({
      name: "yaqin_database_pool_waits_total",
      help: "Queries and transactions that waited for a free connection.",
      registers,
    }),
    sockets: new Gauge({ name: "yaqin_sockets", help: "Open authenticated sockets.", registers }),
    codesSent: new Counter({
      name: "yaqin_codes_sent_total",
      help: "Sign-in codes that the SMS gateway accepted.",
      registers,
    }),
    signIns: new Counter({
      name: "yaqin_sign_ins_total",
      help: "Codes that were exchanged for a session.",
      registers,
    }),
    jobFailures: new Counter({
      name: "yaqin_job_failures_total",
      help: "Runs of a periodic job that threw.",
      labelNames: ["job_name"] as const,
      registers,
    }),
    emptySearches: new Counter({
      name: "yaqin_empty_searches_total",
      help: "Worker searches whose first page was empty.",
      labelNames: ["city", "trade"] as const,
      registers,
    }),
  };
});
