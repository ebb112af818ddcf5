import { screen } from "@testing-library/react-native";
import { buildAccount, buildPage } from "@/test-utils/factories";
import { buildHide } from "@/test-utils/moderationFactories";
import { openProfile, PROFILE_ROUTE, REVIEWS_ROUTE } from "@/test-utils/openProfile";
import { buildReview } from "@/test-utils/orderFactories";
import { advanceTime, pressButton, pressControl, typeText } from "@/test-utils/renderApp";
import { failWithNetworkError, neverReply, replyWithError } from "@/test-utils/stubApi";
import { signIn } from "@/test-utils/userFlows";

it("shows the card's data before the profile has loaded", async () => {
  await openProfile({}, { [PROFILE_ROUTE]: neverReply, [REVIEWS_ROUTE]: neverReply });
  expect(screen.getByRole("link", { name: "+998 90 000 12 34" })).toBeOnTheScreen();
});

it("shows jobs completed out of jobs accepted", async () => {
  await openProfile();
  expect(await screen.findByText("52 of 54")).toBeOnTheScreen();
});

it("switches from the translation to the original", async () => {
  await openProfile({ original_description: "Устраняю течи.", description_lang: "ru" });
  await screen.findByText("Translated from Russian");
  await pressButton("Show original");
  expect(screen.getByText("Устраняю течи.")).toBeOnTheScreen();
});

it("says when the translation is unavailable", async () => {
  await openProfile({ description_lang: "ru", translation_unavailable: true });
  expect(await screen.findByText("Translation unavailable")).toBeOnTheScreen();
});

it("summarizes the working hours", async () => {
  const day = [{ opens_at: "09:00", closes_at: "18:00" }];
  await openProfile({
    working_hours: {
      monday: day,
      tuesday: day,
      wednesday: day,
      thursday: [],
      friday: day,
      saturday: [],
      sunday: [],
    },
  });
  expect(await screen.findByText("Mon–Wed 09:00–18:00, Fri 09:00–18:00")).toBeOnTheScreen();
});

it("says when the worker no longer exists", async () => {
  await openProfile({}, { [PROFILE_ROUTE]: replyWithError(404, "not_found") });
  expect(await screen.findByText("This profile is unavailable")).toBeOnTheScreen();
});

it("names a deleted author", async () => {
  await openProfile(
    {},
    { [REVIEWS_ROUTE]: buildPage([buildReview({ author: null, photo_url: null })]) },
  );
  expect(await screen.findByText("Deleted user")).toBeOnTheScreen();
});

it("opens a review's photo full screen", async () => {
  await openProfile({}, { [REVIEWS_ROUTE]: buildPage([buildReview()]) });
  await pressButton("Photo of the job by Dilnoza");
  expect(await screen.findByRole("button", { name: "Close" })).toBeOnTheScreen();
});

it("reverts the save button when saving fails", async () => {
  await openProfile({}, { "PUT /saved-workers/worker-1": failWithNetworkError });
  await pressButton("Save this worker");
  await screen.findByText(/Check your internet/);
  expect(screen.getByRole("button", { name: "Save this worker" })).toBeOnTheScreen();
});

it("keeps the worker saved after a double tap on the save button", async () => {
  await openProfile({}, { "PUT /saved-workers/worker-1": neverReply });
  await pressButton("Save this worker");
  await pressButton("Remove from saved");
  expect(screen.getByRole("button", { name: "Remove from saved" })).toBeOnTheScreen();
});

it("offers a call back instead of Call when the number is private", async () => {
  await openProfile({ phone: null });
  await screen.findByRole("button", { name: "Request a call back" });
  expect(screen.queryByRole("button", { name: "Call" })).toBeNull();
});

describe("after a call", () => {
  it("does not ask about an order while the user is in the dialer", async () => {
    const { device } = await openProfile();
    device.openDialer.mockImplementation(neverReply);
    await pressButton("Call");
    expect(screen.queryByText("Record an order?")).toBeNull();
  });

  it("records an order in the trade that was searched for", async () => {
    const { api } = await openProfile();
    await pressButton("Call");
    await typeText("What needs doing?", " The gate sags ");
    await pressButton("Record order");
    expect(api.listRequests("POST /orders")[0].body).toEqual({
      worker_id: "worker-1",
      trade: "welder",
      note: "The gate sags",
      address: "",
    });
  });

  it("keeps the note when recording fails", async () => {
    await openProfile({}, { "POST /orders": failWithNetworkError });
    await pressButton("Call");
    await typeText("What needs doing?", "The gate sags");
    await pressButton("Record order");
    await screen.findByText(/Check your internet/);
    expect(screen.getByLabelText("What needs doing?")).toHaveDisplayValue("The gate sags");
  });

  it("removes a hidden worker from recent calls", async () => {
    await openProfile({}, { "POST /hides": buildHide() });
    await pressButton("Call");
    await pressButton("Not now");
    await pressButton("More actions");
    await pressButton(/^Hide/);
    await pressControl("tab", "Settings");
    await pressButton("Recent calls");
    expect(await screen.findByRole("button", { name: "Find a worker" })).toBeOnTheScreen();
  });

  it("does not ask the next user about a call from an ended session", async () => {
    const { api, device } = await openProfile();
    let returnFromDialer = () => undefined as void;
    device.openDialer.mockReturnValue(
      new Promise((resolve) => (returnFromDialer = () => resolve(undefined))),
    );
    await pressButton("Call");
    api.routes["GET /account"] = replyWithError(401, "unauthenticated");
    await device.leaveAndReturn();
    await screen.findByText("Your phone number");
    returnFromDialer();

    await signIn(api.routes, buildAccount({ id: "client-2" }));
    await screen.findByText("What needs fixing?", { includeHiddenElements: true });
    await advanceTime(500);
    expect(screen.queryByText("Record an order?")).toBeNull();
  });

  it("offers the dismissed order again under recent calls", async () => {
    await openProfile({}, { "GET /orders": buildPage([]) });
    await pressButton("Call");
    await pressButton("Not now");
    await pressButton("Back");
    await pressControl("tab", "Orders");
    await pressButton(/Recent calls/);
    await pressButton("Record order");
    expect(await screen.findByText("Record an order")).toBeOnTheScreen();
  });
});
