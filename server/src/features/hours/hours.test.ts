import fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { parseRanges } from "../../../dev/demo/schedules.ts";
import { addMilliseconds, MINUTE_MS } from "../../domain/time.ts";
import { getOpenStatus } from "./openStatus.ts";
import { weeklyHoursSchema, type Weekday } from "./schemas.ts";
import { buildWeeklyHours, getMinuteOfWeek, toWeekIntervals } from "./weekIntervals.ts";

function createHours(rangesByDay: Partial<Record<Weekday, string[]>>) {
  return buildWeeklyHours((weekday) => parseRanges(rangesByDay[weekday]?.join(" ") ?? ""));
}

// 8 February 2027 is a Monday.
const toInstant = (dayAndTime: string) => new Date(`2027-02-${dayAndTime}+05:00`);

describe("weeklyHoursSchema", () => {
  it.each(["24:00-09:00", "09:00-24:01", "09:60-10:00", "09:00-09:00"])("rejects %s", (range) => {
    expect(weeklyHoursSchema.safeParse(createHours({ monday: [range] })).success).toBe(false);
  });
});

describe("toWeekIntervals", () => {
  it("merges ranges that overlap or touch", () => {
    const hours = createHours({ monday: ["20:00-24:00", "18:00-21:00"], tuesday: ["00:00-01:00"] });
    expect(toWeekIntervals(hours)).toEqual([[1080, 1500]]);
  });

  it("wraps Sunday night to the start of the week", () => {
    expect(toWeekIntervals(createHours({ sunday: ["23:00-01:00"] }))).toEqual([
      [0, 60],
      [10_020, 10_080],
    ]);
  });
});

describe("getMinuteOfWeek", () => {
  it("ignores the time zone of the process", () => {
    vi.stubEnv("TZ", "America/Los_Angeles");
    expect(getMinuteOfWeek(toInstant("08T00:30"), "Asia/Samarkand")).toBe(30);
  });
});

describe("getOpenStatus", () => {
  const hours = createHours({ monday: ["09:00-13:00", "14:00-18:00"], sunday: ["20:00-02:00"] });

  it.each([
    ["08T08:59:59", "closed", "08T09:00"],
    ["08T09:00", "open", "08T12:00"],
    ["08T12:00", "closes_soon", "08T13:00"],
    ["08T13:00", "closed", "08T14:00"],
    ["08T18:00", "closed", "14T20:00"],
    ["14T23:30", "open", "15T01:00"],
    ["15T01:30", "closes_soon", "15T02:00"],
  ])("at %s is %s until %s", (now, state, validUntil) => {
    expect(getOpenStatus(hours, toInstant(now), "Asia/Tashkent")).toEqual({
      state,
      valid_until: toInstant(validUntil),
    });
  });

  it.each([
    ["open", [{ opens_at: "00:00", closes_at: "24:00" }]],
    ["closed", []],
  ])("has no end when always %s", (state, ranges) => {
    const constantHours = buildWeeklyHours(() => ranges);
    expect(getOpenStatus(constantHours, toInstant("14T23:30"), "Asia/Tashkent")).toEqual({
      state,
      valid_until: null,
    });
  });

  it("follows a daylight saving change", () => {
    const mondayHours = createHours({ monday: ["09:00-18:00"] });
    const status = getOpenStatus(mondayHours, new Date("2027-03-27T12:00Z"), "Europe/Berlin");
    expect(status.valid_until).toEqual(new Date("2027-03-29T09:00+02:00"));
  });

  it("changes state exactly at valid_until", () => {
    fc.assert(
      fc.property(fc.nat(20_000), (minuteCount) => {
        const getStatus = (now: Date) => getOpenStatus(hours, now, "Asia/Tashkent");
        const status = getStatus(addMilliseconds(toInstant("08T00:00"), minuteCount * MINUTE_MS));
        expect(getStatus(addMilliseconds(status.valid_until!, -1))).toEqual(status);
        expect(getStatus(status.valid_until!).state).not.toBe(status.state);
      }),
      { seed: 1 },
    );
  });
});
