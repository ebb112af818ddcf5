import * as SecureStore from "expo-secure-store";
import { tokenStorage } from "./tokenStorage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "thisDeviceOnly",
  getItemAsync: jest.fn(async () => null),
  setItemAsync: jest.fn(),
}));

it("reads the key that release 7447781 wrote", async () => {
  await tokenStorage.readToken();
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith("session-token");
});

it("keeps the token out of backups", async () => {
  await tokenStorage.writeToken("secret");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith("session-token", "secret", {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it("reads null when the entry cannot be decrypted", async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error("Could not decrypt"));
  expect(await tokenStorage.readToken()).toBeNull();
});
