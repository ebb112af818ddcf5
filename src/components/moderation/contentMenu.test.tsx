import { fireEvent, screen } from "@testing-library/react-native";
import { readStoredSlice } from "@/test-utils/appLifecycle";
import { buildPage, buildWorkerCard, buildWorkerDetails } from "@/test-utils/factories";
import { buildHide, buildReport } from "@/test-utils/moderationFactories";
import { advanceTime, pressButton, renderApp, typeText } from "@/test-utils/renderApp";
import {
  deferReply,
  failWithNetworkError,
  neverReply,
  replyWithError,
  type StubRoutes,
} from "@/test-utils/stubApi";

const WORKER_CARD = { name: /^Bahodir Karimov/ };
const DELETE_HIDE_ROUTE = "DELETE /hides/worker/worker-1";

async function openWorkerMenu(routes: StubRoutes) {
  const app = await renderApp({
    routes: {
      "GET /workers": buildPage([
        buildWorkerCard(),
        buildWorkerCard({ id: "worker-2", display_name: "Anvar" }),
      ]),
      "GET /workers/worker-1": buildWorkerDetails(),
      "GET /workers/worker-1/reviews": buildPage([]),
      ...routes,
    },
  });
  await pressButton(/^Plumber/);
  await pressButton(WORKER_CARD.name);
  await pressButton("More actions");
  return app;
}

describe("hide", () => {
  it("removes the worker from the results before the server replies", async () => {
    await openWorkerMenu({ "POST /hides": neverReply });
    await pressButton(/^Hide/);
    expect(await screen.findByText("Anvar")).toBeOnTheScreen();
    expect(screen.queryByRole("button", WORKER_CARD)).toBeNull();
  });

  it("removes the worker from the stored offline results", async () => {
    const { device } = await openWorkerMenu({ "POST /hides": neverReply });
    await pressButton(/^Hide/);

    const { queries } = await readStoredSlice(device, "api");
    const cacheKey = Object.keys(queries).find((key) => key.startsWith("searchWorkersPages"))!;
    expect(queries[cacheKey].data.pages[0].items).toMatchObject([{ id: "worker-2" }]);
  });

  it("explains a failure", async () => {
    await openWorkerMenu({ "POST /hides": failWithNetworkError });
    await pressButton(/^Hide/);
    expect(await screen.findByText(/^Couldn’t hide Bahodir Karimov\. Check/)).toBeOnTheScreen();
  });

  it("offers no retry for a worker who is gone", async () => {
    await openWorkerMenu({ "POST /hides": replyWithError(404, "not_found") });
    await pressButton(/^Hide/);
    await screen.findByText(/^Couldn’t hide/);
    expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
  });

  it("restores the worker after a failure", async () => {
    await openWorkerMenu({ "POST /hides": failWithNetworkError });
    await pressButton(/^Hide/);
    await screen.findByText(/^Couldn’t hide/);
    expect(screen.getByRole("button", WORKER_CARD)).toBeOnTheScreen();
  });

  it("sends Undo only after the hide has been saved", async () => {
    const { reply, resolveReply } = deferReply();
    const { api } = await openWorkerMenu({
      "POST /hides": reply,
      [DELETE_HIDE_ROUTE]: null,
    });
    await pressButton(/^Hide/);
    await pressButton("Undo");
    expect(api.listRequests(DELETE_HIDE_ROUTE)).toHaveLength(0);

    resolveReply(buildHide());
    expect(await screen.findByText("Bahodir Karimov is visible again")).toBeOnTheScreen();
  });

  it("sends Undo after a hide that timed out", async () => {
    await openWorkerMenu({ "POST /hides": neverReply, [DELETE_HIDE_ROUTE]: null });
    await pressButton(/^Hide/);
    await pressButton("Undo");
    await advanceTime(15_000);
    expect(await screen.findByText("Bahodir Karimov is visible again")).toBeOnTheScreen();
  });
});

it("offers Unhide, not Hide, on a hidden worker's profile", async () => {
  await openWorkerMenu({ "GET /workers/worker-1": buildWorkerDetails({ is_hidden: true }) });
  expect(await screen.findByText("Show it in your results again")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Hide/ })).toBeNull();
});

describe("report", () => {
  async function openReportSheet(reply: StubRoutes[string]) {
    const app = await openWorkerMenu({ "POST /reports": reply });
    await pressButton(/^Report/);
    return app;
  }

  async function submitReport(text: string) {
    fireEvent(await screen.findByLabelText(/^Reason/), "change", { value: "spam" });
    await typeText("What happened?", text);
    await pressButton("Send report");
  }

  it("presents the reason selector as a button", async () => {
    await openReportSheet(buildReport());
    expect(await screen.findByRole("button", { name: /^Reason/ })).toBeOnTheScreen();
  });

  it("requires a reason", async () => {
    await openReportSheet(buildReport());
    await pressButton("Send report");
    expect(await screen.findByText("Choose a reason to send the report.")).toBeOnTheScreen();
  });

  it("sends the reason and the trimmed text", async () => {
    const { api } = await openReportSheet(buildReport());
    await submitReport(" An advert ");
    await screen.findByText("Report sent. Thank you.");
    expect(api.listRequests("POST /reports")).toMatchObject([
      { body: { target_type: "worker", target_id: "worker-1", reason: "spam", text: "An advert" } },
    ]);
  });

  it("refuses more than 500 characters", async () => {
    await openReportSheet(buildReport());
    await submitReport("a".repeat(501));
    expect(await screen.findByText("Use at most 500 characters.")).toBeOnTheScreen();
  });

  it("keeps the text after a failure", async () => {
    await openReportSheet(replyWithError(503, "database_unavailable"));
    await submitReport("An advert");
    await screen.findByText(/briefly unavailable/);
    expect(screen.getByDisplayValue("An advert")).toBeOnTheScreen();
  });
});
