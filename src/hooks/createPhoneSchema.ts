import type { TFunction } from "i18next";
import { z } from "zod";
import { parsePhoneInput } from "@/utils/phone";

/** Turns a typed phone number into E.164. */
export function createPhoneSchema(t: TFunction): z.ZodType<string, string> {
  return z
    .string()
    .transform(parsePhoneInput)
    .pipe(z.string(t("errors.invalid_phone")));
}
