import http from "node:http";
import { setTimeout as delay } from "node:timers/promises";
import express from "express";
import { Gauge } from "prom-client";
import type { Context } from "../context.ts";
import { SECOND_MS } from "../domain/time.ts";
import { selectOldestOpenReportTime } from "../features/reports/backlogRepository.ts";
import { BUDGET_KEY } from "../features/sms/service.ts";
import { getMetrics } from "./metrics.ts";

const READ_TIMEOUT_MS = 2 * SECOND_MS;

/** Reads a gauge on each scrape. While the database fails it is NaN, and the scrape succeeds. */
function registerDatabaseGauge(
  context: Context,
  description: { name: string; help: string },
  readValue: () => Promise<number>,
): void {
  new Gauge({
    ...description,
    registers: [getMetrics(context).registry],
    async collect() {
      const timeout = delay(READ_TIMEOUT_MS, NaN, { ref: false });
      this.set(await Promise.race([readValue().catch(() => NaN), timeout]));
    },
  });
}

/** Serves `GET /metrics` in Prometheus's text format, without authentication. */
export function createMetricsServer(context: Context): http.Server {
  const { pool, clock, rateLimiter } = context;
  const { registry } = getMetrics(context);

  registerDatabaseGauge(
    context,
    { name: "yaqin_sms_budget_remaining", help: "Messages left in the daily budget." },
    () => rateLimiter.getRemainingPoints("smsBudget", BUDGET_KEY),
  );
  registerDatabaseGauge(
    context,
    { name: "yaqin_order_sms_budget_remaining", help: "Messages left in the orders' share." },
    () => rateLimiter.getRemainingPoints("orderSmsBudget", BUDGET_KEY),
  );
  registerDatabaseGauge(
    context,
    { name: "yaqin_oldest_open_report_age_seconds", help: "0 when no report is open." },
    async () => {
      const createdAt = await selectOldestOpenReportTime(pool);
      return createdAt ? (clock.now().getTime() - createdAt.getTime()) / SECOND_MS : 0;
    },
  );

  return http.createServer(
    express().get("/metrics", async (_request, response) => {
      response.type(registry.contentType).send(await registry.metrics());
    }),
  );
}
