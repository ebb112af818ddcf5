import { tokenizeSearchText } from "@/utils/searchText";
import { tokenizeProblem } from "./tokenizeProblem";

export type Emergency = "gas" | "fire" | "flood";

export const EMERGENCY_NUMBERS = { gas: "104", fire: "101" };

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

/** Every word of fire or smoke, whatever its subject. */
const FIRE = createPattern([
  /engin(i|ni|ga|da|dan)?|olov\w*|alanga\w*|ot (ketdi|oldi|olib|chikdi)|en(di|gan|ib|mokda|a?ia[pb][td]i|voti)/,
  /tutun\w*|tuta(di|b|gan|mokda|\w*ti)|kui(gan|indi) hid\w*/,
  /pojar([aeu]|om)?|vozgoran\w+|(za|s)?gor(it|iat|im|el[aoi]?)(s|sia)?|gor(iash|el)(ii?|aia|oi|ei|im|ogo)/,
  /ogon|ogn(ia|e|em)|plam(ia|eni)|vspihn\w+|poliha\w+|tle(et|iut)|gar(i|iu)|palen\w+/,
  /dim([aeu]|om|it\w*|iat\w*|il\w*|ok)?|zadim[il]\w+/,
  /fire|flam(es?|ing)|a?blaze|smok(e[ds]?|ing|i)|smou?lder\w*|burn(s|ing|t|ed)?/,
]);

const LAMP = /(chiro[kg]\w*|svet|svetilnik|svetodiod\w*|lamp\w*|indikator\w*|oshibka)/.source;
/** Phrases that have a word of fire but describe none, such as a lamp that "burns". */
const HARMLESS_FIRE = createPattern(
  [
    new RegExp(`${LAMP} en\\w+`),
    /(engin|tutun) (signal|havfsiz|datchi)\w+|enib (ochi|ochia)\w+/,
    new RegExp(`${LAMP}( (v|na) \\w+)?( tusklo| ele| ploho| postoiano)? (za|s)?gor\\w+`),
    new RegExp(`(za|s)?gor\\w+( (krasn|jelt|zelen)\\w+)? ${LAMP}`),
    /ne (za)?gor\w+|(datchik\w*|detektor) dima|(konforka|gorelka) (ploho|slabo) gorit/,
    /(fire|smoke) (alarm|detector|door|pit|place|escape|ehtinguisher|up)\w*/,
    /(gas|electric|wont|not|doesnt) fire|(bulb|lamp|light|fuse)s? (is |has )?burn\w* out/,
    /burn(t|ed) out (light )?(bulb|lamp|fuse)s?/,
    /dim (light|bulb|lamp)\w*|(light|bulb|lamp)\w* (is |are |go |very |too )*dim/,
  ],
  "g",
);

const FLOOD = createPattern([
  /suv (bos|tosh|otil)\w+|toshkin\w*|(kuvur|truba|turba|batareia|shlang)\w* (eril|portla)\w+/,
  /(shift|ship|patalok|potolok|tepa)\w*dan suv/,
  /potop\w*|zatop\w+|zatapliva\w+|top(it|iat|im) (sosed\w+|nas|kvartir\w+)|prorva\w+|proriv\w*|hleshet/,
  /zaliva(et|iut|em)|zalilo|zalil\w* (sosed\w+|nas)|sosed\w+ (zalil\w*|top\w+)|sorvalo (kran|ventil|shlang)/,
  /lopnul\w* (trub|batare|shlang|radiator)\w*|(trub|batare|shlang|radiator)\w* lopnul\w*/,
  /(voda|techet|let|letsia) s potolka|s potolka (voda|techet|let|letsia)/,
  /flood(s|ed|ing)?(?! light)|burst|gush\w+|water (is )?(everiwhere|pouring|spraiing)/,
  /(water|leak\w*) (\w+ ){0,2}(through|from) (the |mi )?ceiling/,
]);

function normalizeText(text: string): string {
  // Uzbek "endi" (now) would get the same spelling as "yondi" (burned).
  const words = tokenizeSearchText(text.normalize("NFC")).filter((word) => word !== "endi");
  return tokenizeProblem(words.join(" ")).join(" ");
}

/** A harmless phrase does not span punctuation: "выключил свет, горит кухня" is a fire. */
function describesFire(query: string): boolean {
  return query
    .split(/[,.;:!?\n]/)
    .some((clause) => FIRE.test(normalizeText(clause).replace(HARMLESS_FIRE, "")));
}

/** The emergency that `query` describes, if any. A false positive is preferred to a false negative. */
export function detectEmergency(query: string): Emergency | null {
  if (describesFire(query)) return "fire";
  const text = normalizeText(query);
  if ((GAS.test(text) && GAS_ESCAPE.test(text)) || GAS_POISONING.test(text)) return "gas";
  return FLOOD.test(text) ? "flood" : null;
}
