import { ImageManipulator } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import { camera, deleteCapturedPhotos } from "./camera";

const CAMERA_URI = "cache/ImagePicker/original.jpg";
const mockFiles = new Map<string, { size?: number; lastModified?: number }>();

jest.mock("expo-image-picker", () => ({
  CameraType: { front: "front", back: "back" },
  launchCameraAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock("expo-file-system", () => {
  function createEntry(...segments: string[]) {
    const uri = segments.join("/");
    return {
      ...mockFiles.get(uri),
      exists: mockFiles.has(uri),
      delete: () => mockFiles.delete(uri),
    };
  }
  return { Paths: { cache: "cache" }, File: jest.fn(createEntry), Directory: jest.fn(createEntry) };
});

/** The saved file has `fullQualityBytes` multiplied by the JPEG quality. */
function stubPhoto({ width = 4000, height = 3000, fullQualityBytes = 1_000_000 } = {}) {
  const image = {
    width,
    height,
    release: jest.fn(),
    async saveAsync({ compress }: { compress: number }) {
      const uri = `saved-${compress}.jpg`;
      mockFiles.set(uri, { size: fullQualityBytes * compress });
      return { uri };
    },
  };
  const context = { resize: jest.fn(), release: jest.fn(), renderAsync: async () => image };
  mockFiles.set(CAMERA_URI, { lastModified: Date.now() - 30_000 });
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context);
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ assets: [{ uri: CAMERA_URI }] });
  return { context, image };
}

beforeEach(() => mockFiles.clear());

it.each([
  ["portrait", "front"],
  ["job", "back"],
])("takes a %s photo with the %s camera", async (subject, cameraType) => {
  stubPhoto();
  await camera.takePhoto(subject);
  expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: "images", cameraType });
});

it("resolves to null when the user cancels", async () => {
  jest.mocked(ImagePicker.launchCameraAsync).mockResolvedValue({ canceled: true, assets: null });
  expect(await camera.takePhoto("job")).toBeNull();
});

it.each([
  [4000, 3000, { width: 1600 }],
  [3000, 4000, { height: 1600 }],
])("limits the longer side of a %d × %d photo", async (width, height, size) => {
  const { context } = stubPhoto({ width, height });
  await camera.takePhoto("job");
  expect(context.resize).toHaveBeenCalledWith(size);
});

it("does not enlarge a small photo", async () => {
  const { context } = stubPhoto({ width: 1600, height: 900 });
  await camera.takePhoto("job");
  expect(context.resize).not.toHaveBeenCalled();
});

it("lowers the quality until the file fits in 1 MB", async () => {
  stubPhoto({ fullQualityBytes: 3_000_000 });
  expect(await camera.takePhoto("job")).toBe("saved-0.3.jpg");
});

it("rejects a photo that fits at no quality", async () => {
  stubPhoto({ fullQualityBytes: 20_000_000 });
  await expect(camera.takePhoto("job")).rejects.toThrow("exceeds 1000000 bytes");
});

it("releases the decoded images", async () => {
  const { context, image } = stubPhoto();
  await camera.takePhoto("job");
  expect(context.release).toHaveBeenCalledTimes(1);
  expect(image.release).toHaveBeenCalledTimes(2);
});

it("deletes the camera's original file", async () => {
  stubPhoto();
  await camera.takePhoto("job");
  expect(mockFiles.has(CAMERA_URI)).toBe(false);
});

it("recovers a pending photo with its age", async () => {
  stubPhoto();
  jest
    .mocked(ImagePicker.getPendingResultAsync)
    .mockResolvedValue({ assets: [{ uri: CAMERA_URI }] });
  expect(await camera.recoverPhoto()).toEqual({ uri: "saved-0.7.jpg", ageMs: 30_000 });
});

it.each([null, { code: "ERR", message: "Failed" }])("recovers nothing from %j", async (result) => {
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result);
  expect(await camera.recoverPhoto()).toBeNull();
});

it("deletes only the photo directories", async () => {
  mockFiles.set("cache/ImageManipulator", {}).set("cache/fonts", {});
  await deleteCapturedPhotos();
  expect([...mockFiles.keys()]).toEqual(["cache/fonts"]);
});
