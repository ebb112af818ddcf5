import { zodResolver } from "@hookform/resolvers/zod";
import type { TFunction } from "i18next";
import type { Resolver } from "react-hook-form";
import { z } from "zod";
import { CONSTRAINTS } from "@/api/generated/constraints";
import type {
  Shop,
  ShopChanges,
  ShopFields,
  ShopType,
  WeeklyHours,
} from "@/api/generated/endpoints";
import { createWeeklyHoursSchema } from "@/features/hours/hoursEditing";
import { createTextSchema } from "@/hooks/createTextSchema";
import { coordinatesSchema, type Coordinates } from "@/utils/geography";
import { isSameValue } from "@/utils/isSameValue";
import { DEFAULT_PHONE_PREFIX, formatPhone, parsePhoneInput } from "@/utils/phone";
import { SHOP_TYPES } from "./shopTypes";

const LIMITS = CONSTRAINTS.ShopSuggestionInput;

export interface ShopFormValues {
  name: string;
  type: ShopType | null;
  point: Coordinates | null;
  address: string;
  phone: string;
  hours: WeeklyHours | null;
  isClosed: boolean;
}

export function toShopFields({ name, type, lat, lng, address, phone, hours }: Shop): ShopFields {
  return { name, type, lat, lng, address, phone, hours, is_closed: false };
}

export function toFormValues(fields: ShopChanges): ShopFormValues {
  const { lat, lng } = fields;
  return {
    name: fields.name ?? "",
    type: fields.type ?? null,
    point: lat === undefined || lng === undefined ? null : { lat, lng },
    address: fields.address ?? "",
    phone: fields.phone ? formatPhone(fields.phone) : DEFAULT_PHONE_PREFIX,
    hours: fields.hours ?? null,
    isClosed: fields.is_closed ?? false,
  };
}

function isPhoneEmpty(text: string): boolean {
  return DEFAULT_PHONE_PREFIX.startsWith(text.trim());
}

/** A shop that has closed for good has no other field to validate or send. */
export function createShopResolver(t: TFunction): Resolver<ShopFormValues, unknown, ShopChanges> {
  const schema = z
    .object({
      name: createTextSchema(t, LIMITS.name),
      type: z
        .enum(SHOP_TYPES)
        .nullable()
        .pipe(z.enum(SHOP_TYPES, t("shops.form.typeRequired"))),
      point: coordinatesSchema.nullable().refine(Boolean, t("shops.form.pointRequired")),
      address: createTextSchema(t, { ...LIMITS.address, minLength: 0 }),
      phone: z
        .string()
        .refine((text) => isPhoneEmpty(text) || parsePhoneInput(text), t("errors.invalid_phone")),
      hours: createWeeklyHoursSchema(t),
      isClosed: z.boolean(),
    })
    .transform(({ name, type, point, address, phone, hours }): ShopChanges => ({
      name,
      type,
      ...point,
      address: address || null,
      phone: parsePhoneInput(phone),
      hours,
    }));
  const resolveOpenShop = zodResolver(schema);
  return (values, context, options) =>
    values.isClosed
      ? { values: { is_closed: true }, errors: {} }
      : resolveOpenShop(values, context, options);
}

/** Leaves out what the user did not change, so that it cannot replace a newer value. */
export function omitUnchanged(changes: ShopChanges, original: ShopFields): ShopChanges {
  const isChanged = (key: keyof ShopFields): boolean => !isSameValue(changes[key], original[key]);
  const keys = (Object.keys(changes) as (keyof ShopFields)[]).filter((key) =>
    key === "lat" || key === "lng" ? isChanged("lat") || isChanged("lng") : isChanged(key),
  );
  return Object.fromEntries(keys.map((key) => [key, changes[key]]));
}
