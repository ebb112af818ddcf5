import { createI18n } from "../../i18n/createI18n";
import { matchesConfirmationWord } from "./confirmationWord";
import { getContactUrl } from "./getContactUrl";

it.each([
  ["en", " delete ", true],
  ["ru", "Удалить", true],
  ["ru", "udalit'", true],
  ["uz", "o'chirish", true],
  ["uz", "O‘CHIRISH", true],
  ["uz", "o`chirish", true],
  ["uz", "ochirish", true],
  ["uz", "ЎЧИРИШ", true],
  ["en", "", false],
  ["en", "delet", false],
  ["en", "do not delete", false],
  ["ru", "delete", false],
] as const)("compares the %s confirmation word with %j", (language, input, expected) => {
  const word = createI18n(language).t("settings.deletion.word");
  expect(matchesConfirmationWord(input, word)).toBe(expected);
});

it.each([
  ["help@usta.example", "mailto:help@usta.example"],
  ["https://t.example/@usta", "https://t.example/@usta"],
  ["+998 71 200 00 00", "tel:+998712000000"],
  ["@yaqin_usta", null],
])("maps the support contact %s to %s", (contact, expected) => {
  expect(getContactUrl(contact)).toBe(expected);
});
