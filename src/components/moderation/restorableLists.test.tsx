import { screen } from "@testing-library/react-native";
import { buildPage } from "@/test-utils/factories";
import { buildHide } from "@/test-utils/moderationFactories";
import { pressButton } from "@/test-utils/renderApp";
import { failWithNetworkError, neverReply, type StubRoutes } from "@/test-utils/stubApi";
import { openSettings } from "@/test-utils/userFlows";

const DELETE_HIDE_ROUTE = "DELETE /hides/worker/worker-1";

describe("the Hidden list", () => {
  async function openHiddenList(routes: StubRoutes) {
    await openSettings({ routes: { "GET /hides": buildPage([buildHide()]), ...routes } });
    await pressButton("Hidden");
  }

  it("removes an entry before the server replies", async () => {
    await openHiddenList({ [DELETE_HIDE_ROUTE]: neverReply });
    await pressButton("Unhide");
    expect(await screen.findByText("Nothing is hidden")).toBeOnTheScreen();
  });

  it("restores the entry when unhiding fails", async () => {
    await openHiddenList({ [DELETE_HIDE_ROUTE]: failWithNetworkError });
    await pressButton("Unhide");
    await screen.findByText(/^Couldn’t unhide/);
    expect(screen.getByText("Bahodir Karimov")).toBeOnTheScreen();
  });

  it("lists a user who is hidden as a worker and as an author twice", async () => {
    await openHiddenList({
      "GET /hides": buildPage([buildHide(), buildHide({ target_type: "review_author" })]),
    });
    expect(await screen.findAllByRole("button", { name: "Unhide" })).toHaveLength(2);
  });
});

describe("the Blocked list", () => {
  async function unblockUser(reply: StubRoutes[string]) {
    const block = {
      user_id: "user-2",
      display_name: "Timur",
      photo_url: null,
      created_at: "2027-01-05T09:00:00.000Z",
    };
    await openSettings({
      routes: { "GET /blocks": buildPage([block]), "DELETE /blocks/user-2": reply },
    });
    await pressButton("Blocked");
    await pressButton("Unblock");
  }

  it("removes an entry before the server replies", async () => {
    await unblockUser(neverReply);
    expect(await screen.findByText("Nobody is blocked")).toBeOnTheScreen();
  });

  it("restores the entry when unblocking fails", async () => {
    await unblockUser(failWithNetworkError);
    await screen.findByText(/^Check your internet/);
    expect(screen.getByText("Timur")).toBeOnTheScreen();
  });
});
