import { z } from "zod";
import { defineRoute } from "../../http/defineRoute.ts";
import { contactSchema } from "../contacts/schemas.ts";
import { orderParamsSchema, orderSchema } from "../orders/schemas.ts";
import { reviewSchema } from "../reviews/schemas.ts";
import { getOrderDetails } from "./service.ts";

const orderDetailsSchema = z
  .object({
    ...orderSchema.shape,
    review: reviewSchema.nullable().meta({ description: "Also null once it has been removed" }),
    worker_contact: contactSchema
      .nullable()
      .meta({ description: "For the client, while the worker's profile is visible to them" }),
  })
  .meta({ id: "OrderDetails" });

export const orderDetailsRoutes = [
  defineRoute({
    method: "get",
    path: "/orders/:id",
    operationId: "getOrder",
    summary: "An order of which the user is the client or the worker, with its review",
    tags: ["Orders", "Reviews"],
    access: "user",
    params: orderParamsSchema,
    response: orderDetailsSchema,
    handle: ({ session, params }, context) => getOrderDetails(context, params.id, session.userId),
  }),
];
