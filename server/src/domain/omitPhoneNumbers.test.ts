import { expect, it } from "vitest";
import { omitPhoneNumbers } from "./omitPhoneNumbers.ts";

it.each([
  ["8 90 123 45 67", "…"],
  ["Тел:(90) 123‑45‑67.", "Тел:…."],
  ["tel901234567", "tel…"],
  ["+998 90 123 45 67ga yozing", "…ga yozing"],
  ["90 123 45 67 91 765 43 21", "…"],
  ["90.123.45.67, 71 200 00 00", "…, …"],
])("turns %j into %j", (text, expected) => {
  expect(omitPhoneNumbers(text)).toBe(expected);
});

it.each([
  "10 000 000 soʻm",
  "50 000 - 100 000",
  "50000–1200000",
  "09.00-18.00",
  "2010-2024",
  "150 000\n200 000",
])("keeps %j", (text) => {
  expect(omitPhoneNumbers(text)).toBe(text);
});
