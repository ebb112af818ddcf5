import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { createNotificationService } from "./notifications";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

jest.mock("./backgroundCheck", () => ({}));

const NOTIFICATION = { id: "7", title: "New", body: "Tap", orderId: "7" };
const library = jest.mocked(Notifications);
const buildResponse = (data: object) => ({ notification: { request: { content: { data } } } });

function listenForPresses() {
  const listener = jest.fn();
  createNotificationService().onNotificationPress(listener);
  const [emitResponse] = library.addNotificationResponseReceivedListener.mock.lastCall;
  return { listener, emitResponse };
}

it("creates a channel before the prompt, on Android only", async () => {
  let channelCount;
  library.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = library.setNotificationChannelAsync.mock.calls.length;
    return { granted: true };
  });
  await createNotificationService().requestPermission();
  expect(channelCount).toBe(Platform.select({ android: 1, ios: 0 }));
});

it("prompts when the channel cannot be created", async () => {
  library.setNotificationChannelAsync.mockRejectedValueOnce(new Error("no channel provider"));
  library.requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await createNotificationService().requestPermission()).toBe("granted");
});

it("shows a notification at once, replacing the order's previous one", async () => {
  await createNotificationService().showNotification(NOTIFICATION);
  expect(library.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: "7",
    content: { title: "New", body: "Tap", sound: true, data: { orderId: "7" } },
    trigger: Platform.OS === "android" ? { channelId: "orders" } : null,
  });
});

it("reports the press that launched the app", () => {
  library.getLastNotificationResponse.mockReturnValueOnce(buildResponse({ orderId: "7" }));
  expect(listenForPresses().listener).toHaveBeenCalledWith("7");
});

it("clears a reported press, so that the next listener does not get it", () => {
  listenForPresses().emitResponse(buildResponse({ orderId: "7" }));
  expect(library.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

it("reports null for a notification without an order", () => {
  const { listener, emitResponse } = listenForPresses();
  emitResponse(buildResponse({}));
  expect(listener).toHaveBeenCalledWith(null);
});

it("schedules only the notifications whose time has not passed", async () => {
  const time = Date.now() + 1000;
  await createNotificationService().replaceScheduledNotifications([
    { ...NOTIFICATION, id: "past", time: Date.now() - 1000 },
    { ...NOTIFICATION, time },
  ]);
  expect(library.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ identifier: "7", trigger: { type: "date", date: time, channelId: "orders" } }],
  ]);
});

it("applies overlapping schedules in order", async () => {
  const service = createNotificationService();
  void service.replaceScheduledNotifications([{ ...NOTIFICATION, time: Date.now() + 1000 }]);
  await service.replaceScheduledNotifications([]);
  const [scheduling] = library.scheduleNotificationAsync.mock.invocationCallOrder;
  const [, lastCancellation] =
    library.cancelAllScheduledNotificationsAsync.mock.invocationCallOrder;
  expect(lastCancellation).toBeGreaterThan(scheduling);
});
