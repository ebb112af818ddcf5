import * as SecureStore from "expo-secure-store";
import type { TokenStorage } from "@/device/types";

function createTokenStorage(key: string): TokenStorage {
  return {
    // After a restore from backup, Android cannot decrypt the entry and throws.
    readToken: () => SecureStore.getItemAsync(key).catch(() => null),
    writeToken: (token) =>
      SecureStore.setItemAsync(key, token, {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    deleteToken: () => SecureStore.deleteItemAsync(key),
  };
}

export const tokenStorage = createTokenStorage("session-token");
export const signedOutTokenStorage = createTokenStorage("signed-out-tokens");
