import { parsePhoneNumberFromString, type PhoneNumber } from "libphonenumber-js/max";

/**
 * Parses a number as people type it, with Uzbekistan as the default country. Returns null when the
 * number is invalid.
 */
export function parsePhone(input: string): PhoneNumber | null {
  // Text copied from contacts and messages carries direction marks and unusual spaces.
  const text = input
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .replace(/\s+/g, " ");
  const digits = text.replace(/\D/g, "");
  const hasTrunkPrefix = !text.includes("+") && digits.length === 10 && digits.startsWith("8");
  const phone = parsePhoneNumberFromString(hasTrunkPrefix ? digits.slice(1) : text, "UZ");
  return phone?.isValid() ? phone : null;
}
