import { z } from "zod";
import { languageSchema, scriptSchema } from "../../domain/language.ts";
import { createPublicTextSchema, idSchema } from "../../domain/schemas.ts";

const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

export const roleSchema = z.enum(["user", "moderator"]);
export type Role = z.infer<typeof roleSchema>;

export const accountSchema = z
  .object({
    id: idSchema,
    phone: z.string(),
    display_name: z.string().nullable(),
    ui_lang: languageSchema,
    ui_script: scriptSchema,
    role: roleSchema,
    notifications_enabled: z.boolean(),
    has_worker_profile: z.boolean(),
  })
  .meta({ id: "Account" });
export type Account = z.infer<typeof accountSchema>;

export const accountUpdateSchema = z
  .object({
    display_name: createPublicTextSchema(2, 40)
      .regex(/^[^\t\n\r]*$/, "must be one line")
      .refine((name) => VISIBLE_CHARACTER.test(name), "must contain a visible character")
      .optional(),
    ui_lang: languageSchema.optional(),
    ui_script: scriptSchema.optional(),
    notifications_enabled: z.boolean().optional(),
  })
  .meta({ id: "AccountUpdate" });
export type AccountUpdate = z.infer<typeof accountUpdateSchema>;
