import { z } from "zod";
import { captureSchema } from "./captureSlice";
import { orderAddressSchema } from "./lastAddressSlice";
import { preferencesSchema } from "./preferencesSlice";
import { recentCallsSchema } from "./recentCallsSlice";
import { reviewDraftsSchema } from "./reviewDraftsSlice";
import type { RootState } from "./rootReducer";
import { searchStateSchema } from "./searchSlice";
import { serverClockSchema } from "./serverClockSlice";
import { sharedLinkSchema } from "./sharedLinkSlice";
import { selectStoredCache, storedCacheSchema } from "./storedCache";
import { verificationSchema } from "./verificationSlice";
import { workerDraftSchema } from "./workerDraftSlice";
import { workPhotoSchema } from "./workPhotoSlice";

const STATE_VERSION = 2;

/** Each schema also reads its slice as every earlier version stored it. */
const SLICE_SCHEMAS = {
  api: storedCacheSchema,
  preferences: preferencesSchema,
  search: searchStateSchema,
  recentCalls: recentCallsSchema,
  lastAddress: orderAddressSchema,
  reviewDrafts: reviewDraftsSchema,
  workerDraft: workerDraftSchema,
  workPhoto: workPhotoSchema,
  capture: captureSchema,
  sharedLink: sharedLinkSchema,
  serverClock: serverClockSchema,
  verification: verificationSchema,
} satisfies Partial<Record<keyof RootState, z.ZodType>>;

export type StoredKey = keyof typeof SLICE_SCHEMAS;
export const STORED_KEYS = Object.keys(SLICE_SCHEMAS) as StoredKey[];

/** Version 1 stored the bare slice. */
const storedValueSchema = z.union([
  z.object({ version: z.int(), state: z.unknown() }),
  z.unknown().transform((state) => ({ version: 1, state })),
]);

export function serializeSlice(state: unknown, key: string): string {
  return JSON.stringify({
    version: STATE_VERSION,
    state: key === "api" ? selectStoredCache(state as RootState["api"]) : state,
  });
}

/** Undefined when `text` is unreadable or from a later version, which resets only this slice. */
export function parseSlice(text: string, key: string): unknown {
  try {
    const { version, state } = storedValueSchema.parse(JSON.parse(text));
    return version <= STATE_VERSION ? SLICE_SCHEMAS[key as StoredKey].parse(state) : undefined;
  } catch {
    return undefined;
  }
}
