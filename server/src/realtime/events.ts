import { z } from "zod";

// These schemas are part of the OpenAPI document, from which the app generates its own types.

export const orderEventNameSchema = z
  .enum([
    "order:requested",
    "order:accepted",
    "order:declined",
    "order:completed",
    "order:cancelled",
    "order:reviewed",
  ])
  .meta({ id: "OrderEventName" });
export type OrderEventName = z.infer<typeof orderEventNameSchema>;

export const orderEventPayloadSchema = z
  .object({ order_id: z.string(), client_id: z.string(), worker_id: z.string() })
  .meta({ id: "OrderEventPayload" });
export type OrderEventPayload = z.infer<typeof orderEventPayloadSchema>;

/** It has no payload: the app reads the notice from GET /notices. */
export const noticeEventNameSchema = z
  .enum({ created: "notice:created" })
  .meta({ id: "NoticeEventName" });

export const connectionEventNameSchema = z
  .enum({ latestNotice: "notice:latest" })
  .meta({ id: "ConnectionEventName" });

export const latestNoticePayloadSchema = z
  .object({ age_ms: z.int() })
  .meta({ id: "LatestNoticePayload" });
export type LatestNoticePayload = z.infer<typeof latestNoticePayloadSchema>;
