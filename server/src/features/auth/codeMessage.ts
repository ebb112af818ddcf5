import type { Language } from "../../domain/language.ts";
import type { CodePurpose } from "./schemas.ts";

// Each text fits one UCS-2 SMS of 70 characters. The word for "code" stands next to the only
// number, which is what one-time-code autofill looks for.
const CODE_MESSAGES: Record<CodePurpose, Record<Language, (code: string) => string>> = {
  sign_in: {
    uz: (code) => `Yaqin Usta tasdiqlash kodi: ${code}. Uni hech kimga aytmang.`,
    ru: (code) => `Ваш код Yaqin Usta: ${code}. Никому его не сообщайте.`,
    en: (code) => `Your Yaqin Usta code is ${code}. Do not share it.`,
  },
  account_deletion: {
    uz: (code) => `Yaqin Usta hisobini OʻCHIRISH kodi: ${code}. Uni hech kimga aytmang.`,
    ru: (code) => `Код ${code} УДАЛИТ ваш аккаунт Yaqin Usta. Никому его не сообщайте.`,
    en: (code) => `Code ${code} DELETES your Yaqin Usta account. Do not share it.`,
  },
};

export function formatCodeMessage(
  code: string,
  language: Language,
  purpose: CodePurpose = "sign_in",
): string {
  return CODE_MESSAGES[purpose][language](code);
}
