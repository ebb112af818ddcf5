import type { Language } from "../domain/language.ts";

export interface Translator {
  /** Rejects when no usable translation is available. */
  translateText(text: string, source: Language, target: Language): Promise<string>;
}
