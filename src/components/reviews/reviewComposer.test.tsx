import { act, fireEvent, screen } from "@testing-library/react-native";
import { closeApp, killAppBehindCamera, readStoredSlice } from "@/test-utils/appLifecycle";
import { createFakeDevice } from "@/test-utils/createFakeDevice";
import { buildPage } from "@/test-utils/factories";
import { buildCompletedOrder, buildOrder, buildReview } from "@/test-utils/orderFactories";
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "@/test-utils/renderApp";
import { deferReply, neverReply, replyWithError, type StubRoutes } from "@/test-utils/stubApi";

const HOUR_MS = 60 * 60 * 1000;

function renderWithOrder(routes: StubRoutes = {}, device = createFakeDevice()) {
  const order = buildCompletedOrder();
  return renderApp({
    device,
    routes: {
      "GET /orders": buildPage([order]),
      "GET /orders/order-1": order,
      "POST /reviews": buildReview(),
      ...routes,
    },
  });
}

async function openComposer(routes: StubRoutes = {}) {
  const app = await renderWithOrder(routes);
  await pressControl("tab", /^Orders/);
  await pressButton(/^Leave review/);
  await typeText("Comment", "Quick and tidy");
  return app;
}

async function addStar() {
  await act(async () =>
    fireEvent(screen.getByRole("slider"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    }),
  );
}

const takePhoto = () => pressButton(/^Take a photo/);

it("disables Submit until the photo has been uploaded", async () => {
  const { device } = await openComposer();
  device.uploadPhoto.mockImplementation(neverReply);
  await addStar();
  await takePhoto();
  expect(screen.getByRole("button", { name: "Submit review" })).toBeDisabled();
});

it("shows the upload's progress", async () => {
  const { device } = await openComposer();
  device.uploadPhoto.mockImplementation(({ onProgress }) => {
    onProgress(0.4);
    return neverReply();
  });
  await takePhoto();
  expect(screen.getByText("Uploading the photo: 40%")).toBeOnTheScreen();
});

it("submits the stars, the comment and the uploaded photo", async () => {
  const { api } = await openComposer();
  await addStar();
  await takePhoto();
  await pressButton("Submit review");
  expect(api.listRequests("POST /reviews")[0].body).toEqual({
    order_id: "order-1",
    stars: 1,
    comment: "Quick and tidy",
    photo_url: "/photos/uploaded.jpg",
  });
});

it("deletes the draft once the review is published", async () => {
  const { device } = await openComposer();
  await addStar();
  await takePhoto();
  await pressButton("Submit review");
  await screen.findByText(/Your review is published/);
  await advanceTime(1000);
  expect(device.storedValues.get("state:reviewDrafts")).not.toContain("order-1");
});

describe("the draft after a restart", () => {
  async function restartWithOrder(order: object) {
    const { device } = await openComposer();
    await closeApp();
    await renderWithOrder({ "GET /orders/order-1": order }, device);
    await screen.findByText("What needs fixing?");
    return (await readStoredSlice(device, "reviewDrafts")).byOrderId;
  }

  it("stays while the order can be reviewed", async () => {
    expect(await restartWithOrder(buildCompletedOrder())).toHaveProperty("order-1");
  });

  it("is deleted when the server already has the review", async () => {
    expect(await restartWithOrder(buildOrder({ state: "reviewed" }))).toEqual({});
  });
});

it("asks for stars when there are none", async () => {
  await openComposer();
  await takePhoto();
  await pressButton("Submit review");
  expect(await screen.findByText("Tap a star to rate the job.")).toBeOnTheScreen();
});

it("stamps the photo with the server's time when the phone's clock is wrong", async () => {
  const serverTime = Date.now() + 5 * HOUR_MS;
  const reply = () =>
    new Response(JSON.stringify(buildCompletedOrder()), {
      headers: { Date: new Date(serverTime).toUTCString() },
    });
  const { device } = await openComposer({ "GET /orders/order-1": reply });
  await takePhoto();
  const { fields } = device.uploadPhoto.mock.lastCall![0];
  expect(Math.abs(Date.parse(fields.captured_at) - serverTime)).toBeLessThan(10_000);
});

it.each([
  ["photo_not_an_image", /isn’t a photo/],
  ["photo_corrupted", /is damaged/],
  ["photo_too_large", /larger than 1 MB/],
  ["photo_stale", /more than 10 minutes old/],
])("explains %s", async (code, message) => {
  const { device } = await openComposer();
  device.uploadPhoto.mockResolvedValue({ status: 422, body: JSON.stringify({ error: { code } }) });
  await takePhoto();
  expect(await screen.findByText(message)).toBeOnTheScreen();
});

it("keeps the comment when the photo is refused", async () => {
  const { device } = await openComposer();
  const body = JSON.stringify({ error: { code: "photo_stale" } });
  device.uploadPhoto.mockResolvedValue({ status: 422, body });

  await takePhoto();

  await screen.findByText(/more than 10 minutes old/);
  expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Quick and tidy");
});

it("asks for a new photo when the server no longer has the uploaded one", async () => {
  await openComposer({ "POST /reviews": replyWithError(422, "photo_not_available") });
  await addStar();
  await takePhoto();
  await pressButton("Submit review");
  expect(await screen.findByRole("button", { name: /^Take a photo/ })).toBeOnTheScreen();
  expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Quick and tidy");
});

it("stops saying that the photo cannot be used once there is a new one", async () => {
  await openComposer({ "POST /reviews": replyWithError(422, "photo_not_available") });
  await addStar();
  await takePhoto();
  await pressButton("Submit review");
  await screen.findByText(/can no longer be used/);
  await takePhoto();
  expect(screen.queryByText(/can no longer be used/)).toBeNull();
});

it("uploads the same photo again after a network failure", async () => {
  const { device } = await openComposer();
  device.uploadPhoto.mockRejectedValueOnce(new Error("Network request failed"));
  await takePhoto();
  await pressButton("Upload again");
  expect(screen.getByRole("button", { name: "Submit review" })).toBeEnabled();
  expect(device.camera.takePhoto).toHaveBeenCalledTimes(1);
});

it("links to settings when the camera is denied", async () => {
  const { device } = await openComposer();
  device.camera.requestPermission.mockResolvedValue("blocked");
  await takePhoto();
  await pressButton("Open settings");
  expect(device.openSystemSettings).toHaveBeenCalled();
});

it("reopens with the comment and the photo after the app was killed behind the camera", async () => {
  const { device } = await openComposer();
  const restartedDevice = await killAppBehindCamera(device, takePhoto);

  await renderWithOrder({}, restartedDevice);
  expect(await screen.findByLabelText("Comment")).toHaveDisplayValue("Quick and tidy");
  expect(await screen.findByLabelText("Your photo of the job")).toBeOnTheScreen();
});

it("keeps a comment that the text filter refuses", async () => {
  await openComposer({ "POST /reviews": replyWithError(422, "objectionable_text") });
  await addStar();
  await takePhoto();
  await pressButton("Submit review");
  await screen.findByText(/^Remove the rude words/);
  expect(screen.getByLabelText("Comment")).toHaveDisplayValue("Quick and tidy");
});

it("closes after a notification has covered it while the review was sent", async () => {
  const { reply, resolveReply } = deferReply();
  const { device } = await openComposer({ "POST /reviews": reply });
  await addStar();
  await takePhoto();
  await pressButton("Submit review");
  await device.pressNotification("order-1");
  await screen.findByText("You recorded the order");
  resolveReply(buildReview());
  await screen.findByText(/Your review is published/);
  await pressButton("Back");
  expect(screen.queryByLabelText("Comment")).toBeNull();
});
