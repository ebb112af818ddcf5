import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../domain/paging.ts";
import { createPublicTextSchema, idSchema, timestampSchema } from "../../domain/schemas.ts";
import { tradeSchema } from "../../domain/trade.ts";

export const orderStateSchema = z
  .enum(["requested", "accepted", "declined", "completed", "reviewed", "cancelled"])
  .meta({ id: "OrderState" });
export type OrderState = z.infer<typeof orderStateSchema>;

const participantRoleSchema = z.enum(["client", "worker"]).meta({ id: "ParticipantRole" });
export type ParticipantRole = z.infer<typeof participantRoleSchema>;

const orderParticipantSchema = z
  .object({
    id: z.string(),
    display_name: z.string(),
    phone: z.string().nullable().meta({ description: "Null unless this order shares it now" }),
    photo_url: z.string().nullable(),
  })
  .meta({ id: "OrderParticipant" });
export type OrderParticipant = z.infer<typeof orderParticipantSchema>;

export const orderSchema = z
  .object({
    id: z.string(),
    state: orderStateSchema,
    trade: tradeSchema,
    note: z.string(),
    client_id: z.string(),
    worker_id: z.string(),
    created_at: timestampSchema,
    updated_at: timestampSchema,
    accepted_at: timestampSchema.nullable(),
    completed_at: timestampSchema.nullable(),
    review_deadline: timestampSchema
      .nullable()
      .meta({ description: "Null unless the order can be reviewed now" }),
    is_overdue: z.boolean().meta({ description: "Accepted over 7 days ago and not completed" }),
    client: orderParticipantSchema.nullable().meta({ description: "Null when deleted" }),
    worker: orderParticipantSchema.nullable().meta({ description: "Null when deleted" }),
  })
  .meta({ id: "Order" });
export type Order = z.infer<typeof orderSchema>;
export type OrderReference = Pick<Order, "id" | "client_id" | "worker_id">;

export const orderPageSchema = createPageSchema(orderSchema).meta({ id: "OrderPage" });

export const orderInputSchema = z
  .object({
    worker_id: idSchema,
    trade: tradeSchema,
    note: createPublicTextSchema(0, 500).default(""),
  })
  .meta({ id: "OrderInput" });
export type OrderInput = z.infer<typeof orderInputSchema>;

export const orderQuerySchema = pageQuerySchema.extend({
  participant_role: participantRoleSchema,
  state: orderStateSchema.optional(),
  group: z.enum(["active", "history"]).meta({ id: "OrderGroup" }).optional(),
});
export type OrderQuery = z.infer<typeof orderQuerySchema>;

export const orderSummarySchema = z
  .object({
    client_active_count: z.int(),
    reviewable_count: z.int(),
    worker_requested_count: z.int(),
    worker_overdue_count: z.int(),
  })
  .meta({ id: "OrderSummary" });
export type OrderSummary = z.infer<typeof orderSummarySchema>;
