import { z } from "zod";
import {
  idSchema,
  optionalCoordinatesQuerySchema,
  toOptionalCoordinates,
} from "../../domain/schemas.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { livePhotoUploadSchema, uploadedPhotoSchema } from "../photos/schemas.ts";
import { savedWorkerSchema } from "../savedWorkers/schemas.ts";
import { lookUpWorker } from "./lookupService.ts";
import {
  MAX_WORK_PHOTO_COUNT,
  workerDetailsSchema,
  workerLookupSchema,
  workPhotoListSchema,
} from "./schemas.ts";
import { getWorkerDetails } from "./service.ts";
import { addWorkPhoto, deleteWorkPhoto, listWorkPhotos } from "./workPhotoService.ts";

export const profileRoutes = [
  defineRoute({
    method: "get",
    path: "/workers/:id",
    operationId: "getWorker",
    summary: "A worker's public profile",
    tags: ["Workers", "SavedWorkers"],
    access: "user",
    rateLimit: "searches",
    params: z.object({ id: idSchema }),
    query: optionalCoordinatesQuerySchema,
    response: workerDetailsSchema,
    handle: ({ params, query, session, language }, context) =>
      getWorkerDetails(context, {
        workerId: params.id,
        viewerId: session.userId,
        centre: toOptionalCoordinates(query),
        language,
      }),
  }),
  defineRoute({
    method: "post",
    path: "/workers/lookup",
    operationId: "lookUpWorker",
    summary: "The worker who shows a phone number; 404 for a private or unknown one",
    tags: [],
    access: "user",
    rateLimit: "phoneLookups",
    query: optionalCoordinatesQuerySchema,
    body: workerLookupSchema,
    response: savedWorkerSchema,
    handle: ({ query, body, session }, context) =>
      lookUpWorker(context, {
        phone: body.phone,
        viewerId: session.userId,
        centre: toOptionalCoordinates(query),
      }),
  }),
  defineRoute({
    method: "get",
    path: "/account/work-photos",
    operationId: "listWorkPhotos",
    summary: "The signed-in worker's photos of their own work",
    tags: ["WorkPhotos"],
    access: "user",
    response: workPhotoListSchema,
    handle: async ({ session }, { pool }) => ({
      items: await listWorkPhotos(pool, session.userId),
      max_count: MAX_WORK_PHOTO_COUNT,
    }),
  }),
  defineRoute({
    method: "post",
    path: "/account/work-photos",
    operationId: "addWorkPhoto",
    summary: "Adds a photo captured in the last 10 minutes to the worker's profile",
    tags: ["WorkPhotos", "Workers", "OwnWorkerProfile"],
    access: "user",
    rateLimit: "uploads",
    body: livePhotoUploadSchema,
    isPhotoUpload: true,
    response: uploadedPhotoSchema,
    status: 201,
    handle: ({ session, body }, context) =>
      addWorkPhoto(context, session.userId, {
        photo: body.photo,
        capturedAt: new Date(body.captured_at),
      }),
  }),
  defineRoute({
    method: "delete",
    path: "/account/work-photos/:id",
    operationId: "deleteWorkPhoto",
    summary: "Deletes one of the worker's own photos; a repeat changes nothing",
    tags: ["WorkPhotos", "Workers", "OwnWorkerProfile"],
    access: "user",
    params: z.object({ id: z.string().max(64) }),
    response: "empty",
    handle: ({ session, params }, context) => deleteWorkPhoto(context, session.userId, params.id),
  }),
];
