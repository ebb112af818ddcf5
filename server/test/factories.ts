import sharp from "sharp";
import supertest from "supertest";
import { EARTH_RADIUS_KM, type Coordinates } from "../src/domain/distance.ts";
import { updateAccount, upsertAccount } from "../src/features/account/repository.ts";
import { createSession } from "../src/features/auth/sessionService.ts";
import type { WorkerProfileInput } from "../src/features/workers/schemas.ts";
import type { TestServer } from "./testServer.ts";

export const TASHKENT = { lat: 41.312, lng: 69.279 };

export type TestUser = Awaited<ReturnType<typeof createUser>>;

let userCount = 0;

/** A signed-in user. `api` sends their token with each request. */
export async function createUser(server: TestServer, displayName: string | null = "Madina") {
  userCount += 1;
  const phone = `+99890${String(userCount).padStart(7, "0")}`;
  const now = server.clock.now();
  const { id } = await upsertAccount(server.pool, { phone, language: "en", now });
  if (displayName) await updateAccount(server.pool, id, { display_name: displayName });
  const token = await createSession(server.pool, id, now);
  return { id, phone, token, api: supertest.agent(server.url).auth(token, { type: "bearer" }) };
}

export function buildWorkerProfile(overrides: Partial<WorkerProfileInput> = {}) {
  return {
    trades: ["plumber"],
    description: "I fix leaks and replace pipes and taps.",
    description_lang: "en",
    area_lat: TASHKENT.lat,
    area_lng: TASHKENT.lng,
    area_radius_km: 25,
    show_phone: true,
    ...overrides,
  };
}

export async function saveProfile(user: TestUser, overrides: Partial<WorkerProfileInput> = {}) {
  const profile = buildWorkerProfile(overrides);
  return (await user.api.put("/account/worker-profile").send(profile).expect(200)).body;
}

export async function createWorker(server: TestServer, profile: Partial<WorkerProfileInput> = {}) {
  const worker = await createUser(server, "Bahodir Karimov");
  await saveProfile(worker, profile);
  return worker;
}

/** The work area `distanceKm` north of `origin`. */
export function getAreaAtDistance(distanceKm: number, origin: Coordinates = TASHKENT) {
  return {
    area_lat: origin.lat + (distanceKm / EARTH_RADIUS_KM) * (180 / Math.PI),
    area_lng: origin.lng,
  };
}

export function createImage(width = 800, height = 600) {
  return sharp({ create: { width, height, channels: 3, background: "teal" } }).jpeg();
}

const WORK_PHOTO = await createImage(64, 48).toBuffer();

export function postWorkPhoto(worker: TestUser, capturedAt: Date) {
  return worker.api
    .post("/account/work-photos")
    .field("captured_at", capturedAt.toISOString())
    .attach("photo", WORK_PHOTO, "photo.jpg");
}

export async function searchPlumbers(viewer: TestUser) {
  const query = { ...TASHKENT, trade: "plumber", radius: 10 };
  return (await viewer.api.get("/workers").query(query).expect(200)).body.items;
}
