import type { Language } from "../../src/domain/language.ts";
import type { DemoJob } from "./jobTexts.ts";
import { parseText } from "./localizedText.ts";
import type { Random } from "./random.ts";

const EXCELLENT_OPINIONS = [
  "Vaqtida keldi, ishi toza. Tavsiya qilaman!|Приехал вовремя, работает аккуратно. Рекомендую!|On time and tidy. Recommended!",
  "Qoʻli gul usta ekan, baraka topsin.|Золотые руки, большое спасибо.|A real craftsman, thank you.",
  "Narxi kelishilganidek boʻldi, ortiqcha soʻramadi.|Цена как договаривались, без доплат.|The price was as agreed, with no extras.",
  "Ishdan keyin hamma joyni yigʻishtirib ketdi.|После работы всё за собой убрал.|He left the place spotless.",
  "Qoʻngʻiroq qilgan kunimning oʻzida keldi.|Приехал в день звонка.|He came the day I called.",
  "Natijadan butun oilamiz xursand.|Результатом довольна вся семья.|The whole family is happy with it.",
  "Raqamini qoʻshnilarga ham berdim.|Его номер уже взяли соседи.|Our neighbours have already asked for his number.",
  "Xushmuomala, hammasini tushuntirib berdi.|Вежливый, всё понятно объяснил.|Polite, and explained everything.",
  "Tez va sifatli. Yana murojaat qilamiz.|Быстро и качественно. Обратимся ещё.|Quick and well done. We will call again.",
  "Oʻylaganimdan ham yaxshi chiqdi.|Получилось даже лучше, чем ожидали.|It turned out better than we hoped.",
].map(parseText);

const GOOD_OPINIONS = [
  "Ishi yaxshi, faqat yarim soat kechikdi.|Работа хорошая, только опоздал на полчаса.|Good work, though he was half an hour late.",
  "Biroz qimmatroq, lekin sifatli.|Немного дороговато, зато качественно.|A little expensive, but well done.",
  "Aytganidan uzoqroq choʻzildi, natija yaxshi.|Вышло дольше обещанного, но результат хороший.|It took longer than promised, but the result is good.",
  "Umuman olganda mamnunmiz.|В целом мы довольны.|We are pleased overall.",
].map(parseText);

const CRITICAL_OPINIONS = [
  "Lekin ikki soat kechikdi va ogohlantirmadi.|Но опоздал на два часа и не предупредил.|But he was two hours late and did not call.",
  "Oxirida kelishilganidan koʻproq pul soʻradi.|В конце попросил больше, чем договаривались.|At the end he asked for more than we agreed.",
  "Chala joylari qoldi, qayta chaqirishga toʻgʻri keldi.|Остались недоделки, пришлось вызывать повторно.|It was not quite finished and he had to come back.",
  "Chiqindini oʻzimiz yigʻishtirdik.|Мусор пришлось убирать самим.|We had to clear up the mess ourselves.",
].map(parseText);

const THANKFUL_REPLIES = [
  "Rahmat! Yana kerak boʻlsam, qoʻngʻiroq qiling.|Спасибо! Если что-то понадобится, звоните.|Thank you! Call if you need anything else.",
  "Ishonchingiz uchun rahmat, yaxshi kunlarga buyursin.|Спасибо за доверие, пользуйтесь с удовольствием.|Thanks for trusting me with the job.",
  "Iliq soʻzlaringiz uchun rahmat.|Благодарю за тёплый отзыв.|Thank you for the kind words.",
].map(parseText);

const APOLOGETIC_REPLIES = [
  "Uzr soʻrayman, haqsiz. Boshqa takrorlanmaydi.|Прошу прощения, вы правы. Больше не повторится.|I am sorry, you are right. It will not happen again.",
  "Noqulaylik uchun uzr. Keyingi chaqiruv bepul.|Извините за неудобства. Следующий выезд бесплатно.|Sorry for the trouble. The next call-out is free.",
].map(parseText);

const MIN_GOOD_STARS = 4;

export function createComment(
  random: Random,
  job: DemoJob,
  stars: number,
  language: Language,
): string {
  const positiveOpinions = stars === 5 ? EXCELLENT_OPINIONS : GOOD_OPINIONS;
  const opinion = random.pickItem(stars >= MIN_GOOD_STARS ? positiveOpinions : CRITICAL_OPINIONS);
  return `${job.result[language]} ${opinion[language]}`;
}

/** Workers answer most critical reviews and few good ones. */
export function createReply(random: Random, stars: number, language: Language): string | null {
  const isGood = stars >= MIN_GOOD_STARS;
  if (!random.getBoolean(isGood ? 0.18 : 0.6)) return null;
  return random.pickItem(isGood ? THANKFUL_REPLIES : APOLOGETIC_REPLIES)[language];
}
