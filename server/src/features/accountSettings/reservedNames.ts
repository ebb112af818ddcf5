import { ApiError } from "../../domain/errors.ts";
import { transliterateToLatin } from "../../domain/transliteration.ts";

/** Keeps only the letters, in one script and case, with "ё" as "е". */
function normalizeName(name: string): string {
  const text = name.normalize("NFKC").toLowerCase().replaceAll("ё", "е");
  return transliterateToLatin(text).replace(/[^a-z]/g, "");
}

/** What the app shows in place of a deleted account, in each language. */
const RESERVED_NAMES = new Set(
  ["Deleted user", "Удалённый пользователь", "Oʻchirilgan foydalanuvchi"].map(normalizeName),
);

export function requireUnreservedName(name: string): void {
  if (RESERVED_NAMES.has(normalizeName(name))) {
    throw new ApiError("name_reserved", "display_name is the label of a deleted account");
  }
}
