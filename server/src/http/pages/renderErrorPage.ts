import { defineTemplate } from "./defineTemplate.ts";
import { PAGE_TEXTS, type PageLocale } from "./locales.ts";
import { renderPage } from "./renderPage.ts";

const renderContent = defineTemplate<{
  title: string;
  message: string;
  retryLabel: string | null;
  helpLabel: string;
  locale: PageLocale;
}>(`
  <div class="outcome">
    <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 4v10M12 20h.01"/></svg>
    <h1><%= it.title %></h1>
    <p class="muted"><%= it.message %></p>
  </div>
  <% if (it.retryLabel) { %><a class="button" href=""><%= it.retryLabel %></a><% } %>
  <a class="button secondary" href="/help?lang=<%= it.locale %>"><%= it.helpLabel %></a>`);

export function renderErrorPage(method: string, status: number, locale: PageLocale): string {
  const { failure, titles } = PAGE_TEXTS[locale];
  const text = failure[status === 404 ? "notFound" : "failed"];
  // A link can repeat only a GET request.
  const retryLabel = method === "GET" && status !== 404 ? failure.retry : null;
  const content = renderContent({ ...text, retryLabel, helpLabel: titles["/help"], locale });
  return renderPage({ locale, title: text.title, content });
}
