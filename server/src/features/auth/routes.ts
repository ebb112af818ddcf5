import { defineRoute } from "../../http/defineRoute.ts";
import { requestCode } from "./codeService.ts";
import { codeRequestSchema, codeVerificationSchema, signInResultSchema } from "./schemas.ts";
import { signIn, signOut } from "./sessionService.ts";

export const authRoutes = [
  defineRoute({
    method: "post",
    path: "/auth/otp/request",
    operationId: "requestCode",
    summary: "Sends a one-time code by SMS. The one before it stays valid until either is used.",
    tags: [],
    access: "public",
    body: codeRequestSchema,
    response: "empty",
    handle: ({ body, language, clientAddress }, context) =>
      requestCode(context, { ...body, language, clientAddress }),
  }),
  defineRoute({
    method: "post",
    path: "/auth/otp/verify",
    operationId: "verifyCode",
    summary:
      "Exchanges a code for a session, creating the account on first use. Until that session is used, a repeat returns it again.",
    tags: [],
    access: "public",
    body: codeVerificationSchema,
    response: signInResultSchema,
    handle: ({ body, language }, context) => signIn(context, { ...body, language }),
  }),
  defineRoute({
    method: "post",
    path: "/auth/sign-out",
    operationId: "signOut",
    summary: "Revokes the current session",
    tags: [],
    access: "user",
    response: "empty",
    handle: ({ session }, context) => signOut(context, session),
  }),
];
