import express from "express";
import supertest from "supertest";
import { expect, it } from "vitest";
import { createDevRouter } from "./createDevRouter.ts";
import { createFakeCamera } from "./fakeCamera.ts";
import { createFakeSmsGateway } from "./fakeSmsGateway.ts";
import { loadIllustrations } from "./illustrations/loadIllustrations.ts";

const illustrations = await loadIllustrations();

function createClient(remoteAddress = "127.0.0.1") {
  const app = express()
    .use((request, _response, next) => {
      Object.defineProperty(request.socket, "remoteAddress", { value: remoteAddress });
      next();
    })
    .use(createDevRouter(createFakeSmsGateway(), createFakeCamera(illustrations)))
    .use((error, _request, response, next) =>
      error.code ? response.json({ code: error.code }) : next(error),
    );
  return supertest(app);
}

it.each(["/dev/logins", "/dev/sms", "/dev/camera"])(
  "refuses %s to another machine",
  async (url) => {
    expect((await createClient("192.0.2.1").get(url)).body).toEqual({ code: "forbidden" });
  },
);

it("lists a login for each role", async () => {
  const { body } = await createClient().get("/dev/logins");
  expect(body.items.map(({ role }) => role)).toEqual(["client", "worker", "moderator"]);
});

it.each(["", "plumber", "portrait"])(
  "returns another JPEG on each call with trade=%s",
  async (trade) => {
    const client = createClient();
    const first = await client
      .get("/dev/camera")
      .query({ trade })
      .expect("Content-Type", "image/jpeg");
    const second = await client.get("/dev/camera").query({ trade });
    expect(first.body.equals(second.body)).toBe(false);
  },
);

it("refuses an unknown trade", async () => {
  expect((await createClient().get("/dev/camera?trade=pilot")).body).toEqual({
    code: "invalid_value",
  });
});
