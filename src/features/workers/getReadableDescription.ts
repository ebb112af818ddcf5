import type { WorkerDetails } from "@/api/generated/endpoints";
import type { LanguageChoice } from "@/i18n/languages";
import { transliterateToCyrillic } from "@/i18n/transliterateToCyrillic";

/** The description in the reader's script. The API gives Uzbek in Latin script. */
export function getReadableDescription(worker: WorkerDetails, { script }: LanguageChoice): string {
  if (script === "latin" || worker.translation_unavailable) return worker.description;
  // Converting the original keeps a text that is already in Cyrillic as its author spelled it.
  return transliterateToCyrillic(
    worker.description_lang === "uz" ? worker.original_description : worker.description,
  );
}
