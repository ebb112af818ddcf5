import { setImmediate } from "node:timers/promises";
import { expect, it, vi } from "vitest";
import { createBatchLoader } from "./createBatchLoader.ts";

it("answers concurrent lookups from one call, each with its own value", async () => {
  const loadValues = vi.fn(async () => new Map(Object.entries({ first: 1, second: 2 })));
  const loadValue = createBatchLoader(loadValues);
  const values = await Promise.all(["second", "missing", "first"].map(loadValue));
  expect(values).toEqual([2, undefined, 1]);
  expect(loadValues.mock.calls).toEqual([[["second", "missing", "first"]]]);
});

it("does not answer a lookup from a call that started before it", async () => {
  let role = "moderator";
  const loadValue = createBatchLoader(async () => {
    const values = new Map([["user", role]]);
    await setImmediate();
    return values;
  });
  const earlierLookup = loadValue("user");
  await setImmediate();
  role = "user";
  expect(await Promise.all([earlierLookup, loadValue("user")])).toEqual(["moderator", "user"]);
});

it("recovers after a failed call", async () => {
  const loadValue = createBatchLoader(
    vi.fn(async () => new Map([["key", 1]])).mockRejectedValueOnce(new Error("connection lost")),
  );
  await expect(loadValue("key")).rejects.toThrow("connection lost");
  expect(await loadValue("key")).toBe(1);
});
