import path from "node:path";
import { z } from "zod";
import { DAY_MS, SECOND_MS } from "../../domain/time.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { readPhotoFile, readResizedPhoto } from "./downloadService.ts";
import { photoSizeSchema } from "./schemas.ts";

// Shared caches keep nothing and phones keep a copy for a day, so a removed photo expires everywhere.
const CACHE_CONTROL = `private, max-age=${DAY_MS / SECOND_MS}`;

export const photoRoutes = [
  defineRoute({
    method: "get",
    path: "/photos/:file_name",
    operationId: "getPhoto",
    summary: "A photo or thumbnail, by its unguessable name, or a WebP crop of it in `size`",
    tags: [],
    access: "public",
    params: z.object({ file_name: z.string() }),
    query: z.object({ size: photoSizeSchema.optional() }),
    response: "file",
    handle: async ({ params, query: { size } }, context) => ({
      content: await (size
        ? readResizedPhoto(context, params.file_name, size)
        : readPhotoFile(context, params.file_name)),
      contentType: size ? ".webp" : path.extname(params.file_name),
      cacheControl: CACHE_CONTROL,
    }),
  }),
];
