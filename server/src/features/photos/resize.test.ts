import fs from "node:fs/promises";
import sharp from "sharp";
import { expect, it, vi } from "vitest";
import { createImage, createUser } from "../../../test/factories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { getPhotoIdFromUrl } from "./photoFiles.ts";
import { updatePhotoState } from "./repository.ts";
import { PHOTO_SIZES } from "./downloadService.ts";

const RELEASED_PHOTOS = new URL("../../../test/upgrade/release-7447781/photos/", import.meta.url);
const START_OF_SCAN = Buffer.from([0xff, 0xda]);

const server = setUpTestServer();

async function uploadPhoto(content: Buffer): Promise<string> {
  const user = await createUser(server);
  const request = user.api.post("/account/worker-profile/photo");
  return (await request.attach("photo", content, "photo.jpg").expect(201)).body.photo_url;
}

function createDetailedImage() {
  const noise = { type: "gaussian", mean: 128, sigma: 25 } as const;
  return sharp({ create: { width: 900, height: 700, channels: 3, background: "gray", noise } })
    .jpeg()
    .toBuffer();
}

it.each(Object.entries(PHOTO_SIZES))("keeps the size %s within its bytes", async (size, limits) => {
  const photoUrl = await uploadPhoto(await createDetailedImage());
  const { body } = await server.api.get(photoUrl).query({ size }).expect(200);
  expect(body.length).toBeLessThan(limits.maxBytes);
});

it.each(Object.entries(PHOTO_SIZES))(
  "derives the size %s from files that release 7447781 stored",
  async (size, { width, height }) => {
    const photoUrl = await uploadPhoto(await createImage().toBuffer());
    const paths = await fs.readdir(RELEASED_PHOTOS, { recursive: true });
    for (const fileName of server.photoStorage.files.keys()) {
      const path = paths.find((candidate) => candidate.endsWith(fileName.slice(32)))!;
      await server.photoStorage.writeFile(
        fileName,
        await fs.readFile(new URL(path, RELEASED_PHOTOS)),
      );
    }
    const { body } = await server.api.get(photoUrl).query({ size }).expect(200);
    expect(await sharp(body).metadata()).toMatchObject({ format: "webp", width, height });
  },
);

it("reads the storage once for repeated requests", async () => {
  const photoUrl = await uploadPhoto(await createImage().toBuffer());
  const readFile = vi.spyOn(server.photoStorage, "readFile");
  await server.api.get(`${photoUrl}?size=tile`).expect(200);
  await server.api.get(`${photoUrl}?size=tile`).expect(200);
  expect(readFile).toHaveBeenCalledOnce();
});

it("stops serving a cached size once the photo is withheld", async () => {
  const photoUrl = await uploadPhoto(await createImage().toBuffer());
  await server.api.get(`${photoUrl}?size=tile`).expect(200);
  await updatePhotoState(server.pool, getPhotoIdFromUrl(photoUrl)!, "withheld");
  expect((await server.api.get(`${photoUrl}?size=tile`)).status).toBe(404);
});

it("accepts a JPEG whose scan header only makes the decoder warn", async () => {
  const content = await createImage().toBuffer();
  const headerIndex = content.indexOf(START_OF_SCAN) + START_OF_SCAN.length;
  const spectralEndIndex = headerIndex + content.readUInt16BE(headerIndex) - 2;
  content[spectralEndIndex] = 0;
  await expect(sharp(content).toBuffer()).rejects.toThrow("Invalid SOS parameters");

  const { body } = await server.api.get(await uploadPhoto(content));
  expect(await sharp(body).metadata()).toMatchObject({ width: 800, height: 600 });
});
