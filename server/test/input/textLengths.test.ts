import { describe, expect, it } from "vitest";
import { setUpTestServer } from "../testServer.ts";
import { OPERATIONS } from "./operations.ts";
import { sendRequest } from "./sendRequest.ts";
import { createValidRequest } from "./validRequests.ts";

const server = setUpTestServer();

// An emoji is one code point, two UTF-16 units and four bytes.
describe.each([
  ["updateAccount", "display_name", 40],
  ["saveWorkerProfile", "description", 2000],
  ["createOrder", "note", 500],
  ["createReview", "comment", 1000],
  ["replyToReview", "text", 500],
  ["createReport", "text", 500],
])("%s %s", (operationId, fieldName, maxLength) => {
  async function sendText(text: string) {
    const operation = OPERATIONS.find((candidate) => candidate.operationId === operationId)!;
    const request = await createValidRequest(server, operation);
    request.input.body[fieldName] = text;
    return sendRequest(server, operation, request);
  }

  it(`stores ${maxLength} emoji intact`, async () => {
    const text = "🔧".repeat(maxLength);
    expect((await sendText(text)).text).toContain(text);
  });

  it("refuses one more", async () => {
    expect((await sendText("🔧".repeat(maxLength + 1))).status).toBe(422);
  });
});
