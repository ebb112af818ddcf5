import { expect, it } from "vitest";
import { fakeTranslator } from "./fakeTranslator.ts";

it("translates prepared sentences", async () => {
  const text = "Опыт работы 5 лет. Весь инструмент свой.";
  expect(await fakeTranslator.translateText(text, "ru", "en")).toBe(
    "I have 5 years of experience. I bring all my own tools.",
  );
});

it("marks a text that has an unknown sentence", async () => {
  const text = "Опыт работы 5 лет. Чиню рояли.";
  expect(await fakeTranslator.translateText(text, "ru", "en")).toBe(`[demo ru → en] ${text}`);
});
