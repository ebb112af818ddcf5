import { Router } from "express";
import { ApiError } from "../src/domain/errors.ts";
import { parsePhone } from "../src/domain/phone.ts";
import type { FakeSmsGateway } from "./fakeSmsGateway.ts";

const LOOPBACK_ADDRESS = /^(::1|(::ffff:)?127\.[\d.]+)$/;

/** `GET /dev/sms?phone=` lists what the fake gateway sent, for loopback callers only. */
export function createSmsRouter(smsGateway: FakeSmsGateway): Router {
  return Router().get("/dev/sms", (request, response) => {
    if (!LOOPBACK_ADDRESS.test(request.socket.remoteAddress ?? "")) {
      throw new ApiError("forbidden", "/dev/sms answers loopback callers only");
    }
    // An unescaped "+" arrives as a space.
    const input = String(request.query.phone ?? "").replace(/^ /, "+");
    response.json({ items: smsGateway.listMessages(parsePhone(input)?.number ?? input) });
  });
}
