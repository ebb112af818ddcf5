import fs from "node:fs";
import { uz } from "@/i18n/locales/uz";
import { transliterateToCyrillic } from "@/i18n/transliterateToCyrillic";
import uzbekSmsTexts from "../server/src/features/sms/texts/uz.json";

function writeCyrillicTexts(filePath: string, latinTexts: object): void {
  const json = JSON.stringify(
    latinTexts,
    (_key, value) => (typeof value === "string" ? transliterateToCyrillic(value) : value),
    2,
  );
  fs.writeFileSync(filePath, `${json}\n`);
}

writeCyrillicTexts("src/i18n/generated/uz-Cyrl.json", uz);
writeCyrillicTexts("server/src/features/sms/texts/uz-Cyrl.generated.json", uzbekSmsTexts);
