import { fireEvent, screen } from "@testing-library/react-native";
import { StyleSheet } from "react-native";
import { buildAccount } from "@/test-utils/factories";
import { getSocket } from "@/test-utils/fakeSocket";
import { buildNotice } from "@/test-utils/orderFactories";
import { advanceTime, pressButton, pressControl, renderApp } from "@/test-utils/renderApp";
import { dragDown, emitLayout, listHostAncestors } from "@/test-utils/touches";

const WINDOW_HEIGHT = 844;
const SHEET_HEIGHT = 480;

const getDialog = () => screen.root.findAll((node) => node.props.role === "dialog").at(-1);

const getFrame = () => listHostAncestors(getDialog()).find((view) => view.props.jestAnimatedStyle);

const getScrollView = () =>
  listHostAncestors(getDialog()).find((view) => view.type === "RCTScrollView");

/** In steps, because each render can start the next animation. */
async function finishAnimations() {
  for (let step = 0; step < 10; step += 1) await advanceTime(200);
}

async function typeName() {
  fireEvent.changeText(screen.getByDisplayValue("Madina"), "Madina Karimova");
  await finishAnimations();
}

function getSheetOffset() {
  return getFrame().props.jestAnimatedStyle.value.transform[0].translateY;
}

async function openNameSheet() {
  const app = await renderApp({ account: buildAccount({ display_name: "Madina" }) });
  await pressControl("tab", "Settings");
  await pressButton(/Madina/);
  await advanceTime(0);
  const [, portal] = listHostAncestors(getFrame());
  await emitLayout(portal.findAllByType("View"), { width: 390, height: WINDOW_HEIGHT });
  await emitLayout(listHostAncestors(getDialog()), { width: 390, height: SHEET_HEIGHT });
  await finishAnimations();
  return app;
}

it("closes an untouched form sheet that is dragged down", async () => {
  await openNameSheet();
  await dragDown(getDialog(), SHEET_HEIGHT);
  await finishAnimations();
  expect(getDialog()).toBeUndefined();
});

it("keeps a form sheet with typed text in position when it is dragged down", async () => {
  await openNameSheet();
  await typeName();
  await dragDown(getDialog(), 300);

  expect(getSheetOffset()).toBe(WINDOW_HEIGHT - SHEET_HEIGHT);
});

it("does not bounce the content of a form sheet with typed text", async () => {
  await openNameSheet();
  await typeName();
  expect(getScrollView()).toHaveProp("bounces", false);
});

it("shortens a sheet by the height of a toast", async () => {
  const { api, device } = await openNameSheet();
  const getMaxHeight = () => StyleSheet.flatten(getScrollView().props.style).maxHeight;
  const fullHeight = getMaxHeight();
  device.notifications.getPermission.mockResolvedValue("blocked");
  api.routes["GET /notices"] = { items: [buildNotice("order_accepted")] };
  await getSocket().receive("order:accepted", { order_id: "order-1", client_id: "client-1" });

  const toast = await screen.findByText("Your order was accepted");
  await emitLayout(
    listHostAncestors(toast).filter((view) => view.props.role === "status"),
    { width: 350, height: 66 },
  );

  expect(getMaxHeight()).toBe(fullHeight - 66);
});

it("keeps the view around the navigator from being flattened", async () => {
  await openNameSheet();
  const [boundary] = screen.root.findAll(
    (node) => node.props["aria-hidden"] === true && node.props.style?.flex === 1,
  );
  expect(boundary.props.collapsable).toBe(false);
});
