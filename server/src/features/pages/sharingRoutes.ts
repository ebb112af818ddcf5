import { z } from "zod";
import { getClientNetwork } from "../../domain/clientNetwork.ts";
import { idSchema } from "../../domain/schemas.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { WORKER_PAGE_PREFIX } from "../profiles/shareUrl.ts";
import { appLinkRoutes } from "./appLinkRoutes.ts";
import { renderJoinPage } from "./joinPage.ts";
import { renderWorkerPage } from "./workerPage.ts";

export const sharingRoutes = [
  defineRoute({
    method: "get",
    path: `${WORKER_PAGE_PREFIX}:id`,
    operationId: "getWorkerPage",
    summary: "The page behind a worker's link and QR code",
    tags: [],
    access: "public",
    params: z.object({ id: idSchema }),
    response: "page",
    async handle({ params, pageLocale, clientAddress }, context) {
      await context.rateLimiter.consumePoint("pagesPerAddress", getClientNetwork(clientAddress));
      return { html: await renderWorkerPage(context, params.id, pageLocale) };
    },
  }),
  defineRoute({
    method: "get",
    path: "/join",
    operationId: "getJoinPage",
    summary: "The page behind an invitation to a worker",
    tags: [],
    access: "public",
    response: "page",
    handle: async ({ pageLocale }, { settings }) => ({
      html: renderJoinPage(settings, pageLocale),
    }),
  }),
  ...appLinkRoutes,
];
