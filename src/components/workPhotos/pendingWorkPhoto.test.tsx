import { act, screen } from "@testing-library/react-native";
import { createFakeDevice, type FakeDevice } from "@/test-utils/createFakeDevice";
import { advanceTime, pressButton, renderApp } from "@/test-utils/renderApp";
import { deferReply, replyWithError } from "@/test-utils/stubApi";

const ROUTES = { "GET /account/work-photos": { items: [], max_count: 6 } };
const NETWORK_ERROR = new Error("Network request failed");

function buildRefusal(status: number, code: string) {
  return { status, body: JSON.stringify({ error: { code } }) };
}

async function takePhoto(device: FakeDevice) {
  device.storedValues.set("state:capture", JSON.stringify({ route: { name: "WorkPhotos" } }));
  const app = await renderApp({ device, routes: ROUTES });
  await screen.findByText("0 of 6");
  await pressButton("Take a photo");
  return app;
}

async function failUpload() {
  const device = createFakeDevice();
  device.uploadPhoto.mockRejectedValueOnce(NETWORK_ERROR);
  await takePhoto(device);
  await screen.findByText("Upload again");
  return device;
}

async function restartWithDevice(device: FakeDevice) {
  await advanceTime(1000);
  screen.unmount();
  await renderApp({ device, routes: ROUTES });
  await advanceTime(1000);
}

describe("a work photo whose upload failed", () => {
  it("is uploaded after a restart, with its capture time", async () => {
    const device = await failUpload();
    await restartWithDevice(device);
    const [first, second] = device.uploadPhoto.mock.calls.map(([request]) => request.fields);
    expect(second).toEqual({ captured_at: first.captured_at });
  });

  it("is uploaded when the network returns", async () => {
    const device = await failUpload();
    await device.setOnline(false);
    await device.setOnline(true);
    expect(await screen.findByText("Photo added")).toBeOnTheScreen();
  });

  it("comes with the time limit for its upload", async () => {
    await failUpload();
    expect(screen.getByText(/within 10 minutes of taking it/)).toBeOnTheScreen();
  });

  it("turns the camera button into Retake, because a new photo replaces it", async () => {
    await failUpload();
    expect(screen.getByRole("button", { name: "Retake" })).toBeOnTheScreen();
  });

  it("is reported as not added when the restart comes too late", async () => {
    const device = await failUpload();
    device.uploadPhoto.mockResolvedValue(buildRefusal(422, "photo_stale"));
    await restartWithDevice(device);
    expect(await screen.findByText(/^The photo was not added/)).toBeOnTheScreen();
  });

  it("is not sent again after the server has refused it", async () => {
    const device = await failUpload();
    device.uploadPhoto.mockResolvedValue(buildRefusal(422, "photo_stale"));
    await pressButton("Upload again");
    await restartWithDevice(device);
    expect(device.uploadPhoto).toHaveBeenCalledTimes(2);
  });

  it("is not sent again after the user has discarded it", async () => {
    const device = await failUpload();
    await pressButton("Back");
    await pressButton("Discard");
    await restartWithDevice(device);
    expect(device.uploadPhoto).toHaveBeenCalledTimes(1);
  });
});

it("reports an upload that fails after the user has left the editor", async () => {
  const device = createFakeDevice();
  const { reply, resolveReply } = deferReply();
  device.uploadPhoto.mockImplementation(reply);
  await takePhoto(device);
  await pressButton("Back");
  await act(async () => resolveReply({ status: 502, body: "Bad Gateway" }));
  expect(await screen.findByText("Your work photo was not uploaded.")).toBeOnTheScreen();
});

it("does not send an uploaded photo again after a restart", async () => {
  const device = createFakeDevice();
  await takePhoto(device);
  await screen.findByText("Photo added");
  await restartWithDevice(device);
  expect(device.uploadPhoto).toHaveBeenCalledTimes(1);
});

it("tells a suspended worker why the photo was not added", async () => {
  const device = createFakeDevice();
  device.uploadPhoto.mockResolvedValue(buildRefusal(403, "forbidden"));
  await takePhoto(device);
  expect(await screen.findByText(/your profile is suspended/)).toBeOnTheScreen();
  expect(screen.queryByText(/within 10 minutes/)).toBeNull();
});

it("shows no toast for an upload that fails after its session has ended", async () => {
  const device = createFakeDevice();
  const { reply, resolveReply } = deferReply();
  device.uploadPhoto.mockImplementation(reply);
  const { api } = await takePhoto(device);
  api.routes["GET /account"] = replyWithError(401, "unauthenticated");
  await device.leaveAndReturn();
  await screen.findByText("Your phone number");
  await act(async () => resolveReply(buildRefusal(401, "unauthenticated")));
  await advanceTime(100);
  expect(screen.queryByText("Your work photo was not uploaded.")).toBeNull();
});
