import { expect, it } from "vitest";
import cases from "../../../test-cases/phones.json" with { type: "json" };
import { parsePhone } from "./phone.ts";

it.each(cases)("parses $input as $expected", ({ input, expected }) => {
  expect(parsePhone(input)?.number ?? null).toBe(expected);
});
