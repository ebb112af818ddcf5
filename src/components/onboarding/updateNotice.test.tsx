import { screen } from "@testing-library/react-native";
import { closeApp } from "@/test-utils/appLifecycle";
import { buildAccount, buildPage, buildWorkerCard } from "@/test-utils/factories";
import { pressButton, renderApp } from "@/test-utils/renderApp";
import { replyWithError } from "@/test-utils/stubApi";

const STORE_URL = "https://store.test/app";

async function launchOutdated() {
  const { device } = await renderApp({
    routes: { "GET /workers": buildPage([buildWorkerCard()]) },
  });
  await pressButton(/^Plumber/);
  await screen.findByText("Bahodir Karimov");
  await closeApp();

  const refusal = replyWithError(426, "update_required");
  return renderApp({
    device,
    account: buildAccount(),
    routes: {
      "GET /account": refusal,
      "GET /workers": refusal,
      "GET /support": { contact: null, play_store_url: STORE_URL, app_store_url: STORE_URL },
    },
  });
}

it("sends its version", async () => {
  const { api } = await launchOutdated();
  await screen.findByText("Update the app");
  expect(api.listRequests("GET /account")[0]?.headers.get("X-App-Version")).toBe("1.0.0");
});

it("links to the store", async () => {
  const { device } = await launchOutdated();
  await pressButton("Get the update");
  expect(device.openUrl).toHaveBeenCalledWith(STORE_URL);
});

it("still offers the stored numbers", async () => {
  await launchOutdated();
  await pressButton(/^Plumber/);
  await screen.findByText(/Update the app for new results/);
  expect(screen.getByRole("button", { name: "Call Bahodir Karimov" })).toBeOnTheScreen();
});
