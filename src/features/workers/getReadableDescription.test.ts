import { buildWorkerDetails } from "@/test-utils/factories";
import { getReadableDescription } from "./getReadableDescription";

const CYRILLIC = { language: "uz", script: "cyrillic" } as const;

it("converts a translated description", () => {
  const worker = buildWorkerDetails({ description: "Kran oʻrnataman" });
  expect(getReadableDescription(worker, CYRILLIC)).toBe("Кран ўрнатаман");
});

it("keeps a description that was written in Cyrillic", () => {
  const texts = { description: "Sement", original_description: "Цемент, мебель" };
  const worker = buildWorkerDetails({ ...texts, description_lang: "uz" });
  expect(getReadableDescription(worker, CYRILLIC)).toBe("Цемент, мебель");
});

it("keeps a foreign description that has no translation", () => {
  const worker = buildWorkerDetails({ description: "I fix taps", translation_unavailable: true });
  expect(getReadableDescription(worker, CYRILLIC)).toBe("I fix taps");
});
