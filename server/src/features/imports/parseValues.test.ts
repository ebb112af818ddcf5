import { describe, expect, it } from "vitest";
import { parsePhoneList } from "./parseCells.ts";
import { parseOpeningHours } from "./parseOpeningHours.ts";

describe("parseOpeningHours", () => {
  it.each([
    ["24/7", "sunday", "00:00-24:00"],
    ["Mo-Su 08:00-00:00", "monday", "08:00-24:00"],
    ["Mo-Sa 09:00-13:00, 14:00-18:00", "saturday", "09:00-13:00 14:00-18:00"],
    ["Mo-Sa 09:00-18:00; 13:00-14:00 off", "monday", "09:00-13:00 14:00-18:00"],
    ["Mo-Su 18:00-02:00", "sunday", "18:00-02:00"],
    ["8:30-21:00; Mo off", "monday", ""],
    ["Mo-Fr 09:00-18:00; PH off", "friday", "09:00-18:00"],
    ["Пн–Пт: 9.00 – 18.00, Сб: 9:00-14:00", "saturday", "09:00-14:00"],
  ] as const)("reads %s", (text, weekday, expected) => {
    const ranges = parseOpeningHours(text)![weekday];
    expect(ranges.map((range) => `${range.opens_at}-${range.closes_at}`).join(" ")).toBe(expected);
  });

  it.each([
    "9-6",
    "Mo-Fr",
    "09:00-18:75",
    "Mo-Fr 09:00+",
    "sunrise-sunset",
    "Apr-Oct 09:00-18:00",
    "09:00-18:00 Su off",
    "Mo-Fr 09:00-18:00 Sa 10:00-14:00",
    "Mo-Fr 09:00-13:00; 14:00-18:00",
    "Har kuni 08:00 dan 24:00 gacha",
  ])("does not guess at %s", (text) => {
    expect(parseOpeningHours(text)).toBeNull();
  });
});

it.each([
  ["(+998-71)-232-00-00;(+998-71)-233-00-00", "+998712320000"],
  ["0000, 90 112 00 00", "+998901120000"],
  ["+998 (71) 255‒00‒00 +998 90‒937‒00‒00", "+998712550000"],
  ["2350000", null],
  ["9.98901E+11", null],
])("parsePhoneList reads %s as %s", (text, expected) => {
  expect(parsePhoneList(text)).toBe(expected);
});
