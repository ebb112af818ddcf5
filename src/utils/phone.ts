import { parsePhoneNumberFromString } from "libphonenumber-js/min";

export const DEFAULT_PHONE_PREFIX = "+998 ";

function parseNumber(input: string): string | null {
  const digits = input.replace(/\D/g, "");
  const hasTrunkPrefix = !input.includes("+") && digits.length === 10 && digits.startsWith("8");
  const phone = parsePhoneNumberFromString(hasTrunkPrefix ? digits.slice(1) : input, "UZ");
  return phone?.isValid() ? phone.number : null;
}

/** The E.164 form of the field's text, which may be a whole number pasted after the default prefix. */
export function parsePhoneInput(input: string): string | null {
  // Text copied from contacts and messages carries direction marks and unusual spaces.
  const text = input.replace(/[^\d+]/g, "");
  return parseNumber(text) ?? parseNumber(text.replace(/^\+998/, ""));
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
