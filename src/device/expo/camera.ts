import { Directory, File, Paths } from "expo-file-system";
import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import type { CameraService } from "@/device/types";
import { createPermissionService } from "./permissions";

const MAX_DIMENSION_PX = 1600;
const MAX_PHOTO_BYTES = 1_000_000;
const JPEG_QUALITIES = [0.7, 0.5, 0.3, 0.1];
const PHOTO_CACHE_DIRECTORIES = ["ImagePicker", "ImageManipulator"];

async function saveWithinSizeLimit(image: ImageRef): Promise<string> {
  for (const quality of JPEG_QUALITIES) {
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    if (new File(saved.uri).size <= MAX_PHOTO_BYTES) return saved.uri;
  }
  throw new Error(`Photo exceeds ${MAX_PHOTO_BYTES} bytes at the lowest JPEG quality`);
}

/** Replaces the camera's file at `uri` with a smaller copy that has no EXIF data. */
async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let original: ImageRef | undefined;
  let resized: ImageRef | undefined;
  try {
    // The decoded size is upright, whereas the picker's can precede the EXIF rotation.
    original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > MAX_DIMENSION_PX) {
      context.resize(width >= height ? { width: MAX_DIMENSION_PX } : { height: MAX_DIMENSION_PX });
      resized = await context.renderAsync();
    }
    return await saveWithinSizeLimit(resized ?? original);
  } finally {
    // A decoded 12 MP photo holds 48 MB of native memory until it is released.
    for (const sharedObject of [context, original, resized]) sharedObject?.release();
    const cameraFile = new File(uri);
    if (cameraFile.exists) cameraFile.delete();
  }
}

export const camera: CameraService = {
  ...createPermissionService(
    ImagePicker.getCameraPermissionsAsync,
    ImagePicker.requestCameraPermissionsAsync,
  ),
  async takePhoto(subject) {
    const result = await ImagePicker.launchCameraAsync({
      mediaTypes: "images",
      cameraType:
        subject === "portrait" ? ImagePicker.CameraType.front : ImagePicker.CameraType.back,
    });
    const asset = result.assets?.[0];
    return asset ? compressPhoto(asset.uri) : null;
  },
  async recoverPhoto() {
    const result = await ImagePicker.getPendingResultAsync();
    const asset = result && "assets" in result ? result.assets?.[0] : undefined;
    if (!asset) return null;
    const ageMs = Date.now() - (new File(asset.uri).lastModified ?? 0);
    return { uri: await compressPhoto(asset.uri), ageMs };
  },
};

export async function deleteCapturedPhotos(): Promise<void> {
  for (const name of PHOTO_CACHE_DIRECTORIES) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
