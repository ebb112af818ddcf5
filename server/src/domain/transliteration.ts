// prettier-ignore
const LATIN_BY_CYRILLIC: Record<string, string> = {
  а: "a", б: "b", в: "v", г: "g", д: "d", е: "e", ё: "yo", ж: "j", з: "z", и: "i", й: "y", к: "k",
  л: "l", м: "m", н: "n", о: "o", п: "p", р: "r", с: "s", т: "t", у: "u", ф: "f", х: "x", ц: "s",
  ч: "ch", ш: "sh", щ: "sh", ъ: "ʼ", ы: "i", ь: "", э: "e", ю: "yu", я: "ya",
  ў: "oʻ", қ: "q", ғ: "gʻ", ҳ: "h",
};

const VOWELS = new Set("аеёиоуыэюяў");
const IOTATED_VOWELS = new Set("еёюя");

/** `previous` and `next` are the lower-case neighbours of `letter`, or "" at a word boundary. */
function transliterateLetter(letter: string, previous: string, next: string): string {
  const followsSign = previous === "ъ" || previous === "ь";
  if (letter === "е" && (previous === "" || followsSign || VOWELS.has(previous))) return "ye";
  if (letter === "ц" && VOWELS.has(previous)) return "ts";
  if (letter === "ь" && next === "о") return "y";
  if (letter === "ъ" && (previous === "ў" || IOTATED_VOWELS.has(next))) return "";
  // The apostrophe keeps "сҳ" apart from the digraph "sh".
  if (letter === "ҳ" && previous === "с") return "ʼh";
  return LATIN_BY_CYRILLIC[letter] ?? letter;
}

function transliterateWord(word: string): string {
  const lowerCaseWord = word.toLowerCase();
  const isAllCapitals = word.length > 1 && word === word.toUpperCase();
  return Array.from(lowerCaseWord, (letter, index) => {
    const latin = transliterateLetter(
      letter,
      lowerCaseWord.charAt(index - 1),
      lowerCaseWord.charAt(index + 1),
    );
    if (letter === word[index]) return latin;
    return isAllCapitals ? latin.toUpperCase() : latin.charAt(0).toUpperCase() + latin.slice(1);
  }).join("");
}

/** Converts Uzbek Cyrillic to the official Latin alphabet. Other characters are kept. */
export function transliterateToLatin(text: string): string {
  return text.normalize("NFC").replace(/[а-яёўқғҳ]+/giu, transliterateWord);
}
