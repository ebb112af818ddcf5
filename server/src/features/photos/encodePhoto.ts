import sharp from "sharp";
import { ApiError } from "../../domain/errors.ts";

const MAX_PHOTO_DIMENSION_PX = 1600;
const THUMBNAIL_SIZE: ImageSize = { width: 240, height: 240, maxBytes: 15_000 };
const WEBP_QUALITIES = [72, 55, 40, 25, 12, 1];

// Some cameras write valid pixels with a header that makes the decoder warn (lovell/sharp#1578).
const DECODER_OPTIONS = { failOn: "error" } as const;

// Uploads reach only the decoders of camera formats. The cache would keep decoded uploads in memory.
sharp.block({ operation: ["VipsForeignLoad"] });
sharp.unblock({
  operation: ["VipsForeignLoadJpegBuffer", "VipsForeignLoadPngBuffer", "VipsForeignLoadWebpBuffer"],
});
sharp.cache(false);

export interface ImageSize {
  width: number;
  height: number;
  maxBytes: number;
}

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
    const image = sharp(upload, DECODER_OPTIONS).autoOrient().flatten({ background: "white" });
    const [photo, thumbnail] = await Promise.all([
      image.clone().jpeg({ quality: 80 }).toBuffer(),
      encodeWebp(image, THUMBNAIL_SIZE),
    ]);
    return { photo, thumbnail };
  } catch {
    throw new ApiError("photo_corrupted", "photo is truncated or corrupted");
  }
}

/** Reads the header only, so an image with huge dimensions is refused before it is decoded. */
async function readDimensions(upload: Buffer): Promise<{ width: number; height: number }> {
  try {
    return await sharp(upload, { ...DECODER_OPTIONS, limitInputPixels: false }).metadata();
  } catch (error) {
    if (error instanceof Error && error.message.includes("corrupt header")) {
      throw new ApiError("photo_corrupted", "photo is truncated or corrupted");
    }
    throw new ApiError("photo_not_an_image", "photo must be a JPEG, PNG or WebP image");
  }
}

/** Crops `image` to `size`, at the highest quality that stays within `size.maxBytes`. */
async function encodeWebp(image: ReturnType<typeof sharp>, size: ImageSize): Promise<Buffer> {
  const cropped = image.clone().resize(size.width, size.height).raw();
  const { data: pixels, info: raw } = await cropped.toBuffer({ resolveWithObject: true });

  let content: Buffer = Buffer.alloc(0);
  for (const quality of WEBP_QUALITIES) {
    content = await sharp(pixels, { raw }).webp({ quality }).toBuffer();
    if (content.length < size.maxBytes) break;
  }
  return content;
}

export function resizePhoto(storedFile: Buffer, size: ImageSize): Promise<Buffer> {
  return encodeWebp(sharp(storedFile), size);
}
