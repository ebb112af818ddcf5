import { fireEvent, screen } from "@testing-library/react-native";
import { buildAccount, buildPage } from "@/test-utils/factories";
import { buildModeratedUser, buildQueueItem, buildReport } from "@/test-utils/moderationFactories";
import { openProfile, PROFILE_ROUTE, REVIEWS_ROUTE } from "@/test-utils/openProfile";
import { buildOrder, buildReview } from "@/test-utils/orderFactories";
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "@/test-utils/renderApp";
import { deferReply, replyWithError, type StubRoutes } from "@/test-utils/stubApi";

const TYPED_TEXT = "Half a sentence";
const REPORT_FIELD = "What happened?";
const NOT_FOUND = replyWithError(404, "not_found");

type App = Awaited<ReturnType<typeof renderApp>>;

async function refetchWithRoutes({ api, device }: App, routes: StubRoutes) {
  Object.assign(api.routes, routes);
  await device.leaveAndReturn();
  await advanceTime(1000);
}

async function typeReport(menuLabel = "More actions") {
  await pressButton(menuLabel);
  await pressButton(/^Report/);
  await typeText(REPORT_FIELD, TYPED_TEXT);
}

async function sendReport() {
  fireEvent(await screen.findByLabelText(/^Reason/), "change", { value: "spam" });
  await pressButton("Send report");
}

describe("a report", () => {
  it("keeps its text when the worker is deleted", async () => {
    const app = await openProfile();
    await typeReport();
    await refetchWithRoutes(app, { [PROFILE_ROUTE]: NOT_FOUND });
    expect(screen.getByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
  });

  it("says why it cannot be sent about a deleted worker", async () => {
    const app = await openProfile();
    await typeReport();
    await refetchWithRoutes(app, { [PROFILE_ROUTE]: NOT_FOUND, "POST /reports": NOT_FOUND });
    await sendReport();
    expect(await screen.findByText("This is no longer available.")).toBeOnTheScreen();
  });

  it("keeps its text when the review leaves the list", async () => {
    const app = await openProfile({}, { [REVIEWS_ROUTE]: buildPage([buildReview()]) });
    await typeReport("Review actions");
    await refetchWithRoutes(app, { [REVIEWS_ROUTE]: buildPage([]) });
    expect(screen.getByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
  });

  it("keeps its text when the other party of the order is deleted", async () => {
    const app = await renderApp({ routes: { "GET /orders/order-1": buildOrder() } });
    await screen.findByText("What needs fixing?");
    await app.device.pressNotification("order-1");
    await typeReport();
    await refetchWithRoutes(app, { "GET /orders/order-1": buildOrder({ worker: null }) });
    expect(screen.getByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
  });

  it("stays open when the response to a dismissed report arrives", async () => {
    const { reply, resolveReply } = deferReply();
    await openProfile({}, { "POST /reports": reply });
    await typeReport();
    await sendReport();
    await pressButton("Cancel");
    await pressButton("Discard");
    await advanceTime(1000);
    await typeReport();
    resolveReply(buildReport());
    await advanceTime(1000);
    await advanceTime(1000);
    expect(screen.getByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
  });

  it("closes when the session ends", async () => {
    const app = await openProfile();
    await typeReport();
    await refetchWithRoutes(app, { "GET /account": replyWithError(401, "unauthenticated") });
    expect(screen.queryByDisplayValue(TYPED_TEXT, { includeHiddenElements: true })).toBeNull();
  });
});

it("keeps the text of a reply when the review leaves the list", async () => {
  const reviews = buildPage([buildReview({ can_reply: true })]);
  const app = await openProfile({}, { [REVIEWS_ROUTE]: reviews });
  await pressButton("Reply");
  await typeText("Your reply", TYPED_TEXT);
  await refetchWithRoutes(app, { [REVIEWS_ROUTE]: buildPage([]) });
  expect(screen.getByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
});

it("keeps the explanation of a sanction when the account is deleted", async () => {
  const app = await renderApp({
    account: buildAccount({ role: "moderator" }),
    routes: {
      "GET /moderation/shop-suggestions": { ...buildPage([]), open_count: 0 },
      "GET /moderation/reports": { ...buildPage([buildQueueItem()]), open_count: 1 },
      "GET /moderation/users/worker-1": buildModeratedUser(),
    },
  });
  await pressControl("tab", "Settings");
  await pressButton("Reports");
  await pressButton("Worker");
  await pressControl("checkbox", /Sardor/);
  await pressButton("Remove 1 review");
  await typeText("Explanation", TYPED_TEXT);
  await refetchWithRoutes(app, { "GET /moderation/users/worker-1": NOT_FOUND });
  expect(screen.getByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
});
