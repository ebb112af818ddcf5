import { useTranslation } from "react-i18next";
import { ENUMS } from "@/api/generated/constraints";
import type { Language, Script } from "@/api/generated/endpoints";
import { transliterateToCyrillic } from "../../server/src/shared/transliterateToCyrillic";

export const UZBEK_CYRILLIC = "uz-Cyrl";

export type Locale = Language | typeof UZBEK_CYRILLIC;

export interface LanguageChoice {
  language: Language;
  script: Script;
}

/** Each language under its own name, so that it can be found in any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  uz: "Oʻzbekcha",
  ru: "Русский",
  en: "English",
};

/** The first supported language among the device's, or else Uzbek. */
export function selectDefaultLanguage(deviceLanguages: readonly string[]): Language {
  return deviceLanguages.find((code): code is Language => code in LANGUAGE_NAMES) ?? "uz";
}

export function toLocale({ language, script }: LanguageChoice): Locale {
  return language === "uz" && script === "cyrillic" ? UZBEK_CYRILLIC : language;
}

export function toLanguageChoice(locale: Locale): LanguageChoice {
  return locale === UZBEK_CYRILLIC
    ? { language: "uz", script: "cyrillic" }
    : { language: locale, script: "latin" };
}

export function useLanguageChoice(): LanguageChoice {
  return toLanguageChoice(useTranslation().i18n.language as Locale);
}

export function useLanguage(): Language {
  return useLanguageChoice().language;
}

function keepText(text: string): string {
  return text;
}

/** Converts a text in the interface language, such as a place name from the API, to its script. */
export function useScriptConverter(): (text: string) => string {
  return useLanguageChoice().script === "cyrillic" ? transliterateToCyrillic : keepText;
}

/** `LANGUAGE_NAMES`, with the name of Uzbek in the selected script. */
export function useLanguageNames(): Record<Language, string> {
  const convertScript = useScriptConverter();
  return { ...LANGUAGE_NAMES, uz: convertScript(LANGUAGE_NAMES.uz) };
}

export function useLanguageOptions(): { value: Language; label: string }[] {
  const names = useLanguageNames();
  return ENUMS.Language.map((value) => ({ value, label: names[value] }));
}
