import { z } from "zod";
import { buildPage } from "../../domain/paging.ts";
import { idSchema } from "../../domain/schemas.ts";
import { defineRoute, type Route } from "../../http/defineRoute.ts";
import { markRequestsSeen, selectOrders, selectOrderSummary } from "./repository.ts";
import {
  orderInputSchema,
  orderPageSchema,
  orderQuerySchema,
  orderSchema,
  orderSummarySchema,
} from "./schemas.ts";
import {
  createOrder,
  getOrder,
  transitionOrder,
  TRANSITIONS,
  type TransitionName,
} from "./service.ts";

const orderParamsSchema = z.object({ id: idSchema });

function defineTransitionRoute(name: TransitionName, tags: string[]): Route {
  const { role, from, to } = TRANSITIONS[name];
  return defineRoute({
    method: "post",
    path: `/orders/:id/${name}`,
    operationId: `${name}Order`,
    summary: `The ${role} moves an order from ${from} to ${to}`,
    tags,
    access: "user",
    params: orderParamsSchema,
    response: orderSchema,
    handle: ({ session, params }, context) =>
      transitionOrder(context, name, { orderId: params.id, userId: session.userId }),
  });
}

export const orderRoutes = [
  defineRoute({
    method: "post",
    path: "/orders",
    operationId: "createOrder",
    summary: "Records an order, or returns the one already requested for this worker and trade",
    tags: ["Orders"],
    access: "user",
    rateLimit: "orders",
    body: orderInputSchema,
    response: orderSchema,
    status: 201,
    handle: ({ session, body }, context) => createOrder(context, session.userId, body),
  }),
  defineRoute({
    method: "get",
    path: "/orders",
    operationId: "listOrders",
    summary: "The user's orders as client or worker, most recently changed first",
    tags: ["Orders"],
    access: "user",
    query: orderQuerySchema,
    response: orderPageSchema,
    handle: async ({ session, query }, { pool, clock }) =>
      buildPage(await selectOrders(pool, session.userId, query, clock.now()), query.page),
  }),
  defineRoute({
    method: "get",
    path: "/orders/summary",
    operationId: "getOrderSummary",
    summary: "Counts of the orders that need the user's attention",
    tags: ["Orders"],
    access: "user",
    response: orderSummarySchema,
    handle: ({ session }, { pool, clock }) => selectOrderSummary(pool, session.userId, clock.now()),
  }),
  defineRoute({
    method: "post",
    path: "/orders/seen",
    operationId: "markOrdersSeen",
    summary: "Records that the worker has seen their incoming requests, which stops reminders",
    tags: [],
    access: "user",
    response: "empty",
    handle: ({ session }, { pool, clock }) => markRequestsSeen(pool, session.userId, clock.now()),
  }),
  defineRoute({
    method: "get",
    path: "/orders/:id",
    operationId: "getOrder",
    summary: "An order of which the user is the client or the worker",
    tags: ["Orders"],
    access: "user",
    params: orderParamsSchema,
    response: orderSchema,
    handle: ({ session, params }, { pool, clock }) =>
      getOrder(pool, { orderId: params.id, userId: session.userId, now: clock.now() }),
  }),
  defineTransitionRoute("accept", ["Orders"]),
  defineTransitionRoute("decline", ["Orders"]),
  defineTransitionRoute("complete", ["Orders", "Workers"]),
  defineTransitionRoute("cancel", ["Orders"]),
];
