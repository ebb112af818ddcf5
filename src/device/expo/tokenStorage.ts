import * as SecureStore from "expo-secure-store";
import type { DeviceServices } from "@/device/types";

const TOKEN_KEY = "session-token";

export const tokenStorage: DeviceServices["tokenStorage"] = {
  // After a restore from backup, Android cannot decrypt the entry and throws.
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY).catch(() => null),
  writeToken: (token) =>
    SecureStore.setItemAsync(TOKEN_KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
