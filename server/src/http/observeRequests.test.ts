import fs from "node:fs/promises";
import { expect, it, vi } from "vitest";
import { createUser } from "../../test/factories.ts";
import { uploadReviewPhoto } from "../../test/orderFactories.ts";
import { setUpTestServer } from "../../test/testServer.ts";

const server = setUpTestServer();

const getLog = () => server.logLines.join("");

async function uploadPhoto() {
  const { body } = await uploadReviewPhoto(await createUser(server), server.clock.now());
  return { url: body.photo_url as string, id: /[0-9a-f]{32}/.exec(body.photo_url)![0] };
}

it("logs the route's pattern in place of a photo's URL", async () => {
  const photo = await uploadPhoto();
  await server.api.get(photo.url).expect(200);
  await expect.poll(getLog).toContain('"route":"/photos/:file_name"');
  expect(getLog()).not.toContain(photo.id);
});

it("logs no path of a request that matches no route", async () => {
  await server.api.get("/41.311081").expect(404);
  await expect.poll(getLog).toContain('"route":"unmatched"');
  expect(getLog()).not.toContain("41.311081");
});

it("logs no photo name when its file cannot be read", async () => {
  const photo = await uploadPhoto();
  vi.spyOn(server.photoStorage, "readFile").mockImplementation((fileName) =>
    fs.readFile(`${import.meta.filename}/${fileName}`),
  );
  await server.api.get(photo.url).expect(503);
  expect(getLog()).toContain("ENOTDIR");
  expect(getLog()).not.toContain(photo.id);
});

it("sends a photo with nosniff and without the headers for documents", async () => {
  const { headers } = await server.api.get((await uploadPhoto()).url);
  expect(headers["x-content-type-options"]).toBe("nosniff");
  expect(headers).not.toHaveProperty("content-security-policy");
});
