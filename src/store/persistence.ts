import type { StoreEnhancer } from "@reduxjs/toolkit";
import { rememberEnhancer } from "redux-remember";
import type { KeyValueStorage } from "@/device/types";
import type { AppThunk } from "./rootReducer";
import { parseSlice, serializeSlice, STORED_KEYS, type StoredKey } from "./storedState";

const STORAGE_PREFIX = "state:";
const PERSIST_THROTTLE_MS = 250;

export function createPersistenceEnhancer(storage: KeyValueStorage): StoreEnhancer {
  return rememberEnhancer(storage, STORED_KEYS, {
    prefix: STORAGE_PREFIX,
    persistThrottle: PERSIST_THROTTLE_MS,
    serialize: serializeSlice,
    unserialize: parseSlice,
  });
}

/**
 * Writes slices without the usual delay. redux-remember does not see this write, so a later change
 * that restores a slice's earlier value must be flushed too.
 */
export function flushPersistedSlices(...keys: StoredKey[]): AppThunk {
  return async (_dispatch, getState, { device }) => {
    await Promise.allSettled(
      keys.map((key) =>
        device.storage.setItem(STORAGE_PREFIX + key, serializeSlice(getState()[key], key)),
      ),
    );
  };
}
