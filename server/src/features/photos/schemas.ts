import { z } from "zod";

export type PhotoPurpose = "profile" | "review";

export const photoStateSchema = z.enum(["uploaded", "attached", "withheld", "discarded"]);
export type PhotoState = z.infer<typeof photoStateSchema>;

export const photoUploadSchema = z.object({
  photo: z
    .instanceof(Buffer, { error: "a file is required" })
    .meta({ override: { type: "string", format: "binary" } }),
});

export const photoUrlSchema = z.string().max(200);

export const uploadedPhotoSchema = z
  .object({ photo_url: z.string() })
  .meta({ id: "UploadedPhoto" });
