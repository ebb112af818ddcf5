// The app imports this file, so it must also run on Hermes.

// prettier-ignore
const CYRILLIC_BY_LATIN: Record<string, string> = {
  "oʻ": "ў", "gʻ": "ғ", "sʼh": "сҳ", sh: "ш", ch: "ч", yo: "ё", yu: "ю", ya: "я", ye: "е",
  a: "а", b: "б", d: "д", e: "е", f: "ф", g: "г", h: "ҳ", i: "и", j: "ж", k: "к", l: "л", m: "м",
  n: "н", o: "о", p: "п", q: "қ", r: "р", s: "с", t: "т", u: "у", v: "в", x: "х", y: "й", z: "з",
  "ʼ": "ъ",
};

/**
 * Starts of words, mostly loans from Russian, whose Cyrillic spelling the rules do not give. The
 * first match applies, so a longer start precedes a shorter one.
 */
// prettier-ignore
const EXCEPTIONS: Record<string, string> = {
  yanvar: "январь", fevral: "февраль", aprel: "апрель", iyun: "июнь", iyul: "июль",
  sentabr: "сентябрь", oktabr: "октябрь", noyabr: "ноябрь", dekabr: "декабрь",
  mebel: "мебель", kabel: "кабель", kafel: "кафель", parol: "пароль", profil: "профиль",
  model: "модель", panel: "панель", dvigatel: "двигатель", smesitel: "смеситель",
  konditsioner: "кондиционер", kompyuter: "компьютер", filtr: "фильтр", asfalt: "асфальт",
  sement: "цемент", obyekt: "объект", podyezd: "подъезд", albom: "альбом",
  moʻjiza: "мўъжиза", moʻtabar: "мўътабар", mayor: "майор", rayon: "район", bulvar: "бульвар",
  riviera: "ривьера", sirka: "сирка", sirk: "цирк",
};

const BRAND_NAMES = [
  "Yaqin Usta",
  "OpenStreetMap",
  "GeoNames",
  "Google Play",
  "Google",
  "App Store",
  "Apple",
  "Android",
  "iPhone",
  "Telegram",
  "ODbL",
  "CC\\sBY",
  "Tashkent City Mall",
  "Tashkent City",
  "Next",
  "QR",
  "SMS",
];

/** Placeholders, tags, links, addresses, handles and brand names, which stay in Latin script. */
const VERBATIM_SOURCE = `{{.*?}}|<\\S+?>|\\S*(?:@|://|\\w\\.(?:uz|com|ru|me)\\b)\\S*|${BRAND_NAMES.join("|")}`;
const WORD_SOURCE = "[A-Za-z]+(?:['‘’ʻʼ`][A-Za-z]+)*(?:(?<=[oOgG])['‘ʻ`])?";
const TOKEN = new RegExp(`(${VERBATIM_SOURCE})|${WORD_SOURCE}`, "g");
/** The "C" of Tashkent's quarters C-1 to C-27. */
const CENTRAL_QUARTER_PREFIX = /\bC(?=-\d)/g;
/** A date is "2026-yil 1-may" in Latin script, and "2026 йил 1 май" in Cyrillic. */
const DATE_HYPHEN = /(?<=\d|}})-(?=yil|{{month}})/g;
const LETTER = /[og]ʻ|sʼh|[sc]h|y(?:[uae]|o(?!ʻ))|./g;

function applyRules(word: string): string {
  return word
    .replace(/(^|[aiou])e/g, "$1э")
    .replace(/ts(?=iya|ion)/g, "ц")
    .replace(/(?<=[kn])s(?=iya)/g, "ц")
    .replace(LETTER, (letter) => CYRILLIC_BY_LATIN[letter] ?? letter);
}

function transliterateLowerCase(word: string): string {
  const [stem, cyrillicStem] =
    Object.entries(EXCEPTIONS).find(([latinStem]) => word.startsWith(latinStem)) ?? [];
  if (!stem || !cyrillicStem) return applyRules(word);

  // A final soft sign is dropped before a suffix: "апрель", but "апрелда".
  const suffix = word.slice(stem.length);
  return suffix ? cyrillicStem.replace(/ь$/, "") + applyRules(suffix) : cyrillicStem;
}

function transliterateWord(word: string): string {
  // The Uzbek alphabet has no "w" and no lone "c", so such a word is foreign.
  if (/w|c(?!h)/i.test(word)) return word;

  const cyrillic = transliterateLowerCase(
    word
      .toLowerCase()
      .replace(/([og]?)['‘’ʻʼ`]/g, (_match, letter) => (letter ? `${letter}ʻ` : "ʼ")),
  );
  if (word.length > 1 && word === word.toUpperCase()) return cyrillic.toUpperCase();
  return /^[A-Z]/.test(word) ? cyrillic.charAt(0).toUpperCase() + cyrillic.slice(1) : cyrillic;
}

/** Converts Uzbek from the Latin to the Cyrillic alphabet. Other characters are kept. */
export function transliterateToCyrillic(text: string): string {
  return text
    .replace(CENTRAL_QUARTER_PREFIX, "Ц")
    .replace(DATE_HYPHEN, " ")
    .replace(TOKEN, (token, verbatim) => (verbatim ? token : transliterateWord(token)));
}
