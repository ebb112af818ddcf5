import { buildPage } from "../../domain/paging.ts";
import { defineRoute, type Route } from "../../http/defineRoute.ts";
import { markRequestsSeen } from "../notices/repository.ts";
import { selectOrders } from "./repository.ts";
import { createOrder } from "./requestService.ts";
import {
  orderInputSchema,
  orderPageSchema,
  orderParamsSchema,
  orderQuerySchema,
  orderSchema,
  orderSummarySchema,
  terminationInputSchema,
} from "./schemas.ts";
import { requestCompletion, terminateOrder, transitionOrder, TRANSITIONS } from "./service.ts";
import { selectOrderSummary } from "./summaryRepository.ts";

function defineTransitionRoute(name: keyof typeof TRANSITIONS, tags: string[]): Route {
  const { role, from, state } = TRANSITIONS[name];
  return defineRoute({
    method: "post",
    path: `/orders/:id/${name}`,
    operationId: `${name}Order`,
    summary: `The ${role} moves an order from ${from} to ${state}`,
    tags,
    access: "user",
    params: orderParamsSchema,
    response: orderSchema,
    handle: ({ session, params }, context) =>
      transitionOrder(context, TRANSITIONS[name], { orderId: params.id, userId: session.userId }),
  });
}

export const orderRoutes = [
  defineRoute({
    method: "post",
    path: "/orders",
    operationId: "createOrder",
    summary: "Records an order, or returns the open one that is identical to it",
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
    summary: "Marks the notices of all the worker's incoming requests as seen",
    tags: [],
    access: "user",
    response: "empty",
    handle: ({ session }, { pool, clock }) => markRequestsSeen(pool, session.userId, clock.now()),
  }),
  defineRoute({
    method: "post",
    path: "/orders/:id/terminate",
    operationId: "terminateOrder",
    summary: "Either party cancels an accepted order, with one of the reasons of their role",
    tags: ["Orders", "Workers"],
    access: "user",
    params: orderParamsSchema,
    body: terminationInputSchema,
    response: orderSchema,
    handle: ({ session, params, body }, context) =>
      terminateOrder(context, body.reason, { orderId: params.id, userId: session.userId }),
  }),
  defineRoute({
    method: "post",
    path: "/orders/:id/request-completion",
    operationId: "requestOrderCompletion",
    summary: "The client asks the worker, once, to mark an accepted order completed",
    tags: ["Orders"],
    access: "user",
    params: orderParamsSchema,
    response: orderSchema,
    handle: ({ session, params }, context) =>
      requestCompletion(context, { orderId: params.id, userId: session.userId }),
  }),
  defineTransitionRoute("accept", ["Orders"]),
  defineTransitionRoute("decline", ["Orders"]),
  defineTransitionRoute("complete", ["Orders", "Workers"]),
  defineTransitionRoute("cancel", ["Orders"]),
];
