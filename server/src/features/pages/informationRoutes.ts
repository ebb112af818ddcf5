import { parsePhone } from "../../domain/phone.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { defineTemplate } from "../../http/pages/defineTemplate.ts";
import { fillPlaceholders, PAGE_TEXTS, type PageLocale } from "../../http/pages/locales.ts";
import { LEGAL_TEXTS } from "../../legal/legalTexts.ts";
import { renderSections, renderStorePage, type Section } from "./storePageLayout.ts";

/** Null for a contact that can only be read. */
function getContactUrl(contact: string): string | null {
  if (/^https?:\/\/\S+$/i.test(contact)) return contact;
  if (/^[^\s@]+@[^\s@]+$/.test(contact)) return `mailto:${contact}`;
  const phone = parsePhone(contact);
  return phone && phone.getURI();
}

const renderContactSection = defineTemplate<{
  contactTitle: string;
  contactHint: string;
  contact: string;
  url: string | null;
}>(`
  <section>
    <h2><%= it.contactTitle %></h2>
    <p class="muted"><%= it.contactHint %></p>
    <% if (it.url) { %>
      <a class="contact" href="<%= it.url %>"><%= it.contact %></a>
    <% } else { %>
      <p><strong><%= it.contact %></strong></p>
    <% } %>
  </section>`);

function renderContact(locale: PageLocale, contact: string): string {
  return renderContactSection({ ...PAGE_TEXTS[locale].help, contact, url: getContactUrl(contact) });
}

function listLegalSections(locale: PageLocale, operatorName: string | null): Section[] {
  const { operator, ...sections } = LEGAL_TEXTS[locale];
  if (!operatorName) return Object.values(sections);
  const body = fillPlaceholders(operator.body, { name: operatorName });
  return [...Object.values(sections), { ...operator, body }];
}

export const informationPageRoutes = [
  defineRoute({
    method: "get",
    path: "/privacy",
    operationId: "getPrivacyPage",
    summary: "The rules and the privacy text",
    tags: [],
    access: "public",
    response: "page",
    async handle({ pageLocale: locale }, { settings }) {
      const content =
        renderSections({ sections: listLegalSections(locale, settings.operatorName) }) +
        renderContact(locale, settings.supportContact);
      return { html: renderStorePage("/privacy", locale, content) };
    },
  }),
  defineRoute({
    method: "get",
    path: "/help",
    operationId: "getHelpPage",
    summary: "The support contact and common questions",
    tags: [],
    access: "public",
    response: "page",
    async handle({ pageLocale: locale }, { settings }) {
      const content =
        renderContact(locale, settings.supportContact) +
        renderSections({ sections: PAGE_TEXTS[locale].help.questions });
      return { html: renderStorePage("/help", locale, content) };
    },
  }),
];
