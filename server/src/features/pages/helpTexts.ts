import type { Language } from "../../domain/language.ts";
import type { Section } from "./storePageLayout.ts";

interface HelpTexts {
  contactTitle: string;
  contactHint: string;
  questions: Section[];
}

export const HELP_TEXTS: Record<Language, HelpTexts> = {
  uz: {
    contactTitle: "Biz bilan bogʻlaning",
    contactHint: "Ilova, hisobingiz yoki maʼlumotlaringiz haqidagi savollar uchun.",
    questions: [
      {
        title: "Ustani qanday topaman?",
        body: "Kasbni tanlang: eng yaqin ustalar birinchi chiqadi. Qoʻngʻiroq qilib, narxni oʻzingiz kelishing. Biz komissiya olmaymiz.",
      },
      {
        title: "SMS kod kelmayapti",
        body: "Raqamni tekshiring va bir daqiqadan soʻng kodni qayta soʻrang. Kod 10 daqiqa amal qiladi. Bir soatda 5 tagacha kod olish mumkin.",
      },
      {
        title: "Sharhni qanday qoldiraman?",
        body: "Usta profilida buyurtmani qayd eting. U ishni tugatgach, sharh yozish uchun 30 kuningiz bor. Bajarilgan ish ilovadagi kamera bilan suratga olinadi.",
      },
      {
        title: "Qanday qilib usta boʻlaman?",
        body: "Sozlamalarda «Xizmat koʻrsataman»ni tanlang, kasblaringiz va ish hududingizni kiriting. Bu bepul.",
      },
      {
        title: "Kimdir qoidalarni buzmoqda",
        body: "Profil, doʻkon yoki sharh menyusidan shikoyat yuboring. Uni moderator koʻrib chiqadi.",
      },
      {
        title: "Profilim bloklangan",
        body: "Sababi ilovada koʻrsatiladi. Rozi boʻlmasangiz, biz bilan bogʻlaning va telefon raqamingizni ayting.",
      },
    ],
  },
  ru: {
    contactTitle: "Свяжитесь с нами",
    contactHint: "По вопросам о приложении, вашем аккаунте и ваших данных.",
    questions: [
      {
        title: "Как найти мастера?",
        body: "Выберите специальность: ближайшие мастера будут первыми. Позвоните и договоритесь о цене сами. Мы не берём комиссию.",
      },
      {
        title: "Не приходит SMS с кодом",
        body: "Проверьте номер и через минуту запросите код ещё раз. Код действует 10 минут. За час можно получить до 5 кодов.",
      },
      {
        title: "Как оставить отзыв?",
        body: "Запишите заказ в профиле мастера. Когда он завершит работу, у вас будет 30 дней на отзыв. Фото результата снимается камерой в приложении.",
      },
      {
        title: "Как стать мастером?",
        body: "В настройках выберите «Я оказываю услуги», укажите специальности и район работы. Это бесплатно.",
      },
      {
        title: "Кто-то нарушает правила",
        body: "Отправьте жалобу из меню профиля, магазина или отзыва. Её рассмотрит модератор.",
      },
      {
        title: "Мой профиль заблокирован",
        body: "Причина указана в приложении. Если вы не согласны, свяжитесь с нами и назовите свой номер телефона.",
      },
    ],
  },
  en: {
    contactTitle: "Contact us",
    contactHint: "For questions about the app, your account or your data.",
    questions: [
      {
        title: "How do I find a worker?",
        body: "Choose a trade, and the nearest workers come first. Call one and agree on the price yourselves. We take no commission.",
      },
      {
        title: "The SMS code doesn’t arrive",
        body: "Check the number, and ask for the code again after a minute. A code works for 10 minutes. You can get up to 5 codes an hour.",
      },
      {
        title: "How do I leave a review?",
        body: "Record an order on the worker’s profile. Once they complete it, you have 30 days to review it. You take a photo of the finished job with the camera in the app.",
      },
      {
        title: "How do I offer my services?",
        body: "In Settings, choose “I offer services”, then add your trades and work area. It’s free.",
      },
      {
        title: "Someone is breaking the rules",
        body: "Use Report in the menu of the profile, shop or review. A moderator will look at it.",
      },
      {
        title: "My profile is suspended",
        body: "The app shows the reason. If you disagree, contact us and tell us your phone number.",
      },
    ],
  },
};
