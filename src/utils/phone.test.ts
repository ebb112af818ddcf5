import cases from "../../test-cases/phones.json";
import { parsePhoneInput } from "./phone";

it.each(cases)("parses $input as $expected", ({ input, expected }) => {
  expect(parsePhoneInput(input)).toBe(expected);
});
