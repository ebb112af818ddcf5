import { z } from "zod";
import { defineRoute } from "../../http/defineRoute.ts";

const supportSchema = z
  .object({
    contact: z.string().nullable().meta({ description: "A phone number, email address or link" }),
  })
  .meta({ id: "Support" });

export const supportRoutes = [
  defineRoute({
    method: "get",
    path: "/support",
    operationId: "getSupport",
    summary: "Whom users contact for support",
    tags: [],
    access: "public",
    response: supportSchema,
    handle: async (_request, { settings }) => ({ contact: settings.supportContact }),
  }),
];
