import { describe, expect, it } from "vitest";
import {
  buildWorkerProfile,
  createImage,
  createUser,
  createWorker,
  getAreaAtDistance,
  TASHKENT,
  type TestUser,
} from "../../../test/factories.ts";
import { setUpTestServer } from "../../../test/testServer.ts";

const server = setUpTestServer();

const saveProfile = (user: TestUser, overrides = {}) =>
  user.api.put("/account/worker-profile").send(buildWorkerProfile(overrides));

async function uploadPhoto(user: TestUser) {
  const response = await user.api
    .post("/account/worker-profile/photo")
    .attach("photo", await createImage().toBuffer(), "photo.jpg");
  return response.body.photo_url;
}

describe("the own profile", () => {
  it("returns what was saved, with the coordinates", async () => {
    const worker = await createWorker(server, { trades: ["welder", "painter"] });
    const response = await worker.api.get("/account/worker-profile");
    expect(response.body).toMatchObject(buildWorkerProfile({ trades: ["welder", "painter"] }));
  });

  it("needs a display name", async () => {
    const response = await saveProfile(await createUser(server, null));
    expect(response.body.error.code).toBe("display_name_required");
  });

  it.each([
    { trades: [] },
    { trades: ["plumber", "plumber"] },
    { trades: ["plumber", "welder", "painter", "carpenter", "appliance", "electrician"] },
    { description: "Too short" },
    { area_radius_km: 51 },
    { area_lat: 91 },
  ])("refuses %j", async (overrides) => {
    expect((await saveProfile(await createUser(server), overrides)).status).toBe(422);
  });

  it("starts with the default show_phone and area_radius_km", async () => {
    const omitted = { show_phone: undefined, area_radius_km: undefined };
    const response = await saveProfile(await createUser(server), omitted);
    expect(response.body).toMatchObject({ show_phone: true, area_radius_km: 25 });
  });

  it("keeps the number private when show_phone is omitted", async () => {
    const worker = await createWorker(server, { show_phone: false });
    expect((await saveProfile(worker, { show_phone: undefined })).body.show_phone).toBe(false);
  });

  it("keeps the radius when area_radius_km is omitted", async () => {
    const worker = await createWorker(server, { area_radius_km: 5 });
    expect((await saveProfile(worker, { area_radius_km: undefined })).body.area_radius_km).toBe(5);
  });

  it("keeps the photo when photo_url is omitted", async () => {
    const worker = await createWorker(server);
    const photoUrl = await uploadPhoto(worker);
    await saveProfile(worker, { photo_url: photoUrl });
    expect((await saveProfile(worker)).body.photo_url).toBe(photoUrl);
  });

  it("stops serving a removed photo", async () => {
    const worker = await createWorker(server);
    const photoUrl = await uploadPhoto(worker);
    await saveProfile(worker, { photo_url: photoUrl });
    await saveProfile(worker, { photo_url: null });
    expect((await server.api.get(photoUrl)).status).toBe(404);
  });

  it("refuses another user's photo", async () => {
    const photoUrl = await uploadPhoto(await createUser(server));
    const response = await saveProfile(await createUser(server), { photo_url: photoUrl });
    expect(response.body.error.code).toBe("photo_not_available");
  });
});

describe("the public profile", () => {
  it("has the distance from the given centre", async () => {
    const worker = await createWorker(server, getAreaAtDistance(2.44));
    const client = await createUser(server);
    expect((await client.api.get(`/workers/${worker.id}`).query(TASHKENT)).body.distance_km).toBe(
      2.4,
    );
  });

  it("omits a private number", async () => {
    const worker = await createWorker(server, { show_phone: false });
    const client = await createUser(server);
    expect((await client.api.get(`/workers/${worker.id}`)).body.phone).toBeNull();
  });

  it("is not found for a user without one", async () => {
    const client = await createUser(server);
    expect((await client.api.get(`/workers/${client.id}`)).status).toBe(404);
  });
});
