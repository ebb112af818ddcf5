import { screen, waitFor } from "@testing-library/react-native";
import {
  buildAccount,
  buildOwnWorkerProfile,
  buildPage,
  buildWorkerDetails,
} from "@/test-utils/factories";
import { buildDecision, buildQueueItem } from "@/test-utils/moderationFactories";
import { openProfile } from "@/test-utils/openProfile";
import { buildNotice, buildOrder } from "@/test-utils/orderFactories";
import { pressButton, pressControl, renderApp } from "@/test-utils/renderApp";
import { buildShopSuggestion } from "@/test-utils/shopFactories";
import {
  deferReply,
  failWithNetworkError,
  replyWithError,
  type StubRoutes,
} from "@/test-utils/stubApi";
import { openSettings } from "@/test-utils/userFlows";

async function openOrder(routes: StubRoutes) {
  const app = await renderApp({
    account: buildAccount({ id: "client-1" }),
    routes: { "GET /orders/order-1": buildOrder(), ...routes },
  });
  await screen.findByText("What needs fixing?");
  await app.device.pressNotification("order-1");
  return app;
}

async function openConsole(routes: StubRoutes) {
  const buildQueue = (item: object) => ({ ...buildPage([item]), open_count: 1 });
  const app = await openSettings({
    account: buildAccount({ role: "moderator" }),
    routes: {
      "GET /moderation/reports": buildQueue(buildQueueItem()),
      "GET /moderation/shop-suggestions": buildQueue(buildShopSuggestion()),
      "POST /moderation/decisions": buildDecision(),
      ...routes,
    },
  });
  await pressButton(/^Reports/);
  return app;
}

function openWorkerSettings(routes: StubRoutes) {
  return openSettings({
    account: buildAccount({ has_worker_profile: true }),
    routes: {
      "GET /account/worker-profile": buildOwnWorkerProfile(),
      "GET /account/rating": { average: null, count: 0, distribution: [] },
      "GET /account/worker-statistics": { days: [] },
      "GET /account/work-photos": {
        items: [{ id: "photo-1", photo_url: "/photos/1.jpg", thumbnail_url: "/photos/1.webp" }],
        max_count: 6,
      },
      "GET /orders": buildPage([]),
      "GET /workers/client-1": buildWorkerDetails(),
      ...routes,
    },
  });
}

const WRITES = [
  {
    route: "POST /blocks",
    openScreen: openOrder,
    controls: ["More actions", /^Block/, "Block and end orders"],
  },
  {
    route: "DELETE /blocks/worker-1",
    openScreen: (routes: StubRoutes) =>
      openOrder({ ...routes, "GET /orders/order-1": buildOrder({ has_blocked: true }) }),
    controls: ["More actions", /^Unblock/],
  },
  {
    route: "POST /orders/order-1/cancel",
    openScreen: openOrder,
    controls: ["Cancel order", "Cancel order"],
  },
  {
    route: "PUT /saved-workers/worker-1",
    openScreen: (routes: StubRoutes) => openProfile({}, routes),
    controls: ["Save this worker"],
  },
  {
    route: "PATCH /account/worker-profile",
    openScreen: openWorkerSettings,
    controls: [
      ["tab", "My work"],
      ["switch", /Taking orders/],
    ],
  },
  {
    route: "DELETE /account/work-photos/photo-1",
    openScreen: openWorkerSettings,
    controls: [/orker profile/, /^My work photos/, "Delete photo 1", "Delete the photo"],
  },
  { route: "POST /moderation/decisions", openScreen: openConsole, controls: ["Dismiss"] },
  {
    route: "POST /moderation/decisions/decision-1/undo",
    openScreen: openConsole,
    controls: ["Dismiss", "Undo"],
  },
  {
    route: "POST /moderation/shop-suggestions/suggestion-1/reject",
    openScreen: openConsole,
    controls: [["radio", "Shops · 1"], "Reject"],
  },
];

it.each(WRITES)("the toast's retry repeats $route", async ({ route, openScreen, controls }) => {
  const { api } = await openScreen({ [route]: failWithNetworkError });
  for (const control of controls)
    await (Array.isArray(control) ? pressControl(...control) : pressButton(control));

  await pressButton("Try again");

  const [firstBody, ...laterBodies] = api.listRequests(route).map((request) => request.body);
  expect(laterBodies).toEqual([firstBody]);
});

it("a write that the server refused offers no retry", async () => {
  await openConsole({ "POST /moderation/decisions": replyWithError(409, "decision_conflict") });
  await pressButton("Dismiss");

  await screen.findByText(/^This has been decided/);
  expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
});

it("the notification setting shows no error once the account has the choice", async () => {
  const { api } = await openSettings({ routes: { "PATCH /account": failWithNetworkError } });
  await pressButton(/^Notifications/);
  const { reply, resolveReply } = deferReply();
  api.routes["GET /account"] = reply;
  await pressControl("switch", /Order updates/);
  await screen.findByText(/Check your internet/);

  resolveReply(buildAccount({ notifications_enabled: false }));

  await screen.findByRole("switch", { checked: false });
  expect(screen.queryByText(/Check your internet/)).toBeNull();
});

it("a change that was seen offline is reported when the network returns", async () => {
  const { api, device } = await renderApp({
    routes: {
      "GET /orders": buildPage([buildOrder({ state: "accepted" })]),
      "GET /notices": { items: [{ ...buildNotice("order_accepted"), is_announced: true }] },
      "POST /notices/seen": failWithNetworkError,
    },
  });
  await pressControl("tab", /^Orders/);
  await screen.findByText("Bahodir Karimov");
  await device.setOnline(false);
  const markSeen = jest.fn(() => null);
  api.routes["POST /notices/seen"] = markSeen;

  await device.setOnline(true);

  await waitFor(() => expect(markSeen).toHaveBeenCalled());
});
