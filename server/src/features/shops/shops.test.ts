import { randomUUID } from "node:crypto";
import fc from "fast-check";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { createUser, TASHKENT, type TestUser } from "../../../test/factories.ts";
import { buildDailyHours, buildShop, createShop } from "../../../test/shopFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { computeDistanceKm } from "../../domain/distance.ts";
import { upsertShops } from "./recordRepository.ts";
import type { Shop } from "./schemas.ts";

const server = setUpTestServer();
let client: TestUser;

beforeEach(async () => {
  client = await createUser(server);
});

async function listShops(query = {}, user = client): Promise<Shop[]> {
  const response = await user.api
    .get("/shops")
    .query({ ...TASHKENT, ...query })
    .expect(200);
  return response.body.items;
}

// 8 February 2027 is a Monday.
function setLocalTime(time: string) {
  vi.spyOn(server.clock, "now").mockReturnValue(new Date(`2027-02-08T${time}+05:00`));
}

describe("GET /shops", () => {
  it("lists the shops of a type, nearest first", async () => {
    await createShop(server, { name: "Far", lat: 41.412 });
    await createShop(server, { name: "Near", lat: 41.322 });
    await createShop(server, { type: "tools" });

    expect(await listShops({ type: "paint" })).toMatchObject([
      { name: "Near", distance_km: 1.1 },
      { name: "Far", distance_km: 11.1 },
    ]);
  });

  it("pages like a full sort, at every density", async () => {
    const offset = fc.integer({ min: -700, max: 700 }).map((value) => (value / 1000) ** 3);
    const shops = fc
      .sample(fc.tuple(offset, offset), { seed: 4, numRuns: 510 })
      .map(([north, east]) => buildShop({ lat: TASHKENT.lat + north, lng: TASHKENT.lng + east }));
    await upsertShops(server.pool, shops, server.clock.now());

    const pages = await Promise.all(
      Array.from({ length: 26 }, (_, index) => listShops({ page: index + 1 })),
    );

    const expected = shops.sort(
      (first, second) =>
        computeDistanceKm(TASHKENT, first) - computeDistanceKm(TASHKENT, second) ||
        (first.id < second.id ? -1 : 1),
    );
    expect(pages.flat().map((shop) => shop.id)).toEqual(expected.map((shop) => shop.id));
  });

  it("applies open_now before paging", async () => {
    const closedShops = Array.from({ length: 25 }, (_, index) =>
      buildShop({ hours: index % 2 ? buildDailyHours("09:00-18:00") : null }),
    );
    await upsertShops(server.pool, closedShops, server.clock.now());
    await createShop(server, { name: "Night", lat: 41.4, hours: buildDailyHours("20:00-02:00") });
    setLocalTime("00:30");

    expect(await listShops({ open_now: true })).toMatchObject([{ name: "Night" }]);
  });

  it.each([
    ["00:30", "open"],
    ["01:00", "closes_soon"],
    ["02:00", "closed"],
    ["12:59", "closes_soon"],
    ["13:00", "closed"],
    ["14:00", "open"],
  ])("reports %s as %s from a server in another time zone", async (time, state) => {
    vi.stubEnv("TZ", "America/Los_Angeles");
    await createShop(server, { hours: buildDailyHours("09:00-13:00", "14:00-02:00") });
    setLocalTime(time);

    expect(await listShops()).toMatchObject([{ today: "monday", open_status: { state } }]);
    expect(await listShops({ open_now: true })).toHaveLength(state === "closed" ? 0 : 1);
  });

  it.each([
    ["00:30", "02:00"],
    ["02:00", null],
    ["21:00", null],
  ])("reports at %s that yesterday's hours close at %s", async (time, closesAt) => {
    await createShop(server, { hours: { ...buildDailyHours("09:00-02:00"), monday: [] } });
    setLocalTime(time);

    expect(await listShops()).toMatchObject([{ overnight_closes_at: closesAt }]);
  });

  it("omits a shop only for the user who hid it", async () => {
    const shop = await createShop(server);
    await server.pool.query(
      "INSERT INTO hides (user_id, target_type, target_id, created_at) VALUES (?, 'shop', ?, NOW())",
      [client.id, shop.id],
    );

    expect(await listShops()).toEqual([]);
    expect(await listShops({}, await createUser(server))).toHaveLength(1);
  });

  it("refuses a centre outside every service area", async () => {
    const response = await client.api.get("/shops?lat=39.65&lng=66.96").expect(422);
    expect(response.body.error.code).toBe("outside_service_area");
  });
});

describe("GET /shops/:id", () => {
  const location = {
    district_id: "chilonzor",
    near_street: { uz: "Muqimiy koʻchasi", ru: "улица Мукими", en: "Muqimiy Street" },
  };

  it("returns the address, phone, hours and badge", async () => {
    const details = {
      address: "Muqimiy 44",
      phone: "+998712000000",
      hours: buildDailyHours("09:00-18:00"),
    };
    const shop = await createShop(server, { ...location, ...details });
    setLocalTime("10:00");

    const { body } = await client.api.get(`/shops/${shop.id}`).query({ lat: 41.322, lng: 69.279 });

    expect(body).toMatchObject({
      ...details,
      district: null,
      near_street: null,
      distance_km: 1.1,
      open_status: { state: "open", valid_until: "2027-02-08T12:00:00.000Z" },
    });
  });

  it("describes an unknown address in the reader's language", async () => {
    const shop = await createShop(server, location);
    const { body } = await client.api.get(`/shops/${shop.id}`).set("Accept-Language", "ru");
    expect(body).toMatchObject({ district: "Чиланзар", near_street: "улица Мукими" });
  });

  it("has no badge when hours are not listed", async () => {
    const shop = await createShop(server);
    const { body } = await client.api.get(`/shops/${shop.id}`);
    expect(body).toMatchObject({ hours: null, open_status: null });
  });

  it("answers 404 for an unknown id", async () => {
    await client.api.get(`/shops/${randomUUID()}`).expect(404);
  });
});

it("serves no shop that a moderator hid", async () => {
  const shop = await createShop(server);
  await server.pool.query("UPDATE shops SET status = 'hidden'");

  expect(await listShops()).toEqual([]);
  await client.api.get(`/shops/${shop.id}`).expect(404);
});
