import type { Language, Script } from "../../domain/language.ts";
import en from "./texts/en.json" with { type: "json" };
import ru from "./texts/ru.json" with { type: "json" };
import uzCyrillic from "./texts/uz-Cyrl.generated.json" with { type: "json" };
import uz from "./texts/uz.json" with { type: "json" };

const TEXTS: Record<Language, typeof en> = { uz, ru, en };

/**
 * Each text fits one UCS-2 SMS and contains nothing that a user typed. The word for "code" stands
 * next to the only number, which is what one-time-code autofill looks for.
 */
export function formatSmsText(
  name: keyof typeof en,
  { language, script }: { language: Language; script?: Script },
  code = "",
): string {
  const texts = language === "uz" && script === "cyrillic" ? uzCyrillic : TEXTS[language];
  return texts[name].replace("{{code}}", code);
}
