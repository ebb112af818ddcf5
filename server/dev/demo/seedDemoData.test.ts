import fs from "node:fs/promises";
import os from "node:os";
import path from "node:path";
import supertest from "supertest";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { createDiskPhotoStorage } from "../../src/adapters/diskPhotoStorage.ts";
import { addMilliseconds, HOUR_MS } from "../../src/domain/time.ts";
import { tradeSchema } from "../../src/domain/trade.ts";
import { createSession } from "../../src/features/auth/sessionService.ts";
import { orderStateSchema } from "../../src/features/orders/schemas.ts";
import { sendOrderReminders } from "../../src/features/reminders/service.ts";
import { shopTypeSchema } from "../../src/domain/shopType.ts";
import { localizeDescription } from "../../src/features/translations/service.ts";
import { loadBundledData } from "../../src/loadBundledData.ts";
import { clearTables, setUpTestDatabase } from "../../test/testDatabase.ts";
import { startTestServer, type TestServer } from "../../test/testServer.ts";
import { fakeTranslator } from "../fakeTranslator.ts";
import { loadIllustrations } from "../illustrations/loadIllustrations.ts";
import { DEMO_LOGINS } from "./logins.ts";
import { seedDemoData } from "./seedDemoData.ts";

const CHILONZOR = { lat: 41.275, lng: 69.204 };
const PISKENT = { lat: 40.895, lng: 69.342 };

const databaseUrl = setUpTestDatabase();
const photoDirectory = await fs.mkdtemp(path.join(os.tmpdir(), "demo-photos-"));
const illustrations = await loadIllustrations();
let server: TestServer;
let client;

beforeAll(async () => {
  const photoStorage = createDiskPhotoStorage(photoDirectory);
  server = await startTestServer(databaseUrl, { photoStorage, translator: fakeTranslator });
  await clearTables(server.pool);
  await loadBundledData(server.pool);
  await seedDemoData(server.context, illustrations, photoDirectory);
  client = await signIn(DEMO_LOGINS.client);
});

afterAll(async () => {
  await server.close();
  await fs.rm(photoDirectory, { recursive: true });
});

async function queryRows(sql, parameters = []) {
  return (await server.pool.query(sql, parameters))[0];
}

async function signIn({ phone }) {
  const [user] = await queryRows("SELECT id FROM users WHERE phone = ?", [phone]);
  const token = await createSession(server.pool, user.id, server.clock.now());
  return supertest.agent(server.url).auth(token, { type: "bearer" });
}

async function listItems(url, query = {}, agent = client) {
  return (await agent.get(url).query(query).expect(200)).body.items;
}

describe("workers", () => {
  it("has exactly two plumbers for Piskent, at 3 km and 12 km", async () => {
    expect(await listItems("/workers", { trade: "plumber", ...PISKENT, radius: 50 })).toMatchObject(
      [
        { display_name: "Anvar Sobirov", phone: "+998900000011", distance_km: 3 },
        { display_name: "Rustam Aliyev", phone: "+998900000012", distance_km: 12 },
      ],
    );
  });

  it("has a second page of plumbers within 10 km of Chilonzor", async () => {
    const workers = await listItems("/workers", { trade: "plumber", ...CHILONZOR, page: 2 });
    expect(workers).not.toHaveLength(0);
  });

  it("lists the demo worker first in Chilonzor", async () => {
    const [first] = await listItems("/workers", { trade: "plumber", ...CHILONZOR });
    expect(first.phone).toBe(DEMO_LOGINS.worker.phone);
  });

  it("has every trade within 5 km of every place", async () => {
    for (const { id, lat, lng } of await listItems("/places")) {
      const counts = await listItems("/workers/counts", { lat, lng, radius: 5 });
      expect(
        counts.filter(({ count }) => count > 0),
        id,
      ).toHaveLength(tradeSchema.options.length);
    }
  });

  it.each(tradeSchema.options)("has a %s near Chilonzor who is always available", async (trade) => {
    const workers = await listItems("/workers", { trade, ...CHILONZOR, available_now: true });
    expect(workers).toContainEqual(
      expect.objectContaining({ is_available_now: true, available_until: null }),
    );
  });

  it("serves three different job photos on each card of a worker with three reviews", async () => {
    const workers = await listItems("/workers", { trade: "plumber", ...CHILONZOR });
    const reviewedWorkers = workers.filter(({ rating_count }) => rating_count >= 3);
    expect(reviewedWorkers.length).toBeGreaterThan(10);
    for (const { job_photo_urls } of reviewedWorkers) {
      const responses = await Promise.all(job_photo_urls.map((url) => client.get(url).expect(200)));
      expect(new Set(responses.map(({ body }) => body.toString("base64"))).size).toBe(3);
    }
  });

  it("has a prepared translation of every description", async () => {
    const markedTexts = [];
    for (const profile of await queryRows(
      "SELECT user_id AS id, description, description_lang FROM worker_profiles",
    )) {
      const language = profile.description_lang === "en" ? "ru" : "en";
      const { description } = await localizeDescription(server.context, profile, language);
      if (description.includes(profile.description) || description.startsWith("[demo"))
        markedTexts.push(description);
    }
    expect(markedTexts).toEqual([]);
  });
});

it("has an address, phone and hours for the nearest shop of each type from every place", async () => {
  const incompleteShops = [];
  for (const { lat, lng } of await listItems("/places")) {
    for (const type of shopTypeSchema.options) {
      const [shop] = await listItems("/shops", { lat, lng, type });
      if (!shop.address || !shop.phone || !shop.hours) incompleteShops.push(shop.name);
    }
  }
  expect(incompleteShops).toEqual([]);
});

it("gives the demo client an order in every state", async () => {
  const orders = await listItems("/orders", { participant_role: "client" });
  expect(new Set(orders.map(({ state }) => state))).toEqual(new Set(orderStateSchema.options));
});

it("queues each type of target for the moderator, the review as a priority", async () => {
  const queue = await listItems("/moderation/reports", {}, await signIn(DEMO_LOGINS.moderator));
  const priorities = Object.fromEntries(queue.map((item) => [item.target_type, item.is_priority]));
  expect(priorities).toEqual({
    review: true,
    worker: false,
    shop: false,
    order: false,
    deleted_account: false,
  });
});

it("causes no reminder SMS", async () => {
  const clock = { now: () => addMilliseconds(server.clock.now(), HOUR_MS) };
  await sendOrderReminders({ ...server.context, clock });
  expect(server.smsGateway.listMessages()).toEqual([]);
});

it("leaves a database that has users unchanged", async () => {
  await client.patch("/account").send({ display_name: "Madina Yusupova" }).expect(200);
  await seedDemoData(server.context, illustrations, photoDirectory);
  expect((await client.get("/account")).body.display_name).toBe("Madina Yusupova");
});
