import { z } from "zod";

export const languageSchema = z.enum(["uz", "ru", "en"]).meta({ id: "Language" });
export type Language = z.infer<typeof languageSchema>;

/** The alphabet of Uzbek texts. It has no effect on the other languages. */
export const scriptSchema = z.enum(["latin", "cyrillic"]).meta({ id: "Script" });
export type Script = z.infer<typeof scriptSchema>;
