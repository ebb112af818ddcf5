import { expect, it } from "vitest";
import { getConnectionOptions } from "./connectionOptions.ts";

it.each(["127.0.0.1", "localhost", "[::1]"])("accepts the public key of %s", (host) => {
  expect(getConnectionOptions(`mysql://user:secret@${host}/db`)).toMatchObject({
    allowPublicKeyRetrieval: true,
    ssl: undefined,
  });
});

it.each(["db.example", "127.0.0.1.example"])("requires verified TLS from %s", (host) => {
  expect(getConnectionOptions(`mysql://user:secret@${host}/db`)).toMatchObject({
    allowPublicKeyRetrieval: false,
    ssl: { verifyIdentity: true },
  });
});

it("leaves TLS to an ssl parameter", () => {
  expect(getConnectionOptions("mysql://user:secret@db.example/db?ssl=false").ssl).toBeUndefined();
});
