import { screen } from "@testing-library/react-native";
import { createFakeDevice } from "@/test-utils/createFakeDevice";
import { buildAccount } from "@/test-utils/factories";
import { getSocket } from "@/test-utils/fakeSocket";
import { buildNotice, buildOrder, buildOrderSummary } from "@/test-utils/orderFactories";
import { advanceTime, pressButton, renderApp } from "@/test-utils/renderApp";
import { failWithNetworkError } from "@/test-utils/stubApi";

const DECLINE = buildNotice("order_declined");
const DECLINE_NOTIFICATION = {
  id: "order-1",
  title: "Your order was declined",
  body: "Bahodir Karimov · Plumber",
  orderId: "order-1",
};
const REMINDER = { order_id: "order-1", worker_name: "Bahodir", remind_at: "2030-01-02T10:00:00Z" };
const SUMMARY = buildOrderSummary({ review_reminders: [REMINDER] });

async function launchApp(options: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await screen.findByText("What needs fixing?");
  await advanceTime(100);
  return app;
}

it.each(["order:declined", "connect"])("announces a change after %s", async (event) => {
  const { api, device } = await launchApp({});
  await getSocket().receive("connect");
  api.routes["GET /notices"] = { items: [DECLINE] };
  await getSocket().receive(event);
  await advanceTime(100);
  expect(device.notifications.showNotification.mock.calls).toEqual([[DECLINE_NOTIFICATION]]);
});

it("announces once when its report to the server is lost", async () => {
  const { api, device } = await launchApp({
    routes: {
      "GET /notices": { items: [DECLINE] },
      "POST /notices/announced": failWithNetworkError,
    },
  });
  await device.leaveAndReturn();
  await advanceTime(100);
  expect(api.listRequests("POST /notices/announced")).toHaveLength(2);
  expect(device.notifications.showNotification).toHaveBeenCalledTimes(1);
});

it.each([
  ["a change that was announced", { ...DECLINE, is_announced: true }, true],
  ["anything while notifications are off", DECLINE, false],
])("does not announce %s", async (_name, notice, isEnabled) => {
  const { device } = await launchApp({
    account: buildAccount({ notifications_enabled: isEnabled }),
    routes: { "GET /notices": { items: [notice] } },
  });
  expect(device.notifications.showNotification).not.toHaveBeenCalled();
});

async function launchWithoutPermission(notices: object[]) {
  const device = createFakeDevice();
  device.notifications.getPermission.mockResolvedValue("blocked");
  const routes = { "GET /notices": { items: notices }, "GET /orders/order-1": buildOrder() };
  await launchApp({ device, routes });
}

it("lists several changes in one toast without the permission", async () => {
  await launchWithoutPermission([DECLINE, { ...buildNotice("review_removed"), order: null }]);
  expect(
    screen.getByText("A moderator removed your review Your order was declined"),
  ).toBeOnTheScreen();
});

it("opens the order of a toast", async () => {
  await launchWithoutPermission([DECLINE]);
  await pressButton("View");
  expect(await screen.findByText("The tap leaks")).toBeOnTheScreen();
});

it.each([
  [true, [expect.objectContaining({ orderId: "order-1", time: Date.parse(REMINDER.remind_at) })]],
  [false, []],
])("with notifications set to %s, schedules %j", async (isEnabled, expected) => {
  const { device } = await launchApp({
    account: buildAccount({ notifications_enabled: isEnabled }),
    routes: { "GET /orders/summary": SUMMARY },
  });
  expect(device.notifications.replaceScheduledNotifications).toHaveBeenLastCalledWith(expected);
  expect(device.notifications.setBackgroundCheckEnabled).toHaveBeenLastCalledWith(isEnabled);
});

it("cancels the reminder of an order that has been reviewed", async () => {
  const { api, device } = await launchApp({ routes: { "GET /orders/summary": SUMMARY } });
  api.routes["GET /orders/summary"] = buildOrderSummary();
  await getSocket().receive("order:reviewed");
  await advanceTime(100);
  expect(device.notifications.replaceScheduledNotifications).toHaveBeenLastCalledWith([]);
});
