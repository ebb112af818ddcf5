import type { ApiError, ErrorCode } from "../../domain/errors.ts";
import { defineTemplate } from "../../http/pages/defineTemplate.ts";
import {
  fillPlaceholders,
  PAGE_TEXTS,
  type PageLocale,
  type PageTexts,
} from "../../http/pages/locales.ts";
import { LEGAL_TEXTS } from "../../legal/legalTexts.ts";
import { renderSections, renderStorePage } from "./storePageLayout.ts";

/** No text depends on whether the number has an account. */
type DeletionTexts = PageTexts["deletion"];

export interface DeletionForm {
  locale: PageLocale;
  phone: string;
  error?: string;
}

const ERROR_ATTRIBUTES = `<%~ it.error ? 'aria-invalid="true" aria-describedby="error"' : "" %>`;
const ERROR_MESSAGE = `<% if (it.error) { %><p id="error" class="error" role="alert"><%= it.error %></p><% } %>`;

const renderPhoneForm = defineTemplate<DeletionForm & DeletionTexts>(`
  <p class="muted"><%= it.warning %></p>
  <form method="post" action="/delete-account?lang=<%= it.locale %>">
    <label for="phone"><%= it.phoneLabel %></label>
    <input id="phone" name="phone" type="tel" autocomplete="tel" placeholder="+998" maxlength="40" required value="<%= it.phone %>" ${ERROR_ATTRIBUTES}>
    ${ERROR_MESSAGE}
    <button class="button"><%= it.requestCode %></button>
  </form>`);

const renderCodeForm = defineTemplate<DeletionForm & DeletionTexts>(`
  <p class="muted"><%= it.codeSentTo %> <strong class="phone"><%= it.phone %></strong></p>
  <form method="post" action="/delete-account/confirm?lang=<%= it.locale %>">
    <label for="code"><%= it.codeLabel %></label>
    <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus ${ERROR_ATTRIBUTES}>
    <input name="phone" type="hidden" value="<%= it.phone %>">
    ${ERROR_MESSAGE}
    <button class="button danger"><%= it.confirm %></button>
    <button class="button secondary" formaction="/delete-account?lang=<%= it.locale %>" formnovalidate><%= it.resendCode %></button>
    <nav><a href="/delete-account?lang=<%= it.locale %>"><%= it.changeNumber %></a></nav>
  </form>`);

const renderOutcome = defineTemplate<DeletionTexts>(`
  <div class="outcome">
    <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M20 6 9 17l-5-5"/></svg>
    <h2><%= it.doneTitle %></h2>
    <p class="muted"><%= it.doneBody %></p>
  </div>`);

function renderStep(renderForm: typeof renderPhoneForm, form: DeletionForm): string {
  const texts = PAGE_TEXTS[form.locale].deletion;
  const consequences = {
    title: texts.consequencesTitle,
    body: LEGAL_TEXTS[form.locale].deletion.body,
  };
  const content = renderForm({ ...form, ...texts }) + renderSections({ sections: [consequences] });
  return renderStorePage("/delete-account", form.locale, content);
}

export function renderPhoneStep(form: DeletionForm): string {
  return renderStep(renderPhoneForm, form);
}

export function renderCodeStep(form: DeletionForm): string {
  return renderStep(renderCodeForm, form);
}

export function renderDoneStep(locale: PageLocale): string {
  return renderStorePage("/delete-account", locale, renderOutcome(PAGE_TEXTS[locale].deletion));
}

/** Undefined for a failure that the form cannot explain. */
export function describeFailure(
  { code, options }: ApiError,
  locale: PageLocale,
): string | undefined {
  const messages: Partial<Record<ErrorCode, string>> = PAGE_TEXTS[locale].deletion.errors;
  const { attemptsLeft = 0, retryAfterSeconds = 0 } = options;
  const retryMinutes = Math.ceil(retryAfterSeconds / 60);
  return messages[code] && fillPlaceholders(messages[code], { attemptsLeft, retryMinutes });
}
