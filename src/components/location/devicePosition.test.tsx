import { screen } from "@testing-library/react-native";
import { createFakeDevice } from "@/test-utils/createFakeDevice";
import { advanceTime, pressButton, renderApp } from "@/test-utils/renderApp";
import { neverReply } from "@/test-utils/stubApi";

it("does not prompt for the location before a tap", async () => {
  const device = createFakeDevice();
  device.location.getPermission.mockResolvedValue("askable");
  await renderApp({ device });
  await screen.findByRole("button", { name: "Use my location" });
  expect(device.location.requestPermission).not.toHaveBeenCalled();
});

it("uses the location after it is granted in system settings", async () => {
  const device = createFakeDevice();
  device.location.getPermission.mockResolvedValue("blocked");
  await renderApp({ device });
  await pressButton("Open settings");
  device.location.getPermission.mockResolvedValue("granted");
  await device.leaveAndReturn();
  expect(await screen.findByText("My location")).toBeOnTheScreen();
});

it("prompts again when Android reports a dismissed prompt as blocked", async () => {
  const device = createFakeDevice();
  device.location.getPermission.mockResolvedValue("blocked");
  await renderApp({ device });
  await pressButton("Open settings");
  expect(device.location.requestPermission).toHaveBeenCalledTimes(1);
  expect(device.openSystemSettings).not.toHaveBeenCalled();
});

it("stops waiting for a position after 8 seconds", async () => {
  const device = createFakeDevice();
  device.location.getLastKnownPosition.mockResolvedValue(null);
  device.location.getCurrentPosition.mockImplementation(neverReply);
  await renderApp({ device });
  await screen.findByText("What needs fixing?");
  await advanceTime(8000);
  expect(screen.getByText(/couldn’t find your position/)).toBeOnTheScreen();
});

describe("without a position fix", () => {
  async function loseFix() {
    const { device } = await renderApp();
    await screen.findByText("My location");
    device.location.getLastKnownPosition.mockResolvedValue(null);
    device.location.getCurrentPosition.mockRejectedValue(new Error("location is off"));
    await device.leaveAndReturn();
    await advanceTime(1000);
    return device;
  }

  it("names the old position as the last known one", async () => {
    await loseFix();
    expect(screen.getByText("Last known location")).toBeOnTheScreen();
  });

  it("offers to switch location on after a tap on Retry", async () => {
    const device = await loseFix();
    expect(device.location.enableServices).not.toHaveBeenCalled();
    await pressButton("Try again");
    expect(device.location.enableServices).toHaveBeenCalledTimes(1);
  });
});
