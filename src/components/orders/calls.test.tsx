import { act, fireEvent, screen } from "@testing-library/react-native";
import type { Contact } from "@/api/generated/endpoints";
import { createFakeDevice } from "@/test-utils/createFakeDevice";
import { buildPage } from "@/test-utils/factories";
import { buildContact, buildOrder } from "@/test-utils/orderFactories";
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "@/test-utils/renderApp";
import { failWithNetworkError } from "@/test-utils/stubApi";

const POINT = { lat: 41.27, lng: 69.2 };
const CALL_LABEL = "Call Bahodir Karimov";

async function launchWithContact(overrides: Partial<Contact> = {}, device = createFakeDevice()) {
  const contacts = { items: [buildContact(overrides)] };
  return renderApp({
    device,
    routes: {
      "GET /known-workers": contacts,
      "GET /contacts": contacts,
      "GET /orders": buildPage([]),
      "POST /orders": buildOrder(),
    },
  });
}

async function callWorker(overrides: Partial<Contact> = {}, device = createFakeDevice()) {
  const app = await launchWithContact(overrides, device);
  await pressButton(CALL_LABEL);
  return app;
}

function createDeviceWithAddress() {
  const device = createFakeDevice();
  device.storedValues.set(
    "state:lastAddress",
    JSON.stringify({ address: "Qatortol 14", point: POINT }),
  );
  return device;
}

describe("your workers", () => {
  it("calls with one tap from Home", async () => {
    const { device } = await callWorker();
    expect(device.openDialer).toHaveBeenCalledWith("+998900001234");
  });

  it("marks a paused worker", async () => {
    await launchWithContact({ is_taking_orders: false });
    expect(await screen.findByText("Not taking orders")).toBeOnTheScreen();
  });
});

describe("the prompt after a call", () => {
  it("shows an open order in place of the form", async () => {
    await callWorker({ latest_order: buildOrder({ state: "accepted" }) });
    expect(await screen.findByText("Your order: The tap leaks")).toBeOnTheScreen();
    expect(screen.queryByLabelText("What needs doing?")).toBeNull();
  });

  it("still records another order", async () => {
    await callWorker({ latest_order: buildOrder({ state: "accepted" }) });
    await pressButton("Record another order");
    expect(await screen.findByLabelText("What needs doing?")).toBeOnTheScreen();
  });

  it("does not appear for a paused worker", async () => {
    await callWorker({ is_taking_orders: false });
    await advanceTime(1000);
    expect(screen.queryByText("Record an order?")).toBeNull();
  });
});

describe("the address of an order", () => {
  it("keeps the typed text while a point is marked on the map", async () => {
    const { api } = await callWorker();
    await typeText("Address", "Qatortol 14");
    await pressButton("Mark on the map");
    const map = await screen.findByLabelText("Map");
    await act(async () => fireEvent(map, "pressPoint", POINT));
    await pressButton("Use this point");
    await pressButton("Record order");
    expect(api.listRequests("POST /orders")).toMatchObject([
      { body: { address: "Qatortol 14", address_lat: POINT.lat, address_lng: POINT.lng } },
    ]);
  });

  it("is remembered across a restart", async () => {
    const { device } = await callWorker();
    await typeText("Address", "Qatortol 14");
    await pressButton("Record order");
    await advanceTime(1000);
    screen.unmount();
    await callWorker({}, device);
    expect(await screen.findByDisplayValue("Qatortol 14")).toBeOnTheScreen();
  });

  it("drops the remembered point when another address is typed", async () => {
    const { api } = await callWorker({}, createDeviceWithAddress());
    await typeText("Address", "Yunusobod-4, 12");
    await pressButton("Record order");
    expect(api.listRequests("POST /orders")[0].body).not.toHaveProperty("address_lat");
  });

  it("sends nothing once it is removed", async () => {
    const { api } = await callWorker({}, createDeviceWithAddress());
    await pressButton("Remove the address");
    await pressButton("Record order");
    expect(api.listRequests("POST /orders")[0].body).toEqual({
      worker_id: "worker-1",
      trade: "plumber",
      note: "",
      address: "",
    });
  });
});

describe("recent calls", () => {
  /** Calls the worker, restarts with the server answering `reply`, and opens the Orders tab. */
  async function openOrdersAfterCall(reply: object) {
    const { device } = await callWorker();
    await pressButton("Not now");
    await advanceTime(1000);
    screen.unmount();
    await renderApp({ device, routes: { "GET /contacts": reply, "GET /orders": buildPage([]) } });
    await pressControl("tab", /^Orders/);
    await screen.findByText("No active orders");
    await advanceTime(1000);
    return JSON.parse(device.storedValues.get("state:recentCalls")!).state;
  }

  it("reminds of a call without an order", async () => {
    await openOrdersAfterCall({ items: [buildContact()] });
    expect(screen.getByText("Bahodir Karimov: no order recorded yet")).toBeOnTheScreen();
  });

  it.each([
    [
      "has an open order",
      { items: [buildContact({ latest_order: buildOrder({ state: "accepted" }) })] },
    ],
    ["does not answer", failWithNetworkError],
  ])("claims no missing order when the server %s", async (_name, reply) => {
    await openOrdersAfterCall(reply);
    expect(screen.queryByText(/no order recorded yet/)).toBeNull();
  });

  it("erases a worker who is gone", async () => {
    expect(await openOrdersAfterCall({ items: [] })).toEqual([]);
  });

  it("erases a number that has become private", async () => {
    const calls = await openOrdersAfterCall({ items: [buildContact({ phone: null })] });
    expect(calls).toMatchObject([{ id: "worker-1", phone: null }]);
  });
});
