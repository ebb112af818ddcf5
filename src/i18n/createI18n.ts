// Hermes has no Intl.PluralRules, without which i18next picks wrong Russian plurals.
import "intl-pluralrules";
import { createInstance, type i18n } from "i18next";
import uzCyrillic from "./generated/uz-Cyrl.json";
import { UZBEK_CYRILLIC, type Locale } from "./languages";
import { en } from "./locales/en";
import { ru } from "./locales/ru";
import { uz } from "./locales/uz";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export function createI18n(locale: Locale): i18n {
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: "en",
    resources: {
      uz: { translation: uz },
      [UZBEK_CYRILLIC]: { translation: uzCyrillic },
      ru: { translation: ru },
      en: { translation: en },
    },
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  return instance;
}
