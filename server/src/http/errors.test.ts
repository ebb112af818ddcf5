import { expect, it } from "vitest";
import { startTestServer, setUpTestServer } from "../../test/testServer.ts";

const server = setUpTestServer();

it("answers malformed JSON with 400", async () => {
  const response = await server.api.post("/auth/otp/request").type("json").send("{").expect(400);
  expect(response.body.error.code).toBe("malformed_request");
});

it("answers a malformed path with 400", async () => {
  const response = await server.api.get("/photos/%E0%A4%A").expect(400);
  expect(response.body.error.code).toBe("malformed_request");
});

it("answers a missing body with 422", async () => {
  const response = await server.api.post("/auth/otp/request").expect(422);
  expect(response.body.error.code).toBe("invalid_value");
});

it("answers an oversized body with 413", async () => {
  const response = await server.api
    .post("/auth/otp/request")
    .send({ phone: "9".repeat(70_000) })
    .expect(413);
  expect(response.body.error.code).toBe("payload_too_large");
});

it("answers an unknown route with 404", async () => {
  const response = await server.api.get("/unknown").expect(404);
  expect(response.body.error.code).toBe("not_found");
});

it("answers 503 while the database is unreachable", async () => {
  const disconnectedServer = await startTestServer("mysql://root@127.0.0.1:1/none");
  const response = await disconnectedServer.api.get("/health").expect(503);
  await disconnectedServer.close();
  expect(response.body.error.code).toBe("database_unavailable");
});
