import { expect, it } from "vitest";
import { createWorker } from "../../test/factories.ts";
import { setUpTestServer } from "../../test/testServer.ts";
import { describeWaitingWorkers } from "./describeWaitingWorkers.ts";

const server = setUpTestServer();

it("groups the workers outside every city by area, largest first", async () => {
  await createWorker(server, { area_lat: 39.77, area_lng: 64.42, trades: ["painter"] });
  await createWorker(server, { area_lat: 39.65, area_lng: 66.96, trades: ["plumber", "welder"] });
  await createWorker(server, { area_lat: 39.69, area_lng: 67.02 });
  expect((await describeWaitingWorkers(server.pool)).split("\n")).toEqual([
    "workers\tlat, lng\ttrades",
    "2\t39.7, 67.0\tplumber 2, welder 1",
    "1\t39.8, 64.4\tpainter 1",
  ]);
});

it("omits a worker whom clients can find", async () => {
  await createWorker(server);
  expect(await describeWaitingWorkers(server.pool)).toBe("No worker is outside the service areas.");
});
