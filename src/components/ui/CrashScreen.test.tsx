import { screen } from "@testing-library/react-native";
import { buildPage } from "@/test-utils/factories";
import { pressButton, renderApp } from "@/test-utils/renderApp";

it("offers a restart after a screen has crashed", async () => {
  const consoleError = jest.spyOn(console, "error").mockImplementation();
  await renderApp({ routes: { "GET /workers": buildPage([{ id: "malformed" }]) } });
  await pressButton(/^Plumber/);
  await pressButton("Restart");
  consoleError.mockRestore();
  expect(await screen.findByText("What needs fixing?")).toBeOnTheScreen();
});
