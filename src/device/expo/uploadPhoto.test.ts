import { uploadPhoto } from "./uploadPhoto";

const mockUpload = jest.fn();

jest.mock("expo-file-system", () => ({
  UploadType: { MULTIPART: 1 },
  File: jest.fn(() => ({ upload: mockUpload })),
}));

const request = {
  url: "https://api.test/reviews/photo",
  fileUri: "file:///photo.jpg",
  headers: { Authorization: "Bearer token" },
  fields: { captured_at: "2026-01-01T00:00:00Z" },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

it("posts the file as the multipart field photo", async () => {
  await uploadPhoto(request);
  expect(mockUpload).toHaveBeenCalledWith(
    request.url,
    expect.objectContaining({
      uploadType: 1,
      fieldName: "photo",
      headers: request.headers,
      parameters: request.fields,
      signal: request.signal,
    }),
  );
});

it.each([
  [{ bytesSent: 25, totalBytes: 100 }, 0.25],
  [{ bytesSent: 25, totalBytes: -1 }, 0],
])("reports the progress %j as %d", async (progress, fraction) => {
  await uploadPhoto(request);
  mockUpload.mock.lastCall[1].onProgress(progress);
  expect(request.onProgress).toHaveBeenCalledWith(fraction);
});
