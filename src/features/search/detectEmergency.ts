import { tokenizeProblem } from "./tokenizeProblem";

export type Emergency = "gas" | "fire";

export const EMERGENCY_NUMBERS: Record<Emergency, string> = { gas: "104", fire: "101" };

// The patterns are in the spelling of tokenizeProblem: "пахнет" is "pahnet", "yong'in" is "engin".
const GAS = /\b(gas|gaz(a|om|u|ni|ning|dan|ov\w+)?|propan\w*|metan\w*)\b/;
const GAS_ESCAPE =
  /\b(smel\w*|stink\w*|odou?r|leak\w*|his(ing|es)|zapa[hk]\w*|pahn\w+|vonia\w+|von|utech\w+|ship[ia]t|travit|hid\w*|isi|sas\w+|siz(ib|ish\w*|\w*ti)|chik(ib|a?iapti|voti))\b/;
const GAS_POISONING = /\b(carbon monohide|ugarn\w+|is gazi\w*)\b/;

const FIRE =
  /\b(fire|pojar[aeu]?|vozgoran\w+|zagorel\w+|engin\w*|ot (ketdi|oldi|chikdi|olib)|(enib|en) ket\w+|in flames)\b/;
const SMOKE =
  /\b(smoke|smoking|dim(it\w*|om|a)|idet dim|dim (idet|iz|v|ot|poshel)|^dim$|zadiml\w+|tutun\w*|tuta\w*ti)\b/;
const BURNING = /\b(burning|gorit|goriat|ena?(iapti|voti|mokda))\b/;
const FLAMMABLE_SUBJECT =
  /\b(house|flat|apartment|wir\w+|socket|outlet|dom|kvartira|provod\w*|rozetka|shitok|krisha|ui(im(iz)?)?|sim(lar)?|tom)\b/;
/** Text that has a word for fire but describes none. */
const HARMLESS_FIRE =
  /\b((fire|smoke) (alarm|detector|door|pit|place|escape|ehtinguisher|up)\w*|(gas|electric) fire|ne (gorit|goriat|zagorel\w+)|(svet|lamp\w+|indikator) (gorit|zagorel\w+)|(gorit|zagorel\w+) (svet|lamp\w+|indikator|oshibka)|chiro[kg]\w* en\w+( ket\w+)?|engin (signal|havfsiz)\w+)\b/g;

/** The emergency that `query` describes, if any. A false alarm is preferred to a miss. */
export function detectEmergency(query: string): Emergency | null {
  const text = tokenizeProblem(query).join(" ");
  const fireText = text.replace(HARMLESS_FIRE, "");
  if (FIRE.test(fireText)) return "fire";
  if ((GAS.test(text) && GAS_ESCAPE.test(text)) || GAS_POISONING.test(text)) return "gas";
  const isBurning = BURNING.test(fireText) && FLAMMABLE_SUBJECT.test(fireText);
  return isBurning || SMOKE.test(fireText) ? "fire" : null;
}
