import { screen } from "@testing-library/react-native";
import type { Order } from "@/api/generated/endpoints";
import { buildAccount, buildPage } from "@/test-utils/factories";
import { getSocket } from "@/test-utils/fakeSocket";
import { buildCompletedOrder, buildOrder } from "@/test-utils/orderFactories";
import { advanceTime, pressButton, pressControl, renderApp } from "@/test-utils/renderApp";
import { replyWithError, type StubRoutes } from "@/test-utils/stubApi";

const EVENT = { order_id: "order-1", client_id: "client-1", worker_id: "worker-1" };

async function openOrders(order: Order, routes: StubRoutes = {}, account = buildAccount()) {
  const app = await renderApp({
    account,
    routes: { "GET /orders": buildPage([order]), "GET /orders/order-1": order, ...routes },
  });
  await pressControl("tab", /^Orders/);
  await screen.findByText("Bahodir Karimov");
  return app;
}

describe("my orders", () => {
  it("shows the days left to review", async () => {
    await openOrders(buildCompletedOrder());
    expect(screen.getByText("12 days left to review")).toBeOnTheScreen();
  });

  it("counts the orders that await a review on the tab", async () => {
    const summary = {
      client_active_count: 3,
      reviewable_count: 2,
      worker_requested_count: 0,
      worker_overdue_count: 0,
    };
    await renderApp({ routes: { "GET /orders/summary": summary } });
    expect(await screen.findByRole("tab", { name: "Orders, 2" })).toBeOnTheScreen();
  });

  it("cancels only after a confirmation", async () => {
    const { api } = await openOrders(buildOrder(), {
      "POST /orders/order-1/cancel": buildOrder({ state: "cancelled" }),
    });
    await pressButton("Cancel order");
    expect(api.listRequests("POST /orders/order-1/cancel")).toHaveLength(0);
    await pressButton("Cancel order");
    expect(await screen.findByText("Order cancelled")).toBeOnTheScreen();
  });

  it("shows the current state when a cancellation loses the race", async () => {
    const { api } = await openOrders(buildOrder(), {
      "POST /orders/order-1/cancel": replyWithError(409, "order_state_conflict"),
    });
    api.routes["GET /orders"] = buildPage([buildOrder({ state: "accepted" })]);
    await pressButton("Cancel order");
    await pressButton("Cancel order");
    expect(await screen.findByText("Accepted just now")).toBeOnTheScreen();
  });
});

describe("order events", () => {
  it("sends the token in the handshake", async () => {
    await openOrders(buildOrder());
    expect(getSocket().options).toMatchObject({ auth: { token: "test-token" } });
  });

  it.each(["order:accepted", "connect"])("refetches the orders on %s", async (event) => {
    const { api } = await openOrders(buildOrder());
    api.routes["GET /orders"] = buildPage([buildOrder({ state: "accepted" })]);
    await getSocket().receive(event, EVENT);
    expect(await screen.findByText("Accepted just now")).toBeOnTheScreen();
  });

  it("reconnects on return to the foreground", async () => {
    const { device } = await openOrders(buildOrder());
    await device.leaveAndReturn();
    expect(getSocket().connect).toHaveBeenCalledTimes(1);
  });

  it("signs out when the server closes a revoked session's socket", async () => {
    const { api } = await openOrders(buildOrder());
    api.routes["GET /account"] = replyWithError(401, "unauthenticated");
    getSocket().active = false;
    await getSocket().receive("disconnect", "io server disconnect");
    expect(await screen.findByText("Your phone number")).toBeOnTheScreen();
  });

  it("notifies of the other party's step", async () => {
    const { device } = await openOrders(buildOrder());
    await getSocket().receive("order:accepted", EVENT);
    await advanceTime(100);
    expect(device.notifications.showNotification).toHaveBeenCalledWith({
      title: "Your order was accepted",
      body: "Bahodir Karimov · Plumber",
      orderId: "order-1",
    });
  });

  it.each([
    ["the user's own step", "order:cancelled", true],
    ["anything while notifications are off", "order:accepted", false],
  ])("does not notify of %s", async (_name, event, isEnabled) => {
    const { device } = await openOrders(
      buildOrder(),
      {},
      buildAccount({ notifications_enabled: isEnabled }),
    );
    await getSocket().receive(event, EVENT);
    await advanceTime(100);
    expect(device.notifications.showNotification).not.toHaveBeenCalled();
  });

  it("opens the order of a tapped notification", async () => {
    const { device } = await renderApp({ routes: { "GET /orders/order-1": buildOrder() } });
    await screen.findByText("What needs fixing?");
    await device.pressNotification("order-1");
    expect(await screen.findByText(/The tap leaks/)).toBeOnTheScreen();
  });
});
