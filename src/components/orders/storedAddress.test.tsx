import { screen } from "@testing-library/react-native";
import type { FakeDevice } from "@/test-utils/createFakeDevice";
import {
  buildAccount,
  buildOwnWorkerProfile,
  buildPage,
  buildWorkerDetails,
} from "@/test-utils/factories";
import { getSocket } from "@/test-utils/fakeSocket";
import { buildNotice, buildOrder, buildOrderSummary } from "@/test-utils/orderFactories";
import { advanceTime, pressButton, pressControl, renderApp } from "@/test-utils/renderApp";
import { failWithNetworkError } from "@/test-utils/stubApi";

async function readStoredCache({ storedValues }: FakeDevice) {
  await advanceTime(100);
  await advanceTime(1000);
  return storedValues.get("state:api");
}

describe("a client's stored copy of an address", () => {
  async function storeOrder() {
    const order = buildOrder({ address: "Qatortol 14" });
    const app = await renderApp({
      routes: { "GET /orders": buildPage([order]), "GET /orders/order-1": order },
    });
    await pressControl("tab", /^Orders/);
    await pressButton(/The tap leaks/);
    await pressButton("Back");
    return app;
  }

  it("stays while the order is open", async () => {
    const { device } = await storeOrder();

    expect(await readStoredCache(device)).toContain("Qatortol");
  });

  it("is erased when a list shows that the order has ended", async () => {
    const { api, device } = await storeOrder();
    api.routes["GET /orders"] = buildPage([buildOrder({ state: "cancelled" })]);

    await device.leaveAndReturn();

    expect(await readStoredCache(device)).not.toContain("Qatortol");
  });

  it("is erased from a list when the order's own screen shows that it has ended", async () => {
    const { api, device } = await storeOrder();
    api.routes["GET /orders/order-1"] = buildOrder({ state: "cancelled" });

    await pressButton(/The tap leaks/);

    expect(await readStoredCache(device)).not.toContain("Qatortol");
  });

  it("is erased when the order is cancelled", async () => {
    const { api, device } = await storeOrder();
    api.routes["GET /orders"] = failWithNetworkError;
    api.routes["GET /notices"] = { items: [buildNotice("order_cancelled")] };

    await getSocket().receive("order:cancelled");

    expect(await readStoredCache(device)).not.toContain("Qatortol");
  });
});

describe("a worker's stored copy of an address", () => {
  async function openAcceptedOrder() {
    const order = buildOrder({ state: "accepted", address: "Qatortol 14", worker_contact: null });
    const app = await renderApp({
      account: buildAccount({ id: "worker-1", has_worker_profile: true }),
      routes: {
        "GET /orders/summary": buildOrderSummary({ worker_active_count: 1 }),
        "GET /orders/order-1": order,
        "GET /account/worker-profile": buildOwnWorkerProfile({ user_id: "worker-1" }),
        "POST /blocks": {},
      },
    });
    await screen.findByText("What needs fixing?");
    await app.device.pressNotification("order-1");
    await screen.findByText("Qatortol 14");
    app.api.routes["GET /orders/order-1"] = failWithNetworkError;
    return app;
  }

  async function openCurrentOrders(firstPage: object) {
    const app = await openAcceptedOrder();
    Object.assign(app.api.routes, {
      "GET /orders": firstPage,
      "GET /account/rating": { average: null, count: 0, distribution: [] },
      "GET /account/worker-statistics": { days: [] },
      "GET /workers/worker-1": buildWorkerDetails(),
    });
    await pressButton("Back");
    await pressControl("tab", /^My work/);
    return app;
  }

  it("stays while the order is open", async () => {
    const { device } = await openAcceptedOrder();
    await getSocket().receive("notice:created");
    expect(await readStoredCache(device)).toContain("Qatortol");
  });

  it("is erased when the worker blocks the client", async () => {
    const { device } = await openAcceptedOrder();
    await pressButton("More actions");
    await pressButton(/^Block/);
    await pressButton("Block and end orders");
    expect(await readStoredCache(device)).not.toContain("Qatortol");
  });

  it("is erased when the order is missing from the worker's current orders", async () => {
    const { device } = await openCurrentOrders(buildPage([buildOrder({ id: "order-2" })]));
    expect(await readStoredCache(device)).not.toContain("Qatortol");
  });

  it("stays when the order can be on a later page of the current orders", async () => {
    const firstPage = { items: [buildOrder({ id: "order-2" })], next_page: 2 };
    const { device } = await openCurrentOrders(firstPage);
    expect(await readStoredCache(device)).toContain("Qatortol");
  });

  it("is erased when a suspension ends the worker's orders", async () => {
    const { api, device } = await openAcceptedOrder();
    await pressButton("Back");
    api.routes["GET /orders/summary"] = buildOrderSummary();
    await getSocket().receive("notice:created");
    expect(await readStoredCache(device)).not.toContain("Qatortol");
  });
});
