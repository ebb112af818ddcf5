import { z } from "zod";

export type PhotoPurpose = "profile" | "review" | "work";

export const photoStateSchema = z.enum(["uploaded", "attached", "withheld", "discarded"]);
export type PhotoState = z.infer<typeof photoStateSchema>;

export const photoUploadSchema = z.object({
  photo: z
    .instanceof(Buffer, { error: "a file is required" })
    .meta({ override: { type: "string", format: "binary" } }),
});

export const livePhotoUploadSchema = photoUploadSchema
  .extend({ captured_at: z.iso.datetime({ offset: true }) })
  .meta({ id: "LivePhotoUpload" });

export const photoSizeSchema = z
  .enum(["avatar", "card", "tile", "cover"])
  .meta({ id: "PhotoSize" });
export type PhotoSize = z.infer<typeof photoSizeSchema>;

export const photoUrlSchema = z.string().max(200);

export const uploadedPhotoSchema = z
  .object({ photo_url: z.string() })
  .meta({ id: "UploadedPhoto" });
