// libphonenumber's matcher misses "8 90 123 45 67", and a number with a suffix such as "…67ga".
const NINE_OR_MORE_DIGITS = /[+(]{0,2}\d(?:[\p{Zs}\p{Pd}().]{0,3}\d){8,}/gu;
const PRICE_RANGE = /^[\d\s.]{1,7}000\s?\p{Pd}\s?[\d\s.]{1,7}000$/u;

/** Replaces each run of digits that could be a phone number with an ellipsis. */
export function omitPhoneNumbers(text: string): string {
  return text.replace(NINE_OR_MORE_DIGITS, (digits) => (PRICE_RANGE.test(digits) ? digits : "…"));
}
