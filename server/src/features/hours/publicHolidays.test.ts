import { expect, it } from "vitest";
import { isPublicHoliday } from "./publicHolidays.ts";

it("finds the nine holidays of 2025", () => {
  const days = Array.from({ length: 365 }, (_, index) => new Date(Date.UTC(2025, 0, index + 1)));
  const holidays = days.filter((day) => isPublicHoliday(day, "Asia/Samarkand"));
  expect(holidays.map((day) => day.toISOString().slice(5, 10)).join(" ")).toBe(
    "01-01 03-08 03-21 03-30 05-09 06-06 09-01 10-01 12-08",
  );
});

it.each([
  ["2027-08-31T18:59:00Z", false],
  ["2027-08-31T19:00:00Z", true],
])("starts a holiday at local midnight: %s is %s", (time, expected) => {
  expect(isPublicHoliday(new Date(time), "Asia/Tashkent")).toBe(expected);
});

it("applies none in another country", () => {
  expect(isPublicHoliday(new Date("2027-09-01T06:00:00Z"), "Asia/Almaty")).toBe(false);
});
