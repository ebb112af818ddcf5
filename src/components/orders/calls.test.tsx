import { act, fireEvent, screen } from "@testing-library/react-native";
import type { Contact } from "@/api/generated/endpoints";
import { closeApp, readStoredSlice } from "@/test-utils/appLifecycle";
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
import { failWithNetworkError, neverReply, replyWithError } from "@/test-utils/stubApi";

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

describe("a worker whose profile is gone", () => {
  async function openMissingProfile() {
    const app = await callWorker();
    await pressButton("Not now");
    app.api.routes["GET /workers/worker-1"] = replyWithError(404, "not_found");
    app.api.routes["GET /workers/worker-1/reviews"] = replyWithError(404, "not_found");
    await pressButton(/^Bahodir Karimov/);
    await screen.findByText("This profile is unavailable");
    return app;
  }

  it("leaves Your workers", async () => {
    await openMissingProfile();
    expect(screen.queryByLabelText(CALL_LABEL, { includeHiddenElements: true })).toBeNull();
  });

  it("leaves the recent calls", async () => {
    const { device } = await openMissingProfile();

    expect(await readStoredSlice(device, "recentCalls")).toEqual([]);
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

  it("keeps a note that the text filter refuses", async () => {
    const { api } = await callWorker();
    api.routes["POST /orders"] = replyWithError(422, "objectionable_text");
    await typeText("What needs doing?", "A rude note");
    await pressButton("Record order");
    await screen.findByText(/^Remove the rude words/);
    expect(screen.getByLabelText("What needs doing?")).toHaveDisplayValue("A rude note");
  });

  it("closes when the toast of an earlier order opens that order", async () => {
    const { api } = await callWorker();
    api.routes["GET /orders/order-1"] = buildOrder();
    await pressButton("Record order");
    await pressButton(CALL_LABEL);
    await screen.findByText("Record an order?");
    await pressButton("View");
    expect(await screen.findByText("You recorded the order")).toBeOnTheScreen();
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
    await closeApp();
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
    await closeApp();
    await renderApp({ device, routes: { "GET /contacts": reply, "GET /orders": buildPage([]) } });
    await pressControl("tab", /^Orders/);
    await screen.findByText("No active orders");
    return readStoredSlice(device, "recentCalls");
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

  it("dials one worker on a double tap, although the call moves their row up", async () => {
    const contacts = ["Anvar", "Timur"].map((name) =>
      buildContact({ id: name, display_name: name }),
    );
    const device = createFakeDevice();
    const calls = contacts.map((contact) => ({ ...contact, calledAt: Date.now() }));
    device.storedValues.set("state:recentCalls", JSON.stringify(calls));
    device.openDialer.mockImplementation(neverReply);
    await renderApp({
      device,
      routes: {
        "GET /contacts": { items: contacts },
        "GET /orders": buildPage([]),
        "POST /workers/Timur/interactions": null,
      },
    });
    await pressControl("tab", /^Orders/);
    await pressButton(/no order recorded yet/);

    for (let tap = 0; tap < 2; tap += 1) {
      fireEvent.press((await screen.findAllByRole("button", { name: /^Call / }))[1]);
      await advanceTime(200);
    }
    expect(device.openDialer).toHaveBeenCalledTimes(1);
  });

  it("erases a worker who is gone", async () => {
    expect(await openOrdersAfterCall({ items: [] })).toEqual([]);
  });

  it("erases a number that has become private", async () => {
    const calls = await openOrdersAfterCall({ items: [buildContact({ phone: null })] });
    expect(calls).toMatchObject([{ id: "worker-1", phone: null }]);
  });
});
