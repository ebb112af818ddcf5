import { AwsClient } from "aws4fetch";
import { SECOND_MS } from "../domain/time.ts";
import type { PhotoStorage } from "./photoStorage.ts";

export interface S3Options {
  /** Path style (`https://host/bucket`) or virtual-hosted style (`https://bucket.host`). */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
  timeoutMs?: number;
}

export function createS3PhotoStorage(options: S3Options): PhotoStorage {
  const { bucketUrl, timeoutMs = 10 * SECOND_MS, ...credentials } = options;
  const client = new AwsClient({ ...credentials, service: "s3" });

  /** Returns the response body, or null when the object does not exist. */
  async function sendRequest(
    method: "GET" | "PUT" | "DELETE",
    resource: string,
    content?: Buffer,
  ): Promise<Buffer | null> {
    const request = await client.sign(`${bucketUrl.replace(/\/$/, "")}/${resource}`, {
      method,
      body: content && new Uint8Array(content),
    });
    const response = await fetch(request, { signal: AbortSignal.timeout(timeoutMs) });
    const body = Buffer.from(await response.arrayBuffer());
    if (response.ok) return body;

    // A missing bucket is 404 too, and must not pass for a missing photo.
    const errorCode = /<Code>(\w+)<\/Code>/.exec(body.toString())?.[1];
    if (errorCode === "NoSuchKey") return null;
    const message = `S3 answered ${method} with HTTP ${response.status} (${errorCode})`;
    throw Object.assign(new Error(message), { code: errorCode });
  }

  return {
    async writeFile(fileName, content) {
      await sendRequest("PUT", fileName, content);
    },
    readFile: (fileName) => sendRequest("GET", fileName),
    async deleteFile(fileName) {
      await sendRequest("DELETE", fileName);
    },
    async listFileNames() {
      const fileNames: string[] = [];
      for (let isTruncated = true; isTruncated;) {
        const query = new URLSearchParams({
          "list-type": "2",
          "start-after": fileNames.at(-1) ?? "",
        });
        const xml = String(await sendRequest("GET", `?${query}`));
        fileNames.push(...(xml.match(/(?<=<Key>)[^<]+/g) ?? []));
        isTruncated = xml.includes("<IsTruncated>true<");
      }
      return fileNames;
    },
  };
}
