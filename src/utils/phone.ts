import { formatIncompletePhoneNumber, parsePhoneNumberFromString } from "libphonenumber-js/max";

export const DEFAULT_PHONE_PREFIX = "+998 ";

function parseNumber(text: string): string | null {
  const hasTrunkPrefix = /^8\d{9}$/.test(text);
  const phone = parsePhoneNumberFromString(hasTrunkPrefix ? text.slice(1) : text, "UZ");
  return phone?.isValid() && !text.includes("+", 1) ? phone.number : null;
}

/**
 * The E.164 form of a number as people type or paste it, also after the default prefix. The server
 * has the same rules, and test-cases/phones.json tests both.
 */
export function parsePhoneInput(input: string): string | null {
  const text = input.normalize("NFKC").replace(/[^\d+]/g, "");
  return parseNumber(text) ?? parseNumber(text.replace(/^\+998/, ""));
}

export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}

/**
 * Groups the digits of a field's `text` after a digit was typed at its end, or a whole number was
 * pasted or autofilled. Any other edit stays as typed, because rewriting it would move the caret.
 */
export function formatPhoneInput(text: string, previousText: string): string {
  const isKeystroke = Math.abs(text.length - previousText.length) === 1;
  const pastedPhone = isKeystroke ? null : parsePhoneInput(text);
  if (pastedPhone) return formatPhone(pastedPhone);

  const isDigitAppended = text.slice(0, -1) === previousText && /^\+?[\d ]*\d$/.test(text);
  return isDigitAppended ? formatIncompletePhoneNumber(text, "UZ") : text;
}

/** With no-break spaces, so that a sentence keeps the number on one line. */
export function formatInlinePhone(phone: string): string {
  return formatPhone(phone).replaceAll(" ", "\u00a0");
}
