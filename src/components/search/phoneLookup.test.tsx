import { screen } from "@testing-library/react-native";
import { buildWorkerCard } from "@/test-utils/factories";
import { advanceTime, renderApp, typeText } from "@/test-utils/renderApp";
import { replyWithError, type StubRoutes } from "@/test-utils/stubApi";

const LOOKUP_ROUTE = "POST /workers/lookup";
const SEARCH_FIELD = "Describe the problem";

async function searchPhone(text: string, reply: StubRoutes[string]) {
  const app = await renderApp({ routes: { [LOOKUP_ROUTE]: reply } });
  await typeText(SEARCH_FIELD, text);
  await advanceTime(500);
  return app;
}

it("finds the worker", async () => {
  await searchPhone("(90) 000-12-34", buildWorkerCard());
  expect(await screen.findByText("Bahodir Karimov")).toBeOnTheScreen();
});

it("says when no worker shows it", async () => {
  await searchPhone("90 000 12 34", replyWithError(404, "not_found"));
  expect(await screen.findByText(/No worker shows the number \+998 90 000/)).toBeOnTheScreen();
});

it("is not sent while it is incomplete", async () => {
  const { api } = await searchPhone("90 000", buildWorkerCard());
  await screen.findByText(/Type the whole phone number/);
  expect(api.listRequests(LOOKUP_ROUTE)).toEqual([]);
});

it("does not call a refused lookup an unknown number", async () => {
  await searchPhone("90 000 12 34", replyWithError(429, "rate_limited"));
  await screen.findByRole("button", { name: "Try again" });
  expect(screen.queryByText(/No worker shows/)).toBeNull();
});
