import * as SecureStore from "expo-secure-store";
import { tokenStorage } from "./tokenStorage";

jest.mock("expo-secure-store", () => {
  const values = new Map();
  return {
    getItemAsync: jest.fn(async (key) => values.get(key) ?? null),
    setItemAsync: async (key, value) => void values.set(key, value),
    deleteItemAsync: async (key) => void values.delete(key),
  };
});

beforeEach(() => tokenStorage.writeToken("secret"));

it("reads the written token", async () => {
  expect(await tokenStorage.readToken()).toBe("secret");
});

it("reads null after deletion", async () => {
  await tokenStorage.deleteToken();
  expect(await tokenStorage.readToken()).toBeNull();
});

it("reads null when the entry cannot be decrypted", async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error("Could not decrypt"));
  expect(await tokenStorage.readToken()).toBeNull();
});
