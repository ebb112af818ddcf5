import { screen, within } from "@testing-library/react-native";
import { buildStanding } from "@/test-utils/moderationFactories";
import { pressButton } from "@/test-utils/renderApp";
import { openSettings } from "@/test-utils/userFlows";

const CREATED_AT = "2027-01-05T09:00:00.000Z";

describe("a suspended account", () => {
  const routes = {
    "GET /account/standing": buildStanding({
      restrictions: [{ kind: "account_suspended", reason: "abusive", comment: "Threats" }],
    }),
    "GET /support": { contact: "help@example.com" },
  };

  it("is told the reason", async () => {
    await openSettings({ routes });
    expect(await screen.findByText("Reason: Insults or abuse")).toBeOnTheScreen();
    expect(screen.getByText("The moderator wrote: “Threats”")).toBeOnTheScreen();
  });

  it("is told how to appeal", async () => {
    await openSettings({ routes });
    await pressButton("Appeal to support");
    expect(await screen.findByText("help@example.com")).toBeOnTheScreen();
  });

  it("is told what deletion keeps", async () => {
    await openSettings({ routes });
    await pressButton("Delete account");
    expect(await screen.findByText(/your number for 12 months/)).toBeOnTheScreen();
  });
});

it("shows an author which review was removed", async () => {
  const decision = {
    id: "1",
    action: "remove_reviews",
    reason: "fake",
    comment: null,
    review_text: "Best ever",
    created_at: CREATED_AT,
  } as const;
  await openSettings({
    routes: { "GET /account/standing": buildStanding({ decisions: [decision] }) },
  });
  await pressButton("Account status");
  expect(await screen.findByText("“Best ever”")).toBeOnTheScreen();
});

it.each([
  ["Saved workers", 3],
  ["Hidden", 2],
  ["Blocked", 1],
])("shows the count beside %s", async (name, expectedCount) => {
  await openSettings({
    routes: {
      "GET /account/list-counts": { saved_worker_count: 3, hide_count: 2, block_count: 1 },
    },
  });
  const row = await screen.findByRole("button", { name });
  expect(await within(row).findByText(String(expectedCount))).toBeOnTheScreen();
});
