import sharp from "sharp";
import { expect, it, vi } from "vitest";
import { createImage, createUser } from "../../../test/factories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { DAY_MS } from "../../domain/time.ts";
import { purgePhotos } from "./purgeService.ts";

const server = setUpTestServer();

async function uploadPhoto(content: Buffer) {
  const user = await createUser(server);
  return user.api.post("/account/worker-profile/photo").attach("photo", content, "photo.jpg");
}

function createNoiseImage() {
  const noise = { type: "gaussian", mean: 128, sigma: 80 } as const;
  return sharp({ create: { width: 240, height: 240, channels: 3, background: "gray", noise } })
    .jpeg({ quality: 100 })
    .toBuffer();
}

it("serves a photo without its EXIF data", async () => {
  const { body } = await uploadPhoto(
    await createImage()
      .withExif({ IFD0: { Artist: "Madina" } })
      .toBuffer(),
  );
  const photo = await server.api.get(body.photo_url).expect(200);
  expect((await sharp(photo.body).metadata()).exif).toBeUndefined();
});

it("rotates a photo as its EXIF orientation says", async () => {
  const { body } = await uploadPhoto(
    await createImage(800, 600).withMetadata({ orientation: 6 }).toBuffer(),
  );
  const photo = await server.api.get(body.photo_url);
  expect(await sharp(photo.body).metadata()).toMatchObject({ width: 600, height: 800 });
});

it("lets only private caches keep a photo, for a day", async () => {
  const { body } = await uploadPhoto(await createImage().toBuffer());
  expect((await server.api.get(body.photo_url)).headers["cache-control"]).toBe(
    "private, max-age=86400",
  );
});

it("keeps the thumbnail of an incompressible photo under 15 KB", async () => {
  const { body } = await uploadPhoto(await createNoiseImage());
  const thumbnail = await server.api
    .get(body.photo_url.replace(".jpg", "-thumbnail.webp"))
    .expect(200);
  expect(thumbnail.body.length).toBeLessThan(15_000);
});

it.each([
  ["text", async () => Buffer.from("not an image"), "photo_not_an_image"],
  ["an empty file", async () => Buffer.alloc(0), "photo_not_an_image"],
  [
    "SVG",
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    "photo_not_an_image",
  ],
  [
    "a truncated file",
    async () => (await createNoiseImage()).subarray(0, 20_000),
    "photo_corrupted",
  ],
  [
    "a truncated header",
    async () => (await createNoiseImage()).subarray(0, 100),
    "photo_corrupted",
  ],
  ["a file over 1 MB", async () => Buffer.alloc(1024 * 1024 + 1), "photo_too_large"],
  ["a side over 1600 px", () => createImage(1601, 10).toBuffer(), "photo_dimensions_exceeded"],
  [
    "huge dimensions in a small file",
    () => createImage(8000, 8000).toBuffer(),
    "photo_dimensions_exceeded",
  ],
])("refuses %s", async (_name, createContent, code) => {
  expect((await uploadPhoto(await createContent())).body.error.code).toBe(code);
});

it("answers 503 when the storage fails", async () => {
  vi.spyOn(server.photoStorage, "writeFile").mockRejectedValue(new Error("ENOSPC"));
  expect((await uploadPhoto(await createImage().toBuffer())).body.error.code).toBe(
    "photo_storage_unavailable",
  );
});

it("keeps an unused upload for a day", async () => {
  await uploadPhoto(await createImage().toBuffer());
  server.clock.advanceBy(DAY_MS - 1);
  await purgePhotos(server.context);
  expect(server.photoStorage.files.size).toBe(2);
});

it("purges an unused upload after a day, retrying a failed removal", async () => {
  await uploadPhoto(await createImage().toBuffer());
  server.clock.advanceBy(DAY_MS);
  vi.spyOn(server.photoStorage, "deleteFile").mockRejectedValueOnce(new Error("EIO"));
  await purgePhotos(server.context);
  await purgePhotos(server.context);
  expect(server.photoStorage.files.size).toBe(0);
});
