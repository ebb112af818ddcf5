import { useTranslation } from "react-i18next";
import { ENUMS } from "@/api/generated/constraints";
import type { Language } from "@/api/generated/endpoints";

export const LANGUAGES = ENUMS.Language;

/** Each language under its own name, so that it can be found in any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  uz: "Oʻzbekcha",
  ru: "Русский",
  en: "English",
};

export const LANGUAGE_OPTIONS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

/** The first supported language among the device's, or else Uzbek. */
export function selectDefaultLanguage(deviceLanguages: readonly string[]): Language {
  return deviceLanguages.find((code): code is Language => code in LANGUAGE_NAMES) ?? "uz";
}

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}
