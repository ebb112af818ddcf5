import { act, screen } from "@testing-library/react-native";
import { BackHandler, Keyboard, Platform, StyleSheet } from "react-native";
import { buildPage, buildWorkerCard } from "@/test-utils/factories";
import { getSocket } from "@/test-utils/fakeSocket";
import { buildNotice, buildOrder } from "@/test-utils/orderFactories";
import {
  advanceTime,
  doubleTapButton,
  pressButton,
  renderApp,
  typeText,
} from "@/test-utils/renderApp";
import { neverReply } from "@/test-utils/stubApi";

const SHEET_TITLE = "Record an order?";
const NOTE_LABEL = "What needs doing?";
const NOTE = "The gate sags";

async function openOrderSheet() {
  const app = await renderApp({
    routes: { "GET /workers": buildPage([buildWorkerCard()]), "POST /orders": neverReply },
  });
  await pressButton(/^Welder/);
  await pressButton("Call Bahodir Karimov");
  await screen.findByText(SHEET_TITLE);
  return app;
}

function getMaxZIndex(text: string) {
  let zIndex = 0;
  for (let node = screen.getByText(text).parent; node; node = node.parent)
    zIndex = Math.max(zIndex, StyleSheet.flatten(node.props.style)?.zIndex ?? 0);
  return zIndex;
}

it("dismisses the keyboard of the screen under a sheet", async () => {
  await renderApp({ account: null });
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  await pressButton("English");
  expect(dismissKeyboard).toHaveBeenCalled();
});

it("shows a toast above an open sheet", async () => {
  const { api, device } = await openOrderSheet();
  device.notifications.getPermission.mockResolvedValue("blocked");
  api.routes["GET /notices"] = { items: [buildNotice("order_accepted")] };
  await getSocket().receive("order:accepted", { order_id: "order-1", client_id: "client-1" });
  await screen.findByText("Your order was accepted");
  expect(getMaxZIndex("Your order was accepted")).toBeGreaterThan(getMaxZIndex(SHEET_TITLE));
});

describe("a form sheet", () => {
  it("submits once on a double tap", async () => {
    const { api } = await openOrderSheet();

    await doubleTapButton("Record order");
    expect(api.listRequests("POST /orders")).toHaveLength(1);
  });

  it("keeps the typed text when the user declines to discard it", async () => {
    await openOrderSheet();
    await typeText(NOTE_LABEL, NOTE);
    await pressButton("Not now");
    await pressButton("Keep editing");
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue(NOTE);
  });

  it("closes when the user discards the typed text", async () => {
    await openOrderSheet();
    await typeText(NOTE_LABEL, NOTE);
    await pressButton("Not now");
    await pressButton("Discard");
    expect(await screen.findByRole("button", { name: "Call Bahodir Karimov" })).toBeOnTheScreen();
  });
});

describe("a tapped notification", () => {
  async function pressNotification({ api, device }) {
    api.routes["GET /orders/order-1"] = buildOrder();
    await device.pressNotification("order-1");
    await advanceTime(500);
  }

  it("closes the sheet and opens the order", async () => {
    await pressNotification(await openOrderSheet());
    expect(await screen.findByText(/The tap leaks/)).toBeOnTheScreen();
    await advanceTime(500);
    expect(screen.queryByText(SHEET_TITLE, { includeHiddenElements: true })).toBeNull();
  });

  it("opens the order once the user discards the typed text", async () => {
    const app = await openOrderSheet();
    await typeText(NOTE_LABEL, NOTE);
    await pressNotification(app);
    await pressButton("Discard");
    expect(await screen.findByText(/The tap leaks/)).toBeOnTheScreen();
  });

  it("is dropped when the user keeps editing", async () => {
    const app = await openOrderSheet();
    await typeText(NOTE_LABEL, NOTE);
    await pressNotification(app);
    await pressButton("Keep editing");
    await pressButton("Not now");
    await pressButton("Discard");
    expect(await screen.findByRole("button", { name: "Call Bahodir Karimov" })).toBeOnTheScreen();
    expect(app.api.listRequests("GET /orders/order-1")).toEqual([]);
  });
});

if (Platform.OS === "android") {
  describe("Android back", () => {
    const addListener = jest.spyOn(BackHandler, "addEventListener");

    async function pressBack() {
      await act(async () => void addListener.mock.lastCall![1]());
      await advanceTime(500);
    }

    it("closes the sheet instead of the screen", async () => {
      await openOrderSheet();
      await pressBack();
      expect(screen.getByRole("button", { name: "Call Bahodir Karimov" })).toBeOnTheScreen();
    });

    it("asks before discarding typed text", async () => {
      await openOrderSheet();
      await typeText(NOTE_LABEL, NOTE);
      await pressBack();
      expect(screen.getByText("Discard your changes?")).toBeOnTheScreen();
    });
  });
}
