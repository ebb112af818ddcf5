import type { Request } from "express";
import { z } from "zod";
import { languageSchema, type Language } from "../../domain/language.ts";
import en from "./texts/en.json" with { type: "json" };
import ru from "./texts/ru.json" with { type: "json" };
import uzCyrillic from "./texts/uz-Cyrl.generated.json" with { type: "json" };
import uz from "./texts/uz.json" with { type: "json" };

const localeSchema = z.enum([...languageSchema.options, "uz-Cyrl"]);
export type PageLocale = z.infer<typeof localeSchema>;

/** Uzbek has the fewest plural forms, so every locale has at least its keys. */
export type PageTexts = typeof uz;

export const PAGE_TEXTS: Record<PageLocale, PageTexts> = { uz, "uz-Cyrl": uzCyrillic, ru, en };

/** `?lang=` overrides `language`, so that a store listing can link to each locale. */
export function getPageLocale(request: Request, language: Language): PageLocale {
  const uzbekTag = request.acceptsLanguages().find((tag) => /^uz\b/i.test(tag)) ?? "";
  const isCyrillic = language === "uz" && /-cyrl\b/i.test(uzbekTag);
  return localeSchema.catch(isCyrillic ? "uz-Cyrl" : language).parse(request.query.lang);
}

export function toLanguage(locale: PageLocale): Language {
  return locale === "uz-Cyrl" ? "uz" : locale;
}

export function fillPlaceholders(text: string, values: Record<string, string | number>): string {
  return text.replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));
}
