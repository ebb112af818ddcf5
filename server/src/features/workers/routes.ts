import { defineRoute } from "../../http/defineRoute.ts";
import { photoUploadSchema, uploadedPhotoSchema } from "../photos/schemas.ts";
import { storePhoto } from "../photos/uploadService.ts";
import { getOwnWorkerProfile, saveWorkerProfile, patchWorkerProfile } from "./ownProfileService.ts";
import {
  ownWorkerProfileSchema,
  workerProfileInputSchema,
  workerProfileUpdateSchema,
} from "./schemas.ts";

export const workerRoutes = [
  defineRoute({
    method: "get",
    path: "/account/worker-profile",
    operationId: "getOwnWorkerProfile",
    summary: "The signed-in user's worker profile",
    tags: ["OwnWorkerProfile"],
    access: "user",
    response: ownWorkerProfileSchema,
    handle: ({ session }, context) => getOwnWorkerProfile(context, session.userId),
  }),
  defineRoute({
    method: "put",
    path: "/account/worker-profile",
    operationId: "saveWorkerProfile",
    summary: "Creates or replaces the signed-in user's worker profile",
    tags: ["OwnWorkerProfile", "Account", "Workers"],
    access: "user",
    rateLimit: "profileUpdates",
    body: workerProfileInputSchema,
    response: ownWorkerProfileSchema,
    handle: ({ session, body }, context) => saveWorkerProfile(context, session.userId, body),
  }),
  defineRoute({
    method: "patch",
    path: "/account/worker-profile",
    operationId: "updateWorkerProfile",
    summary: "Changes the given fields of the signed-in user's worker profile, and keeps the rest",
    tags: ["OwnWorkerProfile", "Workers"],
    access: "user",
    rateLimit: "profileUpdates",
    body: workerProfileUpdateSchema,
    response: ownWorkerProfileSchema,
    handle: ({ session, body }, context) => patchWorkerProfile(context, session.userId, body),
  }),
  defineRoute({
    method: "post",
    path: "/account/worker-profile/photo",
    operationId: "uploadProfilePhoto",
    summary: "Stores a photo for use as the profile's photo_url",
    tags: [],
    access: "user",
    rateLimit: "uploads",
    body: photoUploadSchema,
    isPhotoUpload: true,
    response: uploadedPhotoSchema,
    status: 201,
    handle: ({ session, body }, context) =>
      storePhoto(context, body.photo, {
        ownerId: session.userId,
        purpose: "profile",
        capturedAt: null,
      }),
  }),
];
