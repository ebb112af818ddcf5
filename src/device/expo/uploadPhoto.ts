import { File, UploadType } from "expo-file-system";
import type { DeviceServices } from "@/device/types";

export const uploadPhoto: DeviceServices["uploadPhoto"] = (request) =>
  new File(request.fileUri).upload(request.url, {
    uploadType: UploadType.MULTIPART,
    sessionType: "foreground",
    fieldName: "photo",
    mimeType: "image/jpeg",
    headers: request.headers,
    parameters: request.fields,
    signal: request.signal,
    onProgress: ({ bytesSent, totalBytes }) =>
      request.onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
  });
