import sharp from "sharp";
import { ApiError } from "../../domain/errors.ts";

const MAX_PHOTO_DIMENSION_PX = 1600;
const THUMBNAIL_SIZE_PX = 240;
const MAX_THUMBNAIL_BYTES = 15_000;
const THUMBNAIL_QUALITIES = [72, 45, 20, 1];

// Uploads reach only the decoders of camera formats. The cache would keep decoded uploads in memory.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"],
});
sharp.cache(false);

export interface EncodedPhoto {
  photo: Buffer;
  thumbnail: Buffer;
}

/** Decodes an upload and encodes it again, upright and without EXIF or other metadata. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  const { width, height } = await readDimensions(upload);
  if (Math.max(width, height) > MAX_PHOTO_DIMENSION_PX) {
    throw new ApiError(
      "photo_dimensions_exceeded",
      `photo is ${width}x${height} px; the limit is ${MAX_PHOTO_DIMENSION_PX} px`,
    );
  }

  try {
    const image = sharp(upload).autoOrient().flatten({ background: "white" });
    const [photo, thumbnail] = await Promise.all([
      image.clone().jpeg({ quality: 80 }).toBuffer(),
      encodeThumbnail(image),
    ]);
    return { photo, thumbnail };
  } catch {
    throw new ApiError("photo_corrupted", "photo is truncated or corrupted");
  }
}

/** Reads the header only, so an image with huge dimensions is refused before it is decoded. */
async function readDimensions(upload: Buffer): Promise<{ width: number; height: number }> {
  try {
    return await sharp(upload, { limitInputPixels: false }).metadata();
  } catch (error) {
    if (error instanceof Error && error.message.includes("corrupt header")) {
      throw new ApiError("photo_corrupted", "photo is truncated or corrupted");
    }
    throw new ApiError("photo_not_an_image", "photo must be a JPEG, PNG or WebP image");
  }
}

async function encodeThumbnail(image: ReturnType<typeof sharp>): Promise<Buffer> {
  let thumbnail: Buffer = Buffer.alloc(0);
  for (const quality of THUMBNAIL_QUALITIES) {
    thumbnail = await image
      .clone()
      .resize(THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX)
      .webp({ quality })
      .toBuffer();
    if (thumbnail.length < MAX_THUMBNAIL_BYTES) break;
  }
  return thumbnail;
}
