import type { Context } from "../../context.ts";
import type { Language } from "../../domain/language.ts";

export interface DescriptionSource {
  id: string;
  description: string;
  description_lang: Language;
}

export interface LocalizedDescription {
  description: string;
  original_description: string;
  description_lang: Language;
  translation_unavailable: boolean;
}

export async function localizeDescription(
  _context: Context,
  worker: DescriptionSource,
  language: Language,
): Promise<LocalizedDescription> {
  return {
    description: worker.description,
    original_description: worker.description,
    description_lang: worker.description_lang,
    translation_unavailable: worker.description_lang !== language,
  };
}
