import { act, fireEvent, screen } from "@testing-library/react-native";
import { createFakeDevice } from "@/test-utils/createFakeDevice";
import { buildOwnWorkerProfile } from "@/test-utils/factories";
import { pressButton, pressControl, renderApp, typeText } from "@/test-utils/renderApp";
import { failWithNetworkError, neverReply, type StubRoutes } from "@/test-utils/stubApi";

const SAVE_ROUTE = "PUT /account/worker-profile";
const DESCRIPTION = "Устраняю течи, меняю трубы и смесители.";
const TAPPED_POINT = { lat: 41.28123, lng: 69.21234 };

async function openSetup(routes: StubRoutes = {}) {
  const app = await renderApp({ routes: { [SAVE_ROUTE]: buildOwnWorkerProfile(), ...routes } });
  await pressControl("tab", "Settings");
  await pressButton(/I offer services/);
  return app;
}

async function fillRequiredFields() {
  await pressControl("checkbox", "Plumber");
  await typeText("About your work", DESCRIPTION);
  await pressButton("Choose on the map");
  await act(async () =>
    fireEvent(screen.getByLabelText("Tap the square you work from"), "pressPoint", TAPPED_POINT),
  );
  await pressButton("Use this area");
}

async function publishProfile(api: Awaited<ReturnType<typeof openSetup>>["api"]) {
  await pressButton("Publish my profile");
  return api.listRequests(SAVE_ROUTE)[0]?.body;
}

it("sends the centre of the tapped grid cell, not the tapped point", async () => {
  const { api } = await openSetup();
  await fillRequiredFields();
  expect(await publishProfile(api)).toMatchObject({ area_lat: 41.28108, area_lng: 69.21181 });
});

it("sends a service radius of 25 km by default", async () => {
  const { api } = await openSetup();
  await fillRequiredFields();
  expect(await publishProfile(api)).toMatchObject({ area_radius_km: 25 });
});

it("preselects the description's language from its script", async () => {
  await openSetup();
  await typeText("About your work", DESCRIPTION);
  expect(screen.getByRole("radio", { name: "Русский" })).toBeChecked();
});

it("sends the uploaded photo", async () => {
  const { api } = await openSetup();
  await pressButton("Take a photo");
  await fillRequiredFields();
  expect(await publishProfile(api)).toMatchObject({ photo_url: "/photos/uploaded.jpg" });
});

it("opens the camera once on a double tap", async () => {
  const { device } = await openSetup();
  device.camera.takePhoto.mockImplementation(neverReply);
  await pressButton("Take a photo");
  await pressButton("Take a photo");
  expect(device.camera.takePhoto).toHaveBeenCalledTimes(1);
});

it("sends the working hours of the chosen days", async () => {
  const { api } = await openSetup();
  await fillRequiredFields();
  await pressControl("radio", "Set hours");
  await pressControl("checkbox", "Sat");
  expect(await publishProfile(api)).toMatchObject({
    working_hours: { friday: [{ opens_at: "09:00", closes_at: "18:00" }], saturday: [] },
  });
});

it("names every missing field", async () => {
  await openSetup();
  await pressButton("Publish my profile");
  for (const message of [
    "Choose from 1 to 5 trades.",
    "Enter at least 20 characters.",
    "Choose your work area on the map.",
  ]) {
    expect(await screen.findByText(message)).toBeOnTheScreen();
  }
});

it("keeps the form after a failed save", async () => {
  const { api } = await openSetup({ [SAVE_ROUTE]: failWithNetworkError });
  await fillRequiredFields();
  await publishProfile(api);
  await screen.findByText(/Check your internet/);
  expect(screen.getByLabelText("About your work")).toHaveDisplayValue(DESCRIPTION);
});

it("asks before discarding changes", async () => {
  await openSetup();
  await typeText("About your work", DESCRIPTION);
  await pressButton("Back");
  expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
});

it("links to settings when the camera is denied", async () => {
  const { device } = await openSetup();
  device.camera.requestPermission.mockResolvedValue("blocked");
  await pressButton("Take a photo");
  await pressButton("Open settings");
  expect(device.openSystemSettings).toHaveBeenCalled();
});

it("reopens with the text and the photo after the app was killed behind the camera", async () => {
  const { device } = await openSetup();
  const restartedDevice = createFakeDevice();
  device.camera.takePhoto.mockImplementation(() => {
    device.storedValues.forEach((value, key) => restartedDevice.storedValues.set(key, value));
    return neverReply();
  });
  await typeText("About your work", DESCRIPTION);
  await pressButton("Take a photo");
  screen.unmount();

  restartedDevice.camera.recoverPhoto.mockResolvedValue({ uri: "file:///recovered.jpg", ageMs: 0 });
  await renderApp({ device: restartedDevice });
  expect(await screen.findByRole("button", { name: "Retake" })).toBeOnTheScreen();
  expect(screen.getByLabelText("About your work")).toHaveDisplayValue(DESCRIPTION);
});
