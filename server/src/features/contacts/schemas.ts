import { z } from "zod";
import { idSchema } from "../../domain/schemas.ts";
import { tradeSchema } from "../../domain/trade.ts";
import { orderSchema } from "../orders/schemas.ts";

export const MAX_CONTACTS = 20;

export const contactOrderSchema = orderSchema
  .pick({ id: true, state: true, trade: true, note: true, created_at: true, updated_at: true })
  .meta({ id: "ContactOrder" });

/** A worker, with what the viewer needs to call them or record an order. */
export const contactSchema = z
  .object({
    id: z.string(),
    display_name: z.string(),
    photo_url: z.string().nullable(),
    phone: z.string().nullable().meta({ description: "Null when it is private to the viewer" }),
    trades: z.array(tradeSchema),
    rating_avg: z.number().nullable(),
    rating_count: z.int(),
    is_taking_orders: z.boolean(),
    latest_order: contactOrderSchema
      .nullable()
      .meta({ description: "The viewer's newest open order with them, or else the newest one" }),
  })
  .meta({ id: "Contact" });
export type Contact = z.infer<typeof contactSchema>;

export const contactListSchema = z
  .object({ items: z.array(contactSchema) })
  .meta({ id: "ContactList" });

export const contactQuerySchema = z.object({
  worker_ids: z
    .string()
    .transform((text) => text.split(","))
    .pipe(z.array(idSchema).max(MAX_CONTACTS))
    .meta({ description: `Up to ${MAX_CONTACTS} ids, separated by commas` }),
});
