import { z } from "zod";
import { createPageSchema, pageQuerySchema } from "../../domain/paging.ts";
import {
  createPublicTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from "../../domain/schemas.ts";
import { tradeSchema } from "../../domain/trade.ts";
import { participantRoleSchema } from "../notices/schemas.ts";

export type { ParticipantRole } from "../notices/schemas.ts";

export const orderStateSchema = z
  .enum(["requested", "accepted", "declined", "completed", "reviewed", "cancelled"])
  .meta({ id: "OrderState" });
export type OrderState = z.infer<typeof orderStateSchema>;

const terminationReasonSchema = z
  .enum(["not_needed", "no_show", "unfinished", "withdrawn", "client_unreachable"])
  .meta({ id: "TerminationReason" });
export type TerminationReason = z.infer<typeof terminationReasonSchema>;

const cancellationReasonSchema = z
  .enum([...terminationReasonSchema.options, "suspension", "deletion", "block"])
  .meta({ id: "CancellationReason" });
export type CancellationReason = z.infer<typeof cancellationReasonSchema>;

const orderParticipantSchema = z
  .object({
    id: z.string(),
    display_name: z.string(),
    phone: z.string().nullable().meta({ description: "Null unless this order shares it now" }),
    photo_url: z.string().nullable(),
  })
  .meta({ id: "OrderParticipant" });
export type OrderParticipant = z.infer<typeof orderParticipantSchema>;

export const districtSchema = z
  .object({ name_uz: z.string(), name_ru: z.string(), name_en: z.string() })
  .meta({ id: "District" });

export const orderSchema = z
  .object({
    id: z.string(),
    state: orderStateSchema,
    trade: tradeSchema,
    note: z.string(),
    address: z.string().nullable().meta({
      description: "For the client while the order is open, and the worker while it is accepted",
    }),
    address_lat: z.number().nullable(),
    address_lng: z.number().nullable(),
    district: districtSchema
      .nullable()
      .meta({ description: "The nearest to the point, while open" }),
    client_id: z.string(),
    worker_id: z.string(),
    created_at: timestampSchema,
    updated_at: timestampSchema.meta({ description: "The last change of state" }),
    accepted_at: timestampSchema.nullable(),
    completed_at: timestampSchema.nullable(),
    completion_requested_at: timestampSchema.nullable(),
    cancelled_by: participantRoleSchema
      .nullable()
      .meta({ description: "The party whose action, suspension or deletion cancelled the order" }),
    cancellation_reason: cancellationReasonSchema
      .nullable()
      .meta({ description: "Null for a withdrawn request. Only the blocker sees `block`." }),
    review_deadline: timestampSchema
      .nullable()
      .meta({ description: "Null unless the order can be reviewed now" }),
    is_overdue: z.boolean().meta({ description: "Accepted over 7 days ago and not completed" }),
    has_blocked: z.boolean().meta({ description: "Whether the caller blocks the other party" }),
    client: orderParticipantSchema.nullable().meta({ description: "Null when deleted" }),
    worker: orderParticipantSchema.nullable().meta({ description: "Null when deleted" }),
  })
  .meta({ id: "Order" });
export type Order = z.infer<typeof orderSchema>;
export type OrderReference = Pick<Order, "id" | "state" | "client_id" | "worker_id">;

export const orderPageSchema = createPageSchema(orderSchema).meta({ id: "OrderPage" });

export const orderParamsSchema = z.object({ id: idSchema });

export const orderInputSchema = z
  .object({
    worker_id: idSchema,
    trade: tradeSchema,
    note: createPublicTextSchema(0, 500).default(""),
    address: createPublicTextSchema(0, 200).nullish(),
    address_lat: latitudeSchema.nullish(),
    address_lng: longitudeSchema.nullish(),
  })
  .refine(
    ({ address_lat, address_lng }) => typeof address_lat === typeof address_lng,
    "address_lat and address_lng go together",
  )
  .meta({ id: "OrderInput" });
export type OrderInput = z.infer<typeof orderInputSchema>;

export const terminationInputSchema = z
  .object({ reason: terminationReasonSchema })
  .meta({ id: "TerminationInput" });

export const orderQuerySchema = pageQuerySchema.extend({
  participant_role: participantRoleSchema,
  state: orderStateSchema.optional(),
  group: z.enum(["active", "history"]).meta({ id: "OrderGroup" }).optional(),
});
export type OrderQuery = z.infer<typeof orderQuerySchema>;

export const reviewReminderSchema = z
  .object({ order_id: z.string(), worker_name: z.string(), remind_at: timestampSchema })
  .meta({ id: "ReviewReminder" });
export type ReviewReminder = z.infer<typeof reviewReminderSchema>;

export const orderSummarySchema = z
  .object({
    client_active_count: z.int(),
    reviewable_count: z.int(),
    worker_active_count: z.int(),
    worker_requested_count: z.int(),
    worker_overdue_count: z.int(),
    review_reminders: z
      .array(reviewReminderSchema)
      .meta({ description: "For the app to schedule: a day after each unreviewed completion" }),
  })
  .meta({ id: "OrderSummary" });
export type OrderSummary = z.infer<typeof orderSummarySchema>;
