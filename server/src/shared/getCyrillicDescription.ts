// The app imports this file, so it must also run on Hermes.
import { transliterateToCyrillic } from "./transliterateToCyrillic.ts";

/** A profile's description fields, as the API returns them to a reader of Uzbek. */
interface UzbekDescription {
  description: string;
  original_description: string;
  description_lang: string;
  translation_unavailable: boolean;
}

export function getCyrillicDescription(worker: UzbekDescription): string {
  if (worker.translation_unavailable) return worker.description;
  // Converting the original keeps a text that is already in Cyrillic as its author spelled it.
  return transliterateToCyrillic(
    worker.description_lang === "uz" ? worker.original_description : worker.description,
  );
}
