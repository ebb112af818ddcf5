import { z } from "zod";
import { defineRoute } from "../../http/defineRoute.ts";

const supportSchema = z
  .object({
    contact: z.string().meta({ description: "A phone number, email address or link" }),
    operator_name: z.string().nullable().meta({ description: "For the privacy text" }),
    play_store_url: z.string().nullable(),
    app_store_url: z.string().nullable(),
  })
  .meta({ id: "Support" });

export const supportRoutes = [
  defineRoute({
    method: "get",
    path: "/support",
    operationId: "getSupport",
    summary: "Who runs the service, whom users contact for support, and where they update the app",
    tags: [],
    access: "public",
    response: supportSchema,
    handle: async (_request, { settings }) => ({
      contact: settings.supportContact,
      operator_name: settings.operatorName,
      play_store_url: settings.mobileApp.playStoreUrl,
      app_store_url: settings.mobileApp.appStoreUrl,
    }),
  }),
];
