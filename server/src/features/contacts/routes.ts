import { defineRoute } from "../../http/defineRoute.ts";
import { selectContacts, selectKnownWorkers } from "./repository.ts";
import { contactListSchema, contactQuerySchema } from "./schemas.ts";

export const contactRoutes = [
  defineRoute({
    method: "get",
    path: "/contacts",
    operationId: "listContacts",
    summary: "The given workers as they are now, without those who are gone or hidden",
    tags: ["Orders", "Workers"],
    access: "user",
    rateLimit: "searches",
    query: contactQuerySchema,
    response: contactListSchema,
    handle: async ({ session, query }, { pool }) => ({
      items: await selectContacts(pool, session.userId, query.worker_ids),
    }),
  }),
  defineRoute({
    method: "get",
    path: "/known-workers",
    operationId: "listKnownWorkers",
    summary: "The 20 workers whom the user hired or saved last",
    tags: ["Orders", "SavedWorkers", "Workers"],
    access: "user",
    response: contactListSchema,
    handle: async ({ session }, { pool }) => ({
      items: await selectKnownWorkers(pool, session.userId),
    }),
  }),
];
