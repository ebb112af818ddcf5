import * as BackgroundTask from "expo-background-task";
import * as TaskManager from "expo-task-manager";
import { defineBackgroundCheck, setBackgroundCheckEnabled } from "./backgroundCheck";

jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-background-task", () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(async () => undefined),
  unregisterTaskAsync: jest.fn(async () => undefined),
}));

function defineTask(runCheck: () => Promise<void>) {
  defineBackgroundCheck(runCheck);
  const [name, runTask] = jest.mocked(TaskManager.defineTask).mock.lastCall;
  return { name, runTask };
}

it.each([
  ["Success", () => Promise.resolve()],
  ["Failed", () => Promise.reject(new Error("no network"))],
] as const)("reports %s to the system", async (result, runCheck) => {
  expect(await defineTask(runCheck).runTask()).toBe(BackgroundTask.BackgroundTaskResult[result]);
});

it("registers the task that it defined", async () => {
  const { name } = defineTask(async () => undefined);
  await setBackgroundCheckEnabled(true);
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 15 });
});

it("ignores a system that forbids background work", async () => {
  jest.mocked(BackgroundTask.registerTaskAsync).mockRejectedValueOnce(new Error("restricted"));
  await expect(setBackgroundCheckEnabled(true)).resolves.toBeUndefined();
});
