import { createFakeDevice } from "@/test-utils/createFakeDevice";
import { buildAccount } from "@/test-utils/factories";
import { buildNotice, buildOrderSummary } from "@/test-utils/orderFactories";
import { stubApi, type StubRoutes } from "@/test-utils/stubApi";
import { checkNoticesInBackground } from "./checkNoticesInBackground";

const DECLINE = buildNotice("order_declined");
const REMINDER = { order_id: "order-1", worker_name: "Bahodir", remind_at: "2030-01-02T10:00:00Z" };
const SUMMARY = buildOrderSummary({ review_reminders: [REMINDER] });

async function runCheck(routes: StubRoutes = {}, token: string | null = "test-token") {
  const device = createFakeDevice();
  if (token) device.storedValues.set("token", token);
  const api = stubApi({
    "GET /notices": { items: [DECLINE] },
    "GET /account": buildAccount(),
    "GET /orders/summary": SUMMARY,
    "POST /notices/announced": null,
    ...routes,
  });
  await checkNoticesInBackground(device);
  return { api, notifications: device.notifications };
}

it("raises a notification", async () => {
  const { notifications } = await runCheck();
  expect(notifications.showNotification.mock.calls).toMatchObject([
    [{ title: "Your order was declined" }],
  ]);
});

it("tells the server what it has announced", async () => {
  const { api } = await runCheck();
  expect(api.listRequests("POST /notices/announced")).toMatchObject([
    { body: { notice_ids: [DECLINE.id] } },
  ]);
});

it("writes in the account's language", async () => {
  const { notifications } = await runCheck({ "GET /account": buildAccount({ ui_lang: "ru" }) });
  expect(notifications.showNotification).toHaveBeenCalledWith(
    expect.objectContaining({ title: "Ваш заказ отклонён" }),
  );
});

it("schedules the review reminders", async () => {
  const { notifications } = await runCheck();
  expect(notifications.replaceScheduledNotifications).toHaveBeenCalledWith([
    expect.objectContaining({ title: "How did the job go?" }),
  ]);
});

it("makes one request when nothing has changed", async () => {
  const { api } = await runCheck({ "GET /notices": { items: [] } });
  expect(api.listRequests("GET /account")).toEqual([]);
});

it("raises nothing while notifications are off", async () => {
  const { notifications } = await runCheck({
    "GET /account": buildAccount({ notifications_enabled: false }),
  });
  expect(notifications.showNotification).not.toHaveBeenCalled();
});

it("makes no request when signed out", async () => {
  const { api } = await runCheck({}, null);
  expect(api.listRequests("GET /notices")).toEqual([]);
});
