import { describe, expect, it } from "vitest";
import {
  buildWorkerProfile,
  createUser,
  createWorker,
  TASHKENT,
  type TestUser,
} from "../../../test/factories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { buildWeeklyHours } from "../hours/weekIntervals.ts";

const server = setUpTestServer();

const buildDailyHours = (opens_at: string, closes_at: string) =>
  buildWeeklyHours(() => [{ opens_at, closes_at }]);
const OPTIONAL_FIELDS = { working_hours: buildDailyHours("09:00", "18:00"), price_from: 50_000 };

const saveProfile = (worker: TestUser, overrides = {}) =>
  worker.api.put("/account/worker-profile").send(buildWorkerProfile(overrides));
const setTakingOrders = (worker: TestUser, is_taking_orders: boolean) =>
  worker.api.patch("/account/worker-profile").send({ is_taking_orders });

async function searchWorkers(query = {}) {
  const client = await createUser(server);
  return (await client.api.get("/workers").query({ trade: "plumber", ...TASHKENT, ...query })).body
    .items;
}

describe("working hours and price", () => {
  it("are kept when omitted", async () => {
    const worker = await createWorker(server, OPTIONAL_FIELDS);
    expect((await saveProfile(worker)).body).toMatchObject(OPTIONAL_FIELDS);
  });

  it("are cleared by null", async () => {
    const worker = await createWorker(server, OPTIONAL_FIELDS);
    const cleared = { working_hours: null, price_from: null };
    expect((await saveProfile(worker, cleared)).body).toMatchObject(cleared);
  });

  it("are on the public profile", async () => {
    const worker = await createWorker(server, OPTIONAL_FIELDS);
    const { body } = await worker.api.get(`/workers/${worker.id}`);
    expect(body).toMatchObject({ ...OPTIONAL_FIELDS, is_available_now: true });
  });

  it.each([
    { price_from: 999 },
    { price_from: 1500.5 },
    { price_from: 10_000_001 },
    { working_hours: {} },
  ])("refuse %j", async (overrides) => {
    expect((await saveProfile(await createUser(server), overrides)).status).toBe(422);
  });
});

describe("availability", () => {
  it.each([
    ["09:00", "18:00", "2027-02-08T08:59:00+05:00", false, null],
    ["09:00", "18:00", "2027-02-08T09:00:00+05:00", true, "2027-02-08T13:00:00.000Z"],
    ["09:00", "18:00", "2027-02-08T17:59:00+05:00", true, "2027-02-08T13:00:00.000Z"],
    ["09:00", "18:00", "2027-02-08T18:00:00+05:00", false, null],
    ["22:00", "06:00", "2027-02-14T23:00:00+05:00", true, "2027-02-15T01:00:00.000Z"],
    ["22:00", "06:00", "2027-02-08T03:00:00+05:00", true, "2027-02-08T01:00:00.000Z"],
    ["00:00", "24:00", "2027-02-08T03:00:00+05:00", true, null],
  ])(
    "agrees between card and filter for %s-%s at %s",
    async (opensAt, closesAt, time, is_available_now, available_until) => {
      server.clock.setTime(new Date(time));
      await createWorker(server, { working_hours: buildDailyHours(opensAt, closesAt) });
      expect(await searchWorkers()).toMatchObject([{ is_available_now, available_until }]);
      expect(await searchWorkers({ available_now: true })).toHaveLength(is_available_now ? 1 : 0);
    },
  );

  it("is false without working hours", async () => {
    await createWorker(server);
    expect(await searchWorkers()).toMatchObject([{ is_available_now: false }]);
  });

  it("follows a change of the hours in the filter", async () => {
    const worker = await createWorker(server, OPTIONAL_FIELDS);
    await saveProfile(worker, { working_hours: buildDailyHours("20:00", "23:00") });
    expect(await searchWorkers({ available_now: true })).toEqual([]);
  });
});

describe("not taking orders", () => {
  it("removes the worker from search, also after a profile change", async () => {
    const worker = await createWorker(server);
    await setTakingOrders(worker, false);
    await saveProfile(worker);
    expect(await searchWorkers()).toEqual([]);
  });

  it("leaves the profile readable", async () => {
    const worker = await createWorker(server, OPTIONAL_FIELDS);
    await setTakingOrders(worker, false);
    const { body } = await (await createUser(server)).api.get(`/workers/${worker.id}`);
    expect(body).toMatchObject({ is_taking_orders: false, is_available_now: false });
  });

  it("loses nothing when it is undone", async () => {
    const worker = await createWorker(server, OPTIONAL_FIELDS);
    await setTakingOrders(worker, false);
    await setTakingOrders(worker, true);
    expect(await searchWorkers({ available_now: true })).toMatchObject([{ price_from: 50_000 }]);
  });

  it("is not found without a profile", async () => {
    expect((await setTakingOrders(await createUser(server), false)).status).toBe(404);
  });
});
