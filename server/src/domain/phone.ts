import { parsePhoneNumberFromString, type PhoneNumber } from "libphonenumber-js/max";
import { ApiError } from "./errors.ts";

function parseNumber(text: string): PhoneNumber | null {
  const hasTrunkPrefix = /^8\d{9}$/.test(text);
  const phone = parsePhoneNumberFromString(hasTrunkPrefix ? text.slice(1) : text, "UZ");
  return phone?.isValid() && !text.includes("+", 1) ? phone : null;
}

/**
 * Parses a number as people type or paste it, also after a field's own "+998". Null when it is
 * invalid. The app has the same rules, and test-cases/phones.json tests both.
 */
export function parsePhone(input: string): PhoneNumber | null {
  const text = input.normalize("NFKC").replace(/[^\d+]/g, "");
  return parseNumber(text) ?? parseNumber(text.replace(/^\+998/, ""));
}

export function requireValidPhone(input: string): PhoneNumber {
  const phone = parsePhone(input);
  if (!phone) throw new ApiError("invalid_phone", "phone is not a valid number");
  return phone;
}
