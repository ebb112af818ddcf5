import express from "express";
import supertest from "supertest";
import { expect, it } from "vitest";
import { sendJson } from "./sendJson.ts";

const LARGE_BODY = { text: "Oʻzbekcha и русский ".repeat(100) };

function fetchJson(body: unknown, acceptedEncodings: string) {
  const app = express().get("/", (_request, response) => sendJson(response, body));
  return supertest(app).get("/").set("Accept-Encoding", acceptedEncodings);
}

it.each([
  ["gzip, deflate, br", "gzip"],
  ["identity", undefined],
  ["gzip;q=0", undefined],
])("answers Accept-Encoding: %s with Content-Encoding: %s", async (accepted, expected) => {
  const response = await fetchJson(LARGE_BODY, accepted);
  expect(response.headers["content-encoding"]).toBe(expected);
  expect(response.headers["content-type"]).toBe("application/json; charset=utf-8");
  expect(response.body).toEqual(LARGE_BODY);
});

it("does not compress a small body", async () => {
  expect((await fetchJson({}, "gzip")).headers["content-encoding"]).toBeUndefined();
});
