import { act, fireEvent, screen } from "@testing-library/react-native";
import { closeApp, killAppBehindCamera, readStoredSlice } from "@/test-utils/appLifecycle";
import { createFakeDevice } from "@/test-utils/createFakeDevice";
import { buildAccount, buildOwnWorkerProfile } from "@/test-utils/factories";
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "@/test-utils/renderApp";
import {
  failWithNetworkError,
  neverReply,
  replyWithError,
  type StubRoutes,
} from "@/test-utils/stubApi";

const SAVE_ROUTE = "PUT /account/worker-profile";
const DESCRIPTION = "Устраняю течи, меняю трубы и смесители.";
const TAPPED_POINT = { lat: 41.28123, lng: 69.21234 };
const WORKING_DAY = [{ opens_at: "09:00", closes_at: "18:00" }];

async function openSetup(routes: StubRoutes = {}, device = createFakeDevice()) {
  const app = await renderApp({
    device,
    routes: { [SAVE_ROUTE]: buildOwnWorkerProfile(), ...routes },
  });
  await pressControl("tab", "Settings");
  await pressButton(/I offer services/);
  await advanceTime(1000);
  return app;
}

async function pressNext() {
  await pressButton(/^Next/);
  await advanceTime(1000);
}

async function completeTradesStep() {
  await pressControl("checkbox", "Plumber");
  await pressNext();
}

async function fillRequiredFields() {
  await completeTradesStep();
  await pressButton("Find an address or use the map");
  await act(async () => fireEvent(screen.getByLabelText("Map"), "pressPoint", TAPPED_POINT));
  await pressButton("Use this area");
  await pressNext();
  await typeText("About your work", DESCRIPTION);
}

async function publishProfile(api: Awaited<ReturnType<typeof openSetup>>["api"]) {
  await pressButton("Publish my profile");
  return api.listRequests(SAVE_ROUTE)[0]?.body;
}

describe("steps", () => {
  it("stay on a step until its field is filled", async () => {
    await openSetup();
    await pressNext();
    expect(screen.getByText("Choose from 1 to 5 trades.")).toBeOnTheScreen();
    expect(screen.getByText("1 of 3")).toBeOnTheScreen();
  });

  it("refuse a sixth trade", async () => {
    await openSetup();
    for (const trade of ["Plumber", "Electrician", "Welder", "Carpenter", "Painter", "Day labor"])
      await pressControl("checkbox", trade);
    expect(screen.getAllByRole("checkbox", { checked: true })).toHaveLength(5);
  });

  it("go back one step, and keep its choice", async () => {
    await openSetup();
    await completeTradesStep();
    await pressButton("Back");
    expect(screen.getByRole("checkbox", { name: "Plumber" })).toBeChecked();
  });

  it("advance once on a double tap", async () => {
    await openSetup();
    await fillRequiredFields();
    await pressButton("Back");
    await pressButton("Back");
    await advanceTime(1000);
    for (const delayMs of [200, 0]) {
      await act(async () => fireEvent.press(screen.getByRole("button", { name: /^Next/ })));
      await advanceTime(delayMs);
    }
    expect(screen.getByText("2 of 3")).toBeOnTheScreen();
  });

  it("reopen at the same step with the same text after a restart", async () => {
    const { device } = await openSetup();
    await fillRequiredFields();
    await closeApp();

    await openSetup({}, device);
    expect(screen.getByLabelText("About your work")).toHaveDisplayValue(DESCRIPTION);
  });
});

describe("publishing", () => {
  it("sends the centre of the tapped grid cell, not the tapped point", async () => {
    const { api } = await openSetup();
    await fillRequiredFields();
    expect(await publishProfile(api)).toMatchObject({ area_lat: 41.28108, area_lng: 69.21181 });
  });

  it("sends the hours on screen, and no other optional field that is unedited", async () => {
    const { api } = await openSetup();
    await fillRequiredFields();
    expect(await publishProfile(api)).toEqual({
      trades: ["plumber"],
      description: DESCRIPTION,
      description_lang: "ru",
      area_lat: expect.any(Number),
      area_lng: expect.any(Number),
      working_hours: expect.objectContaining({ saturday: WORKING_DAY, sunday: [] }),
    });
  });

  it("sends a draft that version 1 stored", async () => {
    const device = createFakeDevice();
    const values = {
      photoUrl: null,
      trades: ["welder"],
      description: DESCRIPTION,
      descriptionLanguage: "ru",
      area: { lat: 41.3, lng: 69.2 },
      radiusKm: 10,
      hoursMode: "schedule",
      workDays: ["monday"],
      opensAt: "09:00",
      closesAt: "18:00",
      price: "80 000",
      showPhone: false,
    };
    device.storedValues.set("state:workerDraft", JSON.stringify({ values }));
    const { api } = await openSetup({}, device);
    await pressNext();
    await pressNext();
    expect(await publishProfile(api)).toMatchObject({
      trades: ["welder"],
      description: DESCRIPTION,
      area_radius_km: 10,
      price_from: 80_000,
      show_phone: false,
      working_hours: { monday: WORKING_DAY, tuesday: [] },
    });
  });

  it("keeps a language that the worker chose", async () => {
    const { api } = await openSetup();
    await fillRequiredFields();
    await pressControl("radio", /zbek/);
    await typeText("About your work", "I fix leaks and replace taps.");
    expect(await publishProfile(api)).toMatchObject({ description_lang: "uz" });
  });

  it.each([
    [{}, /Your profile is live/],
    [{ is_in_service_area: false }, /Clients will find you once we open in your area/],
    [{ status: "pending_approval" }, "Profile saved"],
  ] as const)("describes the published profile %j", async (profile, message) => {
    const { api } = await openSetup({ [SAVE_ROUTE]: buildOwnWorkerProfile(profile) });
    await fillRequiredFields();
    await publishProfile(api);
    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it("keeps the form after a failure", async () => {
    const { api } = await openSetup({ [SAVE_ROUTE]: failWithNetworkError });
    await fillRequiredFields();
    await publishProfile(api);
    await screen.findByText(/Check your internet/);
    expect(screen.getByLabelText("About your work")).toHaveDisplayValue(DESCRIPTION);
  });
});

describe("after the response to publishing was lost", () => {
  /** Resolves to the app, and to the routes of a server that has the profile. */
  async function loseResponse() {
    const app = await openSetup({ [SAVE_ROUTE]: failWithNetworkError });
    await fillRequiredFields();
    await typeText(/^Call-out price/, "80 000");
    app.api.routes["GET /account"] = failWithNetworkError;
    const profile = buildOwnWorkerProfile((await publishProfile(app.api)) as object);
    const routes = {
      "GET /account": buildAccount({ has_worker_profile: true }),
      "GET /account/worker-profile": profile,
      [SAVE_ROUTE]: profile,
    };
    return { ...app, routes };
  }

  it("the open form keeps its draft for a retry", async () => {
    const { api, device, routes } = await loseResponse();
    Object.assign(api.routes, routes);
    await device.leaveAndReturn();
    await pressButton("Publish my profile");
    expect(await screen.findByText(/Your profile is live/)).toBeOnTheScreen();
  });

  it("a restart removes the draft", async () => {
    const { device, routes } = await loseResponse();
    await closeApp();

    await renderApp({ device, routes });
    await screen.findByRole("tab", { name: "My work" });
    await advanceTime(1000);
    expect(await readStoredSlice(device, "workerDraft")).toEqual({ values: {}, stepIndex: 0 });
  });

  it("a restart keeps only a later edit", async () => {
    const { device, routes } = await loseResponse();
    await typeText(/^Call-out price/, "90 000");
    await closeApp();

    await renderApp({ device, routes });
    await screen.findByRole("tab", { name: "My work" });
    await advanceTime(1000);
    expect((await readStoredSlice(device, "workerDraft")).values).toEqual({ price: "90 000" });
  });
});

describe("the photo", () => {
  async function openLastStep(routes?: StubRoutes) {
    const app = await openSetup(routes);
    await fillRequiredFields();
    return app;
  }

  it("is sent once it is uploaded", async () => {
    const { api } = await openLastStep();
    await pressButton("Take a photo");
    expect(await publishProfile(api)).toMatchObject({ photo_url: "/photos/uploaded.jpg" });
  });

  it("stops publishing after its upload failed", async () => {
    const { api, device } = await openLastStep();
    device.uploadPhoto.mockRejectedValue(new Error("Network request failed"));
    await pressButton("Take a photo");
    expect(await publishProfile(api)).toBeUndefined();
    expect(screen.getByText(/The photo has not uploaded yet/)).toBeOnTheScreen();
  });

  it("stays removed when its slow upload ends", async () => {
    const { api, device } = await openLastStep();
    const uploadPhoto = device.uploadPhoto.getMockImplementation()!;
    device.uploadPhoto.mockImplementation(async (upload) => {
      await new Promise((resolve) => setTimeout(resolve, 5000));
      return uploadPhoto(upload);
    });
    await pressButton("Take a photo");
    await pressButton("Remove");
    await advanceTime(5000);
    expect(await publishProfile(api)).toMatchObject({ photo_url: null });
  });

  it("is no longer called unusable after a new one is taken", async () => {
    const { api } = await openLastStep({
      [SAVE_ROUTE]: replyWithError(422, "photo_not_available"),
    });
    await pressButton("Take a photo");
    await publishProfile(api);
    await screen.findByText(/can no longer be used/);
    await pressButton("Retake");
    expect(screen.queryByText(/can no longer be used/)).toBeNull();
  });

  it("opens the camera once on a double tap", async () => {
    const { device } = await openLastStep();
    device.camera.takePhoto.mockImplementation(neverReply);
    await pressButton("Take a photo");
    await pressButton("Take a photo");
    expect(device.camera.takePhoto).toHaveBeenCalledTimes(1);
  });

  it("links to settings when the camera is denied", async () => {
    const { device } = await openLastStep();
    device.camera.requestPermission.mockResolvedValue("blocked");
    await pressButton("Take a photo");
    await pressButton("Open settings");
    expect(device.openSystemSettings).toHaveBeenCalled();
  });

  it("is recovered with the text after the app was killed behind the camera", async () => {
    const { device } = await openLastStep();
    const restartedDevice = await killAppBehindCamera(device, () => pressButton("Take a photo"));

    await renderApp({ device: restartedDevice });
    expect(await screen.findByRole("button", { name: "Retake" })).toBeOnTheScreen();
    expect(screen.getByLabelText("About your work")).toHaveDisplayValue(DESCRIPTION);
  });
});
