import { screen } from "@testing-library/react-native";
import { buildPage, buildWorkerCard } from "@/test-utils/factories";
import { pressButton, renderApp, typeText } from "@/test-utils/renderApp";
import { TradeGrid } from "./TradeGrid";

jest.mock("./TradeGrid", () => ({
  TradeGrid: jest.fn(jest.requireActual("./TradeGrid").TradeGrid),
}));

const typeProblem = (text: string) => typeText("Describe the problem", text);

it("replaces the grid with suggestions and their counts", async () => {
  await renderApp({
    routes: { "GET /workers/counts": { items: [{ trade: "plumber", count: 7 }] } },
  });
  await typeProblem("течёт кран");
  expect(await screen.findByText("7 nearby")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Plumber/ })).toHaveTextContent(/7 nearby/);
  expect(screen.queryByRole("button", { name: /^Welder/ })).toBeNull();
});

it("opens the results of a suggestion", async () => {
  await renderApp({ routes: { "GET /workers": buildPage([buildWorkerCard()]) } });
  await typeProblem("no power");
  await pressButton(/^Electrician/);
  expect(await screen.findByText("Electricians")).toBeOnTheScreen();
});

it("keeps the grid under the no-match line", async () => {
  await renderApp();
  await typeProblem("order pizza");
  expect(screen.getByText(/^No match/)).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: /^Welder/ })).toBeOnTheScreen();
});

it("restores the grid when the query is cleared", async () => {
  await renderApp();
  await typeProblem("leaking tap");
  await pressButton("Clear");
  expect(screen.getByRole("button", { name: /^Welder/ })).toBeOnTheScreen();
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
