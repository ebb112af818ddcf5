import type { TFunction } from "i18next";
import { z } from "zod";
import { CONSTRAINTS } from "@/api/generated/constraints";
import type { Language, OwnWorkerProfile, WorkerProfileInput } from "@/api/generated/endpoints";
import { createWeeklyHoursSchema, DEFAULT_HOURS } from "@/features/hours/hoursEditing";
import { createTextSchema } from "@/hooks/createTextSchema";
import { formatInteger } from "@/i18n/formatters";
import type { WorkerField, WorkerFormValues } from "@/store/workerDraftSlice";
import { isSameValue } from "@/utils/isSameValue";
import { SECTION_FIELDS } from "./sections";

export const PROFILE_LIMITS = CONSTRAINTS.WorkerProfileInput;

/** Without `profile`, the values that a new worker starts with. */
export function toFormValues(
  profile: OwnWorkerProfile | undefined,
  language: Language,
): WorkerFormValues {
  return {
    photoUrl: profile?.photo_url ?? null,
    photoFileUri: null,
    trades: profile?.trades ?? [],
    description: profile?.description ?? "",
    descriptionLanguage: profile?.description_lang ?? language,
    area: profile ? { lat: profile.area_lat, lng: profile.area_lng } : null,
    radiusKm: profile?.area_radius_km ?? PROFILE_LIMITS.area_radius_km.default,
    hours: profile ? profile.working_hours : DEFAULT_HOURS,
    price: String(profile?.price_from ?? ""),
    showPhone: profile?.show_phone ?? PROFILE_LIMITS.show_phone.default,
  };
}

/** A field that `values` lacks is undefined, which JSON omits and the server keeps. */
export function toProfileFields(values: Partial<WorkerFormValues>): Partial<WorkerProfileInput> {
  return {
    photo_url: values.photoUrl,
    trades: values.trades,
    description: values.description?.trim(),
    description_lang: values.descriptionLanguage,
    area_lat: values.area?.lat,
    area_lng: values.area?.lng,
    area_radius_km: values.radiusKm,
    working_hours: values.hours,
    price_from: values.price === undefined ? undefined : parsePrice(values.price),
    show_phone: values.showPhone,
  };
}

export function pickFields(
  values: Partial<WorkerFormValues>,
  fields: readonly WorkerField[],
): Partial<WorkerFormValues> {
  return Object.fromEntries(
    fields.filter((field) => field in values).map((field) => [field, values[field]]),
  );
}

/** The fields of `edits` in the sections that a save would leave as they are in `profile`. */
export function listSavedFields(
  edits: Partial<WorkerFormValues>,
  profile: OwnWorkerProfile,
): WorkerField[] {
  const savedValues = toFormValues(profile, profile.description_lang);
  const savedInput = toProfileFields(savedValues);

  return Object.values(SECTION_FIELDS).flatMap((fields) => {
    const sectionEdits = pickFields(edits, fields);
    const input = toProfileFields({ ...savedValues, ...sectionEdits });
    const isSaved = !sectionEdits.photoFileUri && isSameValue(input, savedInput);
    return isSaved ? (Object.keys(sectionEdits) as WorkerField[]) : [];
  });
}

/** A whole amount, with or without separators between thousands. Empty text is null, and other text NaN. */
export function parsePrice(text: string): number | null {
  const trimmed = text.trim();
  if (trimmed === "") return null;
  return /^(\d+|\d{1,3}([\s.,']\d{3})+)$/.test(trimmed) ? Number(trimmed.replace(/\D/g, "")) : NaN;
}

/** Validates only `fields`. */
export function createWorkerFormSchema(
  t: TFunction,
  fields: readonly WorkerField[],
): z.ZodType<unknown, WorkerFormValues> {
  const { trades, description, price_from: price } = PROFILE_LIMITS;
  const tradesMessage = t("workerSetup.trades.invalid", {
    min: trades.minItems,
    max: trades.maxItems,
  });
  const priceMessage = t("workerSetup.price.invalid", {
    min: formatInteger(t, price.minimum),
    max: formatInteger(t, price.maximum),
  });
  const rules: Partial<Record<WorkerField, z.ZodType>> = {
    photoFileUri: z.null(t("workerSetup.photo.notUploaded")),
    trades: z
      .array(z.string())
      .min(trades.minItems, tradesMessage)
      .max(trades.maxItems, tradesMessage),
    description: createTextSchema(t, description),
    area: z.object({}, t("workerSetup.area.required")),
    hours: createWeeklyHoursSchema(t),
    price: z
      .string()
      .transform(parsePrice)
      .pipe(
        z
          .number(priceMessage)
          .min(price.minimum, priceMessage)
          .max(price.maximum, priceMessage)
          .nullable(),
      ),
  };
  return z.custom<WorkerFormValues>().superRefine((values, context) => {
    for (const field of fields) {
      const issue = rules[field]?.safeParse(values[field]).error?.issues[0];
      if (issue) context.addIssue({ code: "custom", path: [field], message: issue.message });
    }
  });
}
