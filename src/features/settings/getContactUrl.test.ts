import { getContactUrl } from "./getContactUrl";

it.each([
  ["help@usta.example", "mailto:help@usta.example"],
  ["https://t.example/@usta", "https://t.example/@usta"],
  ["+998 71 200 00 00", "tel:+998712000000"],
  ["@yaqin_usta", null],
])("maps the support contact %s to %s", (contact, expected) => {
  expect(getContactUrl(contact)).toBe(expected);
});
