import { detectLanguage } from "./detectLanguage";

it.each([
  ["Меняю трубы", "ru"],
  ["Ремонт Samsung, LG и Artel", "ru"],
  ["Қувур алмаштираман", "uz"],
  ["Кран ва трубаларни алмаштираман", "uz"],
  ["Quvur almashtiraman", "uz"],
  ["Kran o'rnataman", "uz"],
  ["Santexnik, 10 yil tajriba, tez va arzon", "uz"],
  ["Konditsioner remont, montaj", "uz"],
  ["I replace pipes", "en"],
  ["Dog kennels, man doors, roofing", "en"],
  ["Plumber, 10 years, fast and cheap", "en"],
  ["Kran", null],
])("detects the language of %s as %s", (text, expected) => {
  expect(detectLanguage(text)).toBe(expected);
});
