import type { TFunction } from "i18next";
import { z } from "zod";

/** A trimmed text with the limits of an API field. Like the server, zod counts code points. */
export function createTextSchema(
  t: TFunction,
  { minLength, maxLength }: { minLength: number; maxLength: number },
): z.ZodString {
  return z
    .string()
    .trim()
    .min(
      minLength,
      minLength > 1 ? t("common.tooShort", { count: minLength }) : t("common.required"),
    )
    .max(maxLength, t("common.tooLong", { count: maxLength }));
}
