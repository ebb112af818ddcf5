import fc from "fast-check";
import { expect, it } from "vitest";
import { DEFAULT_RATE_LIMITS, type RateLimits } from "../../src/rateLimits.ts";
import { createTestSettings, setUpTestServer } from "../testServer.ts";
import { badValueArbitrary } from "./badValues.ts";
import { OPERATIONS } from "./operations.ts";
import { isContainer, sendRequest } from "./sendRequest.ts";
import { createValidRequest } from "./validRequests.ts";

const SEED = 20_270_208;
const RUNS_PER_FIELD = 20;
const MAX_RUNS = 200;

// A rate limit would answer before the input is read.
const rateLimits = Object.fromEntries(
  Object.entries(DEFAULT_RATE_LIMITS).map(([name, limit]) => [name, { ...limit, points: 1e6 }]),
) as RateLimits;

const server = setUpTestServer((databaseUrl) => ({
  settings: { ...createTestSettings(databaseUrl), rateLimits },
}));

/** The key path of every value nested in `container`. */
function listKeyPaths(container: unknown): string[][] {
  if (!isContainer(container)) return [];
  return Object.entries(container).flatMap(([key, value]) => [
    [key],
    ...listKeyPaths(value).map((keyPath) => [key, ...keyPath]),
  ]);
}

function replaceValue<Value>(container: Value, [key, ...keyPath]: string[], value: unknown): Value {
  if (key === undefined) return value as Value;
  const copy = Object.assign(
    Array.isArray(container) ? [] : {},
    container as Record<string, unknown>,
  );
  return Object.assign(copy, { [key]: replaceValue(copy[key], keyPath, value) }) as Value;
}

/** Mostly a declared field, and sometimes a whole part of the request or a value inside a field. */
function createKeyPathArbitrary(keyPaths: string[][]) {
  const anyKeyPath = fc.constantFrom(...keyPaths);
  const fieldKeyPaths = keyPaths.filter((keyPath) => keyPath.length === 2);
  if (fieldKeyPaths.length === 0) return anyKeyPath;
  return fc.oneof({ arbitrary: fc.constantFrom(...fieldKeyPaths), weight: 3 }, anyKeyPath);
}

it.each(OPERATIONS)("$operationId accepts the unchanged request", async (operation) => {
  const request = await createValidRequest(server, operation);
  const response = await sendRequest(server, operation, request);
  expect(response.ok, `Extend validRequests.ts. Response: ${response.text}`).toBe(true);
});

it.each(OPERATIONS)("$operationId answers bad input without a server error", async (operation) => {
  let request = await createValidRequest(server, operation);
  const keyPaths = listKeyPaths(request.input);
  const fieldCount = keyPaths.filter((keyPath) => keyPath.length === 2).length;

  await fc.assert(
    fc.asyncProperty(
      createKeyPathArbitrary(keyPaths),
      badValueArbitrary,
      async (keyPath, value) => {
        const input = replaceValue(request.input, keyPath, value);
        const response = await sendRequest(server, operation, { ...request, input });
        expect(response.status, server.logLines.slice(-2).join("")).toBeLessThan(500);
        // A write can use up its records, after which every request would stop at a 404 or 409.
        if (response.ok && operation.method !== "GET") {
          request = await createValidRequest(server, operation);
        }
      },
    ),
    {
      seed: SEED,
      numRuns: Math.min(MAX_RUNS, 3 + fieldCount * RUNS_PER_FIELD),
      endOnFailure: true,
    },
  );
});
