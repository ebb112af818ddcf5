import { parsePhoneInput } from "./phone";

it.each([
  "+998 90 123 45 67",
  "90 123 45 67",
  "998901234567",
  "(+998) 90-123-45-67",
  "8 90 123 45 67",
  "+998 +998901234567",
  "+998 998901234567",
  "+998 8 90 123 45 67",
  "+998 \u202a+998\u202f90\u202f123\u202f45\u202f67\u202c",
])("reads %s", (input) => {
  expect(parsePhoneInput(input)).toBe("+998901234567");
});

it("reads a national number that starts with 998", () => {
  expect(parsePhoneInput("998123456")).toBe("+998998123456");
});

it.each(["", "+998 ", "+998 90 123", "phone"])("rejects %j", (input) => {
  expect(parsePhoneInput(input)).toBeNull();
});
