import { setImmediate } from "node:timers/promises";

/**
 * Combines the lookups of one event loop iteration into one call of `loadValues`. Nothing is
 * cached: that call starts after every lookup that it answers.
 */
export function createBatchLoader<Key, Value>(
  loadValues: (keys: Key[]) => Promise<Map<Key, Value>>,
): (key: Key) => Promise<Value | undefined> {
  let pendingKeys: Key[] = [];
  let pendingValues: Promise<Map<Key, Value>> | null = null;

  async function loadPendingKeys(): Promise<Map<Key, Value>> {
    await setImmediate();
    const keys = pendingKeys;
    pendingKeys = [];
    pendingValues = null;
    return loadValues(keys);
  }

  return async (key) => {
    pendingKeys.push(key);
    pendingValues ??= loadPendingKeys();
    return (await pendingValues).get(key);
  };
}
