import { createI18n } from "./createI18n";
import { formatDistance, formatInteger, formatRelativeTime } from "./formatters";
import { en } from "./locales/en";
import { ru } from "./locales/ru";
import { uz } from "./locales/uz";

const NOW = new Date(2027, 1, 8, 12, 0);

function flattenTexts(node: object, prefix = ""): [string, string][] {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === "string" ? [[prefix + key, value]] : flattenTexts(value, `${prefix}${key}.`),
  );
}

/** Each key, without its plural suffix, with the placeholders of its text. */
function listSignatures(locale: object) {
  const signatures = flattenTexts(locale).map(
    ([key, text]) =>
      `${key.replace(/_(one|two|few|many|other)$/, "")} ${text.match(/{{\w+}}/g)?.sort() ?? ""}`,
  );
  return [...new Set(signatures)].sort();
}

it.each([
  ["ru", ru],
  ["uz", uz],
])("has the keys and placeholders of English in %s", (_language, locale) => {
  expect(listSignatures(locale)).toEqual(listSignatures(en));
});

it("has every Russian plural form", () => {
  const keys = flattenTexts(ru).map(([key]) => key);
  const pluralKeys = keys
    .filter((key) => key.endsWith("_one"))
    .flatMap((key) => ["few", "many", "other"].map((form) => key.replace(/one$/, form)));
  expect(keys).toEqual(expect.arrayContaining(pluralKeys));
});

it("writes Uzbek with ʻ and ʼ rather than ASCII or curly apostrophes", () => {
  expect(flattenTexts(uz).filter(([, text]) => /['‘’`]/.test(text))).toEqual([]);
});

it("picks Russian plurals on an engine without Intl.PluralRules, such as Hermes", () => {
  const { PluralRules } = Intl;
  Reflect.deleteProperty(Intl, "PluralRules");
  jest.isolateModules(() => {
    const { t } = jest.requireActual("./createI18n").createI18n("ru");
    expect([1, 3, 11, 21].map((count) => t("workers.reviewCount", { count }))).toEqual([
      "1 отзыв",
      "3 отзыва",
      "11 отзывов",
      "21 отзыв",
    ]);
  });
  Object.assign(Intl, { PluralRules });
});

it.each([
  ["en", "2.4 km"],
  ["ru", "2,4 км"],
  ["uz", "2,4 km"],
] as const)("formats a distance in %s", (language, expected) => {
  expect(formatDistance(createI18n(language).t, 2.4)).toBe(expected);
});

it("groups thousands with no-break spaces in Russian", () => {
  expect(formatInteger(createI18n("ru").t, 1_250_000)).toBe("1\u00a0250\u00a0000");
});

it.each([
  [new Date(2027, 1, 8, 11, 55), "5 мин назад"],
  [new Date(2027, 1, 8, 9, 0), "3 ч назад"],
  [new Date(2027, 1, 7, 23, 0), "вчера"],
  [new Date(2027, 1, 5), "3 дня назад"],
  [new Date(2027, 0, 15), "15 января"],
  [new Date(2026, 11, 31), "31 декабря 2026"],
])("formats %s as %s", (date, expected) => {
  expect(formatRelativeTime(createI18n("ru").t, date.getTime(), NOW)).toBe(expected);
});
