import supertest from "supertest";
import { afterEach, beforeEach } from "vitest";
import { createDevSettings } from "../dev/createDevSettings.ts";
import { createFakeSmsGateway } from "../dev/fakeSmsGateway.ts";
import type { Dependencies } from "../src/context.ts";
import { createServer } from "../src/createServer.ts";
import { upsertCity } from "../src/features/places/repository.ts";
import { readBundledCity } from "../src/loadBundledData.ts";
import { createLogger } from "../src/logger.ts";
import { createFakeClock, createMemoryPhotoStorage } from "./fakes.ts";
import { clearTables, setUpTestDatabase } from "./testDatabase.ts";

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

export function createTestSettings(databaseUrl: string) {
  return { ...createDevSettings(databaseUrl), smsCountries: ["UZ"] };
}

export async function startTestServer(databaseUrl: string, overrides: Partial<Dependencies> = {}) {
  const logLines: string[] = [];
  const fakes = {
    clock: createFakeClock(),
    smsGateway: createFakeSmsGateway(),
    photoStorage: createMemoryPhotoStorage(),
  };
  const server = createServer({
    ...fakes,
    settings: createTestSettings(databaseUrl),
    logger: createLogger("info", { write: (line) => logLines.push(line) }),
    translator: null,
    ...overrides,
  });
  const url = await server.listen(0, "127.0.0.1");
  const { context, close } = server;
  return { ...fakes, url, context, pool: context.pool, api: supertest(url), logLines, close };
}

/** Starts a server before each test, on a database that holds only Tashkent and its places. */
export function setUpTestServer(
  createOverrides?: (databaseUrl: string) => Partial<Dependencies>,
): TestServer {
  const databaseUrl = setUpTestDatabase();
  const server = {} as TestServer;
  beforeEach(async () => {
    Object.assign(server, await startTestServer(databaseUrl, createOverrides?.(databaseUrl)));
    await clearTables(server.pool);
    await upsertCity(server.pool, await readBundledCity());
  });
  afterEach(() => server.close());
  return server;
}
