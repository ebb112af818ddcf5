import { fireEvent, screen } from "@testing-library/react-native";
import { buildPage, buildWorkerCard } from "@/test-utils/factories";
import { openProfile, PROFILE_ROUTE, REVIEWS_ROUTE } from "@/test-utils/openProfile";
import { buildReview } from "@/test-utils/orderFactories";
import { pressButton, pressControl, renderApp } from "@/test-utils/renderApp";
import { API_URL, replyWithError } from "@/test-utils/stubApi";

const NO_RATING = { rating_avg: null, rating_count: 0, rating_distribution: [] };

const REVIEWS = ["Dilnoza", "Timur"].map((name) =>
  buildReview({ id: name, author: { id: name, display_name: name }, photo_url: `/photos/${name}` }),
);

function listImageUris() {
  return screen.UNSAFE_root.findAll(
    (node) => node.props.recyclingKey && node.props.source?.uri,
  ).map((node) => node.props.source.uri.replace(API_URL, ""));
}

async function openViewer() {
  await openProfile({ review_photo_count: 2 }, { [REVIEWS_ROUTE]: buildPage(REVIEWS) });
  const [tile] = await screen.findAllByRole("button", { name: "Photo of the job by Dilnoza" });
  fireEvent.press(tile);
  await screen.findByText("1 of 2");
}

describe("the rating", () => {
  it("names the number of different clients", async () => {
    await openProfile();
    expect(await screen.findByText("from 34 clients")).toBeOnTheScreen();
  });

  it("comes with the month in which the worker joined", async () => {
    await openProfile();
    expect(await screen.findByText("Here since March 2026")).toBeOnTheScreen();
  });

  it("has no badge above zero reviews", async () => {
    await openProfile(NO_RATING);
    await screen.findByText("No reviews yet");
    expect(screen.queryByText(/Real orders/)).toBeNull();
  });

  it("explains reviews that it counts but the user has hidden", async () => {
    await openProfile({ rating_avg: 1, rating_count: 1 });
    await screen.findByText(/by people you’ve hidden/);
    expect(screen.queryByText("No reviews yet")).toBeNull();
  });
});

describe("reviews", () => {
  it.each([
    [2, "2nd order"],
    [3, "3rd order"],
    [11, "11th order"],
  ])("mark order number %i as %s", async (orderNumber, expected) => {
    const review = buildReview({ order_number: orderNumber });
    await openProfile({}, { [REVIEWS_ROUTE]: buildPage([review]) });
    expect(await screen.findByText(new RegExp(`· ${expected}$`))).toBeOnTheScreen();
  });

  it("can be limited to 3 stars or fewer", async () => {
    const lowReview = buildReview({ id: "low", stars: 2, comment: "An hour late" });
    await openProfile(
      { rating_distribution: [{ stars: 2, count: 1 }] },
      { [REVIEWS_ROUTE]: ({ query }) => buildPage(query.max_stars === "3" ? [lowReview] : []) },
    );
    await pressControl("radio", "3 stars or fewer · 1");
    expect(await screen.findByText("An hour late")).toBeOnTheScreen();
  });

  it("are requested once for the list and the gallery", async () => {
    const { api } = await openProfile(
      { review_photo_count: 2 },
      { [REVIEWS_ROUTE]: buildPage(REVIEWS) },
    );
    await screen.findByText("All 2");
    expect(api.listRequests(REVIEWS_ROUTE)).toHaveLength(1);
  });
});

describe("photos", () => {
  it("load only in small sizes outside the viewer", async () => {
    await openProfile(
      { review_photo_count: 2, work_photos: [{ id: "own", photo_url: "/photos/own" }] },
      { [REVIEWS_ROUTE]: buildPage(REVIEWS) },
    );
    await screen.findByText("All 2");
    expect(new Set(listImageUris())).toEqual(
      new Set([
        "/photos/own?size=cover",
        "/photos/own?size=tile",
        "/photos/Dilnoza?size=tile",
        "/photos/Timur?size=tile",
      ]),
    );
  });

  it("load in full only once the viewer reaches them", async () => {
    await openViewer();
    const fullUris = listImageUris().filter((uri) => !uri.includes("?size="));
    expect(new Set(fullUris)).toEqual(new Set(["/photos/Dilnoza"]));
  });

  it("follow one another in the viewer", async () => {
    await openViewer();
    await pressButton("Next photo");
    expect(screen.getByText("Photo of the job by Timur")).toBeOnTheScreen();
  });

  it("have a message when they fail in the viewer", async () => {
    await openViewer();
    const photo = screen.getByLabelText("Photo of the job by Dilnoza");
    fireEvent(photo, "error", { nativeEvent: { error: "404" } });
    expect(screen.getByText(/The photo didn’t load/)).toBeOnTheScreen();
  });

  it("by the worker can be reported", async () => {
    const { api } = await openProfile(
      { work_photos: [{ id: "own", photo_url: "/photos/own" }] },
      { "POST /reports": { id: "report-1", state: "open" } },
    );
    await pressButton("The worker’s own photo 1");
    await pressButton("More actions");
    await pressButton(/^Report/);
    fireEvent(await screen.findByLabelText(/^Reason/), "change", { value: "spam" });
    await pressButton("Send report");
    expect(api.listRequests("POST /reports")[0].body).toMatchObject({ photo_url: "/photos/own" });
  });
});

describe("a paused worker", () => {
  it("can be called but gets no order", async () => {
    await openProfile({ is_taking_orders: false });
    await screen.findByText(/isn’t taking orders/);
    expect(screen.getByRole("button", { name: "Call" })).toBeEnabled();
    expect(screen.queryByRole("button", { name: "Record order" })).toBeNull();
  });

  it("with a private number gets no request", async () => {
    await openProfile({ is_taking_orders: false, phone: null });
    await screen.findByText(/isn’t taking orders/);
    expect(screen.getByRole("button", { name: "Request a call back" })).toBeDisabled();
  });

  it("is marked in Saved workers", async () => {
    const worker = { ...buildWorkerCard(), is_taking_orders: false };
    await renderApp({ routes: { "GET /saved-workers": buildPage([worker]) } });
    await pressButton("Saved workers");
    expect(await screen.findByText("Not taking orders")).toBeOnTheScreen();
  });
});

it("offers Unhide on a hidden worker's profile", async () => {
  const unhideRoute = "DELETE /hides/worker/worker-1";
  const { api } = await openProfile({ is_hidden: true }, { [unhideRoute]: null });
  await pressButton("Unhide");
  expect(api.listRequests(unhideRoute)).toHaveLength(1);
});

it("drops the card of a worker whose profile returned 404", async () => {
  await openProfile({}, { [PROFILE_ROUTE]: replyWithError(404, "not_found") });
  await screen.findByText("This profile is unavailable");
  fireEvent.press(screen.getAllByRole("button", { name: "Back" })[0]);
  await screen.findByText("Welders");
  expect(screen.queryByText("Bahodir Karimov")).toBeNull();
});

it("counts one view", async () => {
  const { api } = await openProfile();
  await screen.findByText("from 34 clients");
  const requests = api.listRequests("POST /workers/worker-1/interactions");
  expect(requests.map(({ body }) => body)).toEqual([{ kind: "view" }]);
});
