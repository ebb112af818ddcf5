import type { Language } from "../../domain/language.ts";

// Each text fits one UCS-2 SMS of 70 characters. The word for "code" stands next to the only
// number, which is what one-time-code autofill looks for.
const CODE_MESSAGES: Record<Language, (code: string) => string> = {
  uz: (code) => `Yaqin Usta tasdiqlash kodi: ${code}. Uni hech kimga aytmang.`,
  ru: (code) => `Ваш код Yaqin Usta: ${code}. Никому его не сообщайте.`,
  en: (code) => `Your Yaqin Usta code is ${code}. Do not share it.`,
};

export function formatCodeMessage(code: string, language: Language): string {
  return CODE_MESSAGES[language](code);
}
