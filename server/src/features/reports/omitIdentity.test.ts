import { expect, it } from "vitest";
import { omitIdentity } from "./omitIdentity.ts";

it.each([
  ["KARIMOV never came", "Bahodir Karimov", "… never came"],
  ["Bahodirning ishi yomon", "Bahodir Karimov", "… ishi yomon"],
  ["Заплатил Каримову", "Bahodir Karimov", "Заплатил …"],
  ["G'ayrat kelmadi", "Gʻayrat", "… kelmadi"],
  ["Li lied", "Li", "… lied"],
  ["Call 90 123 45 67", "Bahodir", "Call …"],
])("turns %j, about %s, into %j", (text, name, expectedText) => {
  expect(omitIdentity(text, [name])).toBe(expectedText);
});
