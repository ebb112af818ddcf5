import type { Language } from "../../domain/language.ts";
import { parsePhone } from "../../domain/phone.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { defineTemplate } from "../../http/pages/defineTemplate.ts";
import { LEGAL_TEXTS } from "../../legal/legalTexts.ts";
import { HELP_TEXTS } from "./helpTexts.ts";
import { languageQuerySchema, renderSections, renderStorePage } from "./storePageLayout.ts";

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

function renderContact(language: Language, contact: string): string {
  return renderContactSection({ ...HELP_TEXTS[language], contact, url: getContactUrl(contact) });
}

export const informationPageRoutes = [
  defineRoute({
    method: "get",
    path: "/privacy",
    operationId: "getPrivacyPage",
    summary: "The rules and the privacy text",
    tags: [],
    access: "public",
    query: languageQuerySchema,
    response: "page",
    async handle(request, { settings }) {
      const language = request.query.lang ?? request.language;
      const content =
        renderSections({ sections: Object.values(LEGAL_TEXTS[language]) }) +
        renderContact(language, settings.supportContact);
      return { html: renderStorePage("/privacy", language, content) };
    },
  }),
  defineRoute({
    method: "get",
    path: "/help",
    operationId: "getHelpPage",
    summary: "The support contact and common questions",
    tags: [],
    access: "public",
    query: languageQuerySchema,
    response: "page",
    async handle(request, { settings }) {
      const language = request.query.lang ?? request.language;
      const content =
        renderContact(language, settings.supportContact) +
        renderSections({ sections: HELP_TEXTS[language].questions });
      return { html: renderStorePage("/help", language, content) };
    },
  }),
];
