import { expect, it } from "vitest";
import { transliterateToLatin } from "./transliteration.ts";

it.each([
  ["Ўзбекистон, Фарғона", "O\u02BBzbekiston, Farg\u02BBona"],
  ["таъмирлаш", "ta\u02BCmirlash"],
  ["Ер, поезд, кел", "Yer, poyezd, kel"],
  ["объект, премьера, бульон", "obyekt, premyera, bulyon"],
  ["цемент, лицей, станция", "sement, litsey, stansiya"],
  ["мўъжиза", "moʻjiza"],
  ["Исҳоқ", "Isʼhoq"],
  ["Шаҳар, АҚШ, Ш. Рашидов", "Shahar, AQSH, Sh. Rashidov"],
  ["сув қуи\u0306иш", "suv quyish"],
  ["Bosch 24/7 🔧", "Bosch 24/7 🔧"],
])("transliterates %s", (cyrillic, expected) => {
  expect(transliterateToLatin(cyrillic)).toBe(expected);
});
