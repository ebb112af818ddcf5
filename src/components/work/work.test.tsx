import { act, screen } from "@testing-library/react-native";
import { RefreshControl } from "react-native";
import type { OwnWorkerProfile } from "@/api/generated/endpoints";
import { DEFAULT_HOURS } from "@/features/hours/hoursEditing";
import {
  buildAccount,
  buildOwnWorkerProfile,
  buildPage,
  buildWorkerDetails,
} from "@/test-utils/factories";
import { buildStanding } from "@/test-utils/moderationFactories";
import { buildOrder, buildOrderSummary, buildReview } from "@/test-utils/orderFactories";
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from "@/test-utils/renderApp";
import { failWithNetworkError, replyWithError, type StubRoutes } from "@/test-utils/stubApi";

const ACCEPT_ROUTE = "POST /orders/order-1/accept";
const STATISTICS_ROUTE = "GET /account/worker-statistics";

function buildStatistics(viewCounts: number[]) {
  return {
    days: viewCounts.map((view_count, dayIndex) => ({
      date: `2027-01-0${dayIndex + 1}`,
      view_count,
      call_count: dayIndex,
      order_count: dayIndex === 0 ? 1 : 0,
    })),
  };
}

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
      [STATISTICS_ROUTE]: buildStatistics([3, 0, 5]),
      "GET /workers/worker-1": buildWorkerDetails(),
      "GET /workers/worker-1/reviews": buildPage([]),
      "GET /orders": buildPage([buildOrder()]),
      [ACCEPT_ROUTE]: buildOrder({ state: "accepted" }),
      ...routes,
    },
  });
  await pressControl("tab", /^My work/);
  await screen.findByText("Madina");
  await advanceTime(1000);
  return app;
}

it("is not offered to a user without a worker profile", async () => {
  await renderApp();
  await screen.findByRole("tab", { name: "Search" });
  expect(screen.queryByRole("tab", { name: /My work/ })).toBeNull();
});

it("shows the rating with its distribution", async () => {
  await openDashboard();
  await pressControl("radio", "Reviews");
  expect(await screen.findByText("4.5")).toBeOnTheScreen();
  expect(screen.getByLabelText("Rated 4 out of 5: 1 review")).toBeOnTheScreen();
});

it("sums the week's views, calls and orders", async () => {
  await openDashboard();
  for (const name of ["8 profile views", "3 call taps", "1 order"])
    expect(screen.getByLabelText(name)).toBeOnTheScreen();
});

it("refreshes the figures when the tab is opened again", async () => {
  const { api } = await openDashboard();
  await pressControl("tab", "Search");
  api.routes[STATISTICS_ROUTE] = buildStatistics([3, 0, 6]);
  await pressControl("tab", /^My work/);
  expect(await screen.findByLabelText("9 profile views")).toBeOnTheScreen();
});

it("refreshes the figures when the list is pulled", async () => {
  const { api } = await openDashboard();
  api.routes[STATISTICS_ROUTE] = buildStatistics([3, 0, 6]);
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await screen.findByLabelText("9 profile views")).toBeOnTheScreen();
});

it("shows the orders when the figures fail to load", async () => {
  await openDashboard({}, { [STATISTICS_ROUTE]: failWithNetworkError });
  expect(await screen.findByText("The figures could not be loaded.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Accept" })).toBeOnTheScreen();
});

it("shares the profile's link", async () => {
  const { device } = await openDashboard();
  await pressButton("Share");
  expect(device.shareText).toHaveBeenCalledWith(expect.stringContaining("/w/worker-1"));
});

describe("My card", () => {
  it("copies the profile's link", async () => {
    const { device } = await openDashboard();
    await pressButton("My card");

    await pressButton("Copy link");

    expect(device.copyText).toHaveBeenCalledWith("https://usta.test/w/worker-1");
  });

  it("replaces a stored card once clients cannot open the profile", async () => {
    const { api } = await openDashboard();
    api.routes["GET /workers/worker-1"] = replyWithError(404, "not_found");

    await pressButton("My card");

    expect(await screen.findByText("Your link doesn’t open now")).toBeOnTheScreen();
  });
});

it("opens the section of a missing checklist item", async () => {
  await openDashboard();
  await pressButton("Price");
  expect(await screen.findByLabelText("Call-out price from, soʻm")).toBeOnTheScreen();
});

it("hides the checklist once it is done", async () => {
  await openDashboard({
    photo_url: "/photos/a.jpg",
    price_from: 5000,
    working_hours: DEFAULT_HOURS,
  });
  expect(screen.queryByText("Finish your profile")).toBeNull();
});

it("does not say that clients can find a worker outside every city", async () => {
  await openDashboard({ is_in_service_area: false });
  expect(screen.getByText("Clients will find you once we open in your area")).toBeOnTheScreen();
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
      "GET /orders/summary": buildOrderSummary({ worker_overdue_count: 2 }),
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

it("tells a suspended worker so", async () => {
  const standing = buildStanding({
    restrictions: [{ kind: "suspended", reason: "spam", comment: null }],
  });
  await openDashboard({ status: "suspended" }, { "GET /account/standing": standing });

  expect(screen.getByText("Your profile is suspended")).toBeOnTheScreen();
});

it("offers a suspended worker no switch", async () => {
  await openDashboard({ status: "suspended" });

  expect(screen.queryByRole("switch")).toBeNull();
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
