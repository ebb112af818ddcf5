import { expect, it } from "vitest";
import { startHttpStub, waitForever } from "../../test/faults/httpStub.ts";
import { createS3PhotoStorage } from "./s3PhotoStorage.ts";

async function startStorage(
  createResponse: Parameters<typeof startHttpStub>[0],
  timeoutMs?: number,
) {
  const { url } = await startHttpStub(createResponse);
  return createS3PhotoStorage({
    bucketUrl: `${url}/photos`,
    region: "us-east-1",
    accessKeyId: "key",
    secretAccessKey: "secret",
    timeoutMs,
  });
}

const buildError = (status: number, code: string) => ({
  status,
  body: `<Error><Code>${code}</Code></Error>`,
});

it("reads a missing object as null", async () => {
  const storage = await startStorage(() => buildError(404, "NoSuchKey"));
  expect(await storage.readFile("a.jpg")).toBeNull();
});

it("rejects a deletion when the bucket is missing", async () => {
  const storage = await startStorage(() => buildError(404, "NoSuchBucket"));
  await expect(storage.deleteFile("a.jpg")).rejects.toThrow("NoSuchBucket");
});

it("rejects a write that the store refuses", async () => {
  const storage = await startStorage(() => buildError(503, "SlowDown"));
  await expect(storage.writeFile("a.jpg", Buffer.from("a"))).rejects.toThrow("HTTP 503");
});

it("rejects when the store hangs", async () => {
  const storage = await startStorage(waitForever, 50);
  await expect(storage.readFile("a.jpg")).rejects.toThrow("timeout");
});
