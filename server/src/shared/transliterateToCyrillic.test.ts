import { expect, it } from "vitest";
import { transliterateToCyrillic } from "./transliterateToCyrillic.ts";

it.each([
  ["Oʻzbekiston", "Ўзбекистон"],
  ["yoʻq", "йўқ"],
  ["Yordam va eʼlon", "Ёрдам ва эълон"],
  ["aeroport yerda", "аэропорт ерда"],
  ["Isʼhoq", "Исҳоқ"],
  ["stansiya, militsiya", "станция, милиция"],
  ["Xadra (C-14)", "Хадра (Ц-14)"],
  ["{{year}}-yil {{day}}-{{month}}", "{{year}} йил {{day}} {{month}}"],
  ["2-buyurtma", "2-буюртма"],
  ["OʻCHIRISH", "ЎЧИРИШ"],
])("converts %s by rule", (latin, expected) => {
  expect(transliterateToCyrillic(latin)).toBe(expected);
});

it.each(["bog'", "bog‘", "bog`", "bogʻ"])("reads the apostrophe of %s", (latin) => {
  expect(transliterateToCyrillic(latin)).toBe("боғ");
});

it.each([
  ["sentabr", "сентябрь"],
  ["Konditsionerlar", "Кондиционерлар"],
  ["Sirkda", "Циркда"],
  ["sirka", "сирка"],
  ["profilni", "профилни"],
  ["profilingiz", "профилингиз"],
])("converts %s by exception", (latin, expected) => {
  expect(transliterateToCyrillic(latin)).toBe(expected);
});

it.each([
  "{{count}}",
  "Yaqin Usta",
  "https://usta.example/w/1",
  "@usta_aziz",
  "Whirlpool",
  "CC\u00a0BY",
  "Tashkent City Mall",
  "Кран",
])("keeps %s", (text) => {
  expect(transliterateToCyrillic(`${text} bor`)).toBe(`${text} бор`);
});
