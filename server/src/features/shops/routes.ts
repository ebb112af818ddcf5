import { z } from "zod";
import { createPageSchema } from "../../domain/paging.ts";
import {
  idSchema,
  optionalCoordinatesQuerySchema,
  toOptionalCoordinates,
} from "../../domain/schemas.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { shopListQuerySchema, shopSchema } from "./schemas.ts";
import { getShop, listShops } from "./service.ts";

export const shopRoutes = [
  defineRoute({
    method: "get",
    path: "/shops",
    operationId: "listShops",
    summary: "Shops of the city that serves a point, nearest first",
    tags: ["Shops"],
    access: "user",
    query: shopListQuerySchema,
    response: createPageSchema(shopSchema),
    handle: ({ query, session, language }, context) =>
      listShops(context, query, session.userId, language),
  }),
  defineRoute({
    method: "get",
    path: "/shops/:id",
    operationId: "getShop",
    summary: "A shop, with its distance when lat and lng are given",
    tags: ["Shops"],
    access: "user",
    params: z.object({ id: idSchema }),
    query: optionalCoordinatesQuerySchema,
    response: shopSchema,
    handle: ({ params, query, language }, context) =>
      getShop(context, params.id, toOptionalCoordinates(query), language),
  }),
];
