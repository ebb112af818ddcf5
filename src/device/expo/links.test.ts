import * as Linking from "expo-linking";
import { AppState, Platform } from "react-native";
import { onLinkOpen, openDialer, openMaps } from "./links";

jest.mock("expo-linking", () => ({
  openURL: jest.fn(),
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(),
}));

function startCall() {
  const link = { resolve: (_isOpened: true) => {}, reject: (_error: Error) => {} };
  jest
    .mocked(Linking.openURL)
    .mockReturnValue(new Promise((resolve, reject) => Object.assign(link, { resolve, reject })));
  const subscription = { remove: jest.fn() };
  const addListener = jest.spyOn(AppState, "addEventListener").mockReturnValue(subscription);
  let outcome = "pending";
  openDialer("+998901234567").then(
    () => (outcome = "resolved"),
    () => (outcome = "rejected"),
  );
  const [, emitState] = addListener.mock.lastCall;

  /** Plays AppState changes and the result of openURL in order, and returns the call's outcome. */
  async function playEvents(...events: string[]) {
    for (const event of events) {
      if (event === "opened") link.resolve(true);
      else if (event === "failed") link.reject(new Error("Unable to open URL"));
      else emitState(event);
      await jest.advanceTimersByTimeAsync(0);
    }
    return outcome;
  }
  return { playEvents, subscription };
}

describe("openDialer", () => {
  it("opens a tel: URL", () => {
    startCall();
    expect(Linking.openURL).toHaveBeenCalledWith("tel:+998901234567");
  });

  it.each([
    ["is pending during the call", ["opened", "background"], "pending"],
    ["resolves after the call", ["opened", "background", "active"], "resolved"],
    ["is pending between iOS's alert and the call", ["inactive", "active", "opened"], "pending"],
    ["resolves when iOS's alert is cancelled", ["inactive", "failed", "active"], "resolved"],
    ["resolves when the cancellation arrives late", ["inactive", "active", "failed"], "resolved"],
    ["rejects without a dialer", ["failed"], "rejected"],
  ])("%s", async (_title, events, outcome) => {
    expect(await startCall().playEvents(...events)).toBe(outcome);
  });

  it.each([[["opened", "background", "active"]], [["failed"]]])(
    "unsubscribes after %j",
    async (events) => {
      const { playEvents, subscription } = startCall();
      await playEvents(...events);
      expect(subscription.remove).toHaveBeenCalledTimes(1);
    },
  );
});

it("opens the platform's maps with an escaped label", async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await openMaps({ lat: 41.3, lng: 69.2 }, "A&B (2)");
  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "https://maps.apple.com/?ll=41.3,69.2&q=A%26B%202",
      android: "geo:41.3,69.2?q=41.3,69.2(A%26B%202)",
    }),
  );
});

it("reports the link that launched the app, and then later ones", async () => {
  jest.mocked(Linking.getInitialURL).mockResolvedValue("yaqinusta://w/first");
  const listener = jest.fn();
  onLinkOpen(listener);
  await jest.advanceTimersByTimeAsync(0);
  jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url: "yaqinusta://w/second" });
  expect(listener.mock.calls).toEqual([["yaqinusta://w/first"], ["yaqinusta://w/second"]]);
});

it("searches the map for an address without a point", async () => {
  await openMaps(null, "Qatortol 14");
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.OS === "ios" ? "https://maps.apple.com/?q=Qatortol%2014" : "geo:0,0?q=Qatortol%2014",
  );
});
