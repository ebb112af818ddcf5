import { describe, expect, it } from "vitest";
import { createUser, createWorker, getAreaAtDistance, TASHKENT } from "../../../test/factories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { tradeSchema } from "../../domain/trade.ts";
import { buildWeeklyHours } from "../hours/weekIntervals.ts";

const server = setUpTestServer();

async function fetchBody(path: string, query = {}) {
  const client = await createUser(server);
  return (await client.api.get(path).query({ ...TASHKENT, radius: 5, ...query })).body;
}

describe("counts", () => {
  it("has every trade, with a worker under each of their trades", async () => {
    await createWorker(server, { trades: ["plumber", "welder"] });
    expect((await fetchBody("/workers/counts")).items).toEqual(
      tradeSchema.options.map((trade) => ({
        trade,
        count: trade === "plumber" || trade === "welder" ? 1 : 0,
      })),
    );
  });

  it("refuses a centre outside the service area", async () => {
    const { error } = await fetchBody("/workers/counts", { lat: 39.65, lng: 66.96 });
    expect(error.code).toBe("outside_service_area");
  });
});

describe("the wider radius", () => {
  const findWiderRadius = (query = {}) =>
    fetchBody("/workers/wider-radius", { trade: "plumber", ...query });

  it("is the smallest that has workers", async () => {
    for (const distanceKm of [12, 20, 30])
      await createWorker(server, { ...getAreaAtDistance(distanceKm), area_radius_km: 50 });
    expect(await findWiderRadius()).toEqual({ radius: 25, count: 2 });
  });

  it("is null when no worker's service radius reaches the centre", async () => {
    await createWorker(server, { ...getAreaAtDistance(12), area_radius_km: 10 });
    expect(await findWiderRadius()).toEqual({ radius: null, count: 0 });
  });

  it("is null above the largest radius", async () => {
    await createWorker(server);
    expect((await findWiderRadius({ radius: 50 })).radius).toBeNull();
  });

  it("respects available_now", async () => {
    const working_hours = buildWeeklyHours(() => [{ opens_at: "00:00", closes_at: "24:00" }]);
    await createWorker(server, getAreaAtDistance(7));
    await createWorker(server, { ...getAreaAtDistance(12), working_hours });
    expect(await findWiderRadius({ available_now: true })).toEqual({ radius: 25, count: 1 });
  });
});
