import { expect, it } from "vitest";
import { parsePhone } from "./phone.ts";

it.each([
  ["narrow spaces", "+998\u202f90\u202f123\u202f45\u202f67"],
  ["a direction mark", "+998\u200e90 123 45 67"],
  ["a tab", "90\t123 45 67"],
  ["full-width digits", "８ ９０ １２３ ４５ ６７"],
])("reads a number pasted with %s", (_name, input) => {
  expect(parsePhone(input)?.number).toBe("+998901234567");
});

it("refuses two numbers", () => {
  expect(parsePhone("+998 90 123 45 67, +998 91 111 11 11")).toBeNull();
});
