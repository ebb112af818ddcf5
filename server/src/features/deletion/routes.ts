import { z } from "zod";
import { defineRoute } from "../../http/defineRoute.ts";
import { codeSchema } from "../auth/schemas.ts";
import { deleteAccount } from "./service.ts";

export const deletionRoutes = [
  defineRoute({
    method: "delete",
    path: "/account",
    operationId: "deleteAccount",
    summary: "Deletes the account, given a fresh code from /auth/otp/request",
    tags: [],
    access: "user",
    body: z.object({ code: codeSchema }).meta({ id: "AccountDeletion" }),
    response: "empty",
    handle: ({ session, body }, context) => deleteAccount(context, session.userId, body.code),
  }),
];
