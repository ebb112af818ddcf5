import fs from "node:fs";
import { uz } from "@/i18n/locales/uz";
import uzbekSmsTexts from "../server/src/features/sms/texts/uz.json";
import uzbekPageTexts from "../server/src/http/pages/texts/uz.json";
import uzbekLegalTexts from "../server/src/legal/uz.json";
import { transliterateToCyrillic } from "../server/src/shared/transliterateToCyrillic";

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
writeCyrillicTexts("server/src/http/pages/texts/uz-Cyrl.generated.json", uzbekPageTexts);
writeCyrillicTexts("server/src/legal/uz-Cyrl.generated.json", uzbekLegalTexts);
