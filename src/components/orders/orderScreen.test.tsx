import { screen } from "@testing-library/react-native";
import type { OrderDetails, ParticipantRole } from "@/api/generated/endpoints";
import { buildAccount } from "@/test-utils/factories";
import { buildContact, buildOrder, buildReview } from "@/test-utils/orderFactories";
import { pressButton, pressControl, renderApp } from "@/test-utils/renderApp";
import { failWithNetworkError, replyWithError } from "@/test-utils/stubApi";

const ORDER_ROUTE = "GET /orders/order-1";
const TERMINATE_ROUTE = "POST /orders/order-1/terminate";
const ACCEPTED = { state: "accepted", accepted_at: new Date().toISOString() } as const;
const DISTRICT = { name_uz: "Chilonzor", name_ru: "Чиланзар", name_en: "Chilonzor" };
const ADDRESS = {
  address: "Qatortol 14",
  address_lat: 41.27,
  address_lng: 69.2,
  district: DISTRICT,
};

async function openOrder(overrides: Partial<OrderDetails>, role: ParticipantRole = "client") {
  const order = buildOrder({ ...(role === "worker" && { worker_contact: null }), ...overrides });
  const app = await renderApp({
    account: buildAccount({ id: `${role}-1` }),
    routes: { [ORDER_ROUTE]: order },
  });
  await screen.findByText("What needs fixing?");
  await app.device.pressNotification("order-1");
  await screen.findByText("The tap leaks");
  return app;
}

async function endOrder(reason: RegExp) {
  await pressButton("End this order");
  await pressControl("radio", reason);
  await pressButton("End order");
}

describe("cancelling a request", () => {
  it("asks first", async () => {
    const { api } = await openOrder({});
    api.routes["POST /orders/order-1/cancel"] = buildOrder({ state: "cancelled" });
    await pressButton("Cancel order");
    expect(api.listRequests("POST /orders/order-1/cancel")).toHaveLength(0);
    await pressButton("Cancel order");
    expect(await screen.findByText("Order cancelled")).toBeOnTheScreen();
  });

  it("shows the current state when it loses the race", async () => {
    const { api } = await openOrder({});
    api.routes["POST /orders/order-1/cancel"] = replyWithError(409, "order_state_conflict");
    api.routes[ORDER_ROUTE] = buildOrder(ACCEPTED);
    await pressButton("Cancel order");
    await pressButton("Cancel order");
    expect(await screen.findByText("The worker accepted")).toBeOnTheScreen();
  });
});

describe("ending an accepted order", () => {
  it.each([
    ["client", /^Nobody came/, "no_show"],
    ["worker", /^I can’t reach the client/, "client_unreachable"],
  ] as const)("sends the %s's reason", async (role, label, reason) => {
    const { api } = await openOrder(ACCEPTED, role);
    api.routes[TERMINATE_ROUTE] = buildOrder({ state: "cancelled" });
    await endOrder(label);
    expect(api.listRequests(TERMINATE_ROUTE)).toMatchObject([{ body: { reason } }]);
  });

  it("needs a reason", async () => {
    await openOrder(ACCEPTED);
    await pressButton("End this order");
    expect(await screen.findByRole("button", { name: "End order" })).toBeDisabled();
  });

  it("keeps the reason when the request fails", async () => {
    const { api } = await openOrder(ACCEPTED);
    api.routes[TERMINATE_ROUTE] = failWithNetworkError;
    await endOrder(/^Nobody came/);
    await screen.findByText(/Check your internet/);
    expect(screen.getByRole("radio", { name: /^Nobody came/ })).toBeChecked();
  });

  it("offers a report after an unfinished job", async () => {
    await openOrder({
      state: "cancelled",
      cancelled_by: "client",
      cancellation_reason: "unfinished",
    });
    await pressButton("Tell the moderators");
    expect(await screen.findByRole("button", { name: "Send report" })).toBeOnTheScreen();
  });

  it("offers no report about a worker who has deleted their account", async () => {
    await openOrder({ state: "cancelled", cancellation_reason: "unfinished", worker: null });
    expect(screen.queryByText("Tell the moderators")).toBeNull();
  });

  it.each([
    ["client", "client", "no_show", "You ended the order", "Nobody came"],
    ["worker", "client", "no_show", "The client ended the order", "Nobody came"],
    [
      "client",
      "worker",
      "suspension",
      "The order was cancelled",
      "Moderators suspended the worker",
    ],
    ["worker", "client", "deletion", "The order was cancelled", "The client deleted their account"],
  ] as const)("tells the %s of the %s's %s", async (role, party, reason, label, detail) => {
    await openOrder({ state: "cancelled", cancelled_by: party, cancellation_reason: reason }, role);
    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByText(detail)).toBeOnTheScreen();
  });
});

describe("asking for completion", () => {
  it("sends the request after a confirmation", async () => {
    const { api } = await openOrder(ACCEPTED);
    api.routes["POST /orders/order-1/request-completion"] = buildOrder(ACCEPTED);
    await pressButton(/^Is the job done/);
    await pressButton("Ask the worker");
    expect(await screen.findByText("The worker has been asked")).toBeOnTheScreen();
  });

  it("is offered only once", async () => {
    await openOrder({ ...ACCEPTED, completion_requested_at: ACCEPTED.accepted_at });
    expect(screen.queryByText("Is the job done?")).toBeNull();
  });
});

describe("the worker's view of the address", () => {
  it("has only the district before acceptance", async () => {
    await openOrder({ district: DISTRICT }, "worker");
    expect(screen.getByText("Near Chilonzor")).toBeOnTheScreen();
    expect(screen.queryByText("Open in maps")).toBeNull();
  });

  it("opens the point in maps", async () => {
    const { device } = await openOrder({ ...ACCEPTED, ...ADDRESS }, "worker");
    await pressButton("Open in maps");
    expect(device.openMaps).toHaveBeenCalledWith({ lat: 41.27, lng: 69.2 }, "Qatortol 14");
  });

  it("copies the text", async () => {
    const { device } = await openOrder({ ...ACCEPTED, ...ADDRESS }, "worker");
    await pressButton("Copy");
    expect(device.copyText).toHaveBeenCalledWith("Qatortol 14");
  });
});

describe("a finished order", () => {
  it("offers the worker a reply to its review", async () => {
    await openOrder({ state: "reviewed", review: buildReview({ can_reply: true }) }, "worker");
    expect(screen.getByRole("button", { name: "Reply" })).toBeOnTheScreen();
  });

  it("starts another order in the same trade", async () => {
    await openOrder({ state: "declined", trade: "welder" });
    await pressButton("Order again");
    expect(await screen.findByRole("button", { name: "Trade: Welder" })).toBeOnTheScreen();
  });

  it("offers no other order with a paused worker", async () => {
    await openOrder({
      state: "declined",
      worker_contact: buildContact({ is_taking_orders: false }),
    });
    expect(screen.queryByText("Order again")).toBeNull();
  });
});
