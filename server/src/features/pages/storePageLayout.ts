import { defineTemplate } from "../../http/pages/defineTemplate.ts";
import { PAGE_TEXTS, type PageLocale, type PageTexts } from "../../http/pages/locales.ts";
import { renderPage } from "../../http/pages/renderPage.ts";

/** Abbreviated, so that all four fit a 320 px screen. */
const LOCALE_NAMES: Record<PageLocale, string> = {
  uz: "Oʻzb",
  "uz-Cyrl": "Ўзб",
  ru: "Рус",
  en: "Eng",
};

type StorePagePath = keyof PageTexts["titles"];

const STYLES = `
main { padding-top: 16px; }
nav { display: flex; flex-wrap: wrap; gap: 0 4px; }
nav a { display: flex; align-items: center; min-height: 44px; font-size: 15px; font-weight: 600;
  text-decoration: none; }
.languages { gap: 0; margin-bottom: 20px; padding: 3px; border: 1px solid var(--border);
  border-radius: 26px; background: var(--card); }
.languages a { flex: auto; justify-content: center; border-radius: 22px; color: var(--secondary);
  font-size: 14px; }
.languages [aria-current] { background: var(--accent-soft); color: var(--accent); }
section, footer { margin-top: 20px; padding-top: 20px; border-top: 1px solid var(--border); }
h1 + section { margin-top: 0; padding-top: 4px; border: 0; }
section h2 { margin-top: 0; font-size: 17px; }
footer { padding-top: 8px; }
footer nav { gap: 0 24px; }
.contact { display: inline-block; padding: 11px 0; font-weight: 600; }
.error { margin: 8px 0 0; }
input:focus { outline: 2px solid var(--accent); outline-offset: -1px; }
input[aria-invalid] { outline: 2px solid var(--danger); outline-offset: -1px; }
form nav { justify-content: center; }
.phone { color: var(--text); white-space: nowrap; }`;

const renderFrame = defineTemplate<{
  path: StorePagePath;
  locale: PageLocale;
  content: string;
  titles: Record<StorePagePath, string>;
  localeNames: Record<PageLocale, string>;
}>(`
  <nav class="languages">
    <% for (const [code, name] of Object.entries(it.localeNames)) { %>
      <a href="<%= it.path %>?lang=<%= code %>" lang="<%= code %>" <%~ code === it.locale ? 'aria-current="true"' : "" %>><%= name %></a>
    <% } %>
  </nav>
  <h1><%= it.titles[it.path] %></h1>
  <%~ it.content %>
  <footer><nav>
    <% for (const [path, title] of Object.entries(it.titles)) { if (path !== it.path) { %>
      <a href="<%= path %>?lang=<%= it.locale %>"><%= title %></a>
    <% } } %>
  </nav></footer>`);

/** One of the pages that the app stores link to, with links to its languages and to the others. */
export function renderStorePage(path: StorePagePath, locale: PageLocale, content: string): string {
  const { titles } = PAGE_TEXTS[locale];
  return renderPage({
    locale,
    title: `${titles[path]} · Yaqin Usta`,
    content: renderFrame({ path, locale, content, titles, localeNames: LOCALE_NAMES }),
    styles: STYLES,
    isIndexed: true,
  });
}

export interface Section {
  title: string;
  /** Paragraphs, one on each line. */
  body: string;
}

export const renderSections = defineTemplate<{ sections: Section[] }>(`
  <% for (const { title, body } of it.sections) { %>
    <section>
      <h2><%= title %></h2>
      <% for (const paragraph of body.split("\\n")) { %><p><%= paragraph %></p><% } %>
    </section>
  <% } %>`);
