import cases from "../../test-cases/phones.json";
import { formatPhoneInput, parsePhoneInput } from "./phone";

it.each(cases)("parses $input as $expected", ({ input, expected }) => {
  expect(parsePhoneInput(input)).toBe(expected);
});

describe("formatPhoneInput", () => {
  const typeKeys = (initialText, keys) =>
    [...keys].reduce((text, key) => formatPhoneInput(text + key, text), initialText);

  it.each([
    ["+998 ", "901", "+998 90 1"],
    ["+998 ", "901234567", "+998 90 123 45 67"],
    ["+998 ", "90 123 45 67", "+998 90 123 45 67"],
    ["", "901234567", "90 123 45 67"],
  ])("groups %j followed by the keys %j", (initialText, keys, expected) => {
    expect(typeKeys(initialText, keys)).toBe(expected);
  });

  it.each(cases)("keeps the meaning of $input when it is typed", ({ input, expected }) => {
    expect(parsePhoneInput(typeKeys("", input))).toBe(expected);
  });

  it.each(["+998901234567", "+998 +998901234567", "+998 8 (90) 123-45-67"])(
    "groups the pasted or autofilled %j",
    (text) => {
      expect(formatPhoneInput(text, "+998 ")).toBe("+998 90 123 45 67");
    },
  );

  it.each([
    ["a deleted last digit", "+998 90 1", "+998 90 "],
    ["a deleted space", "+998 90 123 45 67", "+998 90123 45 67"],
    ["a digit inserted in the middle", "+998 90 13 456 7", "+998 90 123 456 7"],
  ])("does not rewrite %s", (_edit, previousText, text) => {
    expect(formatPhoneInput(text, previousText)).toBe(text);
  });
});
