import { api } from "@/api/generated/endpoints";
import { createFakeDevice } from "@/test-utils/createFakeDevice";
import { buildAccount } from "@/test-utils/factories";
import { createAppStore } from "./createAppStore";

const PREFERENCES = { language: "ru", appearance: "dark" };
const REVIEW_DRAFT = {
  stars: 4,
  comment: "Half-written",
  photo: { fileUri: "file:///a.jpg", capturedAt: "2027-01-05T09:00:00.000Z", photoUrl: null },
};
const WORKER_DRAFT = {
  photoUrl: null,
  trades: ["plumber"],
  description: "I fix leaks",
  descriptionLanguage: "en",
  area: { lat: 41.3, lng: 69.2 },
  radiusKm: 25,
  hoursMode: "schedule",
  workDays: ["monday"],
  opensAt: "09:00",
  closesAt: "18:00",
  price: "80 000",
  showPhone: false,
};
const RECENT_CALL = {
  id: "worker-1",
  display_name: "Bahodir Karimov",
  photo_url: null,
  phone: "+998900001234",
  trades: ["plumber"],
  calledAt: 1_799_000_000_000,
};
const PLACE_NAMES = { uz: "Chilonzor", ru: "Чиланзар", en: "Chilonzor" };
const POINT = { lat: 41.275, lng: 69.204 };

/** Starts a signed-in store over `storedTexts`, which are keyed by slice. */
async function restoreState(storedTexts: Record<string, string>) {
  const device = createFakeDevice();
  device.storedValues.set("token", "test-token");
  const texts = { preferences: JSON.stringify(PREFERENCES), ...storedTexts };
  for (const [key, text] of Object.entries(texts)) device.storedValues.set(`state:${key}`, text);
  const store = createAppStore(device);
  await jest.advanceTimersByTimeAsync(0);
  return store.getState();
}

describe("the state of release 7447781", () => {
  it.each([
    ["preferences", PREFERENCES],
    ["search", { centre: { mode: "gps", ...POINT }, radiusKm: 25 }],
    [
      "search",
      {
        centre: { mode: "place", placeId: "chilonzor", names: PLACE_NAMES, ...POINT },
        radiusKm: 5,
      },
    ],
    ["search", { centre: { mode: "address", label: "Chorsu", ...POINT }, radiusKm: 10 }],
  ])("keeps %s", async (key, state) => {
    expect(await restoreState({ [key]: JSON.stringify(state) })).toMatchObject({ [key]: state });
  });

  it("keeps the worker draft, with its hours by day", async () => {
    const { hoursMode, workDays, opensAt, closesAt, ...values } = WORKER_DRAFT;
    const state = await restoreState({ workerDraft: JSON.stringify({ values: WORKER_DRAFT }) });
    expect(state.workerDraft.values).toMatchObject({
      ...values,
      hours: { monday: [{ opens_at: opensAt, closes_at: closesAt }], tuesday: [] },
    });
  });

  it("keeps recent calls", async () => {
    const recentCalls = JSON.stringify([{ ...RECENT_CALL, hasOrder: true }]);
    expect((await restoreState({ recentCalls })).recentCalls).toMatchObject([RECENT_CALL]);
  });

  it("keeps review drafts", async () => {
    const byOrderId = { "order-1": REVIEW_DRAFT };
    const reviewDrafts = JSON.stringify({ byOrderId, capturingOrderId: null });
    expect((await restoreState({ reviewDrafts })).reviewDrafts).toEqual({ byOrderId });
  });

  it("drops cached responses", async () => {
    const query = { status: "fulfilled", endpointName: "getAccount", data: buildAccount() };
    const cache = { queries: { "getAccount(undefined)": query }, provided: { tags: {}, keys: {} } };
    const state = await restoreState({ api: JSON.stringify(cache) });
    expect(api.endpoints.getAccount.select()(state).data).toBeUndefined();
  });
});

it.each([
  ["truncated", '{"centre":'],
  ["invalid", '{"centre":null,"radiusKm":7}'],
  ["from a later version", '{"version":99,"state":{"centre":null,"radiusKm":50}}'],
])("resets only the slice that is %s", async (_name, search) => {
  expect(await restoreState({ search })).toMatchObject({
    search: { radiusKm: 10 },
    preferences: PREFERENCES,
  });
});

it("restores the server's clock offset for an offline launch", async () => {
  const serverClock = JSON.stringify({ version: 2, state: { offsetMs: 60_000 } });
  expect((await restoreState({ serverClock })).serverClock.offsetMs).toBe(60_000);
});
