import { z } from "zod";
import { scriptSchema } from "../../domain/language.ts";
import { accountSchema } from "../account/schemas.ts";

export const CODE_LENGTH = 6;

const phoneInputSchema = z.string().max(40).meta({ example: "+998901234567" });

export const codeSchema = z.string().trim().length(CODE_LENGTH).regex(/^\d+$/);

const codePurposeSchema = z.enum(["sign_in", "account_deletion"]).meta({
  id: "CodePurpose",
  description: "What the SMS says that the code is for. The default is sign_in.",
});
export type CodePurpose = z.infer<typeof codePurposeSchema>;

export const codeRequestSchema = z
  .object({
    phone: phoneInputSchema,
    purpose: codePurposeSchema.optional(),
    script: scriptSchema.optional(),
  })
  .meta({ id: "CodeRequest" });

export const codeVerificationSchema = z
  .object({ phone: phoneInputSchema, code: codeSchema })
  .meta({ id: "CodeVerification" });

export const signInResultSchema = z
  .object({ token: z.string(), user: accountSchema })
  .meta({ id: "SignInResult" });
export type SignInResult = z.infer<typeof signInResultSchema>;
