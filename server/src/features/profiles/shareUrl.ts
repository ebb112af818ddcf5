import type { Settings } from "../../context.ts";

export const WORKER_PAGE_PREFIX = "/w/";

/** Without `publicUrl` the result stays relative to the API's address, as a photo's URL is. */
export function toPublicUrl({ publicUrl }: Settings, path: string): string {
  return (publicUrl ?? "") + path;
}

export function getShareUrl(settings: Settings, workerId: string): string {
  return toPublicUrl(settings, WORKER_PAGE_PREFIX + workerId);
}
