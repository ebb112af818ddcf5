import { screen } from "@testing-library/react-native";
import { getAnimatedStyle } from "react-native-reanimated";
import { buildAccount } from "@/test-utils/factories";
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "@/test-utils/renderApp";
import { dragDown, emitLayout, listHostAncestors } from "@/test-utils/touches";

const SHEET_HEIGHT = 480;
const SETTLE_MS = 2000;

const getDialog = () => screen.root.findAll((node) => node.props.role === "dialog").at(-1);

function getSheetOffset() {
  const frame = listHostAncestors(getDialog()).find((view) => view.props.jestAnimatedStyle);
  return getAnimatedStyle(frame).transform[0].translateY;
}

async function openNameSheet() {
  await renderApp({ account: buildAccount({ display_name: "Madina" }) });
  await pressControl("tab", "Settings");
  await pressButton(/Madina/);
  await advanceTime(0);
  await emitLayout(listHostAncestors(getDialog()), { width: 390, height: SHEET_HEIGHT });
  await advanceTime(SETTLE_MS);
}

it("closes an untouched form sheet that is dragged down", async () => {
  await openNameSheet();
  await dragDown(getDialog(), SHEET_HEIGHT);
  await advanceTime(SETTLE_MS);
  await advanceTime(SETTLE_MS);
  expect(getDialog()).toBeUndefined();
});

it("keeps a form sheet with typed text in position when it is dragged down", async () => {
  await openNameSheet();
  await typeText(/name/i, "Madina Karimova");
  const offset = getSheetOffset();

  await dragDown(getDialog(), 300);

  expect(getSheetOffset()).toBe(offset);
});

it("does not bounce the content of a form sheet with typed text", async () => {
  await openNameSheet();
  await typeText(/name/i, "Madina Karimova");
  const scrollView = listHostAncestors(getDialog()).find((view) => view.type === "RCTScrollView");
  expect(scrollView).toHaveProp("bounces", false);
});

it("keeps the view around the navigator from being flattened", async () => {
  await openNameSheet();
  const [boundary] = screen.root.findAll(
    (node) => node.props["aria-hidden"] === true && node.props.style?.flex === 1,
  );
  expect(boundary.props.collapsable).toBe(false);
});
