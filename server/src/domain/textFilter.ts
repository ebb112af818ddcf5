import { assignIncrementingIds, parseRawPattern, RegExpMatcher } from "obscenity";
import { transliterateToLatin } from "./transliteration.ts";

// Patterns of the obscenity library, over lower-case Latin text: "|" is a word boundary and "[x]" an
// optional letter. A false positive is worse than a false negative, so ambiguous words are left
// out: "shit" is also "щит" (a switchboard), "yeb" is Uzbek for "eating", and "сучка" is a knot.
const UZBEK_PATTERNS = `
  |sikay |sikam |sikd |sikib |sikish |sikvor |siktir |skay| |skaman| |qotoq |qotog |jalab| |jalabl
  |jalap |qanjiq |dalbayob |dalbaeb |amingni |amingga |aminga| |oneni_ami |onangni_ami |kotingga
  |kotingni |kotinga| |haromzoda`;
const RUSSIAN_PATTERNS = `
  |xuy| |xuya| |xuyn |xuyov |xuyev |xuyesos |xuylo |huyn |huylo |naxuy |nahuy |nahui |poxuy |pohuy
  |oxuye |oxuit |axuye |ohue |nixuya |nihuya pizd |blya| |blyad |blyat |[y]ebat |[y]eban |[y]ebal
  |[y]ebuch |yoban |yobn |za[y]ebal |za[y]ebis |na[y]ebal |uyob |u[y]eb |dolbo[y]eb |dolboyob
  |mudak |mudil |pidor |pidar |gandon |gondon |shlyux |suka| |suki|`;
const ENGLISH_PATTERNS = `
  fuck |bullshit |shithead |shitty| |piece_of_shit |bitch |cunt| |cunts| |asshole |arsehole
  |dickhead |cocksucker |wanker |whore| |whores| |nigger |faggot`;

/** "Feʼl-xuy" is Uzbek for "temperament". */
const ALLOWED_TERMS = ["fel-xuy", "fel xuy"];

const matcher = new RegExpMatcher({
  blacklistedTerms: assignIncrementingIds(
    [UZBEK_PATTERNS, RUSSIAN_PATTERNS, ENGLISH_PATTERNS]
      .flatMap((patterns) => patterns.trim().split(/\s+/))
      .map((pattern) => parseRawPattern(pattern.replaceAll("_", " "))),
  ),
  whitelistedTerms: ALLOWED_TERMS,
});

/** Whether `text` has plain obscenity in Uzbek, Russian or English, in either script. */
export function isObjectionable(text: string): boolean {
  const latinText = transliterateToLatin(text.normalize("NFKC").toLowerCase())
    .replace(/['‘’ʻʼ`\p{Cf}]/gu, "")
    .replace(/(\p{L})\1{2,}/gu, "$1")
    .replace(/\s+/g, " ");
  return matcher.hasMatch(latinText);
}
