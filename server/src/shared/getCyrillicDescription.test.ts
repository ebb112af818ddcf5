import { expect, it } from "vitest";
import { getCyrillicDescription } from "./getCyrillicDescription.ts";

const TRANSLATED = {
  description: "Kran oʻrnataman",
  original_description: "I fit taps",
  description_lang: "en",
  translation_unavailable: false,
};

it("converts a translated description", () => {
  expect(getCyrillicDescription(TRANSLATED)).toBe("Кран ўрнатаман");
});

it("keeps a description that was written in Cyrillic", () => {
  const texts = { description: "Sement", original_description: "Цемент, мебель" };
  const worker = { ...TRANSLATED, ...texts, description_lang: "uz" };
  expect(getCyrillicDescription(worker)).toBe("Цемент, мебель");
});

it("keeps a foreign description that has no translation", () => {
  const worker = { ...TRANSLATED, description: "I fit taps", translation_unavailable: true };
  expect(getCyrillicDescription(worker)).toBe("I fit taps");
});
