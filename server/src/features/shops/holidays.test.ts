import { expect, it, vi } from "vitest";
import { parseRanges } from "../../../dev/demo/schedules.ts";
import { createUser, TASHKENT } from "../../../test/factories.ts";
import { buildDailyHours, createShop } from "../../../test/shopFactories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { storedShopSchema } from "./recordRepository.ts";

const server = setUpTestServer();

const HOLIDAY_MORNING = "2027-03-08T09:30";
const ALWAYS_OPEN = buildDailyHours("00:00-24:00");

async function listShopsAt(localTime: string, query = {}) {
  vi.spyOn(server.clock, "now").mockReturnValue(new Date(`${localTime}+05:00`));
  const client = await createUser(server);
  const { body } = await client.api
    .get("/shops")
    .query({ ...TASHKENT, ...query })
    .expect(200);
  return body.items;
}

it.each([
  ["", HOLIDAY_MORNING, "closed"],
  ["", "2027-03-07T09:30", "open"],
  ["10:00-14:00", HOLIDAY_MORNING, "closed"],
  ["10:00-14:00", "2027-03-08T11:00", "open"],
])("reports the holiday hours %j at %s as %s", async (ranges, time, state) => {
  await createShop(server, { hours: ALWAYS_OPEN, holiday_hours: parseRanges(ranges) });
  expect(await listShopsAt(time)).toMatchObject([{ open_status: { state } }]);
  expect(await listShopsAt(time, { open_now: true })).toHaveLength(state === "open" ? 1 : 0);
});

it("keeps the weekday's hours of a shop without a holiday rule", async () => {
  await createShop(server, { hours: ALWAYS_OPEN });
  expect(await listShopsAt(HOLIDAY_MORNING, { open_now: true })).toMatchObject([
    { open_status: { state: "open" }, today_holiday_hours: null },
  ]);
});

it("returns the holiday's hours beside the unchanged week", async () => {
  await createShop(server, { hours: ALWAYS_OPEN, holiday_hours: [] });
  expect(await listShopsAt(HOLIDAY_MORNING)).toMatchObject([
    { hours: ALWAYS_OPEN, today_holiday_hours: [] },
  ]);
});

it("ends the status at the midnight before a holiday", async () => {
  await createShop(server, { hours: ALWAYS_OPEN, holiday_hours: [] });
  expect(await listShopsAt("2027-03-07T20:00")).toMatchObject([
    { open_status: { valid_until: "2027-03-07T19:00:00.000Z" } },
  ]);
});

it("does not list as open a shop whose weekly hours were erased", async () => {
  await createShop(server, { hours: null, holiday_hours: parseRanges("09:00-14:00") });
  expect(await listShopsAt(HOLIDAY_MORNING, { open_now: true })).toEqual([]);
});

it("reads a suggestion's copy of a shop that was stored without holiday_hours", async () => {
  const columns = { alt_names: [], near_street: null, hours: null, edited_fields: [] };
  const copy = { ...(await createShop(server)), ...columns };
  expect(storedShopSchema.parse(copy).holiday_hours).toBeNull();
});
