import { z } from "zod";
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
  type ZodOpenApiResponseObject,
} from "zod-openapi";
import { ERROR_STATUSES } from "../domain/errors.ts";
import {
  connectionEventNameSchema,
  latestNoticePayloadSchema,
  noticeEventNameSchema,
  orderEventNameSchema,
  orderEventPayloadSchema,
} from "../realtime/events.ts";
import { getSuccessStatus, type Route } from "./defineRoute.ts";

const errorSchema = z
  .object({
    error: z.object({
      code: z.enum(Object.keys(ERROR_STATUSES)).meta({ id: "ErrorCode" }),
      message: z.string(),
      field: z
        .string()
        .optional()
        .meta({ description: "For `objectionable_text`: the refused field" }),
      attempts_left: z.int().optional(),
      retry_after_seconds: z.int().optional(),
    }),
  })
  .meta({ id: "ErrorResponse" });

const socketMessageSchema = z.tuple([orderEventNameSchema, orderEventPayloadSchema]);
const connectionMessageSchema = z.tuple([connectionEventNameSchema, latestNoticePayloadSchema]);

function describeSuccess({ response }: Route): ZodOpenApiResponseObject {
  if (response === "empty" || response === "page") return { description: "Success" };
  if (response === "file") return { description: "Success", content: { "image/*": {} } };
  return { description: "Success", content: { "application/json": { schema: response } } };
}

function describeOperation(route: Route): ZodOpenApiOperationObject {
  const mediaType = route.isPhotoUpload ? "multipart/form-data" : "application/json";
  return {
    operationId: route.operationId,
    summary: route.summary,
    tags: route.tags,
    security: route.access === "public" ? [] : [{ session: [] }],
    "x-access": route.access,
    requestParams: { path: route.params ?? z.object(), query: route.query ?? z.object() },
    requestBody: route.body && { required: true, content: { [mediaType]: { schema: route.body } } },
    responses: {
      [getSuccessStatus(route)]: describeSuccess(route),
      default: { description: "Failure", content: { "application/json": { schema: errorSchema } } },
    },
  };
}

/** Pages and well-known files are read by browsers and operating systems, not by the app. */
function isApiRoute({ response, path }: Route): boolean {
  return response !== "page" && !path.startsWith("/.well-known/");
}

export function createOpenApiDocument(routes: Route[]): ReturnType<typeof createDocument> {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes.filter(isApiRoute)) {
    const path = route.path.replace(/:(\w+)/g, "{$1}");
    paths[path] = { ...paths[path], [route.method]: describeOperation(route) };
  }
  return createDocument({
    openapi: "3.1.0",
    info: { title: "Yaqin Usta API", version: "1.0.0" },
    components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    paths,
    webhooks: {
      connectionEvent: {
        post: {
          summary: "A Socket.IO event, sent to a new socket whose user has an unseen notice",
          requestBody: { content: { "application/json": { schema: connectionMessageSchema } } },
          responses: {},
        },
      },
      noticeEvent: {
        post: {
          summary: "A Socket.IO event, sent to a user who has a notice without an order event",
          requestBody: { content: { "application/json": { schema: noticeEventNameSchema } } },
          responses: {},
        },
      },
      orderEvent: {
        post: {
          summary: "A Socket.IO event, sent to the order's client and worker",
          requestBody: { content: { "application/json": { schema: socketMessageSchema } } },
          responses: {},
        },
      },
    },
  });
}
