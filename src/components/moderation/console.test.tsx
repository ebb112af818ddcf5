import { screen } from "@testing-library/react-native";
import type { ModerationQueueItem } from "@/api/generated/endpoints";
import { buildAccount, buildPage } from "@/test-utils/factories";
import {
  buildDecision,
  buildModeratedReview,
  buildModeratedUser,
  buildQueueItem,
  buildReport,
  REVIEW_PREVIEW,
  WORKER_PREVIEW,
} from "@/test-utils/moderationFactories";
import { pressButton, pressControl, renderApp, typeText } from "@/test-utils/renderApp";
import { replyWithError, type StubRoutes } from "@/test-utils/stubApi";

const QUEUE_ROUTE = "GET /moderation/reports";
const DECIDE_ROUTE = "POST /moderation/decisions";
const UNDO_ROUTE = "POST /moderation/decisions/decision-1/undo";

function buildQueue(items: ModerationQueueItem[]) {
  return { ...buildPage(items), open_count: items.length };
}

async function openConsole(item = buildQueueItem(), routes: StubRoutes = {}) {
  const app = await renderApp({
    account: buildAccount({ role: "moderator" }),
    routes: {
      "GET /moderation/shop-suggestions": buildQueue([]),
      [QUEUE_ROUTE]: buildQueue([item]),
      [DECIDE_ROUTE]: buildDecision(),
      ...routes,
    },
  });
  await pressControl("tab", "Settings");
  await pressButton("Reports");
  await screen.findByText("1 open");
  return app;
}

it("marks a priority target with its report count", async () => {
  await openConsole(buildQueueItem({ is_priority: true, report_count: 3 }));
  expect(screen.getByText("Priority · 3 reports")).toBeOnTheScreen();
});

it("shows the worker's reply in a review's preview", async () => {
  const reply = { text: "Never met him", created_at: REVIEW_PREVIEW.created_at };
  await openConsole(buildQueueItem({ preview: { ...REVIEW_PREVIEW, reply } }));
  expect(screen.getByText("Never met him")).toBeOnTheScreen();
});

it("opens a review's photo full screen", async () => {
  await openConsole();
  await pressButton(/photo/i);
  expect(await screen.findByRole("button", { name: "Close" })).toBeOnTheScreen();
});

it("expands the reporters' comments", async () => {
  const reports = ["First", "Second", "Third"].map((text) => buildReport({ id: text, text }));
  await openConsole(buildQueueItem({ reports }));
  await pressButton("Show all comments (3)");
  expect(screen.getByText("“Third”")).toBeOnTheScreen();
});

it("offers no action on the moderator's own content", async () => {
  await openConsole(buildQueueItem({ actions: [] }));
  expect(screen.getByText(/another moderator must decide/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Dismiss" })).toBeNull();
});

it("undoes a decision from its toast", async () => {
  const { api } = await openConsole(buildQueueItem(), { [UNDO_ROUTE]: buildDecision() });
  api.routes[QUEUE_ROUTE] = buildQueue([]);
  await pressButton("Remove review");
  await pressButton("Remove and notify");
  await screen.findByText("No open reports");
  api.routes[QUEUE_ROUTE] = buildQueue([buildQueueItem()]);
  await pressButton("Undo");
  expect(await screen.findByText("Call my number instead")).toBeOnTheScreen();
});

it("asks before suspending a profile", async () => {
  const target = { target_type: "worker", target_id: "worker-1" } as const;
  const { api } = await openConsole(
    buildQueueItem({ ...target, preview: WORKER_PREVIEW, actions: ["dismiss", "suspend_profile"] }),
  );
  await pressButton("Suspend profile");
  expect(api.listRequests(DECIDE_ROUTE)).toHaveLength(0);

  await pressButton("Suspend and cancel orders");
  expect(api.listRequests(DECIDE_ROUTE)).toMatchObject([
    { body: { ...target, action: "suspend_profile" } },
  ]);
});

it("sends the reports that the card showed, with the reason and the explanation", async () => {
  const item = buildQueueItem();
  const { api } = await openConsole(item);
  await pressButton("Remove review");
  await typeText("Explanation", "No adverts, please");
  await pressButton("Remove and notify");
  expect(api.listRequests(DECIDE_ROUTE)[0]?.body).toMatchObject({
    report_ids: ["report-1"],
    last_reported_at: item.last_reported_at,
    reason: "spam",
    comment: "No adverts, please",
  });
});

it("keeps the explanation after a failure", async () => {
  await openConsole(buildQueueItem(), {
    [DECIDE_ROUTE]: replyWithError(503, "database_unavailable"),
  });
  await pressButton("Remove review");
  await typeText("Explanation", "No adverts, please");
  await pressButton("Remove and notify");
  await screen.findByText(/briefly unavailable/);
  expect(screen.getByDisplayValue("No adverts, please")).toBeOnTheScreen();
});

it("removes the work photo that a report names", async () => {
  const snapshot = {
    name: null,
    text: null,
    photo_url: "/photos/reported/a.jpg",
    thumbnail_url: null,
    work_photo_url: "/photos/b.jpg",
    created_at: REVIEW_PREVIEW.created_at,
  };
  const { api } = await openConsole(
    buildQueueItem({ preview: WORKER_PREVIEW, snapshots: [snapshot], actions: ["remove_photo"] }),
  );
  await pressButton("Remove photo");
  await pressButton("Remove and notify");
  expect(api.listRequests(DECIDE_ROUTE)).toMatchObject([
    { body: { action: "remove_photo", photo_url: "/photos/b.jpg" } },
  ]);
});

it("keeps the reporters' comments under Resolved", async () => {
  const decision = buildDecision({ reports: [buildReport({ text: "Not a client" })] });
  await openConsole(buildQueueItem(), { "GET /moderation/decisions": buildPage([decision]) });
  await pressControl("radio", "Resolved");
  expect(await screen.findByText("“Not a client”")).toBeOnTheScreen();
});

describe("an account", () => {
  async function lookUpPhone(reply: StubRoutes[string]) {
    const app = await openConsole(buildQueueItem(), { "POST /moderation/user-lookups": reply });
    await pressButton("Find an account");
    await typeText("Phone number", "90 123 45 67");
    await pressButton("Find");
    return app;
  }

  it("opens from a phone number in one request", async () => {
    const { api } = await lookUpPhone(buildModeratedUser());
    expect(await screen.findByText("Ordered to reviewed in 2 min")).toBeOnTheScreen();
    expect(api.listRequests("GET /moderation/users/worker-1")).toEqual([]);
  });

  it("is explained as unknown beside the number", async () => {
    await lookUpPhone(replyWithError(404, "not_found"));
    expect(await screen.findByText("No account has this number.")).toBeOnTheScreen();
  });

  it("has only its selected reviews removed", async () => {
    const other = buildModeratedReview({ id: "review-2", other_party: null });
    const user = buildModeratedUser({ received_reviews: [buildModeratedReview(), other] });
    const { api } = await openConsole(buildQueueItem(), { "GET /moderation/users/worker-1": user });
    await pressButton("Worker");
    await pressControl("checkbox", /Sardor/);
    await pressButton("Remove 1 review");
    await pressButton("Remove and notify");
    expect(api.listRequests(DECIDE_ROUTE)).toMatchObject([
      { body: { target_type: "user", action: "remove_reviews", review_ids: ["review-1"] } },
    ]);
  });
});

describe("a conflicting decision", () => {
  const routes = { [DECIDE_ROUTE]: replyWithError(409, "decision_conflict") };

  it("is explained", async () => {
    await openConsole(buildQueueItem(), routes);
    await pressButton("Dismiss");
    expect(await screen.findByText(/^This has been decided/)).toBeOnTheScreen();
  });

  it("refetches the queue", async () => {
    const { api } = await openConsole(buildQueueItem(), routes);
    api.routes[QUEUE_ROUTE] = buildQueue([]);
    await pressButton("Dismiss");
    expect(await screen.findByText("No open reports")).toBeOnTheScreen();
  });
});

it("closes the console to a moderator whose role was revoked", async () => {
  const refusal = replyWithError(403, "forbidden");
  const { api } = await openConsole(buildQueueItem(), { [DECIDE_ROUTE]: refusal });
  Object.assign(api.routes, { [QUEUE_ROUTE]: refusal, "GET /account": buildAccount() });
  await pressButton("Dismiss");
  await pressButton("Back to Settings");
  await screen.findByRole("button", { name: "Hidden" });
  expect(screen.queryByRole("button", { name: "Reports" })).toBeNull();
});

it("offers undo only for decisions that the server allows it for", async () => {
  const decisions = [buildDecision(), buildDecision({ id: "decision-2", can_undo: false })];
  await openConsole(buildQueueItem(), { "GET /moderation/decisions": buildPage(decisions) });
  await pressControl("radio", "Resolved");
  expect(await screen.findAllByText("Review removed")).toHaveLength(2);
  expect(screen.getAllByRole("button", { name: "Undo decision" })).toHaveLength(1);
});
