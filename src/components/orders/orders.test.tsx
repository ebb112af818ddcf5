import { screen } from "@testing-library/react-native";
import type { Notice, OrderDetails } from "@/api/generated/endpoints";
import { buildPage } from "@/test-utils/factories";
import { getSocket } from "@/test-utils/fakeSocket";
import {
  buildCompletedOrder,
  buildNotice,
  buildOrder,
  buildOrderSummary,
} from "@/test-utils/orderFactories";
import { advanceTime, pressButton, pressControl, renderApp } from "@/test-utils/renderApp";
import { failWithNetworkError, replyWithError, type StubRoutes } from "@/test-utils/stubApi";

async function openOrders(order: OrderDetails, routes: StubRoutes = {}) {
  const app = await renderApp({
    routes: { "GET /orders": buildPage([order]), "GET /orders/order-1": order, ...routes },
  });
  await pressControl("tab", /^Orders/);
  await screen.findByText("Bahodir Karimov");
  return app;
}

/** Lists `notice` until it is marked as seen. */
function stubNotice(notice: Notice): StubRoutes {
  let items = [{ ...notice, is_announced: true }];
  return {
    "GET /notices": () => ({ items }),
    "POST /notices/seen": () => {
      items = [];
      return null;
    },
  };
}

describe("my orders", () => {
  it("shows the days left to review", async () => {
    await openOrders(buildCompletedOrder());
    expect(screen.getByText("Leave review · 12 days left")).toBeOnTheScreen();
  });

  it("counts the orders that await a review on the tab", async () => {
    const summary = buildOrderSummary({ reviewable_count: 2 });
    await renderApp({ routes: { "GET /orders/summary": summary } });
    expect(await screen.findByRole("tab", { name: "Orders, 2" })).toBeOnTheScreen();
  });

  it("opens the order of a row", async () => {
    await openOrders(buildOrder());
    await pressButton(/The tap leaks/);
    expect(await screen.findByText("You recorded the order")).toBeOnTheScreen();
  });

  it("opens an order from its row when the order cannot be fetched", async () => {
    await openOrders(buildOrder(), { "GET /orders/order-1": failWithNetworkError });
    await pressButton(/The tap leaks/);
    expect(await screen.findByText("You recorded the order")).toBeOnTheScreen();
  });
});

describe("unseen changes", () => {
  it("counts one on the tab", async () => {
    await renderApp({ routes: stubNotice(buildNotice("order_declined")) });
    expect(await screen.findByRole("tab", { name: "Orders, 1" })).toBeOnTheScreen();
  });

  it("counts a completed order once, although it also awaits a review", async () => {
    const summary = buildOrderSummary({ reviewable_count: 1 });
    await renderApp({
      routes: { ...stubNotice(buildNotice("order_completed")), "GET /orders/summary": summary },
    });
    expect(await screen.findByRole("tab", { name: "Orders, 1" })).toBeOnTheScreen();
  });

  it("clears the badge once the row is shown", async () => {
    await openOrders(buildOrder({ state: "accepted" }), stubNotice(buildNotice("order_accepted")));
    expect(await screen.findByRole("tab", { name: "Orders" })).toBeOnTheScreen();
  });

  it("keeps the row marked after the badge has cleared", async () => {
    await openOrders(buildOrder({ state: "accepted" }), stubNotice(buildNotice("order_accepted")));
    await screen.findByRole("tab", { name: "Orders" });
    expect(screen.getByLabelText("New")).toBeOnTheScreen();
  });

  it("unmarks the row for the next visit", async () => {
    await openOrders(buildOrder({ state: "accepted" }), stubNotice(buildNotice("order_accepted")));
    await pressControl("tab", "Search");
    await pressControl("tab", /^Orders/);
    expect(screen.queryByLabelText("New")).toBeNull();
  });

  it("leaves a change unseen while the row predates it", async () => {
    const { api } = await openOrders(buildOrder(), stubNotice(buildNotice("order_declined")));
    await advanceTime(100);
    expect(api.listRequests("POST /notices/seen")).toEqual([]);
  });

  it("points to History for an order that has ended", async () => {
    await openOrders(buildOrder({ id: "order-2" }), stubNotice(buildNotice("order_declined")));
    expect(screen.getByRole("radio", { name: "History +1" })).toBeOnTheScreen();
  });
});

describe("the socket", () => {
  it("sends the token in the handshake", async () => {
    await openOrders(buildOrder());
    expect(getSocket().options).toMatchObject({ auth: { token: "test-token" } });
  });

  it.each(["order:accepted", "notice:created", "connect"])(
    "refetches the orders on %s",
    async (event) => {
      const { api } = await openOrders(buildOrder());
      await getSocket().receive("connect");
      api.routes["GET /orders"] = buildPage([buildOrder({ state: "accepted" })]);
      await getSocket().receive(event);
      expect(await screen.findByText("Accepted")).toBeOnTheScreen();
    },
  );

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
});
