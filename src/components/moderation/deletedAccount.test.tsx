import { screen } from "@testing-library/react-native";
import type { DeletedAccountPreview } from "@/api/generated/endpoints";
import { buildAccount, buildPage } from "@/test-utils/factories";
import {
  buildDecision,
  buildModeratedUser,
  buildQueueItem,
} from "@/test-utils/moderationFactories";
import { pressButton, pressControl, renderApp } from "@/test-utils/renderApp";

const TARGET = { target_type: "deleted_account", target_id: "deleted-1" } as const;
const DELETED_AT = "2027-01-05T09:00:00.000Z";

async function openCard(successorId: string | null) {
  const preview: DeletedAccountPreview = {
    type: "deleted_account",
    id: TARGET.target_id,
    is_visible: true,
    profile_status: null,
    is_account_suspended: false,
    deleted_at: DELETED_AT,
    successor_id: successorId,
  };
  const item = buildQueueItem({ ...TARGET, preview, actions: ["dismiss", "suspend_phone"] });
  const app = await renderApp({
    account: buildAccount({ role: "moderator" }),
    routes: {
      "GET /moderation/shop-suggestions": { ...buildPage([]), open_count: 0 },
      "GET /moderation/reports": { ...buildPage([item]), open_count: 1 },
      "GET /moderation/users/worker-1": buildModeratedUser(),
      "POST /moderation/decisions": buildDecision(),
    },
  });
  await pressControl("tab", "Settings");
  await pressButton("Reports");
  return app;
}

it("suspends the number of a deleted account from its card", async () => {
  const { api } = await openCard(null);
  await pressButton("Suspend number");
  await pressButton("Suspend the number");
  expect(api.listRequests("POST /moderation/decisions")).toMatchObject([
    { body: { ...TARGET, action: "suspend_phone" } },
  ]);
});

it("opens the account that has the number now", async () => {
  await openCard("worker-1");
  await pressButton("New account");
  expect(await screen.findByText("Bahodir Karimov")).toBeOnTheScreen();
});

it("lists the block of a deleted account as still in force", async () => {
  const block = {
    user_id: "deleted-1",
    display_name: null,
    photo_url: null,
    created_at: DELETED_AT,
  };
  await renderApp({ routes: { "GET /blocks": buildPage([block]) } });
  await pressControl("tab", "Settings");
  await pressButton(/^Blocked/);
  expect(await screen.findByText("Their number stays blocked")).toBeOnTheScreen();
});
