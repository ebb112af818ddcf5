import type { Language } from "../../domain/language.ts";
import type { Trade } from "../../domain/trade.ts";

export interface SharingTexts {
  trades: Record<Trade, string>;
  formatRating(average: number): string;
  formatReviewCount(count: number): string;
  noReviews: string;
  latestReviews: string;
  reviewNote: string;
  deletedUser: string;
  translated: string;
  original: string;
  openApp: string;
  openAppHint: string;
  getApp: string;
  joinTitle: string;
  joinMessage: string;
  joinSteps: string[];
}

const RUSSIAN_PLURAL_RULES = new Intl.PluralRules("ru");
const RUSSIAN_REVIEW_FORMS: Record<string, string> = { one: "отзыв", few: "отзыва" };

function formatWithComma(value: number): string {
  return value.toFixed(1).replace(".", ",");
}

export const SHARING_TEXTS: Record<Language, SharingTexts> = {
  uz: {
    trades: {
      plumber: "Santexnik",
      electrician: "Elektrik",
      welder: "Payvandchi",
      air_conditioning: "Konditsioner ustasi",
      carpenter: "Duradgor",
      painter: "Boʻyoqchi",
      appliance: "Maishiy texnika ustasi",
      general_laborer: "Yordamchi ishchi",
      day_laborer: "Mardikor",
    },
    formatRating: formatWithComma,
    formatReviewCount: (count) => `${count} ta sharh`,
    noReviews: "Hali sharh yoʻq",
    latestReviews: "Soʻnggi sharhlar",
    reviewNote: "Har bir sharh bajarilgan buyurtmadan keyin, joyida olingan surat bilan yoziladi.",
    deletedUser: "Oʻchirilgan foydalanuvchi",
    translated: "Avtomatik tarjima",
    original: "Aslini koʻrish",
    openApp: "Ilovada ochish",
    openAppHint: "Qoʻngʻiroq va buyurtma ilovada. Bepul, komissiyasiz.",
    getApp: "Ilovani yuklab oling",
    joinTitle: "Yaqin atrofdan mijoz toping",
    joinMessage: "Ustalar uchun bepul: obuna ham, komissiya ham yoʻq.",
    joinSteps: [
      "Telefon raqamingiz bilan kiring.",
      "Kasbingiz va ish hududingizni tanlang.",
      "Mijozlar sizga bevosita qoʻngʻiroq qiladi.",
    ],
  },
  ru: {
    trades: {
      plumber: "Сантехник",
      electrician: "Электрик",
      welder: "Сварщик",
      air_conditioning: "Мастер по кондиционерам",
      carpenter: "Плотник",
      painter: "Маляр",
      appliance: "Мастер по бытовой технике",
      general_laborer: "Разнорабочий",
      day_laborer: "Подёнщик",
    },
    formatRating: formatWithComma,
    formatReviewCount: (count) =>
      `${count} ${RUSSIAN_REVIEW_FORMS[RUSSIAN_PLURAL_RULES.select(count)] ?? "отзывов"}`,
    noReviews: "Отзывов пока нет",
    latestReviews: "Последние отзывы",
    reviewNote: "Каждый отзыв оставлен после выполненного заказа, с фото на месте.",
    deletedUser: "Удалённый пользователь",
    translated: "Автоматический перевод",
    original: "Показать оригинал",
    openApp: "Открыть в приложении",
    openAppHint: "Позвонить и заказать можно в приложении. Бесплатно, без комиссии.",
    getApp: "Скачайте приложение",
    joinTitle: "Находите клиентов рядом",
    joinMessage: "Для мастеров бесплатно: без подписки и комиссии.",
    joinSteps: [
      "Войдите по номеру телефона.",
      "Выберите специальности и район работы.",
      "Клиенты звонят вам напрямую.",
    ],
  },
  en: {
    trades: {
      plumber: "Plumber",
      electrician: "Electrician",
      welder: "Welder",
      air_conditioning: "AC technician",
      carpenter: "Carpenter",
      painter: "Painter",
      appliance: "Appliance technician",
      general_laborer: "General laborer",
      day_laborer: "Day laborer",
    },
    formatRating: (average) => average.toFixed(1),
    formatReviewCount: (count) => `${count} ${count === 1 ? "review" : "reviews"}`,
    noReviews: "No reviews yet",
    latestReviews: "Latest reviews",
    reviewNote: "Each review follows a completed order and has a live photo.",
    deletedUser: "Deleted user",
    translated: "Machine translation",
    original: "Show original",
    openApp: "Open in the app",
    openAppHint: "Call and order in the app. It’s free, with no commission.",
    getApp: "Get the app",
    joinTitle: "Find clients near you",
    joinMessage: "It’s free for workers: no subscription and no commission.",
    joinSteps: [
      "Sign in with your phone number.",
      "Choose your trades and your work area.",
      "Clients call you directly.",
    ],
  },
};
