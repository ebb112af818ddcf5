import type { Language } from "../../domain/language.ts";
import { defineTemplate } from "../../http/pages/defineTemplate.ts";
import { LEGAL_TEXTS } from "../../legal/legalTexts.ts";
import { DELETION_TEXTS, type DeletionTexts } from "./deletionTexts.ts";
import { renderSections, renderStorePage } from "./storePageLayout.ts";

export interface DeletionForm {
  language: Language;
  phone: string;
  error?: string;
}

const ERROR_ATTRIBUTES = `<%~ it.error ? 'aria-invalid="true" aria-describedby="error"' : "" %>`;
const ERROR_MESSAGE = `<% if (it.error) { %><p id="error" class="error" role="alert"><%= it.error %></p><% } %>`;

const renderPhoneForm = defineTemplate<DeletionForm & DeletionTexts>(`
  <p class="muted"><%= it.warning %></p>
  <form method="post" action="/delete-account?lang=<%= it.language %>">
    <label for="phone"><%= it.phoneLabel %></label>
    <input id="phone" name="phone" type="tel" autocomplete="tel" placeholder="+998" maxlength="40" required value="<%= it.phone %>" ${ERROR_ATTRIBUTES}>
    ${ERROR_MESSAGE}
    <button class="button"><%= it.requestCode %></button>
  </form>`);

const renderCodeForm = defineTemplate<DeletionForm & DeletionTexts>(`
  <p class="muted"><%= it.codeSentTo %> <strong class="phone"><%= it.phone %></strong></p>
  <form method="post" action="/delete-account/confirm?lang=<%= it.language %>">
    <label for="code"><%= it.codeLabel %></label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus ${ERROR_ATTRIBUTES}>
    <input name="phone" type="hidden" value="<%= it.phone %>">
    ${ERROR_MESSAGE}
    <button class="button danger"><%= it.confirm %></button>
    <button class="button secondary" formaction="/delete-account?lang=<%= it.language %>" formnovalidate><%= it.resendCode %></button>
    <nav><a href="/delete-account?lang=<%= it.language %>"><%= it.changeNumber %></a></nav>
  </form>`);

const renderOutcome = defineTemplate<DeletionTexts>(`
  <div class="outcome">
    <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M20 6 9 17l-5-5"/></svg>
    <h2><%= it.doneTitle %></h2>
    <p class="muted"><%= it.doneBody %></p>
  </div>`);

function renderStep(renderForm: typeof renderPhoneForm, form: DeletionForm): string {
  const texts = DELETION_TEXTS[form.language];
  const consequences = {
    title: texts.consequencesTitle,
    body: LEGAL_TEXTS[form.language].deletion.body,
  };
  const content = renderForm({ ...form, ...texts }) + renderSections({ sections: [consequences] });
  return renderStorePage("/delete-account", form.language, content);
}

export function renderPhoneStep(form: DeletionForm): string {
  return renderStep(renderPhoneForm, form);
}

export function renderCodeStep(form: DeletionForm): string {
  return renderStep(renderCodeForm, form);
}

export function renderDoneStep(language: Language): string {
  return renderStorePage("/delete-account", language, renderOutcome(DELETION_TEXTS[language]));
}
