import { expect, it } from "vitest";
import { createImage, createUser } from "../../../test/factories.ts";
import { uploadReviewPhoto } from "../../../test/orderFactories.ts";
import { getFailure } from "../../../test/responses.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { addMilliseconds, MINUTE_MS } from "../../domain/time.ts";

const server = setUpTestServer();

it.each([
  [-10 * MINUTE_MS, [201, undefined]],
  [-10 * MINUTE_MS - 1, [422, "photo_stale"]],
  [2 * MINUTE_MS, [201, undefined]],
  [2 * MINUTE_MS + 1, [422, "photo_from_future"]],
])("answers a capture time %i ms from now with %j", async (offsetMs, expected) => {
  const capturedAt = addMilliseconds(server.clock.now(), offsetMs);
  const response = await uploadReviewPhoto(await createUser(server), capturedAt);
  expect(getFailure(response)).toEqual(expected);
});

it.each([
  ["photo_not_an_image", async () => Buffer.from("plain text")],
  ["photo_corrupted", async () => (await createImage().toBuffer()).subarray(0, 1000)],
  ["photo_too_large", async () => Buffer.alloc(2_000_000)],
  ["photo_dimensions_exceeded", () => createImage(1601, 100).toBuffer()],
])("refuses a file with %s", async (expectedCode, createContent) => {
  const user = await createUser(server);
  const { body } = await uploadReviewPhoto(user, server.clock.now(), await createContent());
  expect(body.error.code).toBe(expectedCode);
});

it("refuses an upload without captured_at", async () => {
  const { api } = await createUser(server);
  const content = await createImage().toBuffer();
  const response = await api.post("/reviews/photo").attach("photo", content, "photo.jpg");
  expect(getFailure(response)).toEqual([422, "invalid_value"]);
});
