import { z } from "zod";
import { timestampSchema } from "../../domain/schemas.ts";
import { shopTypeSchema } from "../../domain/shopType.ts";
import { tradeSchema } from "../../domain/trade.ts";
import { weeklyHoursSchema } from "../hours/schemas.ts";
import { orderSchema } from "../orders/schemas.ts";
import { reviewSchema, userNameSchema } from "../reviews/schemas.ts";
import { profileStatusSchema } from "../workers/schemas.ts";

const previewFields = {
  id: z.string(),
  is_visible: z.boolean().meta({ description: "False while other users cannot see the target" }),
};

export const workerPreviewSchema = z
  .object({
    type: z.literal("worker"),
    ...previewFields,
    display_name: z.string(),
    photo_url: z.string().nullable(),
    work_photo_urls: z.array(z.string()),
    trades: z.array(tradeSchema),
    description: z.string(),
    rating_avg: z.number().nullable(),
    rating_count: z.int(),
    profile_status: profileStatusSchema,
  })
  .meta({ id: "WorkerPreview" });

export const shopPreviewSchema = z
  .object({
    type: z.literal("shop"),
    ...previewFields,
    name: z.string(),
    shop_type: shopTypeSchema,
    address: z.string().nullable(),
    phone: z.string().nullable(),
    hours: weeklyHoursSchema.nullable(),
  })
  .meta({ id: "ShopPreview" });

const reviewPreviewSchema = reviewSchema
  .pick({
    trade: true,
    stars: true,
    comment: true,
    photo_url: true,
    thumbnail_url: true,
    created_at: true,
    author: true,
    reply: true,
  })
  .extend({
    type: z.literal("review"),
    ...previewFields,
    worker: userNameSchema,
    is_worker_active: z.boolean(),
    is_reply_removed: z.boolean(),
  })
  .meta({ id: "ReviewPreview" });
export type ReviewPreview = z.infer<typeof reviewPreviewSchema>;

const standingFields = {
  profile_status: profileStatusSchema.nullable().meta({ description: "Null without a profile" }),
  is_account_suspended: z.boolean(),
};

/** It has neither the address nor a phone number. `profile_status` is the worker's. */
export const orderPreviewSchema = orderSchema
  .pick({
    trade: true,
    note: true,
    state: true,
    created_at: true,
    updated_at: true,
    accepted_at: true,
    completed_at: true,
    cancelled_by: true,
    cancellation_reason: true,
  })
  .extend({
    type: z.literal("order"),
    ...previewFields,
    ...standingFields,
    client: userNameSchema,
    worker: userNameSchema,
  })
  .meta({ id: "OrderPreview" });

export const userPreviewSchema = z
  .object({
    type: z.literal("user"),
    ...previewFields,
    ...standingFields,
    display_name: z.string().nullable().meta({ description: "Null until the user enters one" }),
    photo_url: z.string().nullable(),
    created_at: timestampSchema,
  })
  .meta({ id: "UserPreview" });

/** The standing is that of the latest account with the same phone number. */
export const deletedAccountPreviewSchema = z
  .object({
    type: z.literal("deleted_account"),
    ...previewFields,
    ...standingFields,
    deleted_at: timestampSchema,
    successor_id: z
      .string()
      .nullable()
      .meta({ description: "The account that has the phone number now" }),
  })
  .meta({ id: "DeletedAccountPreview" });

export const previewSchema = z
  .union([
    workerPreviewSchema,
    shopPreviewSchema,
    reviewPreviewSchema,
    orderPreviewSchema,
    userPreviewSchema,
    deletedAccountPreviewSchema,
  ])
  .meta({ id: "TargetPreview" });
export type Preview = z.infer<typeof previewSchema>;

/** A target of a report or of a decision. */
export interface PreviewTarget {
  target_type: Preview["type"];
  target_id: string;
}

export const snapshotSchema = z
  .object({
    name: z.string().nullable(),
    text: z.string().nullable(),
    photo_url: z.string().nullable(),
    thumbnail_url: z.string().nullable(),
    work_photo_url: z
      .string()
      .nullable()
      .meta({ description: "The `photo_url` for `remove_photo`, while the profile shows it" }),
    created_at: timestampSchema,
  })
  .meta({
    id: "ReportSnapshot",
    description: "What a reporter saw. A field is null when it equals the current version.",
  });
export type ReportSnapshot = z.infer<typeof snapshotSchema>;
