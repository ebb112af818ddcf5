import { screen } from "@testing-library/react-native";
import type { OwnWorkerProfile } from "@/api/generated/endpoints";
import { buildAccount, buildOwnWorkerProfile, buildPage } from "@/test-utils/factories";
import { buildOrder, buildReview } from "@/test-utils/orderFactories";
import { pressButton, pressControl, renderApp, typeText } from "@/test-utils/renderApp";
import { failWithNetworkError, type StubRoutes } from "@/test-utils/stubApi";

const ACCEPT_ROUTE = "POST /orders/order-1/accept";

async function openDashboard(profile: Partial<OwnWorkerProfile> = {}, routes: StubRoutes = {}) {
  const app = await renderApp({
    account: buildAccount({ id: "worker-1", has_worker_profile: true }),
    routes: {
      "GET /account/worker-profile": buildOwnWorkerProfile({ user_id: "worker-1", ...profile }),
      "GET /account/rating": {
        average: 4.5,
        count: 2,
        distribution: [
          { stars: 5, count: 1 },
          { stars: 4, count: 1 },
        ],
      },
      "GET /orders": buildPage([buildOrder()]),
      "POST /orders/seen": null,
      [ACCEPT_ROUTE]: buildOrder({ state: "accepted" }),
      ...routes,
    },
  });
  await pressControl("tab", /^My work/);
  await screen.findByText("Madina");
  return app;
}

it("is not offered to a user without a worker profile", async () => {
  await renderApp();
  await screen.findByRole("tab", { name: "Search" });
  expect(screen.queryByRole("tab", { name: /My work/ })).toBeNull();
});

it("shows the rating with its distribution", async () => {
  await openDashboard();
  expect(await screen.findByText("4.5")).toBeOnTheScreen();
  expect(screen.getByLabelText("Rated 4 out of 5: 1 review")).toBeOnTheScreen();
});

it("marks the shown requests as seen", async () => {
  const { api } = await openDashboard();
  expect(api.listRequests("POST /orders/seen")).toHaveLength(1);
});

it("accepts with one tap when the number is public", async () => {
  const { api } = await openDashboard();
  await pressButton("Accept");
  expect(api.listRequests(ACCEPT_ROUTE)).toHaveLength(1);
});

it("warns that accepting reveals a private number", async () => {
  const { api } = await openDashboard({ show_phone: false });
  await pressButton("Accept");
  expect(await screen.findByText("This client will see your phone number.")).toBeOnTheScreen();
  expect(api.listRequests(ACCEPT_ROUTE)).toHaveLength(0);
});

it("calls the client", async () => {
  const { device } = await openDashboard();
  await pressButton("Call Madina");
  expect(device.openDialer).toHaveBeenCalledWith("+998901234567");
});

it("reminds of old accepted orders", async () => {
  await openDashboard(
    {},
    {
      "GET /orders/summary": {
        client_active_count: 0,
        reviewable_count: 0,
        worker_requested_count: 0,
        worker_overdue_count: 2,
      },
    },
  );
  expect(screen.getByText(/2 orders have been open for over a week/)).toBeOnTheScreen();
});

it("turns the switch back when the change fails", async () => {
  await openDashboard({}, { "PATCH /account/worker-profile": failWithNetworkError });
  await pressControl("switch", /Taking orders/);
  await screen.findByText(/Check your internet/);
  expect(screen.getByRole("switch", { name: /Taking orders/ })).toBeChecked();
});

it("tells a suspended worker whom to contact", async () => {
  await openDashboard({ status: "suspended" }, { "GET /support": { contact: "help@example.uz" } });
  expect(await screen.findByText(/suspended your profile.*help@example.uz/)).toBeOnTheScreen();
});

it("publishes a reply to a review", async () => {
  const { api } = await openDashboard(
    {},
    {
      "GET /workers/worker-1/reviews": buildPage([buildReview({ can_reply: true })]),
      "POST /reviews/review-1/reply": buildReview(),
    },
  );
  await pressControl("radio", "Reviews");
  await pressButton("Reply");
  await typeText("Your reply", "Thank you");
  await pressButton("Publish reply");
  expect(api.listRequests("POST /reviews/review-1/reply")[0].body).toEqual({ text: "Thank you" });
});
