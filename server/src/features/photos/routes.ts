import path from "node:path";
import { z } from "zod";
import { DAY_MS, SECOND_MS } from "../../domain/time.ts";
import { defineRoute } from "../../http/defineRoute.ts";
import { readPhotoFile } from "./service.ts";

// Shared caches keep nothing and phones keep a copy for a day, so a removed photo expires everywhere.
const CACHE_CONTROL = `private, max-age=${DAY_MS / SECOND_MS}`;

export const photoRoutes = [
  defineRoute({
    method: "get",
    path: "/photos/:file_name",
    operationId: "getPhoto",
    summary: "A photo or thumbnail, by its unguessable name",
    tags: [],
    access: "public",
    params: z.object({ file_name: z.string() }),
    response: "file",
    handle: async ({ params }, context) => ({
      content: await readPhotoFile(context, params.file_name),
      contentType: path.extname(params.file_name),
      cacheControl: CACHE_CONTROL,
    }),
  }),
];
