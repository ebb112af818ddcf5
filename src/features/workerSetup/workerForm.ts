import type { TFunction } from "i18next";
import { z } from "zod";
import { CONSTRAINTS } from "@/api/generated/constraints";
import type {
  Language,
  OwnWorkerProfile,
  Weekday,
  WeeklyHours,
  WorkerProfileInput,
} from "@/api/generated/endpoints";
import { isAlwaysOpen, WEEKDAYS, WHOLE_DAY } from "@/features/hours/weeklyHours";
import { TRADES } from "@/features/trades/trades";
import { createTextSchema } from "@/hooks/createTextSchema";
import { formatInteger } from "@/i18n/formatters";
import { LANGUAGES } from "@/i18n/languages";
import { HOURS_MODES, type WorkerFormValues } from "@/store/workerDraftSlice";
import type { Coordinates } from "@/utils/geography";

export const PROFILE_LIMITS = CONSTRAINTS.WorkerProfileInput;

export function toFormValues(
  profile: OwnWorkerProfile | undefined,
  language: Language,
): WorkerFormValues {
  const hours = profile?.working_hours;
  const schedule = hours && !isAlwaysOpen(hours) ? hours : undefined;
  const range = WEEKDAYS.flatMap((weekday) => schedule?.[weekday] ?? [])[0];
  const modeWithoutSchedule = hours ? "always" : "unlisted";

  return {
    photoUrl: profile?.photo_url ?? null,
    trades: profile?.trades ?? [],
    description: profile?.description ?? "",
    descriptionLanguage: profile?.description_lang ?? language,
    area: profile ? { lat: profile.area_lat, lng: profile.area_lng } : null,
    radiusKm: profile?.area_radius_km ?? PROFILE_LIMITS.area_radius_km.default,
    hoursMode: schedule ? "schedule" : modeWithoutSchedule,
    workDays: WEEKDAYS.filter((weekday) =>
      schedule ? schedule[weekday].length > 0 : weekday !== "sunday",
    ),
    opensAt: range?.opens_at ?? "09:00",
    closesAt: range?.closes_at ?? "18:00",
    price: String(profile?.price_from ?? ""),
    showPhone: profile?.show_phone ?? PROFILE_LIMITS.show_phone.default,
  };
}

function toWorkingHours({
  hoursMode,
  workDays,
  opensAt,
  closesAt,
}: Pick<WorkerFormValues, "hoursMode" | "workDays" | "opensAt" | "closesAt">): WeeklyHours | null {
  if (hoursMode === "unlisted") return null;
  const getRanges = (weekday: Weekday) => {
    if (hoursMode === "always") return [WHOLE_DAY];
    return workDays.includes(weekday) ? [{ opens_at: opensAt, closes_at: closesAt }] : [];
  };
  return Object.fromEntries(
    WEEKDAYS.map((weekday) => [weekday, getRanges(weekday)]),
  ) as WeeklyHours;
}

/** A whole amount, with or without separators between thousands. Empty text is null, and other text NaN. */
export function parsePrice(text: string): number | null {
  const trimmed = text.trim();
  if (trimmed === "") return null;
  return /^(\d+|\d{1,3}([\s.,']\d{3})+)$/.test(trimmed) ? Number(trimmed.replace(/\D/g, "")) : NaN;
}

export function createWorkerFormSchema(
  t: TFunction,
): z.ZodType<WorkerProfileInput, WorkerFormValues> {
  const { trades, description, price_from: price } = PROFILE_LIMITS;
  const tradesMessage = t("workerSetup.trades.invalid", {
    min: trades.minItems,
    max: trades.maxItems,
  });
  const priceMessage = t("workerSetup.price.invalid", {
    min: formatInteger(t, price.minimum),
    max: formatInteger(t, price.maximum),
  });

  return z
    .object({
      photoUrl: z.string().nullable(),
      trades: z
        .array(z.enum(TRADES))
        .min(trades.minItems, tradesMessage)
        .max(trades.maxItems, tradesMessage),
      description: createTextSchema(t, description),
      descriptionLanguage: z.enum(LANGUAGES),
      area: z
        .custom<Coordinates | null>()
        .pipe(z.object({ lat: z.number(), lng: z.number() }, t("workerSetup.area.required"))),
      radiusKm: z.number(),
      hoursMode: z.enum(HOURS_MODES),
      workDays: z.array(z.enum(WEEKDAYS)),
      opensAt: z.string(),
      closesAt: z.string(),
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
      showPhone: z.boolean(),
    })
    .refine((values) => values.hoursMode !== "schedule" || values.workDays.length > 0, {
      path: ["workDays"],
      message: t("workerSetup.hours.daysRequired"),
    })
    .refine((values) => values.hoursMode !== "schedule" || values.opensAt !== values.closesAt, {
      path: ["closesAt"],
      message: t("workerSetup.hours.sameTime"),
    })
    .transform((values) => ({
      photo_url: values.photoUrl,
      trades: values.trades,
      description: values.description,
      description_lang: values.descriptionLanguage,
      area_lat: values.area.lat,
      area_lng: values.area.lng,
      area_radius_km: values.radiusKm,
      working_hours: toWorkingHours(values),
      price_from: values.price,
      show_phone: values.showPhone,
    }));
}
