import { screen } from "@testing-library/react-native";
import { createFakeDevice } from "@/test-utils/createFakeDevice";
import { pressButton, renderApp } from "@/test-utils/renderApp";

const LIST_ROUTE = "GET /account/work-photos";

function buildPhotoList(count: number) {
  const items = Array.from({ length: count }, (_, index) => ({
    id: `photo-${index + 1}`,
    photo_url: `/photos/${index + 1}.jpg`,
  }));
  return { items, max_count: 6 };
}

/** Opens the editor as the app does after Android killed it behind the camera. */
function openEditor(photoCount: number, device = createFakeDevice()) {
  device.storedValues.set("state:capture", JSON.stringify({ route: { name: "WorkPhotos" } }));
  return renderApp({
    device,
    routes: {
      [LIST_ROUTE]: buildPhotoList(photoCount),
      "DELETE /account/work-photos/photo-1": null,
    },
  });
}

it("shows a photo once it is uploaded", async () => {
  const { api } = await openEditor(0);
  await screen.findByText("0 of 6");
  api.routes[LIST_ROUTE] = buildPhotoList(1);
  await pressButton("Take a photo");
  expect(await screen.findByRole("button", { name: "The worker’s own photo 1" })).toBeOnTheScreen();
});

it("retries a failed upload with the same capture time", async () => {
  const { device } = await openEditor(0);
  await screen.findByText("0 of 6");
  device.uploadPhoto.mockRejectedValueOnce(new Error("Network request failed"));
  await pressButton("Take a photo");
  await pressButton("Upload again");
  const [first, second] = device.uploadPhoto.mock.calls.map(([request]) => request.fields);
  expect(second).toEqual({ captured_at: first.captured_at });
});

it("uploads the photo that the camera took while the app was killed", async () => {
  const device = createFakeDevice();
  device.camera.recoverPhoto.mockResolvedValue({ uri: "file:///recovered.jpg", ageMs: 5000 });
  await openEditor(0, device);
  await screen.findByText("Photo added");
  expect(device.uploadPhoto.mock.lastCall[0].fileUri).toBe("file:///recovered.jpg");
});

it("takes no seventh photo", async () => {
  await openEditor(6);
  await screen.findByText("6 of 6");
  expect(screen.getByRole("button", { name: "Take a photo" })).toBeDisabled();
});

it("asks before it deletes a photo", async () => {
  const { api } = await openEditor(1);
  await pressButton("Delete photo 1");
  expect(api.listRequests("DELETE /account/work-photos/photo-1")).toHaveLength(0);
  await pressButton("Delete the photo");
  expect(api.listRequests("DELETE /account/work-photos/photo-1")).toHaveLength(1);
});
