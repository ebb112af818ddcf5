import { fireEvent, screen } from "@testing-library/react-native";
import { buildPage } from "@/test-utils/factories";
import { buildHide } from "@/test-utils/moderationFactories";
import { advanceTime, pressButton, pressControl, renderApp } from "@/test-utils/renderApp";
import { neverReply } from "@/test-utils/stubApi";

const ROUTES = ["DELETE /hides/worker/worker-1", "DELETE /hides/worker/worker-2"];

/** Taps the first row's button twice. The first tap removes that row, and the second moves up. */
async function countActionsOfTwoTaps(intervalMs: number) {
  const hides = ["worker-1", "worker-2"].map((target_id) => buildHide({ target_id }));
  const { api } = await renderApp({
    routes: { "GET /hides": buildPage(hides), [ROUTES[0]]: neverReply, [ROUTES[1]]: neverReply },
  });
  await pressControl("tab", "Settings");
  await pressButton("Hidden");

  for (let tap = 0; tap < 2; tap += 1) {
    fireEvent.press((await screen.findAllByRole("button", { name: "Unhide" }))[0]);
    await advanceTime(0);
    await advanceTime(intervalMs);
  }
  return ROUTES.flatMap(api.listRequests).length;
}

it("ignores a second tap that lands on the next row", async () => {
  expect(await countActionsOfTwoTaps(200)).toBe(1);
});

it("accepts a deliberate tap on the next row", async () => {
  expect(await countActionsOfTwoTaps(600)).toBe(2);
});
