import { screen } from "@testing-library/react-native";
import { closeApp } from "@/test-utils/appLifecycle";

import { buildAccount, buildGeocodeResult, buildPage, CHILONZOR } from "@/test-utils/factories";
import { advanceTime, pressButton, renderApp, typeText } from "@/test-utils/renderApp";
import { failWithNetworkError, neverReply, type StubRoutes } from "@/test-utils/stubApi";

const SEARCH_LABEL = "District, town or address";
const BLOCK = buildGeocodeResult();

async function openPicker(reply: StubRoutes[string] = buildPage([BLOCK])) {
  const app = await renderApp({ routes: { "GET /geocode": reply } });
  await pressButton(/^Location:/);
  return app;
}

async function searchAddress(text: string) {
  await typeText(SEARCH_LABEL, text);
  await advanceTime(300);
  await advanceTime(50);
}

it("sends one request for a burst of keystrokes", async () => {
  const { api } = await openPicker();
  await typeText(SEARCH_LABEL, "Chi");
  await advanceTime(100);
  await searchAddress("Chilonzor 9");
  expect(api.listRequests("GET /geocode").map(({ query }) => query.query)).toEqual(["Chilonzor 9"]);
});

it("keeps the results while the next request is in flight", async () => {
  const { api } = await openPicker();
  await searchAddress("Chilonzor");
  await screen.findByText("Chilonzor 9");
  api.routes["GET /geocode"] = neverReply;
  await searchAddress("Chilonzor 9");
  expect(screen.getByText("Neighbourhood · Chilonzor")).toBeOnTheScreen();
});

it("omits a result that the place list shows", async () => {
  const district = {
    label: "Chilonzor, Tashkent",
    name: "Chilonzor",
    district: "Tashkent",
    kind: "district",
    ...CHILONZOR,
  };
  await openPicker(buildPage([district, BLOCK]));
  await searchAddress("Chilonzor");
  await screen.findByText("Chilonzor 9");
  expect(screen.getAllByText("Chilonzor")).toHaveLength(1);
});

it("makes the selected address the search centre", async () => {
  const { api } = await openPicker();
  await searchAddress("Chilonzor 9");
  await pressButton(/^Chilonzor 9/);
  await screen.findByRole("button", { name: "Location: Chilonzor 9" });
  expect(api.listRequests("GET /workers/counts").at(-1)?.query).toMatchObject({
    lat: "41.281",
    lng: "69.197",
  });
});

it("keeps the place list usable while the geocoder is unreachable", async () => {
  await openPicker(failWithNetworkError);
  await searchAddress("Chilonzor");
  await screen.findByText(/^Address search isn.t available/);
  await pressButton("Chilonzor");
  expect(await screen.findByRole("button", { name: "Location: Chilonzor" })).toBeOnTheScreen();
});

it("does not report an empty search before the response arrives", async () => {
  await openPicker(neverReply);
  await searchAddress("Muqimiy");
  expect(screen.queryByText("We don’t have this address yet")).not.toBeOnTheScreen();
});

it("names the selected address in the current language", async () => {
  const { device } = await openPicker();
  await searchAddress("Chilonzor 9");
  await pressButton(/^Chilonzor 9/);
  await closeApp();
  await renderApp({
    device,
    language: "ru",
    routes: { "PATCH /account": buildAccount({ ui_lang: "ru" }) },
  });
  expect(await screen.findByRole("button", { name: "Место: Чиланзар-9" })).toBeOnTheScreen();
});
