import { defineRoute } from "../../http/defineRoute.ts";
import { selectAccount, updateAccount } from "./repository.ts";
import { requireUnreservedName } from "./reservedNames.ts";
import { accountSchema, accountUpdateSchema } from "./schemas.ts";

export const accountRoutes = [
  defineRoute({
    method: "get",
    path: "/account",
    operationId: "getAccount",
    summary: "The signed-in user",
    tags: ["Account"],
    access: "user",
    response: accountSchema,
    handle: ({ session }, { pool }) => selectAccount(pool, session.userId),
  }),
  defineRoute({
    method: "patch",
    path: "/account",
    operationId: "updateAccount",
    summary: "Changes the given fields of the signed-in user",
    tags: ["Account", "Workers"],
    access: "user",
    body: accountUpdateSchema,
    response: accountSchema,
    async handle({ session, body }, { pool }) {
      if (body.display_name) requireUnreservedName(body.display_name);
      await updateAccount(pool, session.userId, body);
      return selectAccount(pool, session.userId);
    },
  }),
];
