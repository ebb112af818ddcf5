import type { Language } from "@/api/generated/endpoints";

/** A description's likely language, from its script and then the interface language. */
export function guessLanguage(text: string, interfaceLanguage: Language): Language {
  const cyrillicCount = text.match(/[\u0400-\u04ff]/g)?.length ?? 0;
  const latinCount = text.match(/[a-z]/gi)?.length ?? 0;

  if (cyrillicCount > latinCount) return /[ўқғҳ]/i.test(text) ? "uz" : "ru";
  if (latinCount === 0) return interfaceLanguage;
  return interfaceLanguage === "en" && !/[og]['‘’ʻ`][a-rt-z]/i.test(text) ? "en" : "uz";
}
