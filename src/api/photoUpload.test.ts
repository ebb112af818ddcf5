import { createFakeDevice } from "@/test-utils/createFakeDevice";
import { sendPhoto } from "./photoUpload";

it("does not blame the connection for a proxy's 502 page", async () => {
  const device = createFakeDevice();
  device.uploadPhoto.mockResolvedValue({ status: 502, body: "<html>Bad Gateway</html>" });
  const context = {
    device,
    getToken: () => "test-token",
    getLanguage: () => "en",
    onServerTime: jest.fn(),
    onUnauthenticated: jest.fn(),
  };
  const result = await sendPhoto(context, {
    path: "/reviews/photo",
    fileUri: "file:///photo.jpg",
    onProgress: jest.fn(),
  });
  expect(result.failure?.code).toBe("internal_error");
});
