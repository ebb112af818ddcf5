import { z } from "zod";
import { ApiError, ERROR_STATUSES } from "../../domain/errors.ts";
import { requireValidPhone } from "../../domain/phone.ts";
import { defineRoute, type PageResponse } from "../../http/defineRoute.ts";
import { toLanguage } from "../../http/pages/locales.ts";
import { requestCode } from "../auth/codeService.ts";
import { codeSchema } from "../auth/schemas.ts";
import { deleteAccountByPhone } from "../deletion/service.ts";
import {
  describeFailure,
  renderCodeStep,
  renderDoneStep,
  renderPhoneStep,
  type DeletionForm,
} from "./deletionPage.ts";

const fieldSchema = z.string().max(200);

/** Accepts a code with separators, or the whole SMS. */
function requireValidCode(input: string): string {
  const result = codeSchema.safeParse(input.normalize("NFKC").replace(/\D/g, ""));
  if (!result.success) throw new ApiError("invalid_value", "code does not have 6 digits");
  return result.data;
}

/** Shows the form again with the failure beside its field. Rethrows one that it cannot explain. */
function renderFailure(
  failure: unknown,
  renderStep: (form: DeletionForm) => string,
  form: DeletionForm,
): PageResponse {
  if (!(failure instanceof ApiError)) throw failure;
  const error = describeFailure(failure, form.locale);
  if (!error) throw failure;
  return { status: ERROR_STATUSES[failure.code], html: renderStep({ ...form, error }) };
}

export const deletionPageRoutes = [
  defineRoute({
    method: "get",
    path: "/delete-account",
    operationId: "getDeletionPage",
    summary: "The form that deletes an account without the app",
    tags: [],
    access: "public",
    response: "page",
    handle: async ({ pageLocale: locale }) => ({
      html: renderPhoneStep({ locale, phone: "" }),
    }),
  }),
  defineRoute({
    method: "post",
    path: "/delete-account",
    operationId: "submitDeletionPhone",
    summary: "Sends a code, whether or not the number has an account",
    tags: [],
    access: "public",
    body: z.object({ phone: fieldSchema }),
    response: "page",
    async handle({ body, pageLocale: locale, clientAddress }, context) {
      const form = { locale, phone: body.phone };
      try {
        await requestCode(context, {
          phone: body.phone,
          language: toLanguage(locale),
          script: locale === "uz-Cyrl" ? "cyrillic" : undefined,
          clientAddress,
          purpose: "account_deletion",
        });
        const phone = requireValidPhone(body.phone).formatInternational();
        return { html: renderCodeStep({ ...form, phone }) };
      } catch (failure) {
        return renderFailure(failure, renderPhoneStep, form);
      }
    },
  }),
  defineRoute({
    method: "post",
    path: "/delete-account/confirm",
    operationId: "submitDeletionCode",
    summary: "Deletes the number's account, if it has one",
    tags: [],
    access: "public",
    body: z.object({ phone: fieldSchema, code: fieldSchema }),
    response: "page",
    async handle({ body, pageLocale: locale }, context) {
      const phone = requireValidPhone(body.phone);
      const form = { locale, phone: phone.formatInternational() };
      try {
        await deleteAccountByPhone(context, {
          phone: phone.number,
          code: requireValidCode(body.code),
        });
        return { html: renderDoneStep(locale) };
      } catch (failure) {
        return renderFailure(failure, renderCodeStep, form);
      }
    },
  }),
];
