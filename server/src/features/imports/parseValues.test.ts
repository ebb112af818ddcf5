import { describe, expect, it } from "vitest";
import { parseRanges } from "../../../dev/demo/schedules.ts";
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
    ["Mo-Sa 08:00-20:00; Su,PH off", "saturday", "08:00-20:00"],
    ["Mo-Su 08:00-20:00; Su,PH off", "sunday", ""],
    ["Mo-Su 08:00-20:00; PH 10:00-14:00; Jan 01 off", "monday", "08:00-20:00"],
    ["Пн-Сб 10:00-20:00, Вс - выходной", "saturday", "10:00-20:00"],
    ["10:00-20:00, выходной: воскресенье", "sunday", ""],
    ["09:00-18:00 Sa,Su off", "saturday", ""],
    ["с 9 до 18 ежедневно, кроме воскресенья", "sunday", ""],
    ["Душанба-Шанба 09:00-20:00", "wednesday", "09:00-20:00"],
    ["Dush-Yak 08:00-22:00", "sunday", "08:00-22:00"],
    ["Dushanbadan shanbagacha 9:00-18:00, yakshanba dam olish kuni", "friday", "09:00-18:00"],
    ["Ҳар куни 08:00 дан 24:00 гача", "sunday", "08:00-24:00"],
    ["с 9:00 до 18:00", "sunday", "09:00-18:00"],
    ["с понедельника по пятницу с 9-00 до 18-30", "thursday", "09:00-18:30"],
    ["9:00-18:00 без перерыва и выходных", "sunday", "09:00-18:00"],
    ["Пн-Сб 9:00-18:00, обед 13:00-14:00", "monday", "09:00-13:00 14:00-18:00"],
    ["будни 9-19, выходные 10-16", "sunday", "10:00-16:00"],
    ["9:00-19:00 (Пн-Пт), 10:00-15:00 (Сб)", "saturday", "10:00-15:00"],
    ["Ежедневно 9:00-20:00, вс 10:00-16:00", "sunday", "10:00-16:00"],
    ["Mo-Fr 09:00-13:00, Mo 15:00-18:00", "monday", "09:00-13:00 15:00-18:00"],
    ["Mo-Fr 09:00-18:00 Sa 10:00-14:00", "saturday", "10:00-14:00"],
    ["Mon-Sat 9am-6pm", "monday", "09:00-18:00"],
    ["Круглосуточно", "monday", "00:00-24:00"],
    ["Mo-Th 10:00-01:00; Fr-Sa 10:00-03:00", "thursday", "10:00-01:00"],
    ["Mo-Sa 18:00-02:00; Su off", "saturday", "18:00-02:00"],
  ] as const)("reads %s", (text, weekday, expected) => {
    const ranges = parseOpeningHours(text)!.hours[weekday];
    expect(ranges.map((range) => `${range.opens_at}-${range.closes_at}`).join(" ")).toBe(expected);
  });

  it.each([
    ["Mo-Fr 09:00-18:00; PH off", ""],
    ["Mo-Sa 08:00-20:00; Su,PH off", ""],
    ["Ежедневно 9:00-18:00, кроме праздников", ""],
    ["Har kuni 9:00-18:00, bayram kunlari yopiq", ""],
    ["Mo-Su 08:00-20:00; PH 10:00-14:00", "10:00-14:00"],
    ["Пн-Сб 9-18, праздники 10-15, обед 13-14", "10:00-13:00 14:00-15:00"],
  ])("reads the holiday hours of %s", (text, expected) => {
    expect(parseOpeningHours(text)!.holiday_hours).toEqual(parseRanges(expected));
  });

  it.each(["24/7", "Пн-Сб 9:00-18:00, обед 13:00-14:00"])("finds no holiday rule in %s", (text) => {
    expect(parseOpeningHours(text)!.holiday_hours).toBeNull();
  });

  it.each([
    "PH 10:00-14:00",
    "9-6",
    "Mo-Fr",
    "09:00-18:75",
    "Mo-Fr 09:00+",
    "sunrise-sunset",
    "Apr-Oct 09:00-18:00",
    "9:00-6:00",
    "25:00-26:00",
    "Su off",
    "Пн-Пт 9:00-18:00, Сб по звонку",
    "Mo-Fr 09:00-13:00; 14:00-18:00",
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
