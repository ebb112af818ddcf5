import { hasFailureCode } from "./failures";
import { api } from "./generated/endpoints";

/**
 * RTK Query invalidates tags after a failed mutation too, which drops cached responses that no
 * screen is showing. Without a network they could not be fetched again, so they are kept.
 */
function keepCacheWhenOffline(definition: { invalidatesTags?: unknown }): void {
  const tags = definition.invalidatesTags;
  if (!Array.isArray(tags)) return;
  definition.invalidatesTags = (_result: unknown, error: unknown) =>
    hasFailureCode(error, "network") ? [] : tags;
}

export function applyCachePolicy(): void {
  api.enhanceEndpoints({
    endpoints: Object.fromEntries(
      Object.keys(api.endpoints).map((name) => [name, keepCacheWhenOffline]),
    ),
  });
}
