import { act, screen } from "@testing-library/react-native";

import { buildGeocodeResult, buildPage, CHILONZOR } from "@/test-utils/factories";
import { advanceTime, pressButton, renderApp, typeText } from "@/test-utils/renderApp";
import { failWithNetworkError, type StubRoutes } from "@/test-utils/stubApi";

const CONFIRM_LABEL = "Use this point";
const BLOCK = buildGeocodeResult();

async function openMap(reply: StubRoutes[string] = buildPage([BLOCK])) {
  const app = await renderApp({ routes: { "GET /geocode": reply } });
  await pressButton(/^Location:/);
  await pressButton(/^Choose on the map/);
  return app;
}

async function tapMap(point: { lat: number; lng: number }) {
  const map = await screen.findByLabelText("Map");
  await act(async () => map.props.onPressPoint(point));
}

async function searchAddress(text: string) {
  await typeText("Street or landmark", text);
  await advanceTime(300);
  await advanceTime(50);
}

it("makes a tapped point the search centre", async () => {
  const { api } = await openMap();
  await tapMap({ lat: 41.35, lng: 69.3 });
  await pressButton(CONFIRM_LABEL);
  await screen.findByRole("button", { name: "Location: Point on the map" });
  expect(api.listRequests("GET /workers/counts").at(-1)?.query).toMatchObject({
    lat: "41.35",
    lng: "69.3",
  });
});

it("keeps the address of a point that is moved next to it", async () => {
  await openMap();
  await searchAddress("Chilonzor 9");
  await pressButton(/^Chilonzor 9/);
  await tapMap({ lat: BLOCK.lat + 0.001, lng: BLOCK.lng });
  await pressButton(CONFIRM_LABEL);
  expect(await screen.findByRole("button", { name: "Location: Chilonzor 9" })).toBeOnTheScreen();
});

it("drops the address of a point that is moved far from it", async () => {
  await openMap();
  await searchAddress("Chilonzor 9");
  await pressButton(/^Chilonzor 9/);
  await tapMap({ lat: BLOCK.lat + 0.05, lng: BLOCK.lng });
  expect(screen.queryByText(BLOCK.label)).not.toBeOnTheScreen();
});

it("keeps the search centre when the user goes back", async () => {
  const { api } = await openMap();
  await tapMap({ lat: 41.35, lng: 69.3 });
  await pressButton("Back");
  expect(api.listRequests("GET /workers/counts").at(-1)?.query.lat).toBe(String(CHILONZOR.lat));
});

it("opens again after the user went back", async () => {
  await openMap();
  await pressButton("Back");
  await pressButton(/^Choose on the map/);
  expect(await screen.findByLabelText("Map")).toBeOnTheScreen();
});

it("returns to the map while the geocoder is unreachable", async () => {
  await openMap(failWithNetworkError);
  await searchAddress("Chilonzor 9");
  await pressButton("Choose on the map");
  expect(screen.getByRole("button", { name: CONFIRM_LABEL })).toBeOnTheScreen();
});

it("offers the map when no address matches", async () => {
  await renderApp({ routes: { "GET /geocode": buildPage([]) } });
  await pressButton(/^Location:/);
  await typeText("District, town or address", "Zzyzx");
  await advanceTime(300);
  await screen.findByText("We don’t have this address yet");
  await pressButton("Choose on the map");
  expect(await screen.findByLabelText("Map")).toBeOnTheScreen();
});
