import { defineRoute } from "../../http/defineRoute.ts";
import { selectAccount } from "../account/repository.ts";
import { accountSchema, accountUpdateSchema } from "../account/schemas.ts";
import { selectListCounts } from "./repository.ts";
import { listCountsSchema } from "./schemas.ts";
import { saveAccountSettings } from "./service.ts";

export const accountSettingsRoutes = [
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
    tags: ["Account", "OwnWorkerProfile", "Workers"],
    access: "user",
    body: accountUpdateSchema,
    response: accountSchema,
    handle: ({ session, body }, context) => saveAccountSettings(context, session.userId, body),
  }),
  defineRoute({
    method: "get",
    path: "/account/list-counts",
    operationId: "getListCounts",
    summary: "The lengths of the user's lists of saved workers, hides and blocks",
    tags: ["SavedWorkers", "Hides", "Blocks"],
    access: "user",
    response: listCountsSchema,
    handle: ({ session }, { pool }) => selectListCounts(pool, session.userId),
  }),
];
