import { z } from "zod";

export const languageSchema = z.enum(["uz", "ru", "en"]).meta({ id: "Language" });
export type Language = z.infer<typeof languageSchema>;
