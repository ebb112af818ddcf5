import fs from "node:fs";
import { expect, it } from "vitest";
import { isObjectionable } from "./textFilter.ts";

const HARMLESS_TEXT_DIRECTORIES = [
  "../../data/",
  "../../dev/demo/",
  "../../../src/features/search/vocabulary/",
  "../../../src/test-utils/problemPhrases/",
].map((directory) => new URL(directory, import.meta.url));

it.each([
  "Onangni sikay",
  "Онангни сикай",
  "qo'toq usta",
  "ҚЎТОҚ",
  "Jalab ekan",
  "Иди нахуй",
  "пиздец, а не ремонт",
  "Заебал опаздывать",
  "долбоёб",
  "Сууука",
  "ну ты и mudak",
  "Fucking awful",
  "a piece  of shit",
  "fu\u200bck",
])("refuses %s", (text) => {
  expect(isObjectionable(text)).toBe(true);
});

it.each([
  "Собрал щит и заменил автоматы",
  "elektr shit yigʻaman",
  "Ovqat yeb keldi",
  "Feʼl-xuyi yaxshi usta",
  "Без сучка и задоринки",
  "Отмыл скипидаром за три рубля",
  "Страхуй лестницу, не психуй",
  "Колебания напряжения, хлебать, учеба",
  "Эбонитовая ручка",
  "Kir yuvish sikli tugamaydi",
  "Jalabek Jalolov",
  "I replaced the ballcock and the stopcock in Scunthorpe",
  "Shitake Assadullayev",
])("accepts %s", (text) => {
  expect(isObjectionable(text)).toBe(false);
});

it.each(HARMLESS_TEXT_DIRECTORIES)("accepts every line of the files in %s", (directory) => {
  const lines = fs
    .readdirSync(directory)
    .flatMap((fileName) => fs.readFileSync(new URL(fileName, directory), "utf8").split("\n"));
  expect(lines.length).toBeGreaterThan(100);
  expect(lines.filter(isObjectionable)).toEqual([]);
});
