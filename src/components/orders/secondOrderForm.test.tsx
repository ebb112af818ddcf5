import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildPage, buildWorkerDetails } from "@/test-utils/factories";
import { openProfile } from "@/test-utils/openProfile";
import { buildOrder } from "@/test-utils/orderFactories";
import { advanceTime, pressButton, typeText } from "@/test-utils/renderApp";
import { deferReply } from "@/test-utils/stubApi";

const NOTE_FIELD = "What needs doing?";
const POINT = { lat: 41.27, lng: 69.2 };

async function typeOrder(note: string) {
  await pressButton("Record order");
  await typeText(NOTE_FIELD, note);
}

async function markPoint() {
  const map = await screen.findByLabelText("Map");
  await act(async () => fireEvent(map, "pressPoint", POINT));
  await pressButton("Use this point");
}

describe("while the map of an order form is open", () => {
  /** A link opens another worker above the map, and the user starts an order with them. */
  async function typeSecondOrder() {
    const app = await openProfile(
      {},
      {
        "GET /workers/worker-2": buildWorkerDetails({ id: "worker-2", display_name: "Anvar" }),
        "GET /workers/worker-2/reviews": buildPage([]),
        "POST /workers/worker-2/interactions": null,
      },
    );
    await typeOrder("First job");
    await pressButton("Mark on the map");
    await advanceTime(1000);
    await app.device.openLink("yaqinusta://w/worker-2");
    await screen.findByRole("heading", { name: "Anvar" });
    await typeOrder("Second job");
    return app;
  }

  it("a second form leaves the first one whole", async () => {
    const { api } = await typeSecondOrder();
    await pressButton("Record order");
    await advanceTime(1000);
    await pressButton("Back");
    await markPoint();
    await pressButton("Record order");
    expect(api.listRequests("POST /orders")).toMatchObject([
      { body: { worker_id: "worker-2", note: "Second job" } },
      { body: { worker_id: "worker-1", note: "First job", address_lat: POINT.lat } },
    ]);
  });

  it("a second form has a map of its own", async () => {
    const { api } = await typeSecondOrder();
    await pressButton("Mark on the map");
    await markPoint();
    await pressButton("Record order");
    expect(api.listRequests("POST /orders")).toMatchObject([
      { body: { worker_id: "worker-2", address_lat: POINT.lat } },
    ]);
  });
});

it("keeps an open form when the dialer returns late", async () => {
  const { device } = await openProfile();
  const { reply, resolveReply: returnFromDialer } = deferReply();
  device.openDialer.mockImplementation(reply);
  await pressButton("Call");
  await typeOrder("First job");
  await act(async () => returnFromDialer({}));
  await advanceTime(1000);
  expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue("First job");
});

it("keeps an open form when the response to a dismissed one arrives", async () => {
  const { reply, resolveReply } = deferReply();
  await openProfile({}, { "POST /orders": reply });
  await pressButton("Record order");
  await screen.findByLabelText(NOTE_FIELD);
  await pressButton("Record order");
  await pressButton("Cancel");
  await advanceTime(1000);
  await typeOrder("Second job");
  resolveReply(buildOrder());
  await advanceTime(1000);
  await advanceTime(1000);
  expect(screen.getByLabelText(NOTE_FIELD)).toHaveDisplayValue("Second job");
});
