import { describe, expect, it } from "vitest";
import {
  createDecision,
  createModerator,
  createReport,
  fetchQueue,
  fetchStanding,
  postDecision,
  postReport,
  toTarget,
} from "../../../test/moderationFactories.ts";
import { createParties, createReview } from "../../../test/orderFactories.ts";
import { getFailure, getIds } from "../../../test/responses.ts";
import { setUpTestServer } from "../../../test/testServer.ts";
import { MINUTE_MS } from "../../domain/time.ts";

const server = setUpTestServer();

/** A review with a reply. Its author has reported it as spam, and a moderator has loaded the card. */
async function loadCard() {
  const { client, worker } = await createParties(server);
  const review = await createReview(server, { client, worker });
  await worker.api.post(`/reviews/${review.id}/reply`).send({ text: "Not true" }).expect(201);
  const target = toTarget("review", review);
  const { body: report } = await postReport(client, { ...target, text: "An advert" }).expect(201);
  const moderator = await createModerator(server);
  const [{ last_reported_at }] = (await fetchQueue(moderator)).items;
  return {
    client,
    moderator,
    target,
    report,
    card: { ...target, report_ids: [report.id], last_reported_at },
    fetchOpenReports: async () => (await fetchQueue(moderator)).items[0]?.reports ?? [],
  };
}

describe("a repeated report", () => {
  it("keeps both reasons and texts in the one open report", async () => {
    const { client, moderator, target, report } = await loadCard();
    await postReport(client, { ...target, reason: "abusive", text: "Insults" }).expect(201);
    expect((await fetchQueue(moderator)).items).toMatchObject([
      {
        report_count: 1,
        reason_counts: [{ reason: "abusive" }, { reason: "spam" }],
        reports: [{ id: report.id, reasons: ["spam", "abusive"], text: "An advert\nInsults" }],
      },
    ]);
  });

  async function fillReport() {
    const { client, target } = await loadCard();
    const postText = (text: string) => postReport(client, { ...target, text });
    for (const text of "123456789") await postText(text).expect(201);
    return { postText };
  }

  it("is refused after ten different entries", async () => {
    const { postText } = await fillReport();
    expect(getFailure(await postText("10"))).toEqual([409, "report_limit_reached"]);
  });

  it("is accepted as a retry of the tenth", async () => {
    const { postText } = await fillReport();
    expect((await postText("9")).status).toBe(201);
  });
});

describe("a dismissal", () => {
  it("leaves open a report that arrived after the card loaded", async () => {
    const { moderator, target, card, fetchOpenReports } = await loadCard();
    const lateReport = await createReport(server, target);
    await createDecision(moderator, card, "dismiss");
    expect(getIds(await fetchOpenReports())).toEqual([lateReport.id]);
  });

  it("is returned unchanged on a retry while a later report is open", async () => {
    const { moderator, target, card } = await loadCard();
    const expected = await createDecision(moderator, card, "dismiss");
    await createReport(server, target);
    expect((await createDecision(moderator, card, "dismiss")).id).toBe(expected.id);
  });

  it("is refused when the only report was added to after the card loaded", async () => {
    const { client, moderator, target, card } = await loadCard();
    server.clock.advanceBy(MINUTE_MS);
    await postReport(client, { ...target, text: "Threats too" }).expect(201);
    const response = await postDecision(moderator, card, "dismiss");
    expect(getFailure(response)).toEqual([409, "reports_changed"]);
  });

  it("makes another moderator's decision on the same card a conflict", async () => {
    const { moderator, target, card } = await loadCard();
    await createDecision(moderator, card, "dismiss");
    await createReport(server, target);
    const response = await postDecision(await createModerator(server), card, "remove_review");
    expect(getFailure(response)).toEqual([409, "decision_conflict"]);
  });
});

describe("removing a reply", () => {
  it.each([
    ["a report that the review is fake", { reason: "fake" }, 1],
    ["a report that the review itself is abusive", { reason: "abusive", subject: "review" }, 1],
    ["a report that the reply is false", { reason: "fake", subject: "reply" }, 0],
  ] as const)("resolves only what it answers, given %s", async (_name, fields, expectedCount) => {
    const { moderator, target, fetchOpenReports } = await loadCard();
    await createReport(server, { ...target, ...fields });
    await createDecision(moderator, target, "remove_reply");
    expect(await fetchOpenReports()).toHaveLength(expectedCount);
  });
});

describe("removing a review", () => {
  it("tells its author which review and why", async () => {
    const { client, moderator, card } = await loadCard();
    await createDecision(
      moderator,
      { ...card, reason: "fake", comment: "No job" },
      "remove_review",
    );
    expect((await fetchStanding(client)).decisions).toMatchObject([
      { action: "remove_review", reason: "fake", comment: "No job", review_text: "Clean work" },
    ]);
  });

  it("notifies its author", async () => {
    const { client, moderator, card } = await loadCard();
    await createDecision(moderator, card, "remove_review");
    const { items } = (await client.api.get("/notices")).body;
    expect(items).toContainEqual(expect.objectContaining({ kind: "review_removed" }));
  });

  it("takes the reports' reason when the request has none", async () => {
    const { moderator, card } = await loadCard();
    expect((await createDecision(moderator, card, "remove_review")).reason).toBe("spam");
  });
});
