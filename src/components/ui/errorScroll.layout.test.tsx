import { fireEvent, screen } from "@testing-library/react-native";
import { View } from "react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { buildPage } from "@/test-utils/factories";
import { advanceTime, pressButton, pressControl, renderApp } from "@/test-utils/renderApp";
import { GAP } from "@/theme/metrics";

const VIEWPORT = { top: 100, height: 360 };
const FIELD_HEIGHT = 90;

/** Opens an empty form, whose invalid fields are all measured at `fieldTop` in the window. */
async function openForm(fieldTop: number) {
  await renderApp({ routes: { "GET /shops": buildPage([]) } });
  await pressControl("tab", "Shops");
  fireEvent.press((await screen.findAllByRole("button", { name: "Add a shop" }))[0]);
  await advanceTime(0);
  return stubMeasurements(fieldTop);
}

function stubMeasurements(fieldTop: number) {
  const scrollView = screen.UNSAFE_getAllByType("RCTScrollView").at(-1);
  const scrollHost = scrollView.parent.instance;
  scrollHost.measureInWindow = (report) => report(0, VIEWPORT.top, 320, VIEWPORT.height);
  scrollHost.scrollTo = jest.fn();
  View.prototype.measureInWindow.mockImplementation((report) =>
    report(0, fieldTop, 320, FIELD_HEIGHT),
  );
  return { scrollView, scrollTo: scrollHost.scrollTo };
}

async function submitForm(label = "Send for review") {
  await pressButton(label);
  await advanceTime(500);
}

it("scrolls down to an error below the viewport", async () => {
  const { scrollTo } = await openForm(700);
  await submitForm();
  expect(scrollTo).toHaveBeenCalledWith({ y: 700 + FIELD_HEIGHT + GAP - 460 });
});

it("scrolls up to an error above the viewport", async () => {
  const { scrollView, scrollTo } = await openForm(-200);
  scrollView.props.onScroll({ nativeEvent: { contentOffset: { y: 500 } } });
  await submitForm();
  expect(scrollTo).toHaveBeenCalledWith({ y: 200 - GAP });
});

it("does not scroll to a visible error", async () => {
  const { scrollTo } = await openForm(300);
  await submitForm();
  expect(scrollTo).not.toHaveBeenCalled();
});

it("scrolls to an error behind the keyboard", async () => {
  const { scrollTo } = await openForm(300);
  KeyboardController.isVisible.mockReturnValueOnce(true);
  KeyboardController.state.mockReturnValueOnce({ height: 200 });
  await submitForm();
  expect(scrollTo).toHaveBeenCalledWith({ y: 300 + FIELD_HEIGHT + GAP - 260 });
});

it("scrolls again when the form is submitted with the same errors", async () => {
  const { scrollTo } = await openForm(700);
  await submitForm();
  scrollTo.mockClear();
  await submitForm();
  expect(scrollTo).toHaveBeenCalled();
});

it("scrolls again under a hero when the form is submitted with the same errors", async () => {
  await renderApp({ account: null });
  await screen.findByLabelText("Phone number");
  const { scrollTo } = stubMeasurements(700);
  await submitForm("Get the code");
  scrollTo.mockClear();

  await submitForm("Get the code");

  expect(scrollTo).toHaveBeenCalled();
});
