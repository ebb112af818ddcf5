import type { Language } from "../../domain/language.ts";
import { defineTemplate } from "./defineTemplate.ts";
import { renderPage } from "./renderPage.ts";

interface ErrorText {
  title: string;
  message: string;
}

const TEXTS: Record<Language, Record<"notFound" | "failed", ErrorText>> = {
  uz: {
    notFound: {
      title: "Bu sahifa mavjud emas",
      message: "Havola notoʻgʻri yoki profil endi koʻrsatilmaydi.",
    },
    failed: { title: "Sahifa ochilmadi", message: "Birozdan keyin qayta urinib koʻring." },
  },
  ru: {
    notFound: {
      title: "Такой страницы нет",
      message: "В ссылке ошибка, или профиль больше не показывается.",
    },
    failed: { title: "Страница не открылась", message: "Попробуйте ещё раз чуть позже." },
  },
  en: {
    notFound: {
      title: "This page isn’t available",
      message: "The link is wrong, or the profile is no longer shown.",
    },
    failed: { title: "The page didn’t open", message: "Try again in a little while." },
  },
};

const HELP_LABELS: Record<Language, string> = { uz: "Yordam", ru: "Помощь", en: "Help" };

const renderContent = defineTemplate<ErrorText & { helpLabel: string; language: Language }>(`
  <div class="outcome">
    <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 4v10M12 20h.01"/></svg>
    <h1><%= it.title %></h1>
    <p class="muted"><%= it.message %></p>
  </div>
  <a class="button secondary" href="/help?lang=<%= it.language %>"><%= it.helpLabel %></a>`);

export function renderErrorPage(status: number, language: Language): string {
  const text = TEXTS[language][status === 404 ? "notFound" : "failed"];
  const content = renderContent({ ...text, helpLabel: HELP_LABELS[language], language });
  return renderPage({ language, title: text.title, content });
}
