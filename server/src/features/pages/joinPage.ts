import type { Settings } from "../../context.ts";
import { defineTemplate } from "../../http/pages/defineTemplate.ts";
import { PAGE_TEXTS, type PageLocale, type PageTexts } from "../../http/pages/locales.ts";
import { renderPage } from "../../http/pages/renderPage.ts";
import { toPublicUrl } from "../profiles/shareUrl.ts";
import { renderStoreLinks, STORE_LINK_STYLES } from "./storeLinks.ts";

const STYLES = `
ol { margin: 20px 0 28px; padding: 0; list-style: none; counter-reset: step; }
li { display: flex; align-items: center; gap: 12px; margin-bottom: 14px; }
li::before { content: counter(step); counter-increment: step; flex: 0 0 36px; border-radius: 18px;
  background: var(--accent-soft); color: var(--accent); font-weight: 700; line-height: 36px;
  text-align: center; }`;

const renderContent = defineTemplate<{ texts: PageTexts["sharing"]; storeLinks: string }>(`
  <h1><%= it.texts.joinTitle %></h1>
  <p class="muted"><%= it.texts.joinMessage %></p>
  <ol><% for (const step of it.texts.joinSteps) { %><li><%= step %></li><% } %></ol>
  <%~ it.storeLinks %>`);

/** Where an invitation to a worker leads. */
export function renderJoinPage(settings: Settings, locale: PageLocale): string {
  const texts = PAGE_TEXTS[locale].sharing;
  return renderPage({
    locale,
    title: texts.joinTitle,
    content: renderContent({ texts, storeLinks: renderStoreLinks(settings, texts) }),
    styles: STYLES + STORE_LINK_STYLES,
    preview: {
      description: texts.joinMessage,
      url: toPublicUrl(settings, "/join"),
      imageUrl: null,
    },
  });
}
