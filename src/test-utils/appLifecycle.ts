import { screen } from "@testing-library/react-native";
import { createFakeDevice, type FakeDevice } from "./createFakeDevice";
import { advanceTime } from "./renderApp";
import { neverReply } from "./stubApi";

/** Longer than the store's throttle on writes. */
const PERSIST_DELAY_MS = 1000;

/** Unmounts the app once its state is stored. Pass the same device to `renderApp` to restart it. */
export async function closeApp() {
  await advanceTime(PERSIST_DELAY_MS);
  screen.unmount();
}

/** The stored value of a slice, once pending writes have finished. */
export async function readStoredSlice(device: FakeDevice, sliceName: string) {
  await advanceTime(PERSIST_DELAY_MS);
  return JSON.parse(device.storedValues.get(`state:${sliceName}`)!).state;
}

/**
 * Kills the app as soon as `openCamera` has opened the camera. Returns a device with what was
 * stored at that moment, whose camera recovers the photo.
 */
export async function killAppBehindCamera(device: FakeDevice, openCamera: () => Promise<void>) {
  const restartedDevice = createFakeDevice();
  restartedDevice.camera.recoverPhoto.mockResolvedValue({
    uri: "file:///recovered.jpg",
    ageMs: 20_000,
  });
  device.camera.takePhoto.mockImplementation(() => {
    device.storedValues.forEach((value, key) => restartedDevice.storedValues.set(key, value));
    return neverReply();
  });
  await openCamera();
  screen.unmount();
  return restartedDevice;
}
