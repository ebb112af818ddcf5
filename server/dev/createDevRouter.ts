import { Router } from "express";
import { ApiError } from "../src/domain/errors.ts";
import { parsePhone } from "../src/domain/phone.ts";
import { DEMO_LOGINS } from "./demo/logins.ts";
import type { FakeCamera } from "./fakeCamera.ts";
import type { FakeSmsGateway } from "./fakeSmsGateway.ts";
import { subjectSchema } from "./illustrations/loadIllustrations.ts";

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127\.[\d.]+)$/;

/** The `/dev` routes, for loopback callers only. */
export function createDevRouter(smsGateway: FakeSmsGateway, camera: FakeCamera): Router {
  return Router()
    .use("/dev", (request, response, next) => {
      if (!LOOPBACK_ADDRESS.test(request.socket.remoteAddress ?? "")) {
        throw new ApiError("forbidden", "/dev routes answer loopback callers only");
      }
      response.set("Cache-Control", "no-store");
      next();
    })
    .get("/dev/logins", (_request, response) => {
      response.json({ items: Object.values(DEMO_LOGINS) });
    })
    .get("/dev/sms", (request, response) => {
      // An unescaped "+" arrives as a space.
      const input = String(request.query.phone ?? "").replace(/^ /, "+");
      response.json({ items: smsGateway.listMessages(parsePhone(input)?.number ?? input) });
    })
    .get("/dev/camera", (request, response) => {
      const subject = subjectSchema.optional().safeParse(request.query.trade || undefined);
      if (!subject.success) {
        throw new ApiError("invalid_value", 'trade must be a trade or "portrait"');
      }
      response.type("jpeg").send(camera.takePhoto(subject.data));
    });
}
