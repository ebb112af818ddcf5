import { getPrefixDistance } from "@/utils/searchText";

/** A shorter stem matches only with a grammatical ending: "tap" must not match "tapestry". */
const MIN_OPEN_STEM_LENGTH = 6;
const MIN_COMPLETION_LENGTH = 3;
const MIN_TRANSPOSITION_LENGTH = 4;

// Endings are in the spelling of tokenizeProblem.
const ENGLISH_ENDING = /^(e?s|e?d|ing|ers?|age)$/;
const RUSSIAN_ENDING =
  /^(n|ov|ev|sk|k|chik)?([aeiou]|i[aeuhm]|[ao]ia?|[aoe]m|ami|ah|[oe]v|ei|uiu|o[eg]o?)$/;
const RUSSIAN_VERB_ENDING = /^(ae|[aei])(t|l[aio]?)(s|sia)?$/;
const UZBEK_NOUN_ENDING = /^a?(lar)?(i?m(iz)?|s?i)?(ni|ning|[gk]a|da(n|gi)?|chi)?$/;
const UZBEK_VERB_ENDING =
  /^(t|til|il|l|n|ta|la|lan)?(i?sh(ga|ni)?|i?b|[ai]?di|[gk]an|ma(di|idi|gan)|(ma|a)?(i?ap|vo)t?ti|mokchi(man)?)$/;
const ENDINGS = [
  ENGLISH_ENDING,
  RUSSIAN_ENDING,
  RUSSIAN_VERB_ENDING,
  UZBEK_NOUN_ENDING,
  UZBEK_VERB_ENDING,
];

/** Russian words are often spelled as they sound, with "a" for "o" and "i" for "e". */
function reduceVowels(word: string): string {
  return word.replace(/o/g, "a").replace(/e/g, "i");
}

/** Finds the stems that a typed word can stand for. */
export class StemIndex {
  private readonly stems: Set<string>;
  private readonly stemsByInitial = new Map<string, { stem: string; reducedStem: string }[]>();

  constructor(stems: Iterable<string>) {
    this.stems = new Set(stems);
    for (const stem of this.stems) {
      const reducedStem = reduceVowels(stem);
      const entries = this.stemsByInitial.get(reducedStem.charAt(0)) ?? [];
      entries.push({ stem, reducedStem });
      this.stemsByInitial.set(reducedStem.charAt(0), entries);
    }
  }

  /** The stems of which `word` is an inflected form, longest first. */
  findInflected(word: string): string[] {
    const stems: string[] = [];
    for (let length = word.length; length > 0; length--) {
      const stem = word.slice(0, length);
      if (!this.stems.has(stem)) continue;
      const ending = word.slice(length);
      const isInflection = length > 2 && ENDINGS.some((pattern) => pattern.test(ending));
      if (ending === "" || length >= MIN_OPEN_STEM_LENGTH || isInflection) stems.push(stem);
    }
    return stems;
  }

  findCompletions(prefix: string): string[] {
    if (prefix.length < MIN_COMPLETION_LENGTH) return [];
    return this.listCandidates(prefix)
      .map(({ stem }) => stem)
      .filter((stem) => stem.startsWith(prefix));
  }

  /** The stems within one typo of `word`: two swapped letters or, in a long stem, any one edit. */
  findMisspelled(word: string): string[] {
    for (let index = 1; index < word.length - 1; index++) {
      const swapped =
        word.slice(0, index) + word.charAt(index + 1) + word.charAt(index) + word.slice(index + 2);
      const [stem] = this.findInflected(swapped);
      if (stem && stem.length >= MIN_TRANSPOSITION_LENGTH) return [stem];
    }

    const reducedWord = reduceVowels(word);
    return this.listCandidates(word)
      .filter(({ stem, reducedStem }) => {
        if (stem.length < MIN_OPEN_STEM_LENGTH || word.length < stem.length - 1) return false;
        return stem.length > MIN_OPEN_STEM_LENGTH + 1
          ? getPrefixDistance(reducedStem, reducedWord) <= 1
          : getPrefixDistance(stem, word) <= 1 && word.length <= stem.length + 2;
      })
      .map(({ stem }) => stem);
  }

  private listCandidates(word: string): { stem: string; reducedStem: string }[] {
    return this.stemsByInitial.get(reduceVowels(word.charAt(0))) ?? [];
  }
}
