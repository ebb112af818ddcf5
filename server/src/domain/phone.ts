import { parsePhoneNumberFromString, type PhoneNumber } from "libphonenumber-js/max";

/**
 * Parses a number as people type it, with Uzbekistan as the default country. Returns null when the
 * number is invalid.
 */
export function parsePhone(input: string): PhoneNumber | null {
  const digits = input.replace(/\D/g, "");
  const hasTrunkPrefix = !input.includes("+") && digits.length === 10 && digits.startsWith("8");
  const phone = parsePhoneNumberFromString(hasTrunkPrefix ? digits.slice(1) : input, "UZ");
  return phone?.isValid() ? phone : null;
}
