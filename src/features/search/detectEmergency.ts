import { tokenizeProblem } from "./tokenizeProblem";

export type Emergency = "gas" | "fire";

export const EMERGENCY_NUMBERS: Record<Emergency, string> = { gas: "104", fire: "101" };

/**
 * Joins alternatives that match whole words, in the spelling of tokenizeProblem ("пахнет" is
 * "pahnet", "yong'in" is "engin"). Each list below has Uzbek, then Russian, then English.
 */
function createPattern(alternatives: RegExp[], flags?: string): RegExp {
  return new RegExp(`\\b(${alternatives.map(({ source }) => source).join("|")})\\b`, flags);
}

const GAS = /\b(gas|gaz(a|om|u|ni|ning|dan)?|gazov\w+|propan\w*|metan\w*)\b/;
const GAS_ESCAPE = createPattern([
  /hid\w*|isi|sas\w+|siz(ish\w*|ib|\w*ti)|(chik|koch|ok)(ib|a?iapti|voti)/,
  /zapa[hk]\w*|pahn\w+|von(ia\w+)?|ute[ck]\w+|(gaz|trub\w+|balon|shlang) (protek\w+|techet)|ship[ia]t|travit/,
  /smel\w*|stink\w*|odou?r|leak\w*|escap\w+|his(ing|es)/,
]);
const GAS_POISONING = createPattern([/is gazi\w*/, /ugarn\w+/, /carbon monohide/]);

const FIRE = createPattern([
  /engin(i|ni|ga|da|dan)?|(ot|olov) (ketdi|oldi|olib|chikdi)|enib ket\w+/,
  /pojar[aeu]?|vozgoran\w+|zagorel\w+|gorim|ogon (v|na|iz)/,
  /fire|in flames|flames from/,
]);
const SMOKE = createPattern([
  /tutun\w*|tuta\w*ti|kui(gan|indi) hid\w*/,
  /dim(it\w*|om|a)|idet dim|dim (idet|iz|v|ot|poshel)|^dim$|zadim[il]\w+|gariu|gari|gorel(oi|im|ogo)/,
  /smoke|smoking|burning smel\w*|smel\w* (of |like )?burning/,
]);
const BURNING = createPattern([/ena?(iapti|voti|mokda)/, /gorit|goriat/, /burning/]);
const FLAMMABLE_SUBJECT = createPattern([
  /ui(im(iz)?)?|sim(lar)?|tom/,
  /dom|kvartira|provod\w*|rozetka|shitok|krisha/,
  /house|flat|apartment|wir\w+|socket|outlet/,
]);
/** Text that has a word for fire but describes none, such as a lamp that "burns". */
const HARMLESS_FIRE = createPattern(
  [
    /(chiro[kg]|lamp|svet)\w* en\w+( ket\w+)?|engin (signal|havfsiz)\w+/,
    /(ne|svet|lamp\w+|indikator) (gorit|goriat|zagorel\w+)/,
    /(gorit|zagorel\w+) (svet|lamp\w+|indikator|oshibka)/,
    /(fire|smoke) (alarm|detector|door|pit|place|escape|ehtinguisher|up)\w*/,
    /(gas|electric|wont|not|doesnt) fire/,
  ],
  "g",
);

/** The emergency that `query` describes, if any. A false positive is preferred to a false negative. */
export function detectEmergency(query: string): Emergency | null {
  const text = tokenizeProblem(query).join(" ");
  const fireText = text.replace(HARMLESS_FIRE, "");
  if (FIRE.test(fireText)) return "fire";
  if ((GAS.test(text) && GAS_ESCAPE.test(text)) || GAS_POISONING.test(text)) return "gas";
  const isBurning = BURNING.test(fireText) && FLAMMABLE_SUBJECT.test(fireText);
  return isBurning || SMOKE.test(fireText) ? "fire" : null;
}
