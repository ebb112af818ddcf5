const WORKER_LINK_PATTERN = /^(?:yaqinusta:\/\/\/?|https?:\/\/[^/]+\/)w\/([\w-]+)\/?(?:[?#]|$)/i;

/** The worker's id in `https://host/w/<id>` or `yaqinusta://w/<id>`. Null for any other link. */
export function parseWorkerLink(url: string): string | null {
  return WORKER_LINK_PATTERN.exec(url)?.[1]?.toLowerCase() ?? null;
}
