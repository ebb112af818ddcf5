import { expect, it } from "vitest";
import {
  buildWorkerProfile,
  createUser,
  createWorker,
  getAreaAtDistance,
  TASHKENT,
} from "../../../test/factories.ts";
import { createReview } from "../../../test/orderFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";

const server = setUpTestServer();

async function searchWorkers(query = {}) {
  const client = await createUser(server);
  return client.api.get("/workers").query({ trade: "plumber", radius: 10, ...TASHKENT, ...query });
}

async function searchDistances(query = {}) {
  const { body } = await searchWorkers(query);
  return body.items.map((worker: { distance_km: number }) => worker.distance_km);
}

it("lists workers within the radius, nearest first", async () => {
  for (const distanceKm of [12, 3, 26]) await createWorker(server, getAreaAtDistance(distanceKm));
  expect(await searchDistances({ radius: 25 })).toEqual([3, 12]);
});

it("applies the radius to the rounded distance", async () => {
  for (const distanceKm of [10.049, 10.051])
    await createWorker(server, getAreaAtDistance(distanceKm));
  expect(await searchDistances()).toEqual([10]);
});

it("omits a worker whose service radius does not reach the client", async () => {
  await createWorker(server, { ...getAreaAtDistance(6), area_radius_km: 5 });
  expect(await searchDistances()).toEqual([]);
});

it("finds only the workers rated at least min_rating", async () => {
  const client = await createUser(server);
  const worker = await createWorker(server);
  for (const stars of [5, 4]) await createReview(server, { client, worker }, { stars });
  await createReview(server, { client, worker: await createWorker(server) }, { stars: 4 });
  await createWorker(server);
  const { body } = await searchWorkers({ min_rating: 4.5 });
  expect(body.items).toMatchObject([{ id: worker.id }]);
});

it("follows a profile change at once", async () => {
  const worker = await createWorker(server);
  await worker.api.put("/account/worker-profile").send(buildWorkerProfile({ trades: ["welder"] }));
  expect(await searchDistances()).toEqual([]);
});

it("returns no coordinates", async () => {
  await createWorker(server);
  const [worker] = (await searchWorkers()).body.items;
  expect(Object.keys(worker).filter((key) => /lat|lng|lon/.test(key))).toEqual([]);
});

it("logs no coordinates", async () => {
  await searchWorkers();
  expect(server.logLines.join()).not.toContain(String(TASHKENT.lat));
});

it("omits a private number", async () => {
  await createWorker(server, { show_phone: false });
  expect((await searchWorkers()).body.items[0].phone).toBeNull();
});

it("refuses a centre outside the service area", async () => {
  const response = await searchWorkers({ lat: 39.65, lng: 66.96 });
  expect(response.body.error.code).toBe("outside_service_area");
});

it.each([{ lat: "" }, { lng: "NaN" }, { radius: 7 }, { page: 0 }, { page: 51 }, { trade: "chef" }])(
  "refuses %j",
  async (query) => {
    expect((await searchWorkers(query)).body.error.code).toBe("invalid_value");
  },
);

it("shows a worker's new name", async () => {
  const worker = await createWorker(server);
  await worker.api.patch("/account").send({ display_name: "Bahodir Usta" }).expect(200);
  expect((await searchWorkers()).body.items).toMatchObject([{ display_name: "Bahodir Usta" }]);
});

it("stops showing a number that has become private", async () => {
  const worker = await createWorker(server);
  await worker.api.patch("/account/worker-profile").send({ show_phone: false }).expect(200);
  expect((await searchWorkers()).body.items).toMatchObject([{ phone: null }]);
});
