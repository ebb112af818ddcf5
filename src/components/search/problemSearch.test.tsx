import { fireEvent, screen } from "@testing-library/react-native";
import { buildPage, buildWorkerCard } from "@/test-utils/factories";
import { pressButton, renderApp, typeText } from "@/test-utils/renderApp";
import { TradeGrid } from "./TradeGrid";

jest.mock("./TradeGrid", () => ({
  TradeGrid: jest.fn(jest.requireActual("./TradeGrid").TradeGrid),
}));

const typeProblem = (text: string) => typeText("Describe the problem", text);

it("shows a suggestion with its count", async () => {
  await renderApp({
    routes: { "GET /workers/counts": { items: [{ trade: "plumber", count: 7 }] } },
  });
  await typeProblem("течёт кран");
  expect(await screen.findAllByText("7 nearby")).toHaveLength(2);
});

it("keeps the grid under a suggestion", async () => {
  await renderApp();
  await typeProblem("течёт кран");
  expect(screen.getAllByRole("button", { name: /^Plumber/ })).toHaveLength(2);
  expect(screen.getByRole("button", { name: /^Welder/ })).toBeOnTheScreen();
});

it("opens the results of a suggestion", async () => {
  await renderApp({ routes: { "GET /workers": buildPage([buildWorkerCard()]) } });
  await typeProblem("no power");
  fireEvent.press(screen.getAllByRole("button", { name: /^Electrician/ })[0]!);
  expect(await screen.findByText("Electricians")).toBeOnTheScreen();
});

it("keeps the grid under the no-match line", async () => {
  await renderApp();
  await typeProblem("order pizza");
  expect(screen.getByText(/^No match/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Welder/ })).toBeOnTheScreen();
});

it("removes the suggestions when the query is cleared", async () => {
  await renderApp();
  await typeProblem("leaking tap");
  await pressButton("Clear");
  expect(screen.getAllByRole("button", { name: /^Plumber/ })).toHaveLength(1);
});

it.each([
  ["I smell gas", "104"],
  ["пожар", "101"],
])("dials the emergency number for %s", async (query, phone) => {
  const { device } = await renderApp();
  await typeProblem(query);
  await pressButton(new RegExp(`^Call ${phone}`));
  expect(device.openDialer).toHaveBeenCalledWith(phone);
});

it("suggests no trade for a fire", async () => {
  await renderApp();
  await typeProblem("кухня горит");
  expect(screen.getAllByRole("button", { name: /^Carpenter/ })).toHaveLength(1);
});

it("advises what to do in a flood", async () => {
  await renderApp();

  await typeProblem("прорвало трубу");

  expect(screen.getByText(/Shut the water valve/)).toBeOnTheScreen();
});

it("leads from a flood to the plumbers who are available now", async () => {
  const { api } = await renderApp({ routes: { "GET /workers": buildPage([buildWorkerCard()]) } });
  await typeProblem("прорвало трубу");

  await pressButton("Plumbers available now");
  expect(api.listRequests("GET /workers")[0]?.query).toMatchObject({
    trade: "plumber",
    available_now: "true",
  });
});

it("does not re-render the tiles while typing", async () => {
  await renderApp({
    routes: { "GET /workers/counts": { items: [{ trade: "plumber", count: 7 }] } },
  });
  await screen.findByText("7 nearby");
  jest.mocked(TradeGrid).mockClear();
  for (const query of ["t", "tap", "pizza", ""]) await typeProblem(query);
  expect(TradeGrid).not.toHaveBeenCalled();
});

it("opens saved workers from the heart button", async () => {
  await renderApp({ routes: { "GET /saved-workers": buildPage([]) } });
  await pressButton("Saved workers");
  expect(await screen.findByRole("heading", { name: "Saved workers" })).toBeOnTheScreen();
});
