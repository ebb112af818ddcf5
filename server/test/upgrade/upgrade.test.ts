import fs from "node:fs/promises";
import { fileURLToPath } from "node:url";
import mysql from "mysql2/promise";
import { afterAll, beforeAll, expect, it } from "vitest";
import { createDatabase, dropDatabase, getSiblingDatabaseUrl } from "../../dev/localDatabase.ts";
import { createDiskPhotoStorage } from "../../src/adapters/diskPhotoStorage.ts";
import { getConnectionOptions } from "../../src/database/connectionOptions.ts";
import { applyMigrations } from "../../src/database/migrate.ts";
import { startTestServer, type TestServer } from "../testServer.ts";
import recording from "./release-7447781/responses.json" with { type: "json" };

// The rows and photo files that release 7447781 stored, and its API's responses for them.
const RELEASE_DIRECTORY = fileURLToPath(new URL("release-7447781", import.meta.url));
const RELEASE_VERSION = "23";

const databaseUrl = getSiblingDatabaseUrl(`test_upgrade_${process.pid}`);
let server: TestServer;

async function insertReleasedRows() {
  const connection = await mysql.createConnection({
    ...getConnectionOptions(databaseUrl),
    multipleStatements: true,
  });
  const rowsSql = await fs.readFile(`${RELEASE_DIRECTORY}/rows.sql`, "utf8");
  await connection.query(`SET foreign_key_checks = 0; ${rowsSql}`);
  await connection.end();
}

beforeAll(async () => {
  await createDatabase(databaseUrl);
  await applyMigrations(databaseUrl, RELEASE_VERSION);
  await insertReleasedRows();
  await applyMigrations(databaseUrl);
  server = await startTestServer(databaseUrl, {
    photoStorage: createDiskPhotoStorage(`${RELEASE_DIRECTORY}/photos`),
  });
  server.clock.setTime(new Date(recording.time));
});

afterAll(async () => {
  await server.close();
  await dropDatabase(databaseUrl);
});

it.each(recording.requests)("reads the released $name", async ({ token, path, body }) => {
  const response = await server.api.get(path).auth(token, { type: "bearer" });
  expect(response.body).toMatchObject(body);
});

it.each([...new Set(JSON.stringify(recording).match(/\/photos\/[\w.-]+/g))])(
  "serves the released photo %s",
  async (photoUrl) => {
    expect((await server.api.get(photoUrl)).type).toMatch(/^image\//);
  },
);

it("gives the released decisions the reasons of their reports", async () => {
  const { token, path } = recording.requests.find(({ name }) => name === "decisions")!;
  const { body } = await server.api.get(path).auth(token, { type: "bearer" });
  expect(body.items).toMatchObject([
    { action: "hide_shop", reason: "spam" },
    { action: "suspend_profile", reason: "spam" },
    { action: "remove_review", reason: "spam", review_count: 1 },
  ]);
});

it("reverts a released suspension on undo", async () => {
  const { token, path } = recording.requests.find(({ name }) => name === "decisions")!;
  const { body } = await server.api.get(path).auth(token, { type: "bearer" });
  const response = await server.api
    .post(`${path}/${body.items[1].id}/undo`)
    .auth(token, { type: "bearer" });
  expect(response.body.preview.profile_status).toBe("active");
});
