import { z } from "zod";
import { idSchema } from "../../domain/schemas.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { livePhotoUploadSchema, uploadedPhotoSchema } from "../photos/schemas.ts";
import { storeLivePhoto } from "../photos/uploadService.ts";
import { computeRating } from "./ratingService.ts";
import {
  ratingSchema,
  replyInputSchema,
  reviewInputSchema,
  reviewPageSchema,
  reviewQuerySchema,
  reviewSchema,
} from "./schemas.ts";
import { createReview, listWorkerReviews, replyToReview } from "./service.ts";

export const reviewRoutes = [
  defineRoute({
    method: "post",
    path: "/reviews/photo",
    operationId: "uploadReviewPhoto",
    summary: "Stores a photo captured in the last 10 minutes, for use as a review's photo_url",
    tags: [],
    access: "user",
    rateLimit: "uploads",
    body: livePhotoUploadSchema,
    isPhotoUpload: true,
    response: uploadedPhotoSchema,
    status: 201,
    handle: ({ session, body }, context) =>
      storeLivePhoto(context, body.photo, {
        ownerId: session.userId,
        purpose: "review",
        capturedAt: new Date(body.captured_at),
      }),
  }),
  defineRoute({
    method: "post",
    path: "/reviews",
    operationId: "createReview",
    summary: "Reviews a completed order, once and within 30 days",
    tags: ["Orders", "Reviews", "Workers", "SavedWorkers"],
    access: "user",
    body: reviewInputSchema,
    response: reviewSchema,
    status: 201,
    handle: ({ session, body }, context) => createReview(context, session.userId, body),
  }),
  defineRoute({
    method: "post",
    path: "/reviews/:id/reply",
    operationId: "replyToReview",
    summary: "Posts the reviewed worker's one public reply",
    tags: ["Reviews"],
    access: "user",
    params: z.object({ id: idSchema }),
    body: replyInputSchema,
    response: reviewSchema,
    status: 201,
    handle: ({ session, params, body }, context) =>
      replyToReview(context, { reviewId: params.id, userId: session.userId, text: body.text }),
  }),
  defineRoute({
    method: "get",
    path: "/workers/:id/reviews",
    operationId: "listWorkerReviews",
    summary: "A worker's reviews, newest first",
    tags: ["Reviews"],
    access: "user",
    params: z.object({ id: idSchema }),
    query: reviewQuerySchema,
    response: reviewPageSchema,
    handle: ({ session, params, query }, context) =>
      listWorkerReviews(context, {
        workerId: params.id,
        viewerId: session.userId,
        page: query.page,
        maxStars: query.max_stars,
      }),
  }),
  defineRoute({
    method: "get",
    path: "/account/rating",
    operationId: "getOwnRating",
    summary: "The signed-in worker's rating and its distribution",
    tags: ["Reviews"],
    access: "user",
    response: ratingSchema,
    handle: ({ session }, { pool }) => computeRating(pool, session.userId),
  }),
];
