import type { Trade } from "../../src/domain/trade.ts";
import { defineText, type Locale, type LocalizedText } from "./localizedText.ts";
import type { Random } from "./random.ts";
import { SERVICE_SENTENCES } from "./serviceSentences.ts";

const EXPERIENCE_SENTENCES = [5, 6, 7, 8, 10, 12, 15, 18, 20].flatMap((years) => [
  defineText(
    `Tajribam ${years} yil.`,
    `Опыт работы ${years} лет.`,
    `I have ${years} years of experience.`,
    `Тажрибам ${years} йил.`,
  ),
  defineText(
    `${years} yildan beri shu sohadaman.`,
    `В профессии уже ${years} лет.`,
    `I have been in the trade for ${years} years.`,
    `${years} йилдан бери шу соҳадаман.`,
  ),
]);

const CLOSING_SENTENCES = [
  defineText(
    "Narxni ish boshlashdan oldin kelishamiz.",
    "О цене договариваемся до начала работы.",
    "We agree the price before I start.",
    "Нархни иш бошлашдан олдин келишамиз.",
  ),
  defineText(
    "Ishimga kafolat beraman.",
    "На работу даю гарантию.",
    "I guarantee my work.",
    "Ишимга кафолат бераман.",
  ),
  defineText(
    "Barcha asboblar oʻzimda bor.",
    "Весь инструмент свой.",
    "I bring all my own tools.",
    "Барча асбоблар ўзимда бор.",
  ),
  defineText(
    "Ishdan keyin joyni tozalab ketaman.",
    "После работы убираю за собой.",
    "I clean up when the job is done.",
    "Ишдан кейин жойни тозалаб кетаман.",
  ),
  defineText(
    "Aytilgan vaqtda boraman.",
    "Приезжаю в назначенное время.",
    "I arrive at the agreed time.",
    "Айтилган вақтда бораман.",
  ),
  defineText(
    "Kerakli materialni bozordan oʻzim olib kelaman.",
    "Нужные материалы сам привезу с рынка.",
    "I can fetch the materials from the market.",
  ),
  defineText(
    "Kichik ishlarga ham boraman.",
    "Берусь и за небольшие заказы.",
    "No job is too small.",
  ),
  defineText(
    "Telefon orqali maslahat bepul.",
    "Консультация по телефону бесплатно.",
    "Advice over the phone is free.",
  ),
];

export const DEMO_WORKER_SENTENCES = [
  defineText(
    "Santexnik va payvandchiman, tajribam 14 yil.",
    "Сантехник и сварщик, опыт 14 лет.",
    "Plumber and welder with 14 years of experience.",
  ),
  defineText(
    "Suv oqishini tuzataman, quvur, kran va radiatorlarni almashtiraman, suv isitgich oʻrnataman.",
    "Устраняю течи, меняю трубы, смесители и радиаторы, ставлю водонагреватели.",
    "I fix leaks, replace pipes, taps and radiators, and install water heaters.",
  ),
  defineText(
    "Chilonzor boʻylab yarim soatda yetib boraman.",
    "По Чиланзару приезжаю за полчаса.",
    "I reach anywhere in Chilonzor within half an hour.",
  ),
  defineText(
    "Ishimga bir yil kafolat beraman.",
    "Гарантия на работу один год.",
    "My work is guaranteed for a year.",
  ),
];

export const ALL_SENTENCES: LocalizedText[] = [
  ...Object.values(SERVICE_SENTENCES).flat(),
  ...EXPERIENCE_SENTENCES,
  ...CLOSING_SENTENCES,
  ...DEMO_WORKER_SENTENCES,
];

export function createDescription(random: Random, trades: Trade[], locale: Locale): string {
  const pickSentences = (sentences: LocalizedText[], count: number): string[] =>
    random.shuffleItems(sentences.flatMap((sentence) => sentence[locale] ?? [])).slice(0, count);

  const services = trades.flatMap((trade, index) =>
    pickSentences(SERVICE_SENTENCES[trade], index === 0 ? random.getInteger(2, 3) : 1),
  );
  const experience = pickSentences(EXPERIENCE_SENTENCES, random.getBoolean(0.8) ? 1 : 0);
  return [
    ...(random.getBoolean(0.5) ? [...experience, ...services] : [...services, ...experience]),
    ...pickSentences(CLOSING_SENTENCES, random.getInteger(1, 2)),
  ].join(" ");
}
