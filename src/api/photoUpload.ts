import { parseErrorBody, type ApiFailure } from "./failures";
import type { UploadedPhoto } from "./generated/endpoints";
import { getRequestHeaders, type RequestContext } from "./requestContext";

/** A slow upload may take any time; one that stops making progress fails. */
const STALL_TIMEOUT_MS = 30_000;

export interface PhotoUpload {
  path: "/account/worker-profile/photo" | "/account/work-photos" | "/reviews/photo";
  fileUri: string;
  fields?: Record<string, string>;
  onProgress(fraction: number): void;
}

export type PhotoUploadResult =
  { photoUrl: string; failure?: never } | { photoUrl?: never; failure: ApiFailure };

/** Whether the server rejected the photo itself, so that only a new photo can succeed. */
export function isPhotoRefused({ code }: ApiFailure): boolean {
  return code.startsWith("photo_") && code !== "photo_storage_unavailable";
}

function parseResponse({ status, body }: { status: number; body: string }): PhotoUploadResult {
  try {
    const json: unknown = JSON.parse(body);
    return status < 300
      ? { photoUrl: (json as UploadedPhoto).photo_url }
      : { failure: parseErrorBody(json) };
  } catch {
    // A proxy's own error page, such as a 502: the connection works.
    return { failure: { code: "internal_error" } };
  }
}

/** Bypasses RTK Query, because `fetch` reports no upload progress. */
export async function sendPhoto(
  context: RequestContext,
  { path, fileUri, fields = {}, onProgress }: PhotoUpload,
): Promise<PhotoUploadResult> {
  const token = context.getToken();
  const controller = new AbortController();
  const startStallTimer = () => setTimeout(() => controller.abort(), STALL_TIMEOUT_MS);
  let stallTimer = startStallTimer();

  try {
    const response = await context.device.uploadPhoto({
      url: context.device.apiUrl + path,
      fileUri,
      fields,
      headers: getRequestHeaders(context, token),
      signal: controller.signal,
      onProgress(fraction) {
        clearTimeout(stallTimer);
        stallTimer = startStallTimer();
        onProgress(fraction);
      },
    });
    if (response.status === 401 && token) context.onUnauthenticated(token);

    return parseResponse(response);
  } catch {
    return { failure: { code: controller.signal.aborted ? "timeout" : "network" } };
  } finally {
    clearTimeout(stallTimer);
  }
}
