import { describe, expect, it } from "vitest";
import {
  createUser,
  createWorker,
  getAreaAtDistance,
  searchPlumbers,
  type TestUser,
} from "../../../test/factories.ts";
import { buildDailyHours } from "../../../test/shopFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { readBundledCity } from "../../loadBundledData.ts";

const server = setUpTestServer();
const PATH = "/account/worker-profile";
const HOURS = buildDailyHours("09:00-18:00");

async function getProfile(worker: TestUser) {
  return (await worker.api.get(PATH).expect(200)).body;
}

describe("PATCH /account/worker-profile", () => {
  it.each([
    { price_from: 90_000 },
    { price_from: null },
    { show_phone: true },
    { trades: ["welder"] },
    { description: "Меняю трубы и смесители.", description_lang: "ru" },
    { area_lat: 41.2, area_lng: 69.1 },
    { area_radius_km: 10 },
    { working_hours: null },
    { is_taking_orders: false },
  ])("changes only %j", async (update) => {
    const worker = await createWorker(server, {
      show_phone: false,
      price_from: 50_000,
      area_radius_km: 40,
      working_hours: HOURS,
    });
    const previous = await getProfile(worker);
    await worker.api.patch(PATH).send(update).expect(200);
    expect(await getProfile(worker)).toEqual({ ...previous, ...update });
  });

  it("keeps the hours of omitted days", async () => {
    const worker = await createWorker(server, { working_hours: HOURS });
    await worker.api.patch(PATH).send({ working_hours: { sunday: [] } });
    expect((await getProfile(worker)).working_hours).toEqual({ ...HOURS, sunday: [] });
  });

  it("keeps both of two concurrent changes", async () => {
    const worker = await createWorker(server);
    await Promise.all([
      worker.api.patch(PATH).send({ show_phone: false }).expect(200),
      worker.api.patch(PATH).send({ price_from: 70_000 }).expect(200),
    ]);
    expect(await getProfile(worker)).toMatchObject({ show_phone: false, price_from: 70_000 });
  });

  it("updates the search rows", async () => {
    const worker = await createWorker(server);
    await worker.api.patch(PATH).send({ trades: ["welder"] });
    expect(await searchPlumbers(await createUser(server))).toEqual([]);
  });

  it.each([{}, { area_lat: 41.2 }, { working_hours: { mon: [] } }])(
    "refuses %j",
    async (update) => {
      const worker = await createWorker(server);
      await worker.api.patch(PATH).send(update).expect(422);
    },
  );

  it("creates no profile", async () => {
    const user = await createUser(server);
    await user.api.patch(PATH).send({ show_phone: false }).expect(404);
  });
});

it.each([
  { distanceFromEdgeKm: 24, expected: true },
  { distanceFromEdgeKm: 26, expected: false },
])(
  "reports is_in_service_area $expected for a 25 km radius, $distanceFromEdgeKm km outside the city",
  async ({ distanceFromEdgeKm, expected }) => {
    const city = await readBundledCity();
    const area = getAreaAtDistance(city.service_radius_km + distanceFromEdgeKm, city);
    expect((await getProfile(await createWorker(server, area))).is_in_service_area).toBe(expected);
  },
);
