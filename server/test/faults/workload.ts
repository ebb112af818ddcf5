import type { Pool, RowDataPacket } from "mysql2/promise";
import supertest, { type Test } from "supertest";
import { expect } from "vitest";
import { createWorker, type TestUser } from "../factories.ts";
import { postReport, toTarget } from "../moderationFactories.ts";
import { uploadReviewPhoto } from "../orderFactories.ts";
import type { TestServer } from "../testServer.ts";

const CLIENT_COUNT = 12;
const ORDER_STATES = ["requested", "accepted", "completed", "reviewed"];

export type Step = "requested" | "accepted" | "completed" | "uploaded" | "reviewed" | "deleted";

interface WorkloadOptions {
  url: string;
  getLastCode(phone: string): string | undefined;
  /** `injectFault` runs when the server first acknowledges this step. */
  faultStep: Step;
  injectFault(): unknown;
}

/** What the server acknowledged to one client, and the failure that stopped the client. */
interface Journal {
  clientId: string;
  steps: Step[];
  failure: number | "noResponse" | null;
}

class StatusError extends Error {
  constructor(readonly status: number) {
    super(`HTTP ${status}`);
  }
}

async function requireSuccess(request: Test | Promise<supertest.Response>) {
  const response = await request;
  if (!response.ok) throw new StatusError(response.status);
  return response.body;
}

async function* runClient(
  client: TestUser,
  worker: TestUser,
  stars: number,
  options: WorkloadOptions,
): AsyncGenerator<Step> {
  const orderInput = { worker_id: worker.id, trade: "plumber", note: "" };
  const order = await requireSuccess(client.api.post("/orders").send(orderInput));
  yield "requested";
  await requireSuccess(worker.api.post(`/orders/${order.id}/accept`));
  yield "accepted";
  await requireSuccess(worker.api.post(`/orders/${order.id}/complete`));
  yield "completed";
  await requireSuccess(postReport(client, toTarget("worker", worker)));
  const { photo_url } = await requireSuccess(uploadReviewPhoto(client, new Date()));
  await requireSuccess(client.api.post("/auth/otp/request").send({ phone: client.phone }));
  yield "uploaded";
  const reviewInput = { order_id: order.id, stars, comment: "", photo_url };
  await requireSuccess(client.api.post("/reviews").send(reviewInput));
  yield "reviewed";
  const code = options.getLastCode(client.phone);
  await requireSuccess(client.api.delete("/account").send({ code }));
  yield "deleted";
}

/**
 * Concurrent clients each order from one worker, report the worker, review the job and delete their
 * account, against the server at `options.url`. Each has a worker profile too, so that deletion
 * changes the search.
 */
export async function runWorkload(fixtureServer: TestServer, options: WorkloadOptions) {
  fixtureServer.clock.setTime(new Date());
  async function createRemoteUser() {
    const user = await createWorker(fixtureServer);
    return { ...user, api: supertest.agent(options.url).auth(user.token, { type: "bearer" }) };
  }
  const worker = await createRemoteUser();
  const clients = await Promise.all(Array.from({ length: CLIENT_COUNT }, createRemoteUser));
  let fault: Promise<unknown> | undefined;

  const journals = await Promise.all(
    clients.map(async (client, index) => {
      const journal: Journal = { clientId: client.id, steps: [], failure: null };
      try {
        for await (const step of runClient(client, worker, (index % 5) + 1, options)) {
          journal.steps.push(step);
          if (step === options.faultStep) fault ??= Promise.resolve(options.injectFault());
        }
      } catch (error) {
        journal.failure = error instanceof StatusError ? error.status : "noResponse";
      }
      return journal;
    }),
  );
  expect(fault, `no client reached step "${options.faultStep}"`).toBeDefined();
  await fault;
  return journals;
}

export function listUnexpectedFailures(journals: Journal[], expectedFailure: Journal["failure"]) {
  return journals.filter(({ failure }) => failure !== null && failure !== expectedFailure);
}

export async function expectAcknowledgedWrites(pool: Pool, journals: Journal[]) {
  for (const { clientId, steps } of journals) {
    const [[stored]] = await pool.query<RowDataPacket[]>(
      `SELECT state, deleted_at FROM users LEFT JOIN orders ON client_id = users.id
       WHERE users.id = :clientId`,
      { clientId },
    );
    const acknowledgedIndex = ORDER_STATES.findLastIndex((state) => steps.includes(state as Step));
    expect(ORDER_STATES.indexOf(stored?.state)).toBeGreaterThanOrEqual(acknowledgedIndex);
    if (steps.includes("deleted")) expect(stored?.deleted_at).toBeInstanceOf(Date);
  }
}

const INCONSISTENCY_QUERIES = {
  "ratings that differ from their reviews": `
    SELECT user_id FROM worker_profiles LEFT JOIN (
      SELECT worker_id, COUNT(*) AS count, ROUND(AVG(stars), 1) AS average
      FROM reviews WHERE status = 'visible' GROUP BY worker_id
    ) AS totals ON worker_id = user_id
    WHERE rating_count <> COALESCE(count, 0) OR NOT rating_avg <=> average`,
  "search entries that differ from their profile": `
    SELECT worker_id FROM worker_search_entries AS entry
    LEFT JOIN worker_profiles AS profile ON user_id = worker_id
    WHERE NOT (entry.rating_count <=> profile.rating_count AND entry.rating_avg <=> profile.rating_avg)`,
  "profiles without search entries": `
    SELECT user_id FROM worker_profiles
    WHERE user_id NOT IN (SELECT worker_id FROM worker_search_entries)`,
  "orders whose state contradicts their review": `
    SELECT orders.id FROM orders LEFT JOIN reviews ON order_id = orders.id
    WHERE (state = 'reviewed') <> (reviews.id IS NOT NULL)`,
  "partly deleted accounts": `
    SELECT id FROM users WHERE deleted_at IS NOT NULL AND (
      id IN (SELECT user_id FROM sessions) OR id IN (SELECT user_id FROM worker_profiles)
      OR id IN (SELECT author_id FROM reviews))`,
  "accounts that lost their profile without a deletion": `
    SELECT id FROM users WHERE deleted_at IS NULL AND id NOT IN (SELECT user_id FROM worker_profiles)`,
};

export async function expectConsistentData(pool: Pool) {
  for (const [name, sql] of Object.entries(INCONSISTENCY_QUERIES)) {
    const [rows] = await pool.query(sql);
    expect(rows, name).toEqual([]);
  }
}
