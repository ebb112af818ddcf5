import type { Locale } from "./localizedText.ts";
import type { Random } from "./random.ts";

function splitNames(male: string, female: string, family: string) {
  return { male: male.split(/\s+/), female: female.split(/\s+/), family: family.split(/\s+/) };
}

const UZBEK_LATIN_NAMES = splitNames(
  `Akmal Alisher Aziz Bekzod Bobur Botir Davron Dilshod Doniyor Elyor Farhod Furqat Gʻayrat Husan
   Ilhom Islom Jahongir Jamshid Jasur Kamol Laziz Mansur Mirjalol Murod Nodir Odil Otabek Oybek
   Ravshan Sanjar Sardor Sherzod Shuhrat Temur Tohir Ulugʻbek Umid Xurshid Zafar Zokir`,
  `Aziza Barno Dildora Dilnoza Feruza Gulnora Kamola Lola Malika Mohira Munisa Nargiza Nilufar
   Sevara Shahnoza Umida Zarina Zilola`,
  `Abdullayev Ahmedov Azimov Boboyev Ergashev Fayziyev Gʻaniyev Hamidov Hasanov Ibrohimov Ismoilov
   Joʻrayev Latipov Mahmudov Mirzayev Nazarov Normatov Olimov Qodirov Qosimov Rahimov Rasulov
   Saidov Salimov Sharipov Sultonov Toshmatov Tursunov Umarov Usmonov Xolmatov Yoʻldoshev Yusupov`,
);

const UZBEK_CYRILLIC_NAMES = splitNames(
  `Абдулла Аброр Бахтиёр Ботир Дилмурод Зоҳид Илҳом Комил Мурод Неъмат Равшан Собир Тоҳир Улуғбек
   Фарҳод Шавкат Шуҳрат Эркин Қаҳрамон Ҳамид`,
  "Гулчеҳра Дилфуза Зулфия Мавлуда Муҳаббат Насиба Раъно Саодат",
  `Аҳмедов Жўраев Зокиров Исмоилов Мирзаев Назаров Раҳимов Саидов Тошпўлатов Турсунов Усмонов
   Холиқов Эргашев Юсупов Қодиров Ҳакимов`,
);

const RUSSIAN_NAMES = splitNames(
  `Александр Алексей Андрей Артём Вадим Валерий Виктор Владимир Денис Дмитрий Евгений Игорь Марат
   Максим Михаил Олег Павел Ринат Руслан Сергей Тимур Юрий`,
  "Алина Анна Виктория Елена Ирина Марина Наталья Ольга Светлана Татьяна Юлия",
  `Абрамов Белов Валиев Волков Галиев Егоров Зайцев Ким Козлов Кузнецов Лебедев Морозов Никитин
   Орлов Пак Петров Сафин Смирнов Соколов Фёдоров Хабибуллин Цой`,
);

const NAMES_BY_LOCALE = {
  uz: UZBEK_LATIN_NAMES,
  uzCyrillic: UZBEK_CYRILLIC_NAMES,
  ru: RUSSIAN_NAMES,
  en: UZBEK_LATIN_NAMES,
};

export function createWorkerName(random: Random, locale: Locale): string {
  const { male, family } = NAMES_BY_LOCALE[locale];
  return `${random.pickItem(male)} ${random.pickItem(family)}`;
}

/** A given name, often with the initial of the family name. */
export function createClientName(random: Random, locale: Locale): string {
  const { male, female, family } = NAMES_BY_LOCALE[locale];
  const givenName = random.pickItem(random.getBoolean(0.6) ? female : male);
  const initial = random.pickItem(family).match(/^(Sh|Gʻ|.)/)?.[0];
  return random.getBoolean(0.6) ? `${givenName} ${initial}.` : givenName;
}
