import { defineTemplate } from "./defineTemplate.ts";
import { PAGE_TEXTS, type PageLocale } from "./locales.ts";
import { renderPage } from "./renderPage.ts";

const renderContent = defineTemplate<{
  title: string;
  message: string;
  helpLabel: string;
  locale: PageLocale;
}>(`
  <div class="outcome">
    <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 4v10M12 20h.01"/></svg>
    <h1><%= it.title %></h1>
    <p class="muted"><%= it.message %></p>
  </div>
  <a class="button secondary" href="/help?lang=<%= it.locale %>"><%= it.helpLabel %></a>`);

export function renderErrorPage(status: number, locale: PageLocale): string {
  const { failure, titles } = PAGE_TEXTS[locale];
  const text = failure[status === 404 ? "notFound" : "failed"];
  const content = renderContent({ ...text, helpLabel: titles["/help"], locale });
  return renderPage({ locale, title: text.title, content });
}
